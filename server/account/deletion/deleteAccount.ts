import { recordDeletedAccountSessions } from '../../auth/sessions';
import { removeUserFromChats } from '../../chats/removeUserFromChats';
import type { Database } from '../../database/tables';
import { removeUserFromFillRequests } from '../../fill/removeUserFromFillRequests';
import { removeUserFromGearBoard } from '../../gear/removeUserFromGearBoard';
import { getPushRoom, getUserRoom } from '../../realtime/rooms';
import type { ServerContext } from '../../ServerContext';
import { lockUser, runTransaction } from '../../sync/runTransaction';
import { deleteSharedShows, detachSlots } from './lineups';
import { eraseNotifications, eraseRejectionMessages } from './mentions';
import { deleteRelationships, unlinkContacts } from './relationships';

/** Foreign keys delete the user's other rows with the account. These two tables have none. */
async function deleteOwnRows(
  database: Database,
  userId: string,
): Promise<void> {
  for (const table of ['syncRecords', 'processedMutations'] as const) {
    await database.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await database.deleteFrom('accounts').where('id', '=', userId).execute();
}

/** Deletes the account `userId`, and removes it from other users' records, in one transaction. */
export async function deleteAccount(
  context: ServerContext,
  userId: string,
): Promise<void> {
  // There is no actor, so the notifications that this causes do not refer to the user.
  await runTransaction(context, null, async transaction => {
    const { database } = transaction;
    await lockUser(database, userId);
    // The row lock stops other users from adding a reference to the account meanwhile.
    await database
      .selectFrom('accounts')
      .select('id')
      .where('id', '=', userId)
      .forUpdate()
      .execute();

    // Chats go first: they are found through memberships, which deleting a band ends.
    await removeUserFromChats(transaction, userId);
    await removeUserFromFillRequests(transaction, userId);
    await removeUserFromGearBoard(transaction, userId);
    await deleteSharedShows(transaction, userId);
    await detachSlots(transaction, userId);
    await deleteRelationships(transaction, userId);
    await unlinkContacts(transaction, userId);
    await eraseRejectionMessages(transaction, userId);
    await eraseNotifications(transaction, userId);
    await recordDeletedAccountSessions(database, userId);
    transaction.runBeforeCommit(() => deleteOwnRows(database, userId));
  });
  context.sockets
    .in([getUserRoom(userId), getPushRoom(userId)])
    .disconnectSockets(true);
}
