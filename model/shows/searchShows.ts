import { createTextMatcher } from '../common/textSearch';
import type { Show } from './show';
import { createUpcomingPredicate } from './showTimes';

export type ShowPeriod = 'upcoming' | 'past';

/** Returns those of `sortedShows` in `period` that contain `query`, the closest to `now` first. */
export function searchShows(
  sortedShows: readonly Show[],
  period: ShowPeriod,
  query: string,
  now: number,
): Show[] {
  const isUpcoming = createUpcomingPredicate(now);
  const matchesQuery = createTextMatcher(query);
  const matches = sortedShows.filter(
    show =>
      isUpcoming(show) === (period === 'upcoming') &&
      matchesQuery(
        [show.title, show.venueName, show.clientName, show.notes].join(' '),
      ),
  );
  return period === 'past' ? matches.reverse() : matches;
}
