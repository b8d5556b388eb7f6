import { MONTH, parseMonth } from '../../language/dateWords';
import { HOLIDAYS } from '../../language/holidays';
import { parseDateParts } from '../../language/parseDateParts';
import { buildWordPattern, regex } from '../../language/patterns';
import {
  buildDayPeriod,
  buildMonthsPeriod,
  getEnclosingPeriod,
  type Period,
} from './calendarUnits';
import { ORDINAL_WORDS, SEASON_START_MONTHS } from './periodWords';

/** Returns the period's dates in `year`, or undefined if that year lacks it, as with February 29. */
type AnnualPeriod = (year: number) => Period | undefined;

const DAY = /(the )?(\d\d?(st|nd|rd|th)?|first|fourth)/;
/** Matches "feb 14th", "the fourth of july" and "2/14". */
const MONTH_AND_DAY_PATTERN = regex`^(${MONTH} ${DAY}|${DAY}( of)? ${MONTH}|\d\d?/\d\d?)$`;
const MONTH_PATTERN = regex`^(?:(?:the )?month of )?(${MONTH})$`;
const PART_OF_YEAR_PATTERN = regex`
  ^(?:the )?(${buildWordPattern(...ORDINAL_WORDS)}|1st|2nd|3rd|4th) (quarter|half)(?: of the year)?$`;

const HOLIDAY_PATTERNS = HOLIDAYS.map(([name, getDate]) => ({
  pattern: regex`^${name}$`,
  getDate,
}));
/** A token has no possessive ending, so "Mother's Day" arrives as "mother day". */
const POSSESSOR_PATTERN =
  /\b(year|valentine|patrick|paddy|patty|mother|father|veteran)\b/;

function readHoliday(phrase: string): AnnualPeriod | undefined {
  // A gig on "New Year's" is on the eve, but income "since New Year's" starts with the year.
  const name = phrase
    .replace(POSSESSOR_PATTERN, '$1s')
    .replace(/^new years$/, 'new years day');
  const holiday = HOLIDAY_PATTERNS.find(({ pattern }) => pattern.test(name));
  return holiday && (year => getEnclosingPeriod(holiday.getDate(year), 'day'));
}

function readMonthAndDay(phrase: string): AnnualPeriod | undefined {
  const parts = MONTH_AND_DAY_PATTERN.test(phrase)
    ? parseDateParts(phrase.replace('the ', ''))
    : undefined;
  return parts && (year => buildDayPeriod(year, parts.month, parts.day));
}

/** Reads a month, a quarter, a half or a season. */
function readMonthSpan(
  phrase: string,
): [firstMonth: number, monthCount: number] | undefined {
  const month = MONTH_PATTERN.exec(phrase)?.[1];
  if (month) {
    return [parseMonth(month), 1];
  }
  const quarterNumber = /^q(?:uarter )?([1-4])$/.exec(phrase)?.[1];
  if (quarterNumber) {
    return [(Number(quarterNumber) - 1) * 3 + 1, 3];
  }
  const [, ordinal, part] = PART_OF_YEAR_PATTERN.exec(phrase) ?? [];
  if (ordinal) {
    const index = /^\d/.test(ordinal)
      ? Number(ordinal[0]) - 1
      : ORDINAL_WORDS.indexOf(ordinal);
    const monthCount = part === 'half' ? 6 : 3;
    const firstMonth = index * monthCount + 1;
    return firstMonth <= 12 ? [firstMonth, monthCount] : undefined;
  }
  const seasonStartMonth = SEASON_START_MONTHS.get(phrase.replace(/^the /, ''));
  return seasonStartMonth ? [seasonStartMonth, 3] : undefined;
}

/** Reads a period that recurs every year: "june", "q3", "the summer", "feb 14th", "halloween". */
export function readAnnualPeriod(phrase: string): AnnualPeriod | undefined {
  const span = readMonthSpan(phrase);
  return span
    ? year => buildMonthsPeriod(year, ...span)
    : (readMonthAndDay(phrase) ?? readHoliday(phrase));
}
