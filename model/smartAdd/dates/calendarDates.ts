/** Dates that name a month: "Oct. 15th", "4th of July", "3/12", "2027-03-12". */
import { buildIsoDate, getIsoYear, type IsoDate } from '../../common/isoDate';
import { MONTH, MONTH_WORDS, WEEKDAY } from '../../language/dateWords';
import { parseDateParts } from '../../language/parseDateParts';
import { regex } from '../../language/patterns';
import type { Sentence } from '../Sentence';
import { findDatePhrases, type DatePhrase } from './DatePhrase';
import { findNextOccurrence } from './findNextOccurrence';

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

/** Matches the month of "oct15". */
const UNSPACED_MONTH = new RegExp(`\\b(?:${MONTH_WORDS.join('|')})(?=\\d)`);

const MONTH_DAY_PATTERN = regex`
  ${NOT_AFTER_NAME_MARKER}(${MONTH}|${UNSPACED_MONTH})
  \.? ?(?:the )?(${DAY})${YEAR}?`;
// In "at 8 March 12", the day is the number after the month.
const DAY_MONTH_PATTERN = regex`
  ${NOT_IN_NUMBER}(${DAY})(?: of)?[ -](${MONTH})(?!\.? ${DAY}(?! ?- ?\d| to | till? ))${YEAR}?`;

/** Matches "2027-03-12", "3-12-27" and "3.12.2027". */
const DATE_WITH_YEAR = regex`
  \d{4}[/-]\d\d?[/-]\d\d?
  |(?:\d\d?-\d\d?-|\d\d?\.\d\d?\.)(?:\d{4}|\d\d)`;
const SLASHED_DATE = /\d\d?\/\d\d?(?:\/\d{4}|\/\d\d)?/;
/** Matches "3-14", whose day is too high for a range of times such as "8-11". */
const HYPHENATED_DATE = regex`(?:0?\d|1[0-2])-(?:1[3-9]|[23]\d)(?!${TIME_SUFFIX})`;
/** Matches the "3-12" of "fri 3-12 at 8pm", but not the "7-10" of "fri 7-10 6:30 load in". */
const DATE_BEFORE_SET_TIME = regex`
  (?<=${WEEKDAY},? |^)\d\d?[.-]\d\d?(?= (?:at |from )?\d\d?(?:${TIME_SUFFIX}|-\d))
  (?! \S+ (?:load|call|sound|doors|set ?up|arriv))`;
const NUMERIC_PATTERN = regex`
  ${NOT_IN_NUMBER}
  (?:${DATE_WITH_YEAR}|${SLASHED_DATE}|${HYPHENATED_DATE}|${DATE_BEFORE_SET_TIME})(?![\d/])`;

/** Returns the date that `text` names. Without a year, that is its next occurrence. */
function resolveDate(text: string, today: IsoDate): IsoDate | undefined {
  const parts = parseDateParts(text);
  if (!parts) {
    return undefined;
  }
  const { year, month, day } = parts;
  return year === null
    ? findNextOccurrence(today, yearOffset =>
        buildIsoDate(getIsoYear(today) + yearOffset, month, day),
      )
    : buildIsoDate(year, month, day);
}

/** Returns the number of an ORDINAL, or undefined if no month has that day. */
export function parseOrdinal(ordinal: string): number | undefined {
  return parseDateParts(`jan ${ordinal}`)?.day;
}

/** Each phrase is parsed alone, because in "July 17, 6 to 9" chrono would read on into the times. */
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
