import type { NotificationKind } from '../../model/notifications/notification';
import type { RecordTransaction } from '../sync/RecordTransaction';

/** Removes every user's notifications of `kinds` that refer to one of `refIds`. */
export async function removeNotifications(
  transaction: RecordTransaction,
  kinds: readonly NotificationKind[],
  refIds: readonly string[],
): Promise<void> {
  if (refIds.length === 0) {
    return;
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
  ids.forEach(id => transaction.records.removeRecord('notification', id));
}
