import { compareStrings } from '../common/comparison';
import type { Payout } from '../lineup/payout';
import { sumAmounts } from '../money/amounts';
import type { RecordTables } from '../sync/RecordTable';

type PayoutTables = Pick<RecordTables, 'payout'>;

/** Orders by show date, then by payee. A change of status does not move a payout. */
export function comparePayouts(left: Payout, right: Payout): number {
  return (
    compareStrings(left.showDate, right.showDate) ||
    compareStrings(left.payeeName, right.payeeName) ||
    compareStrings(left.id, right.id)
  );
}

/** A pending payout is still owed: nobody has confirmed that the money arrived. */
export function isOwedByUser(payout: Payout, userId: string): boolean {
  return payout.payerId === userId && payout.status !== 'paid';
}

export function isPaidByUser(payout: Payout, userId: string): boolean {
  return payout.payerId === userId && payout.status === 'paid';
}

/** Returns the owed and pending payouts that `userId` has to pay, oldest show first. */
export function listOwedByUser(tables: PayoutTables, userId: string): Payout[] {
  return tables.payout
    .listAll()
    .filter(payout => isOwedByUser(payout, userId))
    .sort(comparePayouts);
}

export function sumOwedByUser(tables: PayoutTables, userId: string): number {
  return sumAmounts(listOwedByUser(tables, userId));
}

/** Returns the payouts that `userId` has paid, latest show first. */
export function listPaidByUser(tables: PayoutTables, userId: string): Payout[] {
  return tables.payout
    .listAll()
    .filter(payout => isPaidByUser(payout, userId))
    .sort((left, right) => comparePayouts(right, left));
}
