import {
  addDaysToIsoDate,
  getUtcIsoDate,
  type IsoDate,
} from '../../common/isoDate';

export const WEEK_DAYS = 7;

const WEEKDAY_PREFIXES = ['su', 'mo', 'tu', 'we', 'th', 'fr', 'sa'];

/** Returns 0 for any spelling of Sunday, up to 6 for Saturday. */
export function parseWeekday(name: string): number {
  return WEEKDAY_PREFIXES.indexOf(name.slice(0, 2));
}

export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

/** Returns the first `weekday` on or after `date`. */
export function getWeekdayOnOrAfter(date: IsoDate, weekday: number): IsoDate {
  const dayCount = (weekday - getWeekday(date) + WEEK_DAYS) % WEEK_DAYS;
  return addDaysToIsoDate(date, dayCount);
}

/** Returns undefined if the month has no `day`. A `month` above 12 is in a later year. */
export function buildIsoDate(
  year: number,
  month: number,
  day: number,
): IsoDate | undefined {
  const instant = Date.UTC(year, month - 1, day);
  return new Date(instant).getUTCDate() === day
    ? getUtcIsoDate(instant)
    : undefined;
}

// A Friday the 13th can be 14 months away, and a Friday the 31st 20.
const MAX_OFFSET = 20;

/** Returns the first date on or after `today` that `getDate` gives for the offsets 0, 1, 2 and so on. */
export function findNextOccurrence(
  today: IsoDate,
  getDate: (offset: number) => IsoDate | undefined,
): IsoDate | undefined {
  for (let offset = 0; offset <= MAX_OFFSET; offset++) {
    const date = getDate(offset);
    if (date && date >= today) {
      return date;
    }
  }
  return undefined;
}
