import { syncShowChats } from '../chats/syncShowChats';
import { syncFillRequests } from '../fill/syncFillRequests';
import type { RecordTransaction } from '../sync/RecordTransaction';
import { notifyLineup } from './notifyLineup';
import { notifyPayees } from './notifyPayees';

/** Updates what depends on the locked shows, just before commit. Nothing here edits a show or its children. */
export async function handleShowChanges(
  transaction: RecordTransaction,
): Promise<void> {
  const changes = transaction.listShowChanges();
  if (changes.length === 0) {
    return;
  }
  for (const change of changes) {
    await notifyLineup(transaction, change);
    await notifyPayees(transaction, change);
  }
  await syncShowChats(transaction, changes);
  await syncFillRequests(transaction, changes);
}
