import { sql } from 'kysely';
import type { Coordinates } from '../../model/common/coordinates';
import type { Show } from '../../model/shows/show';
import { buildNearbyUserCondition } from '../areas/nearbyUsers';
import { buildBusyCondition } from '../calendar/buildBusyCondition';
import type { Database } from '../database/tables';
import { buildBlockCondition } from '../network/relationships';

const MAX_RECIPIENT_COUNT = 500;

interface FillCriteria {
  show: Show;
  instrument: string;
  center: Coordinates;
  radiusKm: number;
}

/** Returns the ids of the users to ask. Past the limit it is a random sample, so nobody is always left out. */
export async function findFillRecipients(
  database: Database,
  { show, instrument, center, radiusKm }: FillCriteria,
): Promise<string[]> {
  const userId = sql.ref<string>('users.id');
  // A slot of any status counts, so the player who just dropped out is not asked.
  const lineupSlot = database
    .selectFrom('lineupMembers')
    .select('lineupMembers.id')
    .where('lineupMembers.showId', '=', show.id)
    .where('lineupMembers.userId', '=', userId)
    .where('lineupMembers.deletedAt', 'is', null);
  const rows = await database
    .selectFrom('users')
    .select('id')
    .where(buildNearbyUserCondition(center, radiusKm))
    .where('lookingForWork', '=', true)
    .where(sql<boolean>`${instrument} = ANY(instruments)`)
    .where('id', '<>', show.ownerId)
    .where(({ not }) => not(buildBusyCondition(userId, show.date)))
    .where(({ not }) => not(buildBlockCondition(show.ownerId, userId)))
    .where(({ not, exists }) => not(exists(lineupSlot)))
    .orderBy(sql`random()`)
    .limit(MAX_RECIPIENT_COUNT)
    .execute();
  return rows.map(row => row.id);
}
