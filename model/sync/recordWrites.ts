/** A write and its consequences. The server and the offline app both run these, so they agree. */
import { listDistinct } from '../common/collections';
import type { LineupMember } from '../lineup/lineupMember';
import type { MoneyEntry } from '../money/moneyEntry';
import { isOverridingEdit } from '../settlement/generatedEntries';
import { parseFeeEntryShowId } from '../settlement/generatedIds';
import { revertAutoCompletion } from '../settlement/revertAutoCompletion';
import { settleShow } from '../settlement/settleShow';
import type { Show } from '../shows/show';
import type { SetlistEntry } from '../songs/setlistEntry';
import type { Change } from './change';
import {
  copyIntoLineupMember,
  copyIntoMoneyEntry,
  copyIntoSetlistEntry,
  copyIntoShow,
  refreshCopies,
} from './copiedFields';
import type { RecordSet } from './RecordSet';
import {
  getLinkedShowId,
  type EditableRecord,
  type EditableType,
  type RecordMap,
} from './recordTypes';

/** The record types that are deleted with their show. */
export const SHOW_CHILD_TYPES = [
  'lineupMember',
  'itineraryItem',
  'setlistEntry',
  'invoice',
  'payout',
] as const;

/** Returns the ids of the shows whose records `change` can affect. */
export function listAffectedShowIds(
  records: RecordSet,
  change: Change,
): string[] {
  if (change.type === 'show') {
    return [change.recordId];
  }
  return listDistinct([
    getLinkedShowId(records.getRecord(change.type, change.recordId)),
    getLinkedShowId(change.fields),
    parseFeeEntryShowId(change.recordId),
  ]);
}

function prepareShow(records: RecordSet, next: Show, changedAt: number): Show {
  const previous = records.getRecord('show', next.id);
  const show = previous
    ? revertAutoCompletion(records, previous, next, changedAt)
    : next;
  return copyIntoShow(records, show);
}

function prepareMoneyEntry(records: RecordSet, next: MoneyEntry): MoneyEntry {
  const previous = records.getRecord('moneyEntry', next.id);
  if (!previous) {
    return copyIntoMoneyEntry(records, next);
  }
  const isGenerated = previous.isGenerated && !isOverridingEdit(previous, next);
  const isRelinked =
    next.showId !== previous.showId || next.venueId !== previous.venueId;
  return isRelinked
    ? copyIntoMoneyEntry(records, { ...next, isGenerated, venueName: null })
    : { ...next, isGenerated };
}

function prepareRecord(
  records: RecordSet,
  type: EditableType,
  record: EditableRecord,
  changedAt: number,
): EditableRecord {
  switch (type) {
    case 'show':
      return prepareShow(records, record as Show, changedAt);
    case 'moneyEntry':
      return prepareMoneyEntry(records, record as MoneyEntry);
    case 'lineupMember':
      return copyIntoLineupMember(records, record as LineupMember);
    case 'setlistEntry':
      return copyIntoSetlistEntry(records, record as SetlistEntry);
    default:
      return record;
  }
}

/** Stores `record`, then updates the copies of its fields and the money of its show. */
export function writeRecord<Type extends EditableType>(
  records: RecordSet,
  type: Type,
  record: RecordMap[Type],
  changedAt: number,
): void {
  const previous = records.getRecord(type, record.id);
  records.putRecord<EditableType>(
    type,
    prepareRecord(records, type, record, changedAt),
  );
  if (previous) {
    refreshCopies(records, type, record.id);
  }
  const showId = type === 'show' ? record.id : getLinkedShowId(record);
  const previousShowId = getLinkedShowId(previous);
  if (showId !== undefined) {
    settleShow(records, showId, changedAt);
  }
  if (previousShowId !== undefined && previousShowId !== showId) {
    settleShow(records, previousShowId, changedAt);
  }
}

/** Money that changed hands stays in everyone's books. Only an unpaid fee goes with its show. */
function removeShowChildren(records: RecordSet, showId: string): void {
  for (const type of SHOW_CHILD_TYPES) {
    for (const child of records.listByShow(type, showId)) {
      records.removeRecord(type, child.id);
    }
  }
  for (const entry of records.listByShow('moneyEntry', showId)) {
    if (entry.isGenerated && entry.isAwaitingPayment) {
      records.removeRecord('moneyEntry', entry.id);
    }
  }
}

/** Deletes a record with its children, then updates the money of its show. */
export function deleteRecord(
  records: RecordSet,
  type: EditableType,
  id: string,
  changedAt: number,
): void {
  const showId = getLinkedShowId(records.getRecord(type, id));
  records.removeRecord(type, id);
  if (type === 'show') {
    removeShowChildren(records, id);
  } else if (showId !== undefined) {
    settleShow(records, showId, changedAt);
  }
}
