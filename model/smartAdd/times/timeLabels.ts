/** The words beside a time that say what happens then: "load in at 5", "7pm doors". */
import { regex } from '../../language/patterns';
import { isSecondVenueWord } from '../names/nameContext';
import { joinSpans, type Sentence, type Span } from '../Sentence';
import { VENUE_NOUN } from '../vocabulary';
import { UNTIL, type TimePhrase } from './timePhrases';

/**
 * `ownSet` and `event` both give the set's time, but "we're on at 9" outranks "show at 8".
 * A `program` item, such as a ceremony, is the set only when the text gives no other time.
 */
export type TimeLabel =
  | { kind: 'ownSet' | 'event' | 'setEnd' }
  | { kind: 'beforeSet' | 'afterSet' | 'program'; title: string };

export interface LabeledTime {
  phrase: TimePhrase;
  label: TimeLabel | null;
  /** Covers `phrase` and the words of `label`. */
  span: Span;
}

const LABELS: [words: RegExp, label: TimeLabel][] = [
  [/load[ -]?out|tear ?down|strike/, { kind: 'afterSet', title: 'Load-out' }],
  [/curfew|hard stop/, { kind: 'afterSet', title: 'Curfew' }],
  [
    /load(?:ing)?(?:[ -]?in)?|get[ -]in/,
    { kind: 'beforeSet', title: 'Load-in' },
  ],
  [/(?:be )?set[ -]?up/, { kind: 'beforeSet', title: 'Setup' }],
  [
    /(?:sound|line)[ -]?check|check|s\/?c/,
    { kind: 'beforeSet', title: 'Soundcheck' },
  ],
  [/doors?(?: opens?)?/, { kind: 'beforeSet', title: 'Doors' }],
  [/guests arrive/, { kind: 'beforeSet', title: 'Guests arrive' }],
  [
    /call|arriv(?:e|al)|(?:be|get) t?here|show up|meet/,
    { kind: 'beforeSet', title: 'Call time' },
  ],
  [/rehears(?:e|al)|run[ -]?through/, { kind: 'program', title: 'Rehearsal' }],
  [/ceremony/, { kind: 'program', title: 'Ceremony' }],
  [/cocktails?(?: hour)?/, { kind: 'program', title: 'Cocktails' }],
  [/dinner|meal/, { kind: 'program', title: 'Dinner' }],
  [
    /opener|support|opening (?:act|band)|first band/,
    { kind: 'program', title: 'Opener' },
  ],
  [
    /(?:second|2nd) set|set (?:2|two)(?= at|:? \d|: $)/,
    { kind: 'afterSet', title: 'Second set' },
  ],
  [/headliner/, { kind: 'program', title: 'Headliner' }],
  [
    regex`
      (?:(?:your|our|my|first|1st) )?(?:sets?|set (?:1|one)|slot)|down ?beat|hits?|on ?stage|stage time
      |(?:(?:we|you|i|band)(?:'d|'ll)? )?(?:play(?:s|ing)?|perform(?:ing|ance)?|go(?:es)? on)
      |(?:we'?re|you'?re|i'?m|we are|you are|band|(?:we|you)'(?:d|ll) be) on|(?:we|you|band) starts?|on(?= at)`,
    { kind: 'ownSet' },
  ],
  [
    regex`end(?:s|ing)?|done|finish(?:es|ed)?|wraps?(?: up)?|off|over|${UNTIL}`,
    { kind: 'setEnd' },
  ],
  [
    /show ?(?:time)?|start(?:s|ing)?|begin(?:s|ning)?|kick ?off|music|gig|concert|reception|dancing|band|times?|hours/,
    { kind: 'event' },
  ],
];

/** What can come between a label and its time: "load-in will be at". */
const LINK = regex`
  (?: (?:times?|is|are|will be|would be|starts?|starting|begins?|runs?|goes|on|at|by|from|around|about|no later than)\b| ?[:@=~-]){0,4} ?`;

const LABEL_PATTERNS = LABELS.map(([words, label]) => ({
  label,
  prefixPattern: regex`\b${words}${LINK}$`,
  suffixPattern: regex`^ (?:for )?\(?${words}\b(?!:| ${VENUE_NOUN})\)?`,
}));

/** Labels that also end names, such as Last Call and The Red Door. */
const NAME_LIKE_LABEL =
  /^(?:call|check|door|end|hits?|hours|music|strike|times?)\b(?!:)/;

function findPrefix(
  sentence: Sentence,
  phrase: Span,
  pattern: RegExp,
): Span | null {
  const words = sentence.matchBefore(phrase, pattern);
  const endsName =
    words &&
    NAME_LIKE_LABEL.test(words.text) &&
    isSecondVenueWord(sentence, words);
  return endsName ? null : words;
}

function findLabel(
  findWords: (patterns: (typeof LABEL_PATTERNS)[number]) => Span | null,
): { label: TimeLabel; words: Span } | null {
  for (const patterns of LABEL_PATTERNS) {
    const words = findWords(patterns);
    if (words) {
      return { label: patterns.label, words };
    }
  }
  return null;
}

/**
 * Pairs each of `phrases` with its label. The last phrase chooses first, so that both
 * "doors 7 show 8" and "7 doors 8 show" pair up as they were meant.
 */
export function labelTimes(
  sentence: Sentence,
  phrases: readonly TimePhrase[],
): LabeledTime[] {
  const times: LabeledTime[] = [];
  for (const phrase of [...phrases].reverse()) {
    const nextStart = times[0]?.span.start ?? Infinity;
    const prefix = findLabel(({ prefixPattern }) =>
      findPrefix(sentence, phrase, prefixPattern),
    );
    const suffix = findLabel(({ suffixPattern }) =>
      sentence.matchAfter(phrase, suffixPattern),
    );
    const chosen = suffix && suffix.words.end <= nextStart ? suffix : prefix;
    times.unshift({
      phrase,
      label: chosen?.label ?? null,
      span: joinSpans(phrase, chosen?.words ?? null),
    });
  }
  return times;
}
