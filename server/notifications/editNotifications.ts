import type { NotificationKind } from '../../model/notifications/notification';
import type { RecordTransaction } from '../sync/RecordTransaction';
import { loadNotifications } from './loadNotifications';

interface NotificationFilter {
  kind: NotificationKind;
  refId: string;
  /** The recipients. Null ids match nothing. */
  userIds: readonly (string | null)[];
}

/** Stores `fields` in the matching notifications, without delivering them again. */
export async function editNotifications(
  transaction: RecordTransaction,
  { kind, refId, userIds }: NotificationFilter,
  fields: { read: true } | { body: string },
): Promise<void> {
  const notifications = await loadNotifications(transaction, [kind], [refId]);
  const ownerIds = new Set(userIds);
  for (const notification of notifications) {
    if (ownerIds.has(notification.ownerId)) {
      transaction.records.putRecord('notification', {
        ...notification,
        ...fields,
        updatedAt: transaction.now,
      });
    }
  }
}

/** A request can be answered without opening its notification, which would otherwise stay unread. */
export function markNotificationsRead(
  transaction: RecordTransaction,
  filter: NotificationFilter,
): Promise<void> {
  return editNotifications(transaction, filter, { read: true });
}
