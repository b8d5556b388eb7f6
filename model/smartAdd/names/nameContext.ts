/** Tests that tell a date or a number from the same word in a name, such as Ruby Tuesday or Pier 39. */
import { buildWordPattern, regex } from '../../language/patterns';
import type { Sentence, Span } from '../Sentence';
import { STOP_WORD, VENUE_NOUN } from '../vocabulary';

export const VENUE_MARKER = regex`
  \bat |@ ?|\b(?:venue|location|where|place)(?: ?[:=-] ?| is | will be )(?:at )?`;

const NAME_WORD = regex`(?!${STOP_WORD})[a-z][\w'.-]*`;

const NUMBERED_NOUN = regex`
  ${VENUE_NOUN}|${buildWordPattern('area building dock gate hangar level mile stage table terminal warehouse')}`;
const ALWAYS_NUMBERED_NOUN = buildWordPattern(
  'exit highway hwy no\\. number post route rte? suite',
);

const CLAUSE_START_PATTERN = regex`${VENUE_MARKER}(?:the )?$`;
const CLAUSE_PATTERN = regex`${VENUE_MARKER}(?:the )?(?:${NAME_WORD} ){1,4}$`;
const FIRST_WORD_PATTERN = regex`${VENUE_MARKER}(?:the |(?:the )?${NAME_WORD} )$`;
const NEXT_NAME_WORD_PATTERN = regex`^(?:'s\b| (?:& |and )?${NAME_WORD})`;
const NEXT_VENUE_NOUN_PATTERN = regex`^(?:'s)? (?:${VENUE_NOUN}|(?:street|st|avenue|ave|mile)\b)`;
/** A NUMBERED_NOUN counts only as the first word of a name: "Room 8", but not "Blue Room 8". */
const NUMBERED_NAME_PATTERN = regex`
  (?:(?:^|[^\w' ] ?|${STOP_WORD} |\d(?:[ap]m?)? |day )${NUMBERED_NOUN} |${ALWAYS_NUMBERED_NOUN} |\bthe |#)$`;

/** Returns whether `span` follows "at" and the first words of a name, which it may continue. */
export function isInVenueClause(sentence: Sentence, span: Span): boolean {
  return sentence.matchBefore(span, CLAUSE_PATTERN) !== null;
}

/** Returns whether only one word, or "the" and one word, come between "at" and `span`. */
export function isSecondVenueWord(sentence: Sentence, span: Span): boolean {
  return sentence.matchBefore(span, FIRST_WORD_PATTERN) !== null;
}

export function precedesNameWord(sentence: Sentence, span: Span): boolean {
  return sentence.matchAfter(span, NEXT_NAME_WORD_PATTERN) !== null;
}

export function precedesVenueNoun(sentence: Sentence, span: Span): boolean {
  return sentence.matchAfter(span, NEXT_VENUE_NOUN_PATTERN) !== null;
}

/** Returns whether `span` comes between "at" and a further word of a name: "at Sun Valley Lodge". */
export function startsVenueName(sentence: Sentence, span: Span): boolean {
  return (
    sentence.matchBefore(span, CLAUSE_START_PATTERN) !== null &&
    precedesNameWord(sentence, span)
  );
}

/** Returns whether `span` comes between "at" and a word such as Club: "at High Noon Saloon". */
export function isInsideVenueName(sentence: Sentence, span: Span): boolean {
  return (
    precedesVenueNoun(sentence, span) &&
    (startsVenueName(sentence, span) || isInVenueClause(sentence, span))
  );
}

/** Returns whether the number at `span` completes a name: "Pier 9", "VFW Post 1120". */
export function isNameNumber(sentence: Sentence, span: Span): boolean {
  return sentence.matchBefore(span, NUMBERED_NAME_PATTERN) !== null;
}
