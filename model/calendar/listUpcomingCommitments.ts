import type { Show } from '../shows/show';
import { compareShowStarts, createUpcomingPredicate } from '../shows/showTimes';
import { listCommittedShows, type ShowTables } from '../shows/userShows';

/** Returns the committed shows of `userId` that have not ended at `now`, in order of start. */
export function listUpcomingCommitments(
  tables: ShowTables,
  userId: string,
  now: number,
): Show[] {
  return listCommittedShows(tables, userId)
    .filter(createUpcomingPredicate(now))
    .sort(compareShowStarts);
}
