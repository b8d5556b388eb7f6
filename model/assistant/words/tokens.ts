import { normalizeText } from '../../common/textSearch';
import type { Category } from '../../money/moneyEntry';
import type { Concept } from './concepts';

/** A FILLER word carries grammar or courtesy, and selects no records. */
export type Tag =
  | Concept
  | 'VENUE'
  | 'PERSON'
  | 'PERIOD'
  | 'INCOME_CATEGORY'
  | 'EXPENSE_CATEGORY'
  | 'FILLER';

/** A word of a question, or several that a pass has recognized together. */
export interface Token {
  /** Lowercase, without accents or apostrophes. */
  text: string;
  typedText: string;
  /** Null until a pass recognizes the word. */
  tag: Tag | null;
  /** For a VENUE or PERSON, the user's names that match equally well. */
  names?: string[];
  category?: Category;
  isCategoryPart?: boolean;
}

export type Recognition = Omit<Token, 'text' | 'typedText'>;

const WORD_PATTERN = new RegExp(
  [
    /\d+[-/.]\d+[-/.]\d+|\d+\/\d+|\d{4}-\d\d\b/, // A numeric date.
    /\$\s?\d[\d,.]*|\d+[,.:]\d+/, // An amount or a time, which must not read as a year or a day.
    /['’‘]\d\d\b/, // A year such as '26.
    /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:['’‘]\p{L}+)*/u,
    /[$#@&%<>+]/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'gu',
);

export function splitIntoTokens(text: string): Token[] {
  return (text.match(WORD_PATTERN) ?? []).map(typedText => ({
    text: normalizeText(
      typedText.replace(/['’‘]s$/i, '').replace(/^['’‘]/, '20'),
    ),
    typedText,
    tag: null,
  }));
}

export function joinText(tokens: readonly Token[]): string {
  return tokens.map(token => token.text).join(' ');
}

export function joinTypedText(tokens: readonly Token[]): string {
  return tokens.map(token => token.typedText).join(' ');
}

export function filterByTag(tokens: readonly Token[], tag: Tag): Token[] {
  return tokens.filter(token => token.tag === tag);
}

/** Merges each span of untagged tokens that `recognizeSpan` accepts into one token, longest spans first. */
export function tagSpans(
  tokens: readonly Token[],
  maxSpanLength: number,
  recognizeSpan: (
    span: Token[],
    before: Token[],
    after: Token[],
  ) => Recognition | undefined,
): Token[] {
  const result = [...tokens];
  for (let length = maxSpanLength; length > 0; length--) {
    for (let start = 0; start + length <= result.length; start++) {
      const span = result.slice(start, start + length);
      const recognition =
        span.every(token => token.tag === null) &&
        recognizeSpan(
          span,
          result.slice(0, start),
          result.slice(start + length),
        );
      if (recognition) {
        result.splice(start, length, {
          text: joinText(span),
          typedText: joinTypedText(span),
          ...recognition,
        });
      }
    }
  }
  return result;
}
