import type { User } from '../../model/account/user';
import {
  getOtherUserId,
  type Connection,
} from '../../model/network/connection';
import { buildMusician } from '../../model/network/musician';
import type { RecordTransaction } from '../sync/RecordTransaction';

export function isPartyTo(connection: Connection, userId: string): boolean {
  return connection.ownerId === userId || connection.toUserId === userId;
}

/** Locks and returns the connections that include all of `userIds`, unwritten edits included. */
export async function loadConnections(
  transaction: RecordTransaction,
  userIds: string[],
): Promise<Connection[]> {
  const rows = await transaction.database
    .selectFrom('connections')
    .select('id')
    .where('deletedAt', 'is', null)
    .where(({ and, or }) =>
      and(userIds.map(userId => or({ ownerId: userId, toUserId: userId }))),
    )
    .execute();
  await transaction.loadRecords(
    'connection',
    rows.map(row => row.id),
  );
  return transaction.records
    .listAll('connection')
    .filter(connection =>
      userIds.every(userId => isPartyTo(connection, userId)),
    );
}

/** Sends both users `connection` and each other's public profile. */
export async function publishConnection(
  transaction: RecordTransaction,
  connection: Connection,
): Promise<void> {
  for (const userId of [connection.ownerId, connection.toUserId]) {
    transaction.publishRecord({
      userId,
      type: 'connection',
      id: connection.id,
      data: connection,
    });
    const user = await transaction.findRecord('user', userId);
    if (user) {
      publishMusician(transaction, user, connection);
    }
  }
}

/** Sends the public profile of `user` to the other user of `connection`. */
export function publishMusician(
  transaction: RecordTransaction,
  user: User,
  connection: Connection,
): void {
  transaction.publishRecord({
    userId: getOtherUserId(connection, user.id),
    type: 'musician',
    id: user.id,
    data: buildMusician(user),
  });
}

/** Deletes `connection`, and removes it and the profiles from both users' devices. */
export function removeConnection(
  transaction: RecordTransaction,
  connection: Connection,
): void {
  transaction.records.removeRecord('connection', connection.id);
  for (const userId of [connection.ownerId, connection.toUserId]) {
    const removal = { userId, data: null };
    const musicianId = getOtherUserId(connection, userId);
    transaction.publishRecord({
      ...removal,
      type: 'connection',
      id: connection.id,
    });
    transaction.publishRecord({ ...removal, type: 'musician', id: musicianId });
  }
}
