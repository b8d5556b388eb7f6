import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { splitClockTime, type ClockTime } from '../model/common/clockTime';
import {
  getIsoYear,
  getLocalNoon,
  MINUTE_MS,
  type IsoDate,
} from '../model/common/isoDate';

/** Formats `date` with a date-fns `pattern`. */
export function formatIsoDate(date: IsoDate, pattern: string): string {
  return format(getLocalNoon(date), pattern);
}

/** Formats `date` with a `pattern` that has no year, and appends the year unless it is that of `today`. */
export function formatWithOptionalYear(
  date: IsoDate,
  pattern: string,
  today: IsoDate,
): string {
  const isCurrentYear = getIsoYear(date) === getIsoYear(today);
  return formatIsoDate(date, isCurrentYear ? pattern : `${pattern}, yyyy`);
}

/** Returns `Fri, Jan 15, 2027`. */
export function formatFullDate(date: IsoDate): string {
  return formatIsoDate(date, 'EEE, MMM d, yyyy');
}

/** Returns `Jan 15, 2027`. */
export function formatMediumDate(date: IsoDate): string {
  return formatIsoDate(date, 'MMM d, yyyy');
}

/** Returns `Jan 15`. */
export function formatShortDate(date: IsoDate): string {
  return formatIsoDate(date, 'MMM d');
}

/** Returns `January 2027` for the month `2027-01`. */
export function formatMonth(month: string): string {
  return formatIsoDate(`${month}-01`, 'MMMM yyyy');
}

/** Returns `8:00 PM`. */
export function formatClockTime(time: ClockTime): string {
  const { hour } = splitClockTime(time);
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Returns `5 minutes ago` for the ISO 8601 instant `isoTime`. */
export function formatAge(isoTime: string, now: number): string {
  const time = Date.parse(isoTime);
  return now - time < MINUTE_MS
    ? 'Just now'
    : formatDistanceStrict(time, now, { addSuffix: true });
}
