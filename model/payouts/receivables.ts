import { groupItems } from '../common/collections';
import { compareStrings } from '../common/comparison';
import type { IsoDate } from '../common/isoDate';
import type { Payout, PayoutStatus } from '../lineup/payout';
import { sumAmounts } from '../money/amounts';
import { getUnmatchedIncomeCents } from '../settlement/payoutEntries';
import { getShowName } from '../shows/show';
import type { RecordTables } from '../sync/RecordTable';
import { findUnreceivedVenuePay } from './venuePay';

type ReceivableTables = Pick<
  RecordTables,
  'show' | 'lineupMember' | 'payout' | 'moneyEntry'
>;

/** An amount that is, or was, owed to a user. */
export interface Receivable {
  /** The id of the entry or payout. For `venuePay`, that of the entry which will record it. */
  id: string;
  source: 'entry' | 'payout' | 'venuePay';
  status: PayoutStatus;
  amountCents: number;
  /** The show's name or the entry's note. It may be empty. */
  description: string;
  payerName: string | null;
  showId: string | null;
  /** The date of the show or entry. */
  date: IsoDate;
}

function buildPayoutReceivable(payout: Payout): Receivable {
  return {
    id: payout.id,
    source: 'payout',
    status: payout.status,
    amountCents: payout.amountCents,
    description: payout.showName,
    payerName: payout.payerName,
    showId: payout.showId,
    date: payout.showDate,
  };
}

function listEntryReceivables(
  tables: ReceivableTables,
  userId: string,
): Receivable[] {
  return tables.moneyEntry
    .listAll()
    .filter(entry => entry.isAwaitingPayment && entry.ownerId === userId)
    .map(entry => ({
      id: entry.id,
      source: 'entry',
      status: 'owed',
      amountCents: entry.amountCents,
      description: entry.note,
      payerName:
        tables.show.getById(entry.showId)?.clientName ?? entry.venueName,
      showId: entry.showId,
      date: entry.date,
    }));
}

/** Show income that the payee recorded themselves, such as an advance, reduces what they are owed. */
function listPayoutReceivables(
  tables: ReceivableTables,
  userId: string,
): Receivable[] {
  const unpaidPayouts = tables.payout
    .listAll()
    .filter(payout => payout.payeeUserId === userId && payout.status !== 'paid')
    .sort((left, right) => compareStrings(left.id, right.id));
  const payoutsByShow = groupItems(unpaidPayouts, payout => payout.showId);

  const receivables: Receivable[] = [];
  for (const [showId, payouts] of payoutsByShow) {
    let recordedCents = getUnmatchedIncomeCents(
      tables.moneyEntry.listByShow(showId),
      tables.payout.listByShow(showId),
      userId,
    );
    for (const payout of payouts) {
      const amountCents = payout.amountCents - recordedCents;
      if (amountCents > 0) {
        receivables.push({ ...buildPayoutReceivable(payout), amountCents });
      }
      recordedCents = Math.max(0, recordedCents - payout.amountCents);
    }
  }
  return receivables;
}

function listVenuePayReceivables(
  tables: ReceivableTables,
  userId: string,
): Receivable[] {
  const receivables: Receivable[] = [];
  for (const show of tables.show.listAll()) {
    const venuePay = findUnreceivedVenuePay(tables, show, userId);
    if (show.status === 'completed' && venuePay?.amountCents) {
      receivables.push({
        id: venuePay.entryId,
        source: 'venuePay',
        status: 'owed',
        amountCents: venuePay.amountCents,
        description: getShowName(show),
        payerName: show.venueName,
        showId: show.id,
        date: show.date,
      });
    }
  }
  return receivables;
}

/** Returns everything that is owed to `userId`, oldest first. */
export function listOwedToUser(
  tables: ReceivableTables,
  userId: string,
): Receivable[] {
  return [
    ...listEntryReceivables(tables, userId),
    ...listPayoutReceivables(tables, userId),
    ...listVenuePayReceivables(tables, userId),
  ].sort(
    (left, right) =>
      compareStrings(left.date, right.date) ||
      compareStrings(left.id, right.id),
  );
}

export function sumOwedToUser(
  tables: ReceivableTables,
  userId: string,
): number {
  return sumAmounts(listOwedToUser(tables, userId));
}

/** Returns the payouts that `userId` has received, latest show first. */
export function listPaidToUser(
  tables: Pick<RecordTables, 'payout'>,
  userId: string,
): Receivable[] {
  return tables.payout
    .listAll()
    .filter(payout => payout.payeeUserId === userId && payout.status === 'paid')
    .map(buildPayoutReceivable)
    .sort((left, right) => compareStrings(right.date, left.date));
}
