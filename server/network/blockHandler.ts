import { getBlockId, type Block } from '../../model/network/block';
import {
  assertAllowed,
  assertImmutable,
  type RecordHandler,
} from '../sync/RecordHandler';
import { loadConnections, removeConnection } from './connections';
import { UNREACHABLE_MESSAGE } from './findReachableUser';

export const blockHandler: RecordHandler<Block> = {
  isValidDerivedId: ({ userId, next }) =>
    next.id === getBlockId(userId, next.blockedUserId),

  async authorizeUpsert(upsert) {
    const { transaction, userId, next } = upsert;
    assertImmutable(upsert, 'blockedUserId');
    assertAllowed(next.blockedUserId !== userId, 'You can’t block yourself.');
    const user = await transaction.findRecord('user', next.blockedUserId);
    assertAllowed(user, UNREACHABLE_MESSAGE);
    return { ...next, name: next.name || user.name };
  },

  async handleWrite({ transaction, userId, next }) {
    if (next) {
      const userIds = [userId, next.blockedUserId];
      for (const connection of await loadConnections(transaction, userIds)) {
        removeConnection(transaction, connection);
      }
    }
  },
};
