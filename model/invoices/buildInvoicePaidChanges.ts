import type { IsoDate } from '../common/isoDate';
import {
  buildEntryPaidChanges,
  buildFeePaidChanges,
} from '../payouts/buildFeePaidChanges';
import { listRecordedShowIncome } from '../settlement/generatedEntries';
import type { Change } from '../sync/change';
import type { RecordTables } from '../sync/RecordTable';
import type { Invoice } from './invoice';

/** Returns the changes that settle `invoice`. Its balance includes any deposit that is still awaited. */
export function buildInvoicePaidChanges(
  tables: Pick<RecordTables, 'invoice' | 'moneyEntry'>,
  invoice: Invoice,
  paidDate: IsoDate,
): Change[] {
  const { showId, ownerId } = invoice;
  const awaitedDeposits = listRecordedShowIncome(
    tables.moneyEntry.listByShow(showId),
    ownerId,
  ).filter(entry => entry.isAwaitingPayment);
  return [
    ...buildFeePaidChanges(tables, showId, paidDate),
    ...awaitedDeposits.flatMap(entry =>
      buildEntryPaidChanges(tables, entry, paidDate),
    ),
  ];
}
