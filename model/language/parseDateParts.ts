import { strict as chrono } from 'chrono-node/en';

// chrono drops February 29 unless its reference date is in a leap year.
const LEAP_YEAR_REFERENCE = new Date(2028, 5, 15);

interface DateParts {
  /** Null if the text has no year. */
  year: number | null;
  month: number;
  day: number;
}

/** Parses a date such as "oct 15th", "fourth of july" or "3/12/27". Returns undefined if `text` names no day. */
export function parseDateParts(text: string): DateParts | undefined {
  const [result] = chrono.parse(text, LEAP_YEAR_REFERENCE);
  if (!result?.start.isCertain('day')) {
    return undefined;
  }
  const date = result.start.date();
  return {
    year: result.start.isCertain('year') ? date.getFullYear() : null,
    month: date.getMonth() + 1,
    day: date.getDate(),
  };
}
