import { addDaysToIsoDate } from '../../model/common/isoDate';
import { buildDelete } from '../../model/sync/change';
import { listBandShows } from './seedBandShows';
import type { SeedContext } from './SeedContext';
import type { SeedRole } from './testLogins';

/** Seeding replays two years at once. This keeps only the show notifications that are still news. */
export async function pruneNotifications({
  server,
  today,
  userIds,
  pushChanges,
}: SeedContext): Promise<void> {
  const staleShowIds = listBandShows(today)
    .filter(({ date }) => date < today || date > addDaysToIsoDate(today, 14))
    .map(show => show.id);
  for (const [role, userId] of Object.entries(userIds)) {
    const notifications = await server.database
      .selectFrom('notifications')
      .select(['id', 'refId'])
      .where('ownerId', '=', userId)
      .execute();
    await pushChanges(
      role as SeedRole,
      notifications
        .filter(({ refId }) =>
          staleShowIds.some(showId => refId.includes(showId)),
        )
        .map(({ id }) => buildDelete('notification', id)),
    );
  }
}
