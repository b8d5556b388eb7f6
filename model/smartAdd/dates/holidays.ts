/** Dates named after a holiday: "NYE", "St. Paddy's", "the Friday after Thanksgiving". */
import {
  addDaysToIsoDate,
  getIsoYear,
  type IsoDate,
} from '../../common/isoDate';
import { regex } from '../patterns';
import type { Sentence } from '../Sentence';
import { WEEKDAY } from '../vocabulary';
import {
  findNextOccurrence,
  getWeekdayOnOrAfter,
  parseWeekday,
} from './dateArithmetic';
import { findDatePhrases, type DatePhrase } from './DatePhrase';

type GetHolidayDate = (year: number) => IsoDate;

function onDate(monthDay: string): GetHolidayDate {
  return year => `${year}-${monthDay}`;
}

function onWeekday(weekday: string, firstMonthDay: string): GetHolidayDate {
  return year =>
    getWeekdayOnOrAfter(`${year}-${firstMonthDay}`, parseWeekday(weekday));
}

/** Returns the Sunday after the paschal full moon, by Gauss's rule for the years 1900 to 2199. */
function getEasterDate(year: number): IsoDate {
  const dayCount = (19 * (year % 19) + 24) % 30;
  const fullMoonOffset = dayCount >= 28 ? dayCount - 1 : dayCount;
  const fullMoonDate = addDaysToIsoDate(`${year}-03-21`, fullMoonOffset);
  return getWeekdayOnOrAfter(addDaysToIsoDate(fullMoonDate, 1), 0);
}

const HOLIDAYS: [name: RegExp, getDate: GetHolidayDate][] = [
  [/new year'?s'? day|nyd/, onDate('01-01')],
  [/nye|new year'?s'?(?! day)(?: eve)?/, onDate('12-31')],
  [/mlk day/, onWeekday('mon', '01-15')],
  [/valentine'?s(?: day)?|v-?day/, onDate('02-14')],
  [
    /mardi gras|fat tuesday/,
    year => addDaysToIsoDate(getEasterDate(year), -47),
  ],
  [/(?:st\.?|saint) (?:patrick|paddy|patty|pat)'?s(?: day)?/, onDate('03-17')],
  [/palm sunday/, year => addDaysToIsoDate(getEasterDate(year), -7)],
  [/good friday/, year => addDaysToIsoDate(getEasterDate(year), -2)],
  [/easter/, getEasterDate],
  [/cinco de mayo/, onDate('05-05')],
  [/mother'?s'? day/, onWeekday('sun', '05-08')],
  [/memorial day/, onWeekday('mon', '05-25')],
  [/father'?s'? day/, onWeekday('sun', '06-15')],
  [/juneteenth/, onDate('06-19')],
  [/independence day/, onDate('07-04')],
  [/labor day/, onWeekday('mon', '09-01')],
  [/halloween/, onDate('10-31')],
  [/veteran'?s'? day/, onDate('11-11')],
  [/thanksgiving eve/, onWeekday('wed', '11-21')],
  [/thanksgiving(?! eve\b)(?: day)?/, onWeekday('thu', '11-22')],
  [/black friday/, onWeekday('fri', '11-23')],
  [/(?:christmas|x-?mas) eve/, onDate('12-24')],
  [/(?:christmas|x-?mas)(?! eve\b)(?: day)?/, onDate('12-25')],
];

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
