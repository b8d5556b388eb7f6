/** A venue that a word introduces: "at The Lantern", "@ kettle & cork", "Venue: Pier 17". */
import { WEEKDAY } from '../../language/dateWords';
import { buildWordPattern, regex } from '../../language/patterns';
import { joinSpans, type Match, type Sentence, type Span } from '../Sentence';
import {
  CONNECTIVE,
  EVENT_NOUN,
  STOP_WORD,
  VENUE_NOUN,
  WEEKDAY_ABBREVIATION,
} from '../vocabulary';
import { precedesVenueNoun, VENUE_MARKER } from './nameContext';

const MAX_WORD_COUNT = 8;

const ABBREVIATION = /(?:st|mt|ft|dr|mr|mrs|ms|jr|no|bros|[a-z])\./;
/** One word of a name, such as "St.", "Mark's", "Exit/In" or "9:30". */
const WORD = regex`${ABBREVIATION}+(?![a-z])|[#']?\w(?:[\w']|[&./+-](?=\w)|:(?=\d))*`;

/** Words that end a name when they are in lower case. */
const TRAILING_WORD = buildWordPattern(`
  acoustic afternoon downtown duo evening feat featuring ft main morning night nite quartet quintet
  sharp solo trio upstairs
`);
const NOT_A_VENUE_PATTERN = regex`
  ^(?:least|all(?! saints| souls)|night|home|my|your|his|her|their|some|an?|the (?:door|latest|moment|end|same))\b`;

/** "We saw you at Smalls" is about an earlier show. */
const MARKER_PATTERN = regex`(?<!\b(?:saw|heard|met|caught|seeing|hearing|meeting) you(?: guys| play)? )${VENUE_MARKER}"?`;
const VERB_PATTERN = /\b(?:play(?:ing|ed|s)?|booked|headlining|in(?= the )) /;
const FIRST_WORD_PATTERN = regex`^(the )?(${WORD})`;
/** Captures an optional link such as "of the", and a word that is not a label such as "Time:". */
const NEXT_WORD_PATTERN = regex`^ ((?:[&+]|and|of|on|in|at|by|for|de|la|del|du|'?n'?)(?: the)? |the )?(${WORD})(?![\w']|:(?!\d))`;
const STOP_WORD_PATTERN = regex`^${STOP_WORD}(?![.&-])`;
const NEVER_IN_NAME_PATTERN = regex`^(?:${CONNECTIVE}|${WEEKDAY_ABBREVIATION})$`;
const TITLE_CASE_PATTERN = /^(?:the )?[A-Z][a-z]/;
const ONE_WORD_PATTERN = /^(?:the )?\S+$/i;

/** Returns whether `link` joins two parts of one name, as in "Tavern on the Green". */
function isLinkInName(name: string, link: string, word: string): boolean {
  const isOneWord = ONE_WORD_PATTERN.test(name);
  switch (link) {
    case 'on':
    case 'on the':
    case 'in the':
    case 'by the':
      return (
        isOneWord &&
        !WEEKDAY.test(word) &&
        !/^(?:patio|deck|roof|back)/.test(word)
      );
    case 'at':
    case 'at the':
      return isOneWord && /^[a-z]/.test(word);
    case 'for':
    case 'for the':
      return (
        /(?:center|centre|school|institute)$/i.test(name) &&
        /^(?:arts?|performing|music|creative)$/.test(word)
      );
    case 'in':
    case 'by':
      return false;
    case 'the':
      return isOneWord;
    default:
      return true;
  }
}

function continuesName(sentence: Sentence, name: Span, next: Match): boolean {
  const [link, word] = next.groups;
  const nameText = sentence.getOriginalText(name);
  const wordText = sentence.getOriginalText(next).slice(-word.length);
  const precedesNoun = precedesVenueNoun(sentence, next);
  if (
    !isLinkInName(nameText, link.trim(), word) ||
    NEVER_IN_NAME_PATTERN.test(word) ||
    TRAILING_WORD.test(wordText)
  ) {
    return false;
  }
  if (STOP_WORD_PATTERN.test(word)) {
    // "The Jazz Showcase", "Little White Wedding Chapel"
    return (
      (ONE_WORD_PATTERN.test(nameText) && TITLE_CASE_PATTERN.test(wordText)) ||
      (EVENT_NOUN.test(word) && precedesNoun)
    );
  }
  // After two capitalized words, one in lower case is prose again: "at Blue Room black tie".
  const leavesTitleCase =
    /[A-Z]\S* .*[A-Z]/.test(nameText) && /^[a-z]/.test(wordText);
  return !leavesTitleCase || VENUE_NOUN.test(word) || precedesNoun;
}

/** Returns the name that starts at the end of `marker`, if one does. */
function findNameAfter(sentence: Sentence, marker: Span): Span | null {
  const first = sentence.matchAfter(marker, FIRST_WORD_PATTERN);
  if (!first) {
    return null;
  }
  const [article, word] = first.groups;
  const isTitleCase = TITLE_CASE_PATTERN.test(sentence.getOriginalText(first));
  const isProse =
    sentence.matchAfter(marker, NOT_A_VENUE_PATTERN) ||
    (!article && STOP_WORD_PATTERN.test(word));
  if (word === 'the' || (isProse && !isTitleCase)) {
    return null;
  }
  let name: Span = first;
  for (let wordCount = 1; wordCount < MAX_WORD_COUNT; wordCount++) {
    const next = sentence.matchAfter(name, NEXT_WORD_PATTERN);
    if (!next || !continuesName(sentence, name, next)) {
      break;
    }
    name = joinSpans(name, next);
  }
  return name;
}

/** Takes the first name after "at", or else a capitalized one after a verb such as "playing". */
export function readVenue(sentence: Sentence): string | null {
  const findCandidates = (
    pattern: RegExp,
  ): { marker: Span; name: string; span: Span }[] =>
    sentence.findMatches(pattern).flatMap(marker => {
      const span = findNameAfter(sentence, marker);
      return span
        ? [{ marker, span, name: sentence.getOriginalText(span) }]
        : [];
    });
  const candidate =
    findCandidates(MARKER_PATTERN)[0] ??
    findCandidates(VERB_PATTERN).find(({ name }) =>
      /^(?:the )?[A-Z]/.test(name),
    );
  if (!candidate) {
    return null;
  }
  sentence.consumeSpan(joinSpans(candidate.marker, candidate.span));
  return candidate.name;
}
