import type { NotificationKind } from '../../model/notifications/notification';
import type { RecordTransaction } from '../sync/RecordTransaction';
import { loadNotifications } from './loadNotifications';

/** Removes every user's notifications of `kinds` that refer to one of `refIds`. */
export async function removeNotifications(
  transaction: RecordTransaction,
  kinds: readonly NotificationKind[],
  refIds: readonly string[],
): Promise<void> {
  for (const { id } of await loadNotifications(transaction, kinds, refIds)) {
    transaction.records.removeRecord('notification', id);
  }
}
