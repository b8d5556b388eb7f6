/** Dates that count from today: "tmrw", "next Fri", "in two weeks", "the 14th". */
import {
  addDaysToIsoDate,
  buildIsoDate,
  getWeekday,
  getWeekdayOnOrAfter,
  splitIsoDate,
  WEEK_DAYS,
  type IsoDate,
} from '../../common/isoDate';
import { parseWeekday, WEEKDAY } from '../../language/dateWords';
import { NUMBER_WORD, parseCount } from '../../language/numberWords';
import { buildWordPattern, regex } from '../../language/patterns';
import { precedesNameWord } from '../names/nameContext';
import type { Sentence } from '../Sentence';
import { ORDINAL, parseOrdinal } from './calendarDates';
import { findDatePhrases, type DatePhrase } from './DatePhrase';
import { findNextOccurrence } from './findNextOccurrence';

const TODAY = regex`
  ${buildWordPattern('today tonight tonite 2nite 2night 2day tdy')}|\bthis (?:morning|afternoon|evening|eve)\b`;
const TOMORROW = buildWordPattern(
  'tomm?orr?ow tmrw? tmw tmro tomo tomrw 2morrow 2moro',
);
// In "at 8 day after tomorrow", the number is a time.
const COUNT = regex`\b(?:a|(?:\d\d?|${NUMBER_WORD}|(?:a )?couple(?: of)?)(?! day after))`;

/** Captures the count and unit of "three days from", and any form of "tomorrow". */
const DAY_PATTERN = regex`
  (?:(?:(${COUNT}) )?\b(day|week)s? (?:from|after) )?(?:${TODAY}|(${TOMORROW}))`;
const INTERVAL_PATTERNS = [
  regex`\bin (${COUNT}) (day|week)s?\b`,
  regex`(${COUNT}) (day|week)s? from now`,
];
/** Captures the count and unit of "two weeks from", a prefix, the weekday and a suffix. */
const WEEKDAY_PATTERN = regex`
  (?:(?:(${COUNT}) )?\b(week)s? from )?
  (?:\b(this coming|this|coming|next week|next|nxt),? (?:on )?)?
  (?<!\bwith |\bw/ ?|\blast )(${WEEKDAY})
  (?: (?:of )?(next week|after next|this week))?`;
const PAST_DAY_PATTERN = regex`\b(?:yesterday\b|last (?:night\b|(${WEEKDAY})))`;
const ORDINAL_PATTERN = regex`
  (?:(${WEEKDAY})\.?,? )?(the )?(${ORDINAL})( of next month)?
  (?! (?:annual|anniversary|ave|avenue|bday|birthday|floor|grade|reunion|set|st|street|time)\b)`;

const UNIT_DAYS: Partial<Record<string, number>> = { day: 1, week: WEEK_DAYS };

/** Adds `count` of `unit`, "day" or "week", to `date`. An empty `unit` adds nothing. */
function addInterval(date: IsoDate, count: string, unit: string): IsoDate {
  return addDaysToIsoDate(date, parseCount(count) * (UNIT_DAYS[unit] ?? 0));
}

/** "Next Friday" is the Friday of next week, and a week starts on Monday. */
function resolveWeekday(
  today: IsoDate,
  weekday: number,
  modifier: string,
): IsoDate {
  const tomorrow = addDaysToIsoDate(today, 1);
  switch (modifier) {
    case 'this':
    case 'this week':
      return getWeekdayOnOrAfter(today, weekday);
    case 'next':
    case 'nxt':
    case 'next week': {
      const nextMonday = getWeekdayOnOrAfter(tomorrow, parseWeekday('mon'));
      return getWeekdayOnOrAfter(nextMonday, weekday);
    }
    case 'after next':
      return getWeekdayOnOrAfter(
        addDaysToIsoDate(tomorrow, WEEK_DAYS),
        weekday,
      );
    default:
      return getWeekdayOnOrAfter(tomorrow, weekday);
  }
}

/** Finds "tonight", "tomorrow" and "a week from today". */
export function findNamedDays(
  sentence: Sentence,
  today: IsoDate,
): DatePhrase[] {
  return findDatePhrases(
    sentence,
    DAY_PATTERN,
    ({ groups: [count, unit, tomorrow] }) =>
      addInterval(addDaysToIsoDate(today, tomorrow ? 1 : 0), count, unit),
  );
}

/** Finds "in two weeks" and "3 days from now". */
export function findIntervals(
  sentence: Sentence,
  today: IsoDate,
): DatePhrase[] {
  return INTERVAL_PATTERNS.flatMap(pattern =>
    findDatePhrases(sentence, pattern, ({ groups: [count, unit] }) =>
      addInterval(today, count, unit),
    ),
  );
}

/** Finds "fri", "next Friday" and "a week from Friday". */
export function findWeekdays(sentence: Sentence, today: IsoDate): DatePhrase[] {
  return findDatePhrases(
    sentence,
    WEEKDAY_PATTERN,
    ({ groups: [count, unit, prefix, name, suffix] }) =>
      addInterval(
        resolveWeekday(today, parseWeekday(name), suffix || prefix),
        count,
        unit,
      ),
  );
}

/** Finds "last night" and "last Friday". */
export function findPastDays(sentence: Sentence, today: IsoDate): DatePhrase[] {
  const weekAgo = addDaysToIsoDate(today, -WEEK_DAYS);
  return findDatePhrases(sentence, PAST_DAY_PATTERN, ({ groups: [name] }) =>
    name
      ? getWeekdayOnOrAfter(weekAgo, parseWeekday(name))
      : addDaysToIsoDate(today, -1),
  );
}

/** Finds "the 14th", and "fri 14th", which is the next 14th that is a Friday. */
export function findDaysOfMonth(
  sentence: Sentence,
  today: IsoDate,
): DatePhrase[] {
  const { year, month } = splitIsoDate(today);
  return findDatePhrases(sentence, ORDINAL_PATTERN, match => {
    const [weekday, article, ordinal, nextMonth] = match.groups;
    const day = parseOrdinal(ordinal);
    const isMarkedAsDate = weekday || (article && /\d/.test(ordinal));
    if (!day || (!isMarkedAsDate && precedesNameWord(sentence, match))) {
      return undefined;
    }
    const firstMonth = nextMonth ? month + 1 : month;
    return findNextOccurrence(today, monthOffset => {
      const date = buildIsoDate(year, firstMonth + monthOffset, day);
      return date && (!weekday || getWeekday(date) === parseWeekday(weekday))
        ? date
        : undefined;
    });
  });
}
