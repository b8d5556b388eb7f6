import { NUMBER_WORD } from '../../language/numberWords';
import { regex } from '../../language/patterns';
import {
  isInsideVenueName,
  isInVenueClause,
  isNameNumber,
  precedesNameWord,
  precedesVenueNoun,
} from '../names/nameContext';
import type { Match, Sentence } from '../Sentence';
import { parseClockReading, TIME, type ClockReading } from './clockReading';

/** A time, or a range such as "8-11" or "9 til midnight". */
export interface TimePhrase extends Match {
  from: ClockReading;
  to: ClockReading | null;
}

export const UNTIL = /'?till?|until|thru|through/;

/** The rest of "7 and 9:30", where two sets have one start each. */
const LATER_START = regex`(?: and | ?[&+] ?)(?=\d\d?(?!\d))${TIME}(?! ?-| to\b| ${UNTIL})`;

/** The 1 of "set 1 at 8". */
const SET_NUMBER = /(?<=\bset )(?:[1-3]|one|two)(?: at |:? \d)/;

/** Captures the end of "-11" and " til midnight", and nothing of " til late". */
const RANGE_END = regex` ?(?:--?|~|to|${UNTIL}) ?(?:about |around )?(?:(${TIME})|close\b|late\b|\?)`;
/** What follows the first number of "1,200", "3/12" and "2.5 hours". */
const OTHER_NUMBER_SUFFIX =
  /[,/]\d{3}|\/\d|(?:\.\d)? (?:hours?|hrs?|min(?:ute)?s?)\b/;
const US_TIME_ZONE = / [ecmp][sd]?t\b/;

/** Captures a start and an optional end, unless they belong to an amount, a date or a length. */
const PHRASE_PATTERN = regex`
  (?<![\w$#]|\d[:.,/])(?!${SET_NUMBER})
  (?:between (${TIME}) (?:and|&) (${TIME})|(${TIME}|\d\d?(?=to|til))(?:${RANGE_END}|${LATER_START})?)
  (?!${OTHER_NUMBER_SUFFIX})${US_TIME_ZONE}?`;
const SINGLE_TIME_PATTERN = regex`^${TIME}`;
const SPELLED_HOUR_PATTERN = regex`^${NUMBER_WORD}$`;
const PREPOSITION_PATTERN = /(?:\b(?:at|from|around|about)|[@~]) ?$/;
const PARSED_PHRASE_PATTERN = /\| ?(?:night |nite )?$/;
const ROUND_AMOUNT_PATTERN = /^[1-9]\d?[05]0$/;

/** Returns `match` without its end, if that is more likely a fee: "9pm - 450". */
function trimAmount(match: Match): Match {
  const [, , from, to] = match.groups;
  if (!ROUND_AMOUNT_PATTERN.test(to) || /^\d{3,4}$/.test(from)) {
    return match;
  }
  const [text] = SINGLE_TIME_PATTERN.exec(match.text) ?? [from];
  const end = match.start + text.length;
  return { ...match, end, text, groups: [text] };
}

export function findTimePhrases(sentence: Sentence): TimePhrase[] {
  return sentence
    .findMatches(PHRASE_PATTERN)
    .map(trimAmount)
    .flatMap(match => {
      const [from, to = null] = match.groups
        .filter(Boolean)
        .map(parseClockReading);
      return from && !isInsideVenueName(sentence, match)
        ? [{ ...match, from, to }]
        : [];
    });
}

/** How surely a phrase without a label is the time of the set. */
export const CONFIDENCE = {
  none: 0,
  mayBeName: 1,
  bareNumber: 2,
  clockTime: 3,
  range: 4,
};

export function getConfidence(sentence: Sentence, phrase: TimePhrase): number {
  const isSpelled = SPELLED_HOUR_PATTERN.test(phrase.text);
  if (!isSpelled && !/^\d+$/.test(phrase.text)) {
    if (phrase.to) {
      return CONFIDENCE.range;
    }
    const mayBeName = /\d/.test(phrase.text)
      ? precedesVenueNoun(sentence, phrase)
      : precedesNameWord(sentence, phrase) || isInVenueClause(sentence, phrase);
    return mayBeName ? CONFIDENCE.mayBeName : CONFIDENCE.clockTime;
  }
  const hasPreposition = sentence.matchBefore(phrase, PREPOSITION_PATTERN);
  const followsDate = sentence.matchBefore(phrase, PARSED_PHRASE_PATTERN);
  const startsName = precedesNameWord(sentence, phrase);
  const isWordOfProse =
    isSpelled && (startsName || !(hasPreposition || followsDate));
  const isAmount =
    ROUND_AMOUNT_PATTERN.test(phrase.text) &&
    !hasPreposition &&
    !(followsDate && Number(phrase.text) >= 1300);
  const hasOddMinute = /^\d{2,3}[^05]$/.test(phrase.text);
  if (
    isWordOfProse ||
    isAmount ||
    hasOddMinute ||
    isNameNumber(sentence, phrase)
  ) {
    return CONFIDENCE.none;
  }
  return startsName || isInVenueClause(sentence, phrase)
    ? CONFIDENCE.mayBeName
    : CONFIDENCE.bareNumber;
}
