import {
  findPayerMember,
  getPayFromFeeCents,
  type LineupMember,
} from '../lineup/lineupMember';
import type { Payout } from '../lineup/payout';
import { sumAmounts } from '../money/amounts';
import { getShowName, type Show } from '../shows/show';
import { getPayoutId } from './generatedIds';
import type { ShowBooks } from './showBooks';

type PayoutBooks = Pick<ShowBooks, 'show' | 'members' | 'payouts'>;

function findUnusedPayoutId(memberId: string, usedPayouts: Payout[]): string {
  const usedIds = new Set(usedPayouts.map(payout => payout.id));
  let index = 0;
  while (usedIds.has(getPayoutId(memberId, index))) {
    index++;
  }
  return getPayoutId(memberId, index);
}

function describeParties(
  show: Show,
  payee: LineupMember,
  payer: LineupMember | undefined,
): Pick<
  Payout,
  | 'payeeMemberId'
  | 'payeeUserId'
  | 'payeeName'
  | 'payerMemberId'
  | 'payerId'
  | 'payerName'
> {
  return {
    payeeMemberId: payee.id,
    payeeUserId: payee.userId,
    payeeName: payee.name,
    payerMemberId: payer ? payer.id : null,
    payerId: payer ? payer.userId : show.ownerId,
    payerName: payer ? payer.name : show.ownerName,
  };
}

/** Updates the names and user ids of `payout`. A contact's slot gains a user when it is claimed. */
function refreshParties(
  payout: Payout,
  { show, members }: PayoutBooks,
): Payout {
  const payee = members.find(member => member.id === payout.payeeMemberId);
  const payer = members.find(member => member.id === payout.payerMemberId);
  // A member's app does not hold the slots of people who left the lineup.
  const hasBothParties = payee && (payer || payout.payerMemberId === null);
  return hasBothParties
    ? { ...payout, ...describeParties(show, payee, payer) }
    : payout;
}

/**
 * Returns a show's payouts. Paid and pending ones keep their amounts, and each member has
 * at most one owed payout, for the rest of their pay plus whatever they pass on.
 */
export function derivePayouts(books: PayoutBooks): Payout[] {
  const { show, members } = books;
  const payouts = books.payouts
    .filter(payout => payout.status !== 'owed')
    .map(payout => refreshParties(payout, books));

  // The payer comes last, because their total includes the payouts to everyone else.
  const payer = findPayerMember(members);
  const payees = payer
    ? [...members.filter(member => member !== payer), payer]
    : members;

  for (const payee of payees) {
    const isPayDue =
      show.status === 'completed' && payee.status === 'confirmed';
    const amountCents =
      (isPayDue ? getPayFromFeeCents(payee) : 0) +
      sumAmounts(payouts.filter(payout => payout.payerMemberId === payee.id)) -
      sumAmounts(payouts.filter(payout => payout.payeeMemberId === payee.id));
    if (amountCents > 0) {
      const id = findUnusedPayoutId(payee.id, payouts);
      const existing = books.payouts.find(payout => payout.id === id);
      payouts.push({
        id,
        ownerId: show.ownerId,
        updatedAt: existing?.updatedAt ?? show.updatedAt,
        showId: show.id,
        showName: getShowName(show),
        showDate: show.date,
        ...describeParties(show, payee, payee === payer ? undefined : payer),
        amountCents,
        method: null,
        status: 'owed',
        paidAt: null,
        paidDate: null,
        bookedIncomeCents: existing?.bookedIncomeCents ?? 0,
        bookedExpenseCents: existing?.bookedExpenseCents ?? 0,
      });
    }
  }
  return payouts;
}

/** Returns the payouts that a booked show will have on completion, so they can be paid on the night. */
export function listPlannedPayouts(books: PayoutBooks): readonly Payout[] {
  return books.show.status === 'booked'
    ? derivePayouts({ ...books, show: { ...books.show, status: 'completed' } })
    : books.payouts;
}
