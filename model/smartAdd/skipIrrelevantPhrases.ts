import { MONTH, WEEKDAY } from '../language/dateWords';
import { NUMBER_WORD } from '../language/numberWords';
import { buildWordPattern, regex } from '../language/patterns';
import type { Sentence } from './Sentence';
import { PROSE_WORD, STOP_WORD } from './vocabulary';

const COUNT = regex`\d{1,4}(?:\.\d)?|1/2|${NUMBER_WORD}`;
const COUNTED_NOUN = buildWordPattern(`
  acts bands breaks? drinks? guests h horns hours? hrs? meals? miles mins? minutes? musicians
  pcs? people percent pieces? players ppl sets(?!\\sat\\s\\D) songs tunes ways
`);
const STREET_NOUN = buildWordPattern(`
  ave avenue blvd boulevard broadway dr drive highway hwy lane ln pike pkwy rd road st street way
`);
const DAY = regex`
  (?:${WEEKDAY},? )?(?:${MONTH}\.? \d\d?(?:st|nd|rd|th)?|\d\d?/\d\d?(?:/\d+)?|the \d\d?(?:st|nd|rd|th))
  |${WEEKDAY}|today|tonight|tomorrow|this (?:morning|afternoon)`;

const IRRELEVANT_PATTERNS = [
  // Mail headers and quoted-reply lines
  /(?:^|\n)(?:from|to|cc|sent): [^\n]*(?=\n)/,
  /\bon [^\n]{6,80} wrote:/,
  // Links, mail addresses and phone numbers
  /\b(?:https?:\/\/|www\.)\S+/,
  /\b[\w.+-]{1,64}@[\w-]+\.[a-z]{2,}\b/,
  /(?:\+?\b1[ .-])?(?:\(\d{3}\) ?|\b\d{3}[ .-]?)\d{3}[.-]?\d{4}\b/,
  /\b(?!\d(?:00|15|30|45)-1[0-2][0-5][05])\d{3}-\d{4}\b/,
  // Street addresses and postal codes
  regex`
    (?<![$:/-]|\bat |@ ?|${MONTH} )\b\d{2,5}(?: [nsew]\.?)?
    (?:(?: (?!${STOP_WORD})[a-z]+| \d+(?:st|nd|rd|th)){1,2} ${STREET_NOUN}| broadway\b)`,
  /, (?:[a-z]+ )?[a-z]+,? [a-z]{2} \d{5}\b/,
  // Quantities: "two 45 min sets", "3x45", "5pc", "21+", "80/20 split"
  regex`(?<![$:/.\d-]|${MONTH} |\bfor (?=\S+ ?[hm]))\b(?:(?:[1-4]|two|three|four)(?: ?x ?|[ -]))?${COUNT}[ -]?${COUNTED_NOUN}(?: sets?\b)?`,
  /\b\d ?x ?\d\d\b|\b(?:1|one) set\b|\b(?:18|21)(?:\+| and (?:up|over))/,
  /\b\d{1,3} ?%|\b\d\d?\/\d\d? (?:door )?split/,
  // Amounts in other currencies
  /[£€] ?\d[\d,.]{0,12}|\b\d[\d,.]{0,12} ?(?:€|euros?\b|quid\b)/,
  // Deadlines and earlier conversations
  regex`\b(?:by|due(?: on)?|no later than|instead of|not|was) (?:this |next |eod |noon )?${DAY}`,
  regex`\b(?:moved|rescheduled|changed|pushed|postponed) from ${DAY}`,
  regex`
    \b(?:talking|chatting|speaking|(?:meeting|seeing)(?= (?:with )?you)|spoke|talked|met|discussed|(?:our|your|the) (?:call|chat))
    (?: to| with)?(?: you)?(?: on| earlier)? ${DAY}`,
  /\b(?:spoke|speak|talk(?:ed)?|check(?:ed)?|confirm|settle(?: up)?|in touch) with [a-z]+/,
  // Greetings and signatures
  /\bgood (?:morning|afternoon|evening)(?: [a-z]+(?=[,!]))?/,
  regex`(?<![\w@] |@)\b(?:hi|hey|hello|dear|yo) (?!${PROSE_WORD}|${WEEKDAY})[a-z]+(?= ?[,!.:\n-])`,
  /\b(?:thanks|thank you|best|cheers|regards|sincerely)[,!.][\s-]+[a-z]+(?: [a-z]+)?\s*$/,
];

/** Hides phrases whose numbers, dates and names are not the show's. They stay among the unparsed parts. */
export function skipIrrelevantPhrases(sentence: Sentence): void {
  for (const pattern of IRRELEVANT_PATTERNS) {
    sentence.findMatches(pattern).forEach(match => sentence.skipSpan(match));
  }
}
