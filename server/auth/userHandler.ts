import type { User } from '../../model/account/user';
import { isDeepEqual } from '../../model/common/comparison';
import { buildMusician } from '../../model/network/musician';
import { MutationError } from '../../model/sync/MutationError';
import { renameBandMembers } from '../bands/renameBandMembers';
import { loadConnections, publishMusician } from '../network/connections';
import { loadReferringRecords } from '../sync/loadReferringRecords';
import { assertAllowed, type RecordHandler } from '../sync/RecordHandler';

export const userHandler: RecordHandler<User> = {
  async authorizeUpsert({ transaction, previous, next }) {
    assertAllowed(previous, 'The recordId of a user must be your own userId.');
    const isRenamed = next.name !== previous.name;
    if (isRenamed) {
      await loadReferringRecords(transaction, 'show', 'ownerId', next.id);
    }
    if (isRenamed || !isDeepEqual(next.payHandles, previous.payHandles)) {
      await loadReferringRecords(
        transaction,
        'lineupMember',
        'userId',
        next.id,
      );
    }
    return next;
  },

  async authorizeDelete() {
    throw new MutationError(
      'forbidden',
      'A profile is deleted only with its account.',
    );
  },

  async handleWrite({ transaction, previous, next }) {
    if (!previous || !next) {
      return;
    }
    if (previous.name !== next.name) {
      await renameBandMembers(transaction, next);
    }
    if (!isDeepEqual(buildMusician(previous), buildMusician(next))) {
      for (const connection of await loadConnections(transaction, [next.id])) {
        publishMusician(transaction, next, connection);
      }
    }
  },
};
