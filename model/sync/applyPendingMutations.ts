import { settleShow } from '../settlement/settleShow';
import { isCompletionDue } from '../shows/showTimes';
import { canSeePayout } from './buildShowRecords';
import { findChangeTarget, mergeFields } from './mergeFields';
import { MutationError } from './MutationError';
import type { Mutation } from './protocol';
import type { RecordSet } from './RecordSet';
import { deleteRecord, listAffectedShowIds, writeRecord } from './recordWrites';

function applyMutation(
  records: RecordSet,
  mutation: Mutation,
  userId: string,
): void {
  const { type, recordId, operation, updatedAt } = mutation;
  if (operation === 'delete') {
    deleteRecord(records, type, recordId, updatedAt);
    return;
  }
  try {
    const record = mergeFields(
      findChangeTarget(records, mutation),
      mutation,
      userId,
    );
    writeRecord(records, type, record, updatedAt);
  } catch (error) {
    // Another device deleted or changed the record. The server's rejection will report it.
    if (!(error instanceof MutationError)) {
      throw error;
    }
  }
}

/** Settling a show also derives other people's entries and payouts, which the app must not list. */
function removeOtherUsersMoney(
  records: RecordSet,
  showId: string,
  userId: string,
): void {
  for (const entry of records.listByShow('moneyEntry', showId)) {
    if (entry.ownerId !== userId) {
      records.removeRecord('moneyEntry', entry.id);
    }
  }
  for (const payout of records.listByShow('payout', showId)) {
    if (!canSeePayout(payout, userId)) {
      records.removeRecord('payout', payout.id);
    }
  }
}

function settleShowsForUser(
  records: RecordSet,
  showIds: Iterable<string>,
  userId: string,
  now: number,
): void {
  for (const showId of showIds) {
    settleShow(records, showId, now);
    removeOtherUsersMoney(records, showId, userId);
  }
}

/** Applies the unsent `mutations` of `userId` to `records`, with the result that the server will reach. */
export function applyPendingMutations(
  records: RecordSet,
  mutations: readonly Mutation[],
  userId: string,
  now: number,
): void {
  const affectedShowIds = new Set<string>();
  for (const mutation of mutations) {
    for (const showId of listAffectedShowIds(records, mutation)) {
      affectedShowIds.add(showId);
      settleShow(records, showId, mutation.updatedAt);
    }
    applyMutation(records, mutation, userId);
  }
  settleShowsForUser(records, affectedShowIds, userId, now);
}

/** Completes the shows that are due at `now`, as the server's timer does. */
export function completeDueShows(
  records: RecordSet,
  userId: string,
  now: number,
): void {
  const dueShowIds = records
    .listAll('show')
    .filter(show => isCompletionDue(show, now))
    .map(show => show.id);
  settleShowsForUser(records, dueShowIds, userId, now);
}
