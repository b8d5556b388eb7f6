import { removeNotifications } from '../notifications/removeNotifications';
import type { RecordTransaction } from '../sync/RecordTransaction';

type RowFilter = { id: string } | { authorId: string };

/** Deletes the posts that match `filter`, with their replies and notifications. */
export async function deleteGearPosts(
  transaction: RecordTransaction,
  filter: RowFilter,
): Promise<void> {
  const posts = await transaction.database
    .deleteFrom('gearPosts')
    .where(({ and }) => and(filter))
    .returning('id')
    .execute();
  await removeNotifications(
    transaction,
    ['gearPost', 'gearReply'],
    posts.map(post => post.id),
  );
}

/** Deletes the replies that match `filter`, and the notifications that can quote them. */
export async function deleteGearReplies(
  transaction: RecordTransaction,
  filter: RowFilter,
): Promise<void> {
  const replies = await transaction.database
    .deleteFrom('gearReplies')
    .where(({ and }) => and(filter))
    .returning('postId')
    .execute();
  await removeNotifications(
    transaction,
    ['gearReply'],
    replies.map(reply => reply.postId),
  );
}
