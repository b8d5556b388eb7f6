import type { User } from '../../model/account/user';
import type { RecordTransaction } from '../sync/RecordTransaction';

/** It is the same for a missing and a blocking user, so it does not reveal a block. */
export const UNREACHABLE_MESSAGE = 'That musician isn’t available.';

/** Unlike `hasBlockBetween`, this sees the blocks that `transaction` has not written yet. */
async function hasCurrentBlock(
  { database, records }: RecordTransaction,
  userIds: [string, string],
): Promise<boolean> {
  const storedRows = await database
    .selectFrom('blocks')
    .select('id')
    .where('ownerId', 'in', userIds)
    .where('blockedUserId', 'in', userIds)
    .where('deletedAt', 'is', null)
    .execute();
  return (
    storedRows.some(({ id }) => !records.getEdit('block', id)?.isRemoved) ||
    records
      .listAll('block')
      .some(
        block =>
          userIds.includes(block.ownerId) &&
          userIds.includes(block.blockedUserId),
      )
  );
}

/** Returns the user `recipientId`, unless they or `senderId` have blocked the other. */
export async function findReachableUser(
  transaction: RecordTransaction,
  senderId: string,
  recipientId: string | null,
): Promise<User | undefined> {
  const user = await transaction.findRecord('user', recipientId);
  return user && !(await hasCurrentBlock(transaction, [senderId, user.id]))
    ? user
    : undefined;
}
