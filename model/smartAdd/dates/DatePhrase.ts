import { isoDateSchema } from '../../common/fieldSchemas';
import type { IsoDate } from '../../common/isoDate';
import type { Match, Sentence, Span } from '../Sentence';

export interface DatePhrase extends Span {
  date: IsoDate;
}

/** Returns the matches of `pattern` for which `resolveDate` gives a valid date. */
export function findDatePhrases(
  sentence: Sentence,
  pattern: RegExp,
  resolveDate: (match: Match) => IsoDate | undefined,
): DatePhrase[] {
  return sentence.findMatches(pattern).flatMap(match => {
    const date = isoDateSchema.safeParse(resolveDate(match)).data;
    return date ? [{ start: match.start, end: match.end, date }] : [];
  });
}
