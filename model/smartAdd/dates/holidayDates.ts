/** Dates named after a holiday: "NYE", "St. Paddy's", "the Friday after Thanksgiving". */
import {
  addDaysToIsoDate,
  getIsoYear,
  getWeekdayOnOrAfter,
  type IsoDate,
} from '../../common/isoDate';
import { parseWeekday, WEEKDAY } from '../../language/dateWords';
import { HOLIDAYS } from '../../language/holidays';
import { regex } from '../../language/patterns';
import type { Sentence } from '../Sentence';
import { findDatePhrases, type DatePhrase } from './DatePhrase';
import { findNextOccurrence } from './findNextOccurrence';

const HOLIDAY_PATTERNS = HOLIDAYS.map(([name, getDate]) => ({
  pattern: regex`(?<!\bat |@ ?)\b(?:(${WEEKDAY}|day|night) (before|after|of) )?${name}(?![\w'])(?: weekend)?`,
  getDate,
}));

/** For each relation, the offset in days of "the day", and of the first day on which a weekday can fall. */
const RELATION_OFFSETS: Record<string, { day: number; weekday: number }> = {
  before: { day: -1, weekday: -7 },
  after: { day: 1, weekday: 1 },
  of: { day: 0, weekday: -3 },
};

function applyRelation(holiday: IsoDate, [day, relation]: string[]): IsoDate {
  if (!relation) {
    return holiday;
  }
  const offsets = RELATION_OFFSETS[relation];
  return WEEKDAY.test(day)
    ? getWeekdayOnOrAfter(
        addDaysToIsoDate(holiday, offsets.weekday),
        parseWeekday(day),
      )
    : addDaysToIsoDate(holiday, offsets.day);
}

export function findHolidays(sentence: Sentence, today: IsoDate): DatePhrase[] {
  return HOLIDAY_PATTERNS.flatMap(({ pattern, getDate }) =>
    findDatePhrases(sentence, pattern, ({ groups }) =>
      findNextOccurrence(today, yearOffset =>
        applyRelation(getDate(getIsoYear(today) + yearOffset), groups),
      ),
    ),
  );
}
