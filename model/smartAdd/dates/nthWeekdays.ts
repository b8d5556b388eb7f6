/** Weekdays counted within a month: "first Friday of April", "last Sat in June". */
import {
  addDaysToIsoDate,
  getFirstOfMonth,
  getWeekdayOnOrAfter,
  splitIsoDate,
  WEEK_DAYS,
  type IsoDate,
} from '../../common/isoDate';
import {
  MONTH,
  parseMonth,
  parseWeekday,
  WEEKDAY,
} from '../../language/dateWords';
import { regex } from '../../language/patterns';
import type { Sentence } from '../Sentence';
import { ORDINAL, parseOrdinal } from './calendarDates';
import { findDatePhrases, type DatePhrase } from './DatePhrase';
import { findNextOccurrence } from './findNextOccurrence';

const NTH_WEEKDAY_PATTERN = regex`(${ORDINAL}|\blast) (${WEEKDAY}) (?:of|in) (?:(${MONTH})|the month)`;

/** Returns undefined if the month has too few of `weekday`. */
function getNthWeekday(
  year: number,
  month: number,
  ordinal: string,
  weekday: number,
): IsoDate | undefined {
  const nextMonthStart = getFirstOfMonth(year, month + 1);
  const weekStart =
    ordinal === 'last'
      ? addDaysToIsoDate(nextMonthStart, -WEEK_DAYS)
      : addDaysToIsoDate(
          getFirstOfMonth(year, month),
          ((parseOrdinal(ordinal) ?? 1) - 1) * WEEK_DAYS,
        );
  const date = getWeekdayOnOrAfter(weekStart, weekday);
  return date < nextMonthStart ? date : undefined;
}

export function findNthWeekdays(
  sentence: Sentence,
  today: IsoDate,
): DatePhrase[] {
  const { year, month: currentMonth } = splitIsoDate(today);
  return findDatePhrases(
    sentence,
    NTH_WEEKDAY_PATTERN,
    ({ groups: [ordinal, weekday, monthName] }) =>
      findNextOccurrence(today, offset => {
        const month = monthName
          ? parseMonth(monthName) + 12 * offset
          : currentMonth + offset;
        return getNthWeekday(year, month, ordinal, parseWeekday(weekday));
      }),
  );
}
