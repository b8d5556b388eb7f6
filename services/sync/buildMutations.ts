import { isSubscriptionRequired } from '../../model/account/isSubscriptionRequired';
import { isSubscriptionExpired } from '../../model/account/subscription';
import { UserFacingError } from '../../model/common/UserFacingError';
import type { Change } from '../../model/sync/change';
import { findChangeTarget, mergeFields } from '../../model/sync/mergeFields';
import type { Mutation } from '../../model/sync/protocol';
import type { RecordSet } from '../../model/sync/RecordSet';
import {
  getRecordKey,
  type EditableRecord,
} from '../../model/sync/recordTypes';
import { generateId } from '../generateId';

export class SubscriptionExpiredError extends UserFacingError {}

/**
 * Validates `changes` against `records`, and stamps them at `now`, or just after the record's
 * last change if the clock is behind. Throws if any is invalid or needs a subscription.
 */
export function buildMutations(
  records: RecordSet,
  changes: readonly Change[],
  userId: string,
  now: number,
): Mutation[] {
  const subscription = records.getRecord('subscription', userId);
  if (
    subscription &&
    isSubscriptionExpired(subscription, now) &&
    changes.some(isSubscriptionRequired)
  ) {
    throw new SubscriptionExpiredError('Subscribe to keep adding and editing.');
  }

  const mergedRecords = new Map<string, EditableRecord>();
  return changes.map(change => {
    const key = getRecordKey(change.type, change.recordId);
    const previous =
      mergedRecords.get(key) ?? findChangeTarget(records, change);
    const updatedAt = Math.max(now, (previous?.updatedAt ?? 0) + 1);
    const mutation = { id: generateId(), ...change, updatedAt };
    if (change.operation === 'upsert') {
      mergedRecords.set(key, mergeFields(previous, mutation, userId));
    }
    return mutation;
  });
}
