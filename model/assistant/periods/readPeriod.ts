import {
  countDaysBetween,
  getIsoYear,
  getWeekdayOnOrAfter,
  splitIsoDate,
  type IsoDate,
} from '../../common/isoDate';
import { parseWeekday, WEEKDAY } from '../../language/dateWords';
import { regex } from '../../language/patterns';
import type { Tense } from '../assistantQuery';
import {
  addUnits,
  buildDayPeriod,
  buildMonthsPeriod,
  getEnclosingPeriod,
  type Period,
} from './calendarUnits';
import { readAnnualPeriod } from './readAnnualPeriod';
import { readRelativePeriod } from './readRelativePeriod';

export interface PeriodContext {
  today: IsoDate;
  /** A recurring period, such as "june", is the occurrence next to this date in the direction of `tense`. */
  referenceDate: IsoDate;
  tense: Tense;
}

const YEAR = /20[1-9]\d|(?:last|this|next) years?/;
const YEAR_LAST_PATTERN = regex`^(.+?) (?:of |in )?(${YEAR})$`;
const YEAR_FIRST_PATTERN = regex`^(${YEAR}) (?:in )?(.+)$`;
const WEEKDAY_PATTERN = regex`^(${WEEKDAY})(?: (?:morning|afternoon|evening|night))?$`;
/** Matches the redundant weekday of "friday jan 15". */
const WEEKDAY_PREFIX_PATTERN = regex`^${WEEKDAY} (?=.*\d)(?!20\d\d$)`;

function parseYear(text: string, today: IsoDate): number {
  return (
    Number(text) ||
    getIsoYear(today) + ['last', 'this', 'next'].indexOf(text.split(' ')[0]) - 1
  );
}

/** Reads `2026`, `2026-12`, `12/2026`, `2026-12-31` or, month first, `12/31/26`. */
function readNumericPeriod(phrase: string): Period | undefined {
  const isoText = phrase
    .replace(
      /^(the year|tax year|calendar year|year) | (tax|calendar) year$/,
      '',
    )
    .replace(/^(\d\d?)[-/.](\d\d?)[-/.](?:20)?(\d\d)$/, '20$3-$1-$2')
    .replace(/^(?:in|for) (2\d)$/, '20$1')
    .replace(/^(\d\d?)\/(\d{4})$/, '$2-$1');
  if (!/^20[1-9]\d(-(0?[1-9]|1[0-2])(-\d\d?)?)?$/.test(isoText)) {
    return undefined;
  }
  const [year, month, day] = isoText.split('-').map(Number);
  if (day !== undefined) {
    return buildDayPeriod(year, month, day);
  }
  return month
    ? buildMonthsPeriod(year, month, 1)
    : buildMonthsPeriod(year, 1, 12);
}

function readPeriodWithYear(
  phrase: string,
  today: IsoDate,
): Period | undefined {
  const [, name, year] =
    YEAR_LAST_PATTERN.exec(phrase.replace(YEAR_FIRST_PATTERN, '$2 $1')) ?? [];
  return name
    ? readAnnualPeriod(name.replace(/^(the )?(last|final) quarter$/, 'q4'))?.(
        parseYear(year, today),
      )
    : undefined;
}

/** Returns the occurrences of a weekday, a day of the month or an annual period around `date`, in order. */
function listOccurrences(name: string, date: IsoDate): Period[] {
  const { year, month } = splitIsoDate(date);
  const weekday = WEEKDAY_PATTERN.exec(name)?.[1];
  const dayOfMonth = /^the (\d\d?)(?:st|nd|rd|th)$/.exec(name)?.[1];
  const annualPeriod = readAnnualPeriod(name);
  return [-2, -1, 0, 1].flatMap(offset => {
    if (weekday) {
      const monday = getEnclosingPeriod(date, 'week').from;
      const day = getWeekdayOnOrAfter(monday, parseWeekday(weekday));
      return getEnclosingPeriod(addUnits(day, offset, 'week'), 'day');
    }
    const period = dayOfMonth
      ? buildDayPeriod(year, month + offset, Number(dayOfMonth))
      : annualPeriod?.(year + offset);
    return period ?? [];
  });
}

function readRecurringPeriod(
  phrase: string,
  { today, referenceDate, tense }: PeriodContext,
): Period | undefined {
  const [, modifier, name] =
    /^(?:(last|this past|next|this coming|this) )?(.*)$/.exec(phrase) ?? [];
  if (modifier === 'last' || modifier === 'this past') {
    return listOccurrences(name, today)
      .filter(({ to }) => to < today)
      .pop();
  }
  if (modifier === 'next' || modifier === 'this coming') {
    return listOccurrences(name, today).find(({ from }) => from > today);
  }
  const occurrences = listOccurrences(name, referenceDate);
  const latest = occurrences.filter(({ from }) => from <= referenceDate).pop();
  const soonest = occurrences.find(({ to }) => to >= referenceDate);
  if (tense === 'unstated' && latest && soonest) {
    const isLatestCloser =
      countDaysBetween(latest.to, referenceDate) <
      countDaysBetween(referenceDate, soonest.from);
    return isLatestCloser ? latest : soonest;
  }
  return tense === 'past' ? latest : soonest;
}

/** Returns the one period that the whole of `phrase` names, or undefined. */
export function readPeriod(
  phrase: string,
  context: PeriodContext,
): Period | undefined {
  const [, unit, dayPhrase] =
    /^(?:the )?(week|weekend) of (.+)$/.exec(phrase) ?? [];
  if (unit === 'week' || unit === 'weekend') {
    const day = readPeriod(dayPhrase, context);
    return day && day.from === day.to
      ? getEnclosingPeriod(day.from, unit)
      : undefined;
  }
  const text = phrase.replace(WEEKDAY_PREFIX_PATTERN, '');
  return (
    readRelativePeriod(text, context.today) ??
    readNumericPeriod(text) ??
    readPeriodWithYear(text, context.today) ??
    readRecurringPeriod(text, context)
  );
}
