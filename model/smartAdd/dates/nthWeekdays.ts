/** Weekdays counted within a month: "first Friday of April", "last Sat in June". */
import { addDaysToIsoDate, type IsoDate } from '../../common/isoDate';
import { regex } from '../patterns';
import type { Sentence } from '../Sentence';
import { MONTH, WEEKDAY } from '../vocabulary';
import { ORDINAL, parseMonth, parseOrdinal } from './calendarDates';
import {
  buildIsoDate,
  findNextOccurrence,
  getWeekdayOnOrAfter,
  parseWeekday,
  WEEK_DAYS,
} from './dateArithmetic';
import { findDatePhrases, type DatePhrase } from './DatePhrase';

const PATTERN = regex`(${ORDINAL}|\blast) (${WEEKDAY}) (?:of|in) (?:(${MONTH})|the month)`;

export function findNthWeekdays(
  sentence: Sentence,
  today: IsoDate,
): DatePhrase[] {
  const [year, currentMonth] = today.split('-').map(Number);
  return findDatePhrases(
    sentence,
    PATTERN,
    ({ groups: [ordinal, weekday, monthName] }) => {
      // The last week of a month is the week before the first of the next.
      const isLast = ordinal === 'last';
      const weekIndex = isLast ? -1 : (parseOrdinal(ordinal) ?? 1) - 1;
      return findNextOccurrence(today, offset => {
        const month = monthName
          ? parseMonth(monthName) + 12 * offset
          : currentMonth + offset;
        const firstDate = buildIsoDate(year, isLast ? month + 1 : month, 1);
        return (
          firstDate &&
          getWeekdayOnOrAfter(
            addDaysToIsoDate(firstDate, weekIndex * WEEK_DAYS),
            parseWeekday(weekday),
          )
        );
      });
    },
  );
}
