/** A wall-clock time as 24-hour `HH:MM`. It has no time zone, and sorts as text. */
export type ClockTime = string;

export const DAY_MINUTES = 24 * 60;

export function buildClockTime(hour: number, minute: number): ClockTime {
  return [hour, minute].map(part => String(part).padStart(2, '0')).join(':');
}

export function splitClockTime(time: ClockTime): {
  hour: number;
  minute: number;
} {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** Wraps `minutes` into the range from 0 to 1,439. */
function wrapMinutes(minutes: number): number {
  return ((minutes % DAY_MINUTES) + DAY_MINUTES) % DAY_MINUTES;
}

export function getMinuteOfDay(time: ClockTime): number {
  const { hour, minute } = splitClockTime(time);
  return hour * 60 + minute;
}

/** Returns the minutes from `from` to the next occurrence of `to`, or 0 if they are equal. */
export function countMinutesUntil(from: ClockTime, to: ClockTime): number {
  return wrapMinutes(getMinuteOfDay(to) - getMinuteOfDay(from));
}

/** Adds `minutes` to `time`, wrapping at midnight in both directions. */
export function addMinutesToClockTime(
  time: ClockTime,
  minutes: number,
): ClockTime {
  const minuteOfDay = wrapMinutes(getMinuteOfDay(time) + minutes);
  return buildClockTime(Math.floor(minuteOfDay / 60), minuteOfDay % 60);
}
