import { DAY_MINUTES } from '../../common/clockTime';
import { NUMBER_WORD, parseCount } from '../../language/numberWords';
import { regex } from '../../language/patterns';
import type { Sentence } from '../Sentence';

/** Captures the count and the unit of "for 90 min" or "for three hours". */
const DURATION_PATTERN = regex`\bfor (\d{1,3}(?:\.\d)?|an|${NUMBER_WORD}(?= h)) ?(hours?|hrs?|min(?:ute)?s?)\b`;

/** Takes a length such as "for 3 hours" from `sentence`. */
export function readDurationMinutes(sentence: Sentence): number | null {
  const [match] = sentence.findMatches(DURATION_PATTERN);
  if (!match) {
    return null;
  }
  const [count, unit] = match.groups;
  const minutes = Math.round(
    parseCount(count) * (unit.startsWith('h') ? 60 : 1),
  );
  if (minutes >= DAY_MINUTES) {
    return null;
  }
  sentence.consumeSpan(match);
  return minutes;
}
