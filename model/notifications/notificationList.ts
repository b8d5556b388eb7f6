import { compareStrings } from '../common/comparison';
import { buildUpsert, type Change } from '../sync/change';
import type { Notification } from './notification';

/** Returns `notifications` with the unread ones first, and each group latest first. */
export function sortNotifications(
  notifications: readonly Notification[],
): Notification[] {
  return [...notifications].sort(
    (left, right) =>
      Number(left.read) - Number(right.read) ||
      compareStrings(right.createdAt, left.createdAt),
  );
}

export function buildMarkReadChanges(
  notifications: readonly Notification[],
): Change[] {
  return notifications
    .filter(notification => !notification.read)
    .map(({ id }) => buildUpsert('notification', id, { read: true }));
}
