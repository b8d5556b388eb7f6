import { isActiveMember, type LineupMember } from '../lineup/lineupMember';
import type { RecordTable, RecordTables } from '../sync/RecordTable';
import type { Show } from './show';
import { compareShowStarts, createUpcomingPredicate } from './showTimes';

export type ShowTables = Pick<RecordTables, 'show' | 'lineupMember'>;

/** Returns the lineup slot of `userId` in the show `showId`. */
export function findUserSlot(
  members: RecordTable<LineupMember>,
  showId: string,
  userId: string,
): LineupMember | undefined {
  return members.listByShow(showId).find(member => member.userId === userId);
}

/** Returns whether `userId` owns `show` or is confirmed on it. */
export function isUserPlaying(
  members: RecordTable<LineupMember>,
  show: Show,
  userId: string,
): boolean {
  return (
    show.ownerId === userId ||
    findUserSlot(members, show.id, userId)?.status === 'confirmed'
  );
}

/** Returns the fee of `show` for its owner, and their own agreed pay for a member. */
export function getUserPayCents(
  members: RecordTable<LineupMember>,
  show: Show,
  userId: string,
): number | null {
  return show.ownerId === userId
    ? show.feeCents
    : (findUserSlot(members, show.id, userId)?.agreedPayCents ?? null);
}

/** Returns the shows that `userId` owns, plays or is invited to, in order of start. */
export function listUserShows(tables: ShowTables, userId: string): Show[] {
  return tables.show
    .listAll()
    .filter(show => {
      if (show.ownerId === userId) {
        return true;
      }
      // A show that its owner deleted has no lineup, and stays listed as cancelled.
      const slot = findUserSlot(tables.lineupMember, show.id, userId);
      return slot === undefined || isActiveMember(slot);
    })
    .sort(compareShowStarts);
}

/** Returns the shows of `userId` that are not cancelled and have not ended at `now`. */
export function listUpcomingShows(
  tables: ShowTables,
  userId: string,
  now: number,
): Show[] {
  const isUpcoming = createUpcomingPredicate(now);
  return listUserShows(tables, userId).filter(
    show => show.status !== 'cancelled' && isUpcoming(show),
  );
}

/** Returns the booked and completed shows that `userId` owns or is confirmed on. */
export function listCommittedShows(tables: ShowTables, userId: string): Show[] {
  return tables.show
    .listAll()
    .filter(
      show =>
        (show.status === 'booked' || show.status === 'completed') &&
        isUserPlaying(tables.lineupMember, show, userId),
    );
}
