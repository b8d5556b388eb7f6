import { PERIOD_WORDS } from '../periods/periodWords';
import { EXPANSIONS } from './fillers';
import { PHRASE_INDEX } from './tagConcepts';
import type { Token } from './tokens';

/** Where two words are equally close to a typo, the earlier one is chosen, so fillers come last. */
const VOCABULARY = new Set([
  ...PERIOD_WORDS,
  ...[...PHRASE_INDEX.keys()].reverse().flatMap(phrase => phrase.split(' ')),
]);

export function isVocabularyWord(word: string): boolean {
  return VOCABULARY.has(word) || EXPANSIONS.has(word);
}

export function isCapitalized({ typedText }: Token): boolean {
  return /^\p{Lu}\p{Ll}/u.test(typedText);
}

/**
 * Returns whether `typed` is one slip away from `intended`. The shorter the word, the fewer kinds of
 * slip count, because most neighbors of a short word are other words: "Mike" and "mile", "Marc" and "March".
 */
export function isTypoOf(typed: string, intended: string): boolean {
  if (
    typed === intended ||
    typed[0] !== intended[0] ||
    Math.abs(typed.length - intended.length) > 1 ||
    typed.replace(/\D/g, '') !== intended.replace(/\D/g, '')
  ) {
    return false;
  }
  let index = 0;
  while (typed[index] === intended[index]) {
    index++;
  }
  const typedRest = typed.slice(index);
  const intendedRest = intended.slice(index);
  const hasSwappedLetters =
    typedRest ===
    intendedRest.charAt(1) + intendedRest.charAt(0) + intendedRest.slice(2);
  const hasMissingLetter = typedRest === intendedRest.slice(1);
  const hasExtraLetter = typedRest.slice(1) === intendedRest;
  const hasWrongLetter = typedRest.slice(1) === intendedRest.slice(1);
  return (
    hasSwappedLetters ||
    (hasMissingLetter && typed.length >= (typedRest === '' ? 5 : 4)) ||
    (hasExtraLetter &&
      (typed.length >= 5 || typed[index] === typed[index - 1])) ||
    (hasWrongLetter && typed.length >= 6)
  );
}

/** Expands shorthand and corrects typos in the untagged words. A capitalized word after the first may be a name, and stays. */
export function correctSpelling(tokens: readonly Token[]): Token[] {
  return tokens.flatMap((token, index) => {
    if (token.tag !== null || VOCABULARY.has(token.text)) {
      return token;
    }
    const mayBeName = index > 0 && isCapitalized(token);
    const correction =
      EXPANSIONS.get(token.text) ??
      [...VOCABULARY].find(word => !mayBeName && isTypoOf(token.text, word));
    return correction?.split(' ').map(text => ({ ...token, text })) ?? token;
  });
}
