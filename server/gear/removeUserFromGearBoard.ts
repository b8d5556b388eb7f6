import type { RecordTransaction } from '../sync/RecordTransaction';
import { deleteGearPosts, deleteGearReplies } from './gearDeletion';

/** Runs before the account `userId` is deleted: removes its posts and replies, and others' notifications of them. */
export async function removeUserFromGearBoard(
  transaction: RecordTransaction,
  userId: string,
): Promise<void> {
  await deleteGearPosts(transaction, { authorId: userId });
  await deleteGearReplies(transaction, { authorId: userId });
}
