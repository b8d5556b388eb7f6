import {
  getOtherUserId,
  type Connection,
} from '../../model/network/connection';
import { createNotifications } from '../notifications/createNotifications';
import { markNotificationsRead } from '../notifications/editNotifications';
import {
  assertAllowed,
  assertImmutable,
  hasChangedField,
  type RecordHandler,
  type Upsert,
} from '../sync/RecordHandler';
import type { RecordTransaction } from '../sync/RecordTransaction';
import {
  isPartyTo,
  loadConnections,
  publishConnection,
  removeConnection,
} from './connections';
import { findReachableUser, UNREACHABLE_MESSAGE } from './findReachableUser';

const NOT_RECIPIENT_MESSAGE = 'Only the musician who was asked can answer.';

/** Two users have one connection, so a new request replaces the one that this returns. */
async function findEarlierConnection(
  transaction: RecordTransaction,
  { id, ownerId, toUserId }: Connection,
): Promise<Connection | undefined> {
  const connections = await loadConnections(transaction, [ownerId, toUserId]);
  return connections.find(connection => connection.id !== id);
}

async function authorizeRequest({
  transaction,
  userId,
  next,
}: Upsert<Connection>): Promise<Connection> {
  assertAllowed(next.toUserId !== userId, 'You can’t connect with yourself.');
  assertAllowed(next.status === 'pending', NOT_RECIPIENT_MESSAGE);
  const earlier = await findEarlierConnection(transaction, next);
  const isMutual =
    earlier?.status === 'accepted' ||
    (earlier?.status === 'pending' && earlier.toUserId === userId);
  return {
    ...next,
    status: isMutual ? 'accepted' : 'pending',
    fromUserId: userId,
    createdAt: new Date(transaction.now).toISOString(),
  };
}

async function notifyOtherUser(
  transaction: RecordTransaction,
  senderId: string,
  connection: Connection,
): Promise<void> {
  const sender = await transaction.findRecord('user', senderId);
  const name = sender?.name || 'A musician';
  const isRequest = connection.status === 'pending';
  await createNotifications(
    transaction,
    [getOtherUserId(connection, senderId)],
    {
      kind: isRequest ? 'connectionRequest' : 'connectionAccepted',
      refId: connection.id,
      title: isRequest
        ? `${name} wants to connect`
        : `${name} accepted your request`,
      body: 'Connected musicians see each other’s free dates.',
      groupKey: `connection:${senderId}`,
    },
  );
}

export const connectionHandler: RecordHandler<Connection> = {
  isCoEditor: isPartyTo,

  async authorizeUpsert(upsert) {
    const { transaction, userId, previous, next } = upsert;
    assertImmutable(upsert, 'toUserId');
    assertAllowed(
      await findReachableUser(transaction, next.ownerId, next.toUserId),
      UNREACHABLE_MESSAGE,
    );
    if (!previous) {
      return authorizeRequest(upsert);
    }
    const isAnswer = userId === next.toUserId && next.status !== 'pending';
    assertAllowed(
      isAnswer || !hasChangedField(upsert, 'status'),
      NOT_RECIPIENT_MESSAGE,
    );
    return next;
  },

  async authorizeDelete({ userId, previous }) {
    assertAllowed(isPartyTo(previous, userId), 'That connection isn’t yours.');
  },

  async handleWrite({ transaction, userId, previous, next }) {
    const obsolete = next
      ? await findEarlierConnection(transaction, next)
      : previous;
    if (obsolete) {
      removeConnection(transaction, obsolete);
    }
    if (!next) {
      return;
    }
    await publishConnection(transaction, next);
    const request = previous ?? obsolete;
    if (request?.status === 'pending' && next.status !== 'pending') {
      await markNotificationsRead(transaction, {
        kind: 'connectionRequest',
        refId: request.id,
        userIds: [userId],
      });
    }
    if (next.status !== request?.status && next.status !== 'declined') {
      await notifyOtherUser(transaction, userId, next);
    }
  },
};
