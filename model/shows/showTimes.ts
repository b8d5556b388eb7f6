import { compareStrings } from '../common/comparison';
import {
  addDaysToIsoDate,
  getUtcIsoDate,
  HOUR_MS,
  type IsoDate,
} from '../common/isoDate';
import { getZonedInstant } from '../common/zonedTime';
import type { Show } from './show';

export type ShowTimes = Pick<Show, 'date' | 'setStart' | 'setEnd' | 'timeZone'>;

const DEFAULT_SET_DURATION_MS = 3 * HOUR_MS;

export function pickShowTimes({
  date,
  setStart,
  setEnd,
  timeZone,
}: ShowTimes): ShowTimes {
  return { date, setStart, setEnd, timeZone };
}

/** A set whose `setEnd` is not later than `setStart` runs into the next date. */
function getSetEndDate({ date, setStart, setEnd }: ShowTimes): IsoDate {
  return setEnd === null || setEnd > setStart
    ? date
    : addDaysToIsoDate(date, 1);
}

export function getSetStartInstant(show: ShowTimes): number {
  return getZonedInstant(show.date, show.setStart, show.timeZone);
}

/** Returns when the set ends. Without a `setEnd`, it lasts three hours. */
export function getSetEndInstant(show: ShowTimes): number {
  return show.setEnd === null
    ? getSetStartInstant(show) + DEFAULT_SET_DURATION_MS
    : getZonedInstant(getSetEndDate(show), show.setEnd, show.timeZone);
}

/** Returns the later of the set's end and the midnight that follows `show.date` at the venue. */
export function getCompletionInstant(show: ShowTimes): number {
  const nextDate = addDaysToIsoDate(show.date, 1);
  const midnight = getZonedInstant(nextDate, '00:00', show.timeZone);
  return Math.max(midnight, getSetEndInstant(show));
}

export function isCompletionDue(show: Show, now: number): boolean {
  // The date comparison skips the slow time zone conversion for future shows.
  return (
    show.status === 'booked' &&
    show.date <= getUtcIsoDate(now) &&
    getCompletionInstant(show) <= now
  );
}

/** Returns a predicate that is true for shows whose set ends after `now`. */
export function createUpcomingPredicate(
  now: number,
): (show: ShowTimes) => boolean {
  // Outside these dates no UTC offset changes the answer, so the conversion is skipped.
  const latestUncertainDate = getUtcIsoDate(now + 14 * HOUR_MS);
  const earliestUncertainDate = addDaysToIsoDate(latestUncertainDate, -4);
  return show =>
    show.date > latestUncertainDate ||
    (show.date >= earliestUncertainDate && getSetEndInstant(show) > now);
}

export function compareShowStarts(left: ShowTimes, right: ShowTimes): number {
  return (
    compareStrings(left.date, right.date) ||
    compareStrings(left.setStart, right.setStart)
  );
}
