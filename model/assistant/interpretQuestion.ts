/**
 * Reads a question in passes, each of which tags some of its words: names, periods, then concepts.
 * Every word must get a tag that the metric accepts, because a dropped word can change the figure.
 */
import { listDistinct } from '../common/collections';
import {
  MAX_QUESTION_LENGTH,
  type Question,
  type QuestionContext,
  type Refusal,
} from './assistantQuery';
import { findCategory } from './metrics/findCategory';
import { findMetric } from './metrics/findMetric';
import { isAnswerable } from './metrics/isAnswerable';
import { findAmbiguousName, findUnknownWords } from './names/findUnknownWords';
import { tagNames } from './names/tagNames';
import { findTense } from './periods/findTense';
import { readDateRange, tagPeriods } from './periods/readDateRange';
import { correctSpelling } from './words/spelling';
import { tagConcepts } from './words/tagConcepts';
import { filterByTag, splitIntoTokens } from './words/tokens';

/** The passes try every span of words, so the count bounds their work. */
const MAX_WORD_COUNT = 60;

export function interpretQuestion(
  text: string,
  context: QuestionContext,
): Question | Refusal {
  if (text.length > MAX_QUESTION_LENGTH) {
    return { reason: 'tooLong' };
  }
  let tokens = splitIntoTokens(text);
  if (tokens.length > MAX_WORD_COUNT) {
    return { reason: 'tooLong' };
  }
  tokens = tagNames(tokens, context);
  tokens = correctSpelling(tokens);
  tokens = tagPeriods(tokens, context.today);
  tokens = tagConcepts(tokens);

  const refusal = findUnknownWords(tokens) ?? findAmbiguousName(tokens);
  if (refusal) {
    return refusal;
  }
  const metric = findMetric(tokens);
  const category = metric && findCategory(tokens, metric);
  const venueNames = listDistinct(
    filterByTag(tokens, 'VENUE').flatMap(token => token.names),
  );
  const musicianNames = listDistinct(
    filterByTag(tokens, 'PERSON').flatMap(token => token.names),
  );
  const periods = filterByTag(tokens, 'PERIOD');
  if (
    !metric ||
    !category ||
    [venueNames, musicianNames, periods].some(values => values.length > 1)
  ) {
    return { reason: 'unsupported' };
  }

  const tense = findTense(tokens, metric);
  const range = periods[0]
    ? readDateRange(periods[0].text, context.today, tense)
    : { from: null, to: null };
  if (!range) {
    return { reason: 'unknownWords', text: periods[0].typedText };
  }
  const isBandmate = tokens.some(
    (token, index) =>
      token.tag === 'PERSON' && tokens[index - 1]?.text === 'with',
  );
  const question: Question = {
    metric,
    ...range,
    ...category,
    venueName: venueNames[0] ?? null,
    musicianName: musicianNames[0] ?? null,
    tense,
    musicianRole: isBandmate ? 'bandmate' : 'counterparty',
    isAfterExpenses: tokens.some(({ tag }) => tag === 'NET' || tag === 'MINUS'),
  };
  return isAnswerable(question, context.today)
    ? question
    : { reason: 'unsupported' };
}
