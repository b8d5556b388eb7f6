import { sql } from 'kysely';
import { groupItems } from '../../model/common/collections';
import { roundPublicPosition } from '../../model/common/coordinates';
import {
  getGearPostStatus,
  type GearPost,
  type GearReply,
} from '../../model/gear/gearPost';
import type { Database } from '../database/tables';
import { buildBlockCondition } from '../network/relationships';
import { loadAudienceCondition } from './gearPostAccess';

const MAX_POST_COUNT = 100;

async function listVisibleReplies(
  database: Database,
  userId: string,
  postIds: string[],
): Promise<GearReply[]> {
  if (postIds.length === 0) {
    return [];
  }
  return database
    .selectFrom('gearReplies')
    .innerJoin('users', 'users.id', 'gearReplies.authorId')
    .select([
      'gearReplies.id',
      'postId',
      'authorId',
      'users.name as authorName',
      'text',
      'gearReplies.createdAt',
    ])
    .where('postId', 'in', postIds)
    .where(({ not, ref }) => not(buildBlockCondition(userId, ref('users.id'))))
    .orderBy('gearReplies.createdAt')
    .execute();
}

/** Returns the posts that `userId` may see: open before closed, own before others', then by deadline. */
export async function listGearPosts(
  database: Database,
  userId: string,
  now: number,
): Promise<GearPost[]> {
  const rows = await database
    .selectFrom('gearPosts')
    .innerJoin('users', 'users.id', 'gearPosts.authorId')
    .selectAll('gearPosts')
    .select('users.name as authorName')
    .where(await loadAudienceCondition(database, userId))
    .where(({ not, ref }) => not(buildBlockCondition(userId, ref('users.id'))))
    .orderBy(sql`is_resolved OR needed_by <= ${new Date(now).toISOString()}`)
    .orderBy(sql`author_id <> ${userId}`)
    .orderBy('neededBy')
    .orderBy('gearPosts.id')
    .limit(MAX_POST_COUNT)
    .execute();
  const repliesByPostId = groupItems(
    await listVisibleReplies(
      database,
      userId,
      rows.map(row => row.id),
    ),
    reply => reply.postId,
  );
  return rows.map(row => ({
    id: row.id,
    authorId: row.authorId,
    authorName: row.authorName,
    item: row.item,
    neededBy: row.neededBy,
    position: roundPublicPosition(row),
    areaName: row.areaName,
    status: getGearPostStatus(row, now),
    replies: repliesByPostId.get(row.id) ?? [],
  }));
}
