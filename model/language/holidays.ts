import {
  addDaysToIsoDate,
  getWeekdayOnOrAfter,
  type IsoDate,
} from '../common/isoDate';
import { parseWeekday } from './dateWords';

type HolidayRule = (year: number) => IsoDate;

function createFixedRule(monthDay: string): HolidayRule {
  return year => `${year}-${monthDay}`;
}

/** The holiday is the first `weekday` on or after `firstMonthDay`. */
function createWeekdayRule(
  weekday: string,
  firstMonthDay: string,
): HolidayRule {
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

/** Each name is in lower case, and is not anchored. */
export const HOLIDAYS: [name: RegExp, getDate: HolidayRule][] = [
  [/new year'?s'? day|nyd/, createFixedRule('01-01')],
  [/nye|new year'?s'?(?! day)(?: eve)?/, createFixedRule('12-31')],
  [/mlk day/, createWeekdayRule('mon', '01-15')],
  [/valentine'?s(?: day)?|v-?day/, createFixedRule('02-14')],
  [
    /mardi gras|fat tuesday/,
    year => addDaysToIsoDate(getEasterDate(year), -47),
  ],
  [
    /(?:st\.?|saint) (?:patrick|paddy|patty|pat)'?s(?: day)?/,
    createFixedRule('03-17'),
  ],
  [/palm sunday/, year => addDaysToIsoDate(getEasterDate(year), -7)],
  [/good friday/, year => addDaysToIsoDate(getEasterDate(year), -2)],
  [/easter/, getEasterDate],
  [/cinco de mayo/, createFixedRule('05-05')],
  [/mother'?s'? day/, createWeekdayRule('sun', '05-08')],
  [/memorial day/, createWeekdayRule('mon', '05-25')],
  [/father'?s'? day/, createWeekdayRule('sun', '06-15')],
  [/juneteenth/, createFixedRule('06-19')],
  [/independence day/, createFixedRule('07-04')],
  [/labor day/, createWeekdayRule('mon', '09-01')],
  [/halloween/, createFixedRule('10-31')],
  [/veteran'?s'? day/, createFixedRule('11-11')],
  [/thanksgiving eve/, createWeekdayRule('wed', '11-21')],
  [/thanksgiving(?! eve\b)(?: day)?/, createWeekdayRule('thu', '11-22')],
  [/black friday/, createWeekdayRule('fri', '11-23')],
  [/(?:christmas|x-?mas) eve/, createFixedRule('12-24')],
  [/(?:christmas|x-?mas)(?! eve\b)(?: day)?/, createFixedRule('12-25')],
];
