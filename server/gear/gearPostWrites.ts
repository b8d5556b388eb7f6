import { isDeepEqual } from '../../model/common/comparison';
import { roundPublicPosition } from '../../model/common/coordinates';
import {
  getGearPostStatus,
  type GearPostFields,
  type NewGearReply,
} from '../../model/gear/gearPost';
import { findNearestArea } from '../areas/areaLookup';
import { HttpError } from '../http/HttpError';
import { createNotifications } from '../notifications/createNotifications';
import { removeNotifications } from '../notifications/removeNotifications';
import type { RecordTransaction } from '../sync/RecordTransaction';
import {
  listNearbyUserIds,
  listReplierIds,
  readUserName,
} from './gearNotifications';
import { lockOwnPost, lockVisiblePost } from './gearPostAccess';

const MAX_REPLY_COUNT = 100;

/** Throws a 409 unless `storedRow` has the values of `fields`, so an edited resend is not dropped silently. */
function assertIdenticalResend(storedRow: object, fields: object): void {
  if (!isDeepEqual(storedRow, { ...storedRow, ...fields })) {
    throw new HttpError(
      409,
      'conflict',
      'This went through before you changed it. Check the Gear Board.',
    );
  }
}

/** Creates the post `id` unless it exists. Resolves to the number of users that it notified. */
export async function createGearPost(
  transaction: RecordTransaction,
  authorId: string,
  id: string,
  { item, neededBy, position }: GearPostFields,
): Promise<number> {
  const { database } = transaction;
  const fields = { id, authorId, item, neededBy, ...position };
  const storedPost = await database
    .selectFrom('gearPosts')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (storedPost) {
    assertIdenticalResend(storedPost, fields);
    return storedPost.notifiedCount;
  }

  const recipientIds = await listNearbyUserIds(database, authorId, position);
  await database
    .insertInto('gearPosts')
    .values({
      ...fields,
      areaName: findNearestArea(roundPublicPosition(position))?.name ?? '',
      isResolved: false,
      notifiedCount: recipientIds.length,
    })
    .execute();
  await createNotifications(transaction, recipientIds, {
    kind: 'gearPost',
    refId: id,
    title: `${await readUserName(database, authorId)} needs gear nearby`,
    body: item,
  });
  return recipientIds.length;
}

/** Adds `reply` unless it exists. It notifies the post's author, and the author's own notifies the repliers. */
export async function addGearReply(
  transaction: RecordTransaction,
  authorId: string,
  reply: NewGearReply,
): Promise<void> {
  const { database, now } = transaction;
  const post = await lockVisiblePost(database, authorId, reply.postId);
  const storedReply = await database
    .selectFrom('gearReplies')
    .selectAll()
    .where('id', '=', reply.id)
    .executeTakeFirst();
  if (storedReply) {
    assertIdenticalResend(storedReply, { ...reply, authorId });
    return;
  }
  const { replyCount } = await database
    .selectFrom('gearReplies')
    .select(({ fn }) => fn.countAll<number>().as('replyCount'))
    .where('postId', '=', post.id)
    .executeTakeFirstOrThrow();
  if (
    getGearPostStatus(post, now) !== 'open' ||
    replyCount >= MAX_REPLY_COUNT
  ) {
    throw new HttpError(409, 'closed', 'This post is closed to new replies.');
  }

  await database
    .insertInto('gearReplies')
    .values({ ...reply, authorId, createdAt: new Date(now).toISOString() })
    .execute();
  const recipientIds =
    authorId === post.authorId
      ? await listReplierIds(database, post)
      : [post.authorId];
  await createNotifications(transaction, recipientIds, {
    kind: 'gearReply',
    refId: post.id,
    groupKey: `gear-reply:${post.id}`,
    title: `${await readUserName(database, authorId)} replied about ${post.item}`,
    body: reply.text,
  });
}

/** Closes a post, withdraws its call for help, and tells those who replied. */
export async function resolveGearPost(
  transaction: RecordTransaction,
  authorId: string,
  postId: string,
): Promise<void> {
  const { database } = transaction;
  const post = await lockOwnPost(database, authorId, postId);
  if (post.isResolved) {
    return;
  }
  await database
    .updateTable('gearPosts')
    .set({ isResolved: true })
    .where('id', '=', postId)
    .execute();
  await removeNotifications(transaction, ['gearPost'], [postId]);
  await createNotifications(transaction, await listReplierIds(database, post), {
    kind: 'gearReply',
    refId: postId,
    title: `${await readUserName(database, authorId)} is all set`,
    body: `Resolved: ${post.item}`,
  });
}
