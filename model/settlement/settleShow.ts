import { isDeepEqual } from '../common/comparison';
import type { RecordSet } from '../sync/RecordSet';
import type { RecordMap } from '../sync/recordTypes';
import { deriveShowMoney } from './deriveShowMoney';
import { readShowBooks } from './showBooks';

function writeDifference<Type extends 'show' | 'payout' | 'moneyEntry'>(
  records: RecordSet,
  type: Type,
  previousRecords: readonly RecordMap[Type][],
  nextRecords: readonly RecordMap[Type][],
): void {
  const nextIds = new Set(nextRecords.map(record => record.id));
  for (const record of previousRecords) {
    if (!nextIds.has(record.id)) {
      records.removeRecord(type, record.id);
    }
  }
  for (const record of nextRecords) {
    if (!isDeepEqual(records.getRecord(type, record.id), record)) {
      records.putRecord(type, record);
    }
  }
}

/** Writes the result of `deriveShowMoney` for `showId` to `records`. An absent show is ignored. */
export function settleShow(
  records: RecordSet,
  showId: string,
  now: number,
): void {
  const show = records.getRecord('show', showId);
  if (!show) {
    return;
  }
  const previous = readShowBooks(records, show);
  const next = deriveShowMoney(previous, now);
  writeDifference(records, 'show', [show], [next.show]);
  writeDifference(records, 'payout', previous.payouts, next.payouts);
  writeDifference(records, 'moneyEntry', previous.entries, next.entries);
}
