import type { Metric, Tense } from '../assistantQuery';
import { joinText, type Token } from '../words/tokens';

const PAST_WORDS =
  /\b(did|was|were|had|played|performed|gigged|worked|done|been|ever|so far|history)\b/;
const FUTURE_WORDS = /\b(am i|do i|i have|i got|will|going|anything|next)\b/;

/** Money is recorded after it moves, so only a question about shows can look ahead. */
export function findTense(tokens: readonly Token[], metric: Metric): Tense {
  const text = joinText(
    tokens.filter(token => token.tag !== 'PERIOD' && !token.names),
  );
  if (metric === 'nextShow') {
    return 'future';
  }
  if (
    (metric !== 'showList' && metric !== 'showCount') ||
    PAST_WORDS.test(text)
  ) {
    return 'past';
  }
  const looksAhead =
    FUTURE_WORDS.test(text) ||
    tokens.some(({ tag }) => tag === 'UPCOMING' || tag === 'SCHEDULE');
  return looksAhead ? 'future' : 'unstated';
}
