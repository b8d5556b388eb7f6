/** The names of months and weekdays, in lower case. */
import { buildWordPattern } from './patterns';

const MONTH_NAMES = `january february march april may june july august september
  october november december`.split(/\s+/);
const MONTH_ABBREVIATIONS =
  'jan feb mar apr jun jul aug sept sep oct nov dec'.split(' ');
export const MONTH_WORDS = [...MONTH_NAMES, ...MONTH_ABBREVIATIONS];
export const MONTH = buildWordPattern(...MONTH_WORDS);

const WEEKDAY_NAMES =
  'sunday monday tuesday wednesday thursday friday saturday'.split(' ');
export const WEEKDAY_ABBREVIATIONS =
  'sun mon tues tue weds wed thurs thur thu fri sat'.split(' ');
export const WEEKDAY_WORDS = [...WEEKDAY_NAMES, ...WEEKDAY_ABBREVIATIONS];
const WEEKDAY_MISSPELLINGS = 'wed[nesd]+ay wensday saterday';
export const WEEKDAY = buildWordPattern(...WEEKDAY_WORDS, WEEKDAY_MISSPELLINGS);

/** Returns 1 to 12 for a month's name or its first three or more letters, and 0 for any other `text`. */
export function parseMonth(text: string): number {
  return text.length < 3
    ? 0
    : MONTH_NAMES.findIndex(name => name.startsWith(text)) + 1;
}

/** Returns 0 for Sunday, up to 6 for Saturday. `word` is a match of WEEKDAY. */
export function parseWeekday(word: string): number {
  return WEEKDAY_NAMES.findIndex(name => name.startsWith(word.slice(0, 2)));
}
