/** The players: "w/ Dana & Marcus", "me and Priya", "Theo on keys". */
import { buildWordPattern, regex } from '../../language/patterns';
import { joinSpans, type Sentence, type Span } from '../Sentence';
import { INSTRUMENT, STOP_WORD, STYLE_WORD, VENUE_NOUN } from '../vocabulary';

export interface NamedMusician {
  name: string;
  /** As written, in lower case. It is empty if the text gives none. */
  instrument: string;
}

interface MusicianPhrase extends NamedMusician, Span {}

const MAX_NAME_WORD_COUNT = 3;

/** Things that a show comes "with". */
const NOT_A_PERSON = buildWordPattern(`
  all amps? backline breaks? charts drinks everyone food free friends full gear guests? her his
  hotel house lights lodging meals? my night no one opener others pa parking possible same some sound
  special support three two
`);

/** One word of a name: a title, initials, or any word that the vocabulary lacks. */
const WORD = regex`
  (?:dr|mr|mrs|ms|st|rev|prof)\.|(?:[a-z]\.){2,3}|[a-z]\.(?= [a-z&+]|,)
  |(?!${STOP_WORD}(?!-)|${STYLE_WORD}|${INSTRUMENT}|${NOT_A_PERSON})[a-z](?:[a-z']|-(?!${INSTRUMENT})(?=[a-z]))*(?![\w']|:)`;

const LIST_MARKER_PATTERN = regex`
  \b(?:with:? |w/(?!o\b) ?|w\.? |feat(?:uring|\.)? |ft\.? |invite |(?:me|myself)(?: and |, | ?[&+] ?)
  |(?:line-?up|band|personnel|players|musicians|who|duo|trio|quartet)(?: ?: ?| is ))`;
const SELF_PATTERN = regex`^(?:me|myself|you|i)\b(?: on ${INSTRUMENT})?`;
/** Matches "bassist " and "drums: ". */
const LEADING_INSTRUMENT_PATTERN = regex`^(?:(${INSTRUMENT})(?: player)?(?: ?[:-])? |special guest )`;
const FIRST_WORD_PATTERN = regex`^${WORD}`;
const NEXT_WORD_PATTERN = regex`^ ${WORD}`;
/** Matches " (bass)", " on bass" and " - bass". */
const TRAILING_INSTRUMENT_PATTERN = regex`
  ^(?: ?\((${INSTRUMENT})[^)|]{0,20}\)|(?: (?:is |subbing )?on(?: the)? | playing | ?- ?| )(${INSTRUMENT})(?:/${INSTRUMENT})?)`;
const BAND_SUFFIX_PATTERN = /^ (?:band|trio|quartet|quintet|orchestra)\b/;
const SEPARATOR_PATTERN = /^(?:,? (?:and|n|plus) |,? ?[&+/] ?|[,;] ?)/;
/** Matches the position before "Dana on bass", "Dana (bass)" and "Dana and I". */
const UNMARKED_NAME_PATTERN = regex`
  (?<![\w'])(?=${WORD}(?: ${WORD})?(?: (?:is )?on ${INSTRUMENT}| \(${INSTRUMENT}\)|(?:, ${WORD})* (?:and|&|\+) (?:i|me)\b(?!')))`;

function isCapitalized(sentence: Sentence, span: Span): boolean {
  const [letter = ''] = sentence.getOriginalText(span).trimStart();
  return letter !== letter.toLowerCase();
}

function findName(sentence: Sentence, previous: Span): Span | null {
  let name: Span | null = sentence.matchAfter(previous, FIRST_WORD_PATTERN);
  for (let count = 1; name && count < MAX_NAME_WORD_COUNT; count++) {
    const next = sentence.matchAfter(name, NEXT_WORD_PATTERN);
    const isParticle =
      next !== null && /^ (?:de|del|van|von|la)$/.test(next.text);
    if (
      !next ||
      (!isParticle &&
        isCapitalized(sentence, name) !== isCapitalized(sentence, next))
    ) {
      break;
    }
    name = joinSpans(name, next);
  }
  return name;
}

/** Returns the musician whose name, or instrument and name, start at the end of `previous`. */
function findMusician(
  sentence: Sentence,
  previous: Span,
): MusicianPhrase | null {
  const leading = sentence.matchAfter(previous, LEADING_INSTRUMENT_PATTERN);
  const name = findName(sentence, leading ?? previous);
  if (!name || sentence.matchAfter(name, BAND_SUFFIX_PATTERN)) {
    return null;
  }
  const trailing = sentence.matchAfter(name, TRAILING_INSTRUMENT_PATTERN);
  return {
    ...joinSpans(joinSpans(name, leading), trailing),
    name: sentence.getOriginalText(name),
    instrument: (trailing ?? leading)?.groups.find(Boolean) ?? '',
  };
}

function readList(
  sentence: Sentence,
  marker: Span,
  hasVenue: boolean,
): MusicianPhrase[] {
  const musicians: MusicianPhrase[] = [];
  let separator: Span | null = marker;
  while (separator) {
    const musician = findMusician(sentence, separator);
    const item: Span | null =
      musician ?? sentence.matchAfter(separator, SELF_PATTERN);
    // The comma ends the list in "w/ Dana, Oak Street Tavern" and in "w/ Dana, black tie".
    const name = musician?.name ?? '';
    const isVenue = !hasVenue && VENUE_NOUN.test(name.toLowerCase());
    const isProse =
      /^[A-Z]/.test(musicians[0]?.name ?? '') && /^[a-z]/.test(name);
    const followsComma = sentence.getOriginalText(separator).trim() === ',';
    if (!item || (followsComma && (isVenue || isProse))) {
      break;
    }
    if (musician) {
      musicians.push(musician);
    }
    sentence.consumeSpan(joinSpans(separator, item));
    separator = sentence.matchAfter(item, SEPARATOR_PATTERN);
  }
  return musicians;
}

/** Takes the musicians from `sentence`, each once and in the order written. */
export function readMusicians(
  sentence: Sentence,
  hasVenue: boolean,
): NamedMusician[] {
  const phrases = [LIST_MARKER_PATTERN, UNMARKED_NAME_PATTERN]
    .flatMap(pattern =>
      sentence
        .findMatches(pattern)
        .flatMap(marker => readList(sentence, marker, hasVenue)),
    )
    .sort((left, right) => left.start - right.start);
  const musiciansByName = new Map(
    phrases.map(({ name, instrument }) => [
      name.toLowerCase(),
      { name, instrument },
    ]),
  );
  return [...musiciansByName.values()];
}
