/** A wall-clock time as 24-hour `HH:MM`. It has no time zone, and sorts as text. */
export type ClockTime = string;

export function buildClockTime(hour: number, minute: number): ClockTime {
  return [hour, minute].map(part => String(part).padStart(2, '0')).join(':');
}

export function splitClockTime(time: ClockTime): {
  hour: number;
  minute: number;
} {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}
