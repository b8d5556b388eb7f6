import { randomUUID } from 'node:crypto';
import { listDistinct } from '../../model/common/collections';
import type { NotificationContent } from '../../model/notifications/notification';
import type { RecordTransaction } from '../sync/RecordTransaction';

interface NotificationRequest extends NotificationContent {
  /** A user has one notification per group. A new one replaces the earlier one, and is unread. */
  groupKey?: string;
}

function getGroupedId(userId: string, groupKey: string): string {
  return `notification:${userId}:${groupKey}`;
}

export async function hasUnreadNotification(
  transaction: RecordTransaction,
  userId: string,
  groupKey: string,
): Promise<boolean> {
  const notification = await transaction.findRecord(
    'notification',
    getGroupedId(userId, groupKey),
  );
  return notification?.read === false;
}

/** Notifies `userIds`, except the user who causes the transaction. Null ids are ignored. */
export async function createNotifications(
  transaction: RecordTransaction,
  userIds: readonly (string | null)[],
  { groupKey, ...content }: NotificationRequest,
): Promise<void> {
  const { actorId, now } = transaction;
  const recipients = listDistinct(userIds)
    .filter(userId => userId !== actorId)
    .map(ownerId => ({
      id: groupKey ? getGroupedId(ownerId, groupKey) : randomUUID(),
      ownerId,
    }));
  if (groupKey) {
    await transaction.loadRecords(
      'notification',
      recipients.map(({ id }) => id),
    );
  }
  for (const recipient of recipients) {
    transaction.records.putRecord('notification', {
      ...recipient,
      ...content,
      senderId: actorId,
      updatedAt: now,
      read: false,
      createdAt: new Date(now).toISOString(),
    });
    // A device that read the earlier notification offline must not mark this one read.
    transaction.getRowMetadata('notification', recipient.id).fieldUpdatedAt = {
      read: now,
    };
  }
}
