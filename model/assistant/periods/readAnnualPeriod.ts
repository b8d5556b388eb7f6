import { strict as chrono } from 'chrono-node/en';
import { getUtcIsoDate } from '../../common/isoDate';
import { buildMonthsPeriod, type Period } from './calendarUnits';
import { MONTH, MONTH_PATTERN, ORDINAL, SEASON } from './periodWords';

/** Returns the period's dates in `year`, or undefined if that year lacks it, as with February 29. */
type AnnualPeriod = (year: number) => Period | undefined;

const DAY = '(the )?\\d{1,2}(st|nd|rd|th)?';
const MONTH_AND_DAY_PATTERN = new RegExp(
  `^((${MONTH}) ${DAY}|${DAY}( of)? (${MONTH})|\\d\\d?/\\d\\d?)$`,
);
const PART_OF_YEAR_PATTERN = new RegExp(
  `^(?:the )?(${ORDINAL}|1st|2nd|3rd|4th) (quarter|half)(?: of the year)?$`,
);
const SEASON_PATTERN = new RegExp(`^(?:the )?(${SEASON})$`);
const SEASON_START_MONTH_INDEXES: Record<string, number> = {
  spring: 2,
  summer: 5,
  fall: 8,
  autumn: 8,
  winter: 11,
};
const LEAP_YEAR_REFERENCE = new Date(2024, 5, 30);

const HOLIDAYS: [RegExp, string][] = [
  [/^(new years? eve|nye)$/, '12/31'],
  [/^new years?( day)?$/, '1/1'],
  [/^valentines?( day)?$/, '2/14'],
  [/^(st|saint) (patrick|paddy|patty)s?( day)?$/, '3/17'],
  [/^(the )?fourth of july$/, '7/4'],
  [/^halloween$/, '10/31'],
  [/^(christmas|xmas) eve$/, '12/24'],
  [/^(christmas|xmas)( day)?$/, '12/25'],
];

export function buildDayPeriod(
  year: number,
  monthIndex: number,
  day: number,
): Period | undefined {
  const date = getUtcIsoDate(Date.UTC(year, monthIndex, day));
  return Number(date.slice(8)) === day ? { from: date, to: date } : undefined;
}

function readMonthAndDay(phrase: string): AnnualPeriod | undefined {
  const text =
    HOLIDAYS.find(([pattern]) => pattern.test(phrase))?.[1] ??
    phrase.replace(/\bfirst\b/, '1st');
  const components = MONTH_AND_DAY_PATTERN.test(text)
    ? chrono.parse(text.replace('the ', ''), LEAP_YEAR_REFERENCE)[0]?.start
    : undefined;
  const month = components?.get('month');
  const day = components?.isCertain('day') && components.get('day');
  return month && day
    ? year => buildDayPeriod(year, month - 1, day)
    : undefined;
}

/** Returns the index of the first month and the number of months of a month, quarter, half or season. */
function readMonthSpan(phrase: string): [number, number] | undefined {
  const month = MONTH_PATTERN.exec(
    phrase.replace(/^(the )?month of /, ''),
  )?.[1];
  if (month) {
    return [MONTH.split('|').findIndex(name => name.startsWith(month)), 1];
  }
  const quarterNumber = /^q(?:uarter )?([1-4])$/.exec(phrase)?.[1];
  if (quarterNumber) {
    return [(Number(quarterNumber) - 1) * 3, 3];
  }
  const [, ordinal, part] = PART_OF_YEAR_PATTERN.exec(phrase) ?? [];
  if (ordinal) {
    const index = /^\d/.test(ordinal)
      ? Number(ordinal[0]) - 1
      : ORDINAL.split('|').indexOf(ordinal);
    const monthCount = part === 'half' ? 6 : 3;
    return index * monthCount < 12
      ? [index * monthCount, monthCount]
      : undefined;
  }
  const season = SEASON_PATTERN.exec(phrase)?.[1];
  return season ? [SEASON_START_MONTH_INDEXES[season], 3] : undefined;
}

/** Reads a period that recurs every year: "june", "q3", "the summer", "feb 14th", "halloween". */
export function readAnnualPeriod(phrase: string): AnnualPeriod | undefined {
  const span = readMonthSpan(phrase);
  return span
    ? year => buildMonthsPeriod(year, ...span)
    : readMonthAndDay(phrase);
}
