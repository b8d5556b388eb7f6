import type {
  Notification,
  NotificationKind,
} from '../../model/notifications/notification';
import type { RecordTransaction } from '../sync/RecordTransaction';

/** Loads and returns every user's notifications of `kinds` that refer to one of `refIds`. */
export async function loadNotifications(
  transaction: RecordTransaction,
  kinds: readonly NotificationKind[],
  refIds: readonly string[],
): Promise<Notification[]> {
  if (refIds.length === 0) {
    return [];
  }
  const rows = await transaction.database
    .selectFrom('notifications')
    .select('id')
    .where('kind', 'in', kinds)
    .where('refId', 'in', refIds)
    .where('deletedAt', 'is', null)
    .execute();
  const ids = rows.map(row => row.id);
  await transaction.loadRecords('notification', ids);
  return ids.flatMap(
    id => transaction.records.getRecord('notification', id) ?? [],
  );
}
