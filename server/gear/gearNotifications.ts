import type { Coordinates } from '../../model/common/coordinates';
import { GEAR_RADIUS_KM } from '../../model/gear/gearPost';
import { buildNearbyUserCondition } from '../areas/nearbyUsers';
import type { Database } from '../database/tables';
import { buildBlockCondition } from '../network/relationships';

/** Returns the other users who live near `position` and have no block with `authorId`. */
export async function listNearbyUserIds(
  database: Database,
  authorId: string,
  position: Coordinates,
): Promise<string[]> {
  const users = await database
    .selectFrom('users')
    .select('id')
    .where('id', '<>', authorId)
    .where(buildNearbyUserCondition(position, GEAR_RADIUS_KM))
    .where(({ not, ref }) =>
      not(buildBlockCondition(authorId, ref('users.id'))),
    )
    .execute();
  return users.map(user => user.id);
}

/** Returns the users who replied to `post` and have no block with its author. */
export async function listReplierIds(
  database: Database,
  post: { id: string; authorId: string },
): Promise<string[]> {
  const replies = await database
    .selectFrom('gearReplies')
    .select('authorId')
    .where('postId', '=', post.id)
    .where(({ not, ref }) =>
      not(buildBlockCondition(post.authorId, ref('gearReplies.authorId'))),
    )
    .execute();
  return replies.map(reply => reply.authorId);
}

export async function readUserName(
  database: Database,
  userId: string,
): Promise<string> {
  const { name } = await database
    .selectFrom('users')
    .select('name')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return name;
}
