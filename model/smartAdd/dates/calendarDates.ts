/** Dates that name a month: "Oct. 15th", "4th of July", "3/12", "2027-03-12". */
import { strict as chrono } from 'chrono-node/en';
import { getIsoYear, type IsoDate } from '../../common/isoDate';
import { regex } from '../patterns';
import type { Sentence } from '../Sentence';
import { MONTH, WEEKDAY } from '../vocabulary';
import { buildIsoDate, findNextOccurrence } from './dateArithmetic';
import { findDatePhrases, type DatePhrase } from './DatePhrase';

// chrono drops February 29 unless its reference date is in a leap year.
const LEAP_YEAR_REFERENCE = new Date(2028, 5, 15);

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);

export const ORDINAL = regex`
  \b(?:\d\d?(?:st|nd|rd|th)
  |(?:twenty[ -]|thirty[ -])?(?:first|second|third|fourth|fifth|sixth|seventh|eighth|ninth)
  |tenth|eleventh|twelfth|(?:thir|four|fif|six|seven|eigh|nine)teenth|twentieth|thirtieth)\b`;

const TIME_SUFFIX = /[:/]\d|\.\d\d| ?[ap]\.?m?\b/;
const DAY = regex`${ORDINAL}|\d\d?(?!\w|${TIME_SUFFIX})`;
const YEAR = /,? ((?:19[5-9]|20[2-9])\d|'\d\d)\b(?!-\d)/;
/** In "with April 7", April is a player. */
const NOT_AFTER_NAME_MARKER = /(?<!\bwith |\bw\/ ?|\band |[&+] ?)/;
const NOT_IN_NUMBER = /(?<![\w$:/]|\d[.-])/;

const MONTH_DAY_PATTERN = regex`
  ${NOT_AFTER_NAME_MARKER}(${MONTH}|\b(?:jan|feb|mar|apr|may|june?|july?|aug|sept?|oct|nov|dec)(?=\d))
  \.? ?(?:the )?(${DAY})${YEAR}?`;
const DAY_MONTH_PATTERN = regex`
  ${NOT_IN_NUMBER}(${DAY})(?: of)?[ -](${MONTH})(?!\.? ${DAY}(?! ?- ?\d| to | till? ))${YEAR}?`;

// With a hyphen and no year, "3-14" is a date but "8-11" is a range of times.
const NUMERIC_PATTERN = regex`
  ${NOT_IN_NUMBER}(?:
    \d{4}[/-]\d\d?[/-]\d\d?
    |\d\d?/\d\d?(?:/\d{4}|/\d\d)?
    |\d\d?-\d\d?-(?:\d{4}|\d\d)
    |\d\d?\.\d\d?\.(?:\d{4}|\d\d)
    |(?:0?\d|1[0-2])-(?:1[3-9]|[23]\d)(?!${TIME_SUFFIX})
    |(?<=${WEEKDAY},? |^)\d\d?[.-]\d\d?(?= (?:at |from )?\d\d?(?:${TIME_SUFFIX}|-\d))
      (?! \S+ (?:load|call|sound|doors|set ?up|arriv))
  )(?![\d/])`;

/** Returns the date that `text` names. Without a year, that is its next occurrence. */
function resolveDate(text: string, today: IsoDate): IsoDate | undefined {
  const [result] = chrono.parse(text, LEAP_YEAR_REFERENCE);
  if (!result?.start.isCertain('day')) {
    return undefined;
  }
  const date = result.start.date();
  const buildDateInYear = (year: number): IsoDate | undefined =>
    buildIsoDate(year, date.getMonth() + 1, date.getDate());
  return result.start.isCertain('year')
    ? buildDateInYear(date.getFullYear())
    : findNextOccurrence(today, yearOffset =>
        buildDateInYear(getIsoYear(today) + yearOffset),
      );
}

/** Returns the number of an ORDINAL, or undefined if no month has that day. */
export function parseOrdinal(ordinal: string): number | undefined {
  return chrono.parseDate(`jan ${ordinal}`, LEAP_YEAR_REFERENCE)?.getDate();
}

/** Returns 1 for any spelling of January, up to 12 for December. */
export function parseMonth(name: string): number {
  return MONTH_PREFIXES.indexOf(name.slice(0, 3)) + 1;
}

/** chrono gets each phrase alone, because in "July 17, 6 to 9" it would read on into the times. */
export function findCalendarDates(
  sentence: Sentence,
  today: IsoDate,
): DatePhrase[] {
  const resolveParts = (...parts: string[]): IsoDate | undefined =>
    resolveDate(parts.join(' ').replace("'", '20'), today);
  return [
    ...findDatePhrases(sentence, MONTH_DAY_PATTERN, ({ groups }) =>
      resolveParts(...groups),
    ),
    ...findDatePhrases(
      sentence,
      DAY_MONTH_PATTERN,
      ({ groups: [day, month, year] }) => resolveParts(month, day, year),
    ),
    ...findDatePhrases(sentence, NUMERIC_PATTERN, ({ text }) =>
      resolveDate(text.replace(/[.-]/g, '/'), today),
    ),
  ].sort((left, right) => left.start - right.start);
}
