import { getZonedIsoDate } from '../common/zonedTime';
import type { Payout } from '../lineup/payout';
import type { MoneyEntry } from '../money/moneyEntry';
import type { Show } from '../shows/show';
import {
  isEntryOverridden,
  sumRecordedShowIncome,
  writeGeneratedEntry,
  type EntryMap,
} from './generatedEntries';
import { getPayoutExpenseId, getPayoutIncomeId } from './generatedIds';

function getPaidCents(payout: Payout): number {
  return payout.status === 'paid' ? payout.amountCents : 0;
}

function fillPaidDate(payout: Payout, show: Show): Payout {
  if (payout.status !== 'paid') {
    return { ...payout, paidAt: null, paidDate: null };
  }
  const paidAt = payout.paidAt ?? new Date(payout.updatedAt).toISOString();
  const paidDate =
    payout.paidDate ?? getZonedIsoDate(Date.parse(paidAt), show.timeZone);
  return { ...payout, paidAt, paidDate };
}

/** Writes the payer's expense, and returns the payout's new `bookedExpenseCents`. */
function writeExpense(entries: EntryMap, show: Show, payout: Payout): number {
  const id = getPayoutExpenseId(payout.id);
  if (
    payout.payerId === null ||
    isEntryOverridden(entries.get(id), payout.bookedExpenseCents)
  ) {
    return payout.bookedExpenseCents;
  }
  const amountCents = getPaidCents(payout);
  writeGeneratedEntry(entries, show, {
    id,
    ownerId: payout.payerId,
    kind: 'expense',
    amountCents,
    date: payout.paidDate ?? show.date,
    note: `Paid ${payout.payeeName}`,
    isAwaitingPayment: false,
    payeeName: payout.payeeName,
  });
  return amountCents;
}

/** Returns the show income that `userId` recorded, less the part already deducted from paid `payouts`. */
export function getUnmatchedIncomeCents(
  entries: Iterable<MoneyEntry>,
  payouts: readonly Payout[],
  userId: string,
): number {
  const deductedCents = payouts
    .filter(payout => payout.payeeUserId === userId && payout.status === 'paid')
    .reduce(
      (total, payout) => total + payout.amountCents - payout.bookedIncomeCents,
      0,
    );
  return Math.max(0, sumRecordedShowIncome(entries, userId) - deductedCents);
}

/**
 * Writes the payee's income, less the show income that they recorded themselves and that
 * `earlierPayouts` have not deducted. Returns the payout's new `bookedIncomeCents`.
 */
function writeIncome(
  entries: EntryMap,
  show: Show,
  payout: Payout,
  earlierPayouts: Payout[],
): number {
  const id = getPayoutIncomeId(payout.id);
  const { payeeUserId } = payout;
  if (
    payeeUserId === null ||
    isEntryOverridden(entries.get(id), payout.bookedIncomeCents)
  ) {
    return payout.bookedIncomeCents;
  }
  const recordedCents = getUnmatchedIncomeCents(
    entries.values(),
    earlierPayouts,
    payeeUserId,
  );
  const amountCents = Math.max(0, getPaidCents(payout) - recordedCents);
  writeGeneratedEntry(entries, show, {
    id,
    ownerId: payeeUserId,
    kind: 'income',
    amountCents,
    date: payout.paidDate ?? show.date,
    note: payout.showName,
    isAwaitingPayment: false,
    payeeName: null,
  });
  return amountCents;
}

/** Writes both sides of each paid payout to `entries`, and removes those of unpaid ones. */
export function writePayoutEntries(
  entries: EntryMap,
  show: Show,
  payouts: readonly Payout[],
): Payout[] {
  const bookedPayouts: Payout[] = [];
  for (const payout of payouts.map(item => fillPaidDate(item, show))) {
    bookedPayouts.push({
      ...payout,
      bookedExpenseCents: writeExpense(entries, show, payout),
      bookedIncomeCents: writeIncome(entries, show, payout, bookedPayouts),
    });
  }
  return bookedPayouts;
}
