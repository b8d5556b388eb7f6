import { isDeepEqual } from '../../model/common/comparison';
import {
  buildDeletedShowRecords,
  buildShowRecords,
  SHARED_SHOW_TYPES,
  type UserSyncRecord,
} from '../../model/sync/buildShowRecords';
import {
  getRecordKey,
  type EditableRecord,
} from '../../model/sync/recordTypes';
import type { RecordTransaction, ShowChange } from './RecordTransaction';

function indexPublications(
  publications: UserSyncRecord[],
): Map<string, UserSyncRecord> {
  return new Map(
    publications.map(item => [
      `${item.userId}/${getRecordKey(item.type, item.id)}`,
      item,
    ]),
  );
}

/** Returns the difference between each participant's view before and after. */
function listShowPublications({ before, after }: ShowChange): UserSyncRecord[] {
  const previousViews = indexPublications(
    before ? buildShowRecords(before) : [],
  );
  const deletedViews = before && !after ? buildDeletedShowRecords(before) : [];
  const nextViews = indexPublications(
    after ? buildShowRecords(after) : deletedViews,
  );

  const publications: UserSyncRecord[] = [];
  for (const [key, view] of nextViews) {
    if (!isDeepEqual(previousViews.get(key)?.data, view.data)) {
      publications.push(view);
    }
  }
  for (const [key, view] of previousViews) {
    if (!nextViews.has(key)) {
      publications.push({ ...view, data: null });
    }
  }
  return publications;
}

function listOwnerPublications(
  transaction: RecordTransaction,
): UserSyncRecord[] {
  return transaction.records
    .listEdits()
    .filter(edit => !SHARED_SHOW_TYPES.includes(edit.type))
    .map(({ type, latest, isRemoved }) => ({
      userId: (latest as EditableRecord).ownerId,
      type,
      id: latest.id,
      data: isRemoved ? null : latest,
    }));
}

/** Returns what `transaction` changed for each user, with one item per user and record. */
export function listPublications(
  transaction: RecordTransaction,
): UserSyncRecord[] {
  const publications = indexPublications([
    ...listOwnerPublications(transaction),
    ...transaction.listShowChanges().flatMap(listShowPublications),
    ...transaction.publications,
  ]);
  return [...publications.values()];
}
