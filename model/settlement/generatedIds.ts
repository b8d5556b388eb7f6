const FEE_ENTRY_ID_PATTERN = /^show-fee:([^:]+)/;
const GENERATED_ENTRY_ID_PATTERN = /^(show-fee|payout-income|payout-expense):/;

function appendSequence(id: string, index: number): string {
  return index === 0 ? id : `${id}:${index + 1}`;
}

/** Returns the id of a show's fee entry. `index` counts up with each raise. */
export function getFeeEntryId(showId: string, index = 0): string {
  return appendSequence(`show-fee:${showId}`, index);
}

/** Returns the id of a member's payout. `index` counts up with each further amount owed. */
export function getPayoutId(memberId: string, index = 0): string {
  return appendSequence(`payout:${memberId}`, index);
}

export function getPayoutIncomeId(payoutId: string): string {
  return `payout-income:${payoutId}`;
}

export function getPayoutExpenseId(payoutId: string): string {
  return `payout-expense:${payoutId}`;
}

/** Returns the id of the income that a `paidByVenue` member records for their own slot. */
export function getVenuePayEntryId(memberId: string): string {
  return `venue-pay:${memberId}`;
}

/** Returns the show id within a fee entry's id, or undefined for any other `entryId`. */
export function parseFeeEntryShowId(entryId: string): string | undefined {
  return FEE_ENTRY_ID_PATTERN.exec(entryId)?.[1];
}

export function isGeneratedEntryId(entryId: string): boolean {
  return GENERATED_ENTRY_ID_PATTERN.test(entryId);
}
