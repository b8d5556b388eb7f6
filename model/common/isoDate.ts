/** A calendar date as `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type IsoDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const WEEK_DAYS = 7;

/** `month` is from 1 to 12. */
export function splitIsoDate(date: IsoDate): {
  year: number;
  month: number;
  day: number;
} {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

/** Returns undefined if the month has no `day`. A `month` outside 1 to 12 is in another year. */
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

/** A `month` outside 1 to 12 is in another year. */
export function getFirstOfMonth(year: number, month: number): IsoDate {
  return getUtcIsoDate(Date.UTC(year, month - 1, 1));
}

/** Returns the date of `instant` in UTC. */
export function getUtcIsoDate(instant: number): IsoDate {
  return new Date(instant).toISOString().slice(0, 10);
}

/** Returns the date of `date` in the device's time zone. */
export function getLocalIsoDate(date: Date): IsoDate {
  return getUtcIsoDate(
    Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()),
  );
}

/** Returns noon of `date` in the device's time zone. No daylight-saving change skips noon. */
export function getLocalNoon(date: IsoDate): Date {
  const { year, month, day } = splitIsoDate(date);
  return new Date(year, month - 1, day, 12);
}

export function addDaysToIsoDate(date: IsoDate, dayCount: number): IsoDate {
  return getUtcIsoDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns the number of days from `from` to `to`, negative when `to` is earlier. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function getIsoYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** Returns the month of `date` as `YYYY-MM`. */
export function getIsoMonth(date: IsoDate): string {
  return date.slice(0, 7);
}

/** Returns 0 for Sunday, up to 6 for Saturday. */
export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

/** Returns the first `weekday` on or after `date`. */
export function getWeekdayOnOrAfter(date: IsoDate, weekday: number): IsoDate {
  const dayCount = (weekday - getWeekday(date) + WEEK_DAYS) % WEEK_DAYS;
  return addDaysToIsoDate(date, dayCount);
}
