import { sql, type RawBuilder } from 'kysely';
import { getHomePosition } from '../../model/account/user';
import { GEAR_RADIUS_KM } from '../../model/gear/gearPost';
import { buildDistanceCondition } from '../areas/nearbyUsers';
import type { Database } from '../database/tables';
import { HttpError } from '../http/HttpError';
import { buildBlockCondition } from '../network/relationships';
import type { GearPostRow } from './tables';

/**
 * Returns an SQL condition on `gearPosts` that is true for the posts that `userId` wrote, replied
 * to or lives near. It does not consider blocks.
 */
export async function loadAudienceCondition(
  database: Database,
  userId: string,
): Promise<RawBuilder<boolean>> {
  const home = getHomePosition(
    await database
      .selectFrom('users')
      .select(['homeLat', 'homeLng'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(),
  );
  const columns = { lat: 'gearPosts.lat', lng: 'gearPosts.lng' };
  const isNearby =
    home !== null && buildDistanceCondition(columns, home, GEAR_RADIUS_KM);
  // Unlike IN, ANY(ARRAY()) lets PostgreSQL combine the three indexes.
  return sql`(gear_posts.author_id = ${userId}
    OR gear_posts.id = ANY(ARRAY(SELECT post_id FROM gear_replies WHERE author_id = ${userId}))
    OR ${isNearby})`;
}

/** Locks and returns the post `postId`. Throws a 404 unless `userId` may see it. */
export async function lockVisiblePost(
  database: Database,
  userId: string,
  postId: string,
): Promise<GearPostRow> {
  const post = await database
    .selectFrom('gearPosts')
    .selectAll()
    .where('id', '=', postId)
    .where(await loadAudienceCondition(database, userId))
    .where(({ not, ref }) =>
      not(buildBlockCondition(userId, ref('gearPosts.authorId'))),
    )
    .forUpdate()
    .executeTakeFirst();
  if (!post) {
    throw new HttpError(404, 'not_found', 'That post is no longer up.');
  }
  return post;
}

/** Like `lockVisiblePost`, and throws a 403 unless `userId` wrote the post. */
export async function lockOwnPost(
  database: Database,
  userId: string,
  postId: string,
): Promise<GearPostRow> {
  const post = await lockVisiblePost(database, userId, postId);
  if (post.authorId !== userId) {
    throw new HttpError(
      403,
      'forbidden',
      'You can change only your own posts.',
    );
  }
  return post;
}
