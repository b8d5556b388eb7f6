import { normalizeText } from '../../common/textSearch';

/** Comma-separated phrases that suggest one label, by strength of evidence. */
interface PhraseLists {
  /** Wins even after "for" or "at": "guitar lesson", "venmo for tips". */
  decisive: string;
  /** Names what was bought or sold. */
  items: string;
  /** Names the other party. An item takes precedence: "coffee at Shell". */
  merchants: string;
  /** Used only when nothing stronger matches. */
  hints: string;
}

export type Vocabulary<Label extends string> = Partial<
  Record<Label, Partial<PhraseLists>>
>;

interface Evidence<Label> {
  label: Label;
  weight: number;
}

const WEIGHTS: Record<keyof PhraseLists, number> = {
  decisive: 8,
  items: 5,
  merchants: 4,
  hints: 1,
};

// The words after one of these give context, not the subject: "taxi to the club with my drums".
const CONTEXT_WORDS = new Set(
  'for with w at after before during to on in from while near en'.split(' '),
);
const CONTEXT_PENALTY = 2;
const MAX_PHRASE_WORD_COUNT = 4;

function convertToSingular(word: string): string {
  if (word.length <= 2 || !word.endsWith('s') || word.endsWith('ss')) {
    return word.endsWith('ie') ? `${word.slice(0, -2)}y` : word;
  }
  return word
    .replace(/ies$/, 'y')
    .replace(/(ch|sh|x|ss)es$/, '$1')
    .replace(/([^s])s$/, '$1');
}

function splitIntoWords(text: string): string[] {
  return (normalizeText(text).match(/[a-z]+|\d+/g) ?? []).map(
    convertToSingular,
  );
}

function buildPhraseIndex<Label extends string>(
  vocabulary: Vocabulary<Label>,
): Map<string, Evidence<Label>> {
  const phraseIndex = new Map<string, Evidence<Label>>();
  for (const label of Object.keys(vocabulary) as Label[]) {
    for (const strength of Object.keys(WEIGHTS) as (keyof PhraseLists)[]) {
      for (const phrase of vocabulary[label]?.[strength]?.split(',') ?? []) {
        const evidence = { label, weight: WEIGHTS[strength] };
        phraseIndex.set(splitIntoWords(phrase).join(' '), evidence);
      }
    }
  }
  return phraseIndex;
}

function findLongestPhrase<Label>(
  phraseIndex: Map<string, Evidence<Label>>,
  words: string[],
  startIndex: number,
): { evidence: Evidence<Label> | undefined; wordCount: number } {
  const endIndex = Math.min(words.length, startIndex + MAX_PHRASE_WORD_COUNT);
  let phrase = words[startIndex];
  let longest = { evidence: phraseIndex.get(phrase), wordCount: 1 };
  for (let index = startIndex + 1; index < endIndex; index++) {
    phrase += ` ${words[index]}`;
    const evidence = phraseIndex.get(phrase);
    if (evidence) {
      longest = { evidence, wordCount: index - startIndex + 1 };
    }
  }
  return longest;
}

/**
 * Returns a function that labels text by its strongest whole-word phrase in `vocabulary`, or null.
 * On a tie the later phrase wins, because an English compound ends in its subject: "guitar polish".
 */
export function createPhraseClassifier<Label extends string>(
  vocabulary: Vocabulary<Label>,
): (text: string) => Label | null {
  let phraseIndex: Map<string, Evidence<Label>> | undefined;
  return text => {
    phraseIndex ??= buildPhraseIndex(vocabulary);
    const words = splitIntoWords(text);
    let best: Evidence<Label> | null = null;
    let penalty = 0;
    let index = 0;
    while (index < words.length) {
      const { evidence, wordCount } = findLongestPhrase(
        phraseIndex,
        words,
        index,
      );
      if (evidence) {
        const weight = evidence.weight - penalty;
        if (best === null || weight >= best.weight) {
          best = { label: evidence.label, weight };
        }
      } else if (CONTEXT_WORDS.has(words[index])) {
        penalty = CONTEXT_PENALTY;
      }
      index += wordCount;
    }
    return best?.label ?? null;
  };
}
