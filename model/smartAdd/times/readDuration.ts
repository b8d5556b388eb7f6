import { casual as chrono } from 'chrono-node/en';
import { MINUTE_MS } from '../../common/isoDate';
import { DAY_MINUTES } from '../../shows/clockMinutes';
import type { Sentence } from '../Sentence';

const DURATION_PATTERN =
  /\bfor ((?:\d{1,3}(?:\.\d)?|an|one|two|three|four|five) ?(?:hours?|hrs?|min(?:ute)?s?))\b/;

// No daylight-saving change is near this date in any time zone.
const REFERENCE_DATE = new Date(2027, 0, 5);

/** Takes a length such as "for 3 hours" from `sentence`. */
export function readDurationMinutes(sentence: Sentence): number | null {
  const [match] = sentence.findMatches(DURATION_PATTERN);
  const end =
    match && chrono.parseDate(`in ${match.groups[0]}`, REFERENCE_DATE);
  if (!end) {
    return null;
  }
  const minutes = Math.round(
    (end.getTime() - REFERENCE_DATE.getTime()) / MINUTE_MS,
  );
  if (minutes >= DAY_MINUTES) {
    return null;
  }
  sentence.consumeSpan(match);
  return minutes;
}
