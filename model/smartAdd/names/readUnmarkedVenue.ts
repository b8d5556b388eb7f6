/** A venue that no word introduces: "Oak Street Tavern - Fri 9pm", "sat 8 blue room". */
import { MONTH, WEEKDAY } from '../../language/dateWords';
import { buildWordPattern, regex } from '../../language/patterns';
import type { Match, Sentence } from '../Sentence';
import {
  EVENT_NOUN,
  INSTRUMENT,
  PROSE_WORD,
  STOP_WORD,
  STYLE_WORD,
  VENUE_NOUN,
} from '../vocabulary';

const PART_OF_DAY = buildWordPattern(
  'afternoon evening morning night nite sharp weekend week month',
);
const LINEUP_SIZE = buildWordPattern('solo duo trio quartet quintet');
const WORD = regex`(?!${STOP_WORD}|${PART_OF_DAY}|${LINEUP_SIZE})(?:(?:st|mt|ft)\.|#?\w(?:[\w']|[&:./+-](?=\w))*)(?![\w'])`;

const NAME_PATTERN = regex`(?<![\w'/-])(?:the )?${WORD}(?: (?:[&+] |and |of (?:the )?|on the )?${WORD}){0,5}`;
/** Matches text that has only generic words, such as "big band" or "happy hour". */
const DESCRIPTION_PATTERN = regex`
  ^(?:the )?(?:(?:${STYLE_WORD}|${INSTRUMENT}|${MONTH}|${WEEKDAY}|\d+|happy hour|open mic|cash|new|big|full|late|early|free|my|bar|club|church|house|studio|concert|festival|date|time|when|subject) ?)+$`;
const OWNER_OF_EVENT_PATTERN = regex`^ (?!gig|show|set|jam|residency|brunch)${EVENT_NOUN}`;
const PROSE_BEFORE_PATTERN = regex`
  (?:(?!add|booked|confirmed|got|hold|play|tentative)${PROSE_WORD}|\b(?:an?|for|in|on|to|by|of|with|w/)) ?$`;

/** Returns the likelihood, from 0 to 3, that `match` names the venue. */
function scoreCandidate(sentence: Sentence, match: Match): number {
  if (DESCRIPTION_PATTERN.test(match.text)) {
    return 0;
  }
  if (VENUE_NOUN.test(match.text)) {
    return 3;
  }
  // "Alvarez wedding" names the clients, and "bring charts" is prose.
  if (
    sentence.matchAfter(match, OWNER_OF_EVENT_PATTERN) ||
    sentence.matchBefore(match, PROSE_BEFORE_PATTERN)
  ) {
    return 0;
  }
  return /[A-Z]/.test(sentence.getOriginalText(match)) ? 2 : 1;
}

/** Takes the likeliest name among the words that every other rule left. */
export function readUnmarkedVenue(sentence: Sentence): string | null {
  const [best] = sentence
    .findMatches(NAME_PATTERN)
    .map(match => ({ match, score: scoreCandidate(sentence, match) }))
    .filter(({ score }) => score > 0)
    .sort(
      (left, right) =>
        right.score - left.score || left.match.start - right.match.start,
    );
  if (!best) {
    return null;
  }
  sentence.consumeSpan(best.match);
  return sentence.getOriginalText(best.match);
}
