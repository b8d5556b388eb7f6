import { addDaysToIsoDate } from '../../model/common/isoDate';
import type { NotificationKind } from '../../model/notifications/notification';
import { buildDelete } from '../../model/sync/change';
import { listBandShows } from './bandShows';
import type { SeedContext } from './SeedContext';
import type { SeedRole } from './testLogins';

/** Answers to requests that the seed places in the past. */
const STALE_KINDS: NotificationKind[] = [
  'connectionAccepted',
  'bandInvitation',
];

/** Seeding replays two years at once. This keeps only the notifications that are still news. */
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
      .select(['id', 'kind', 'refId'])
      .where('ownerId', '=', userId)
      .execute();
    await pushChanges(
      role as SeedRole,
      notifications
        .filter(
          ({ kind, refId }) =>
            STALE_KINDS.includes(kind) ||
            staleShowIds.some(showId => refId.includes(showId)),
        )
        .map(({ id }) => buildDelete('notification', id)),
    );
  }
}
