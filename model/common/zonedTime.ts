import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import type { ClockTime } from './clockTime';
import type { IsoDate } from './isoDate';

const IANA_NAME_PATTERN = /^[A-Za-z][\w+-]*(\/[\w+-]+){0,2}$/;

// Constructing an Intl.DateTimeFormat is slow, so each valid name is checked once.
const validTimeZones = new Set<string>();

export function isValidTimeZone(timeZone: string): boolean {
  const cacheKey = timeZone.toLowerCase();
  if (validTimeZones.has(cacheKey)) {
    return true;
  }
  if (!IANA_NAME_PATTERN.test(timeZone)) {
    return false;
  }
  try {
    Intl.DateTimeFormat('en-US', { timeZone });
  } catch {
    return false;
  }
  validTimeZones.add(cacheKey);
  return true;
}

/** Returns the epoch milliseconds at which clocks in `timeZone` read `time` on `date`. */
export function getZonedInstant(
  date: IsoDate,
  time: ClockTime,
  timeZone: string,
): number {
  return fromZonedTime(`${date}T${time}:00`, timeZone).getTime();
}

export function getZonedIsoDate(instant: number, timeZone: string): IsoDate {
  return formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');
}

export function getZonedClockTime(
  instant: number,
  timeZone: string,
): ClockTime {
  return formatInTimeZone(instant, timeZone, 'HH:mm');
}
