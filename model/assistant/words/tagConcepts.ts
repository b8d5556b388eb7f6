import { CATEGORIES_BY_KIND } from '../../money/moneyEntry';
import { CATEGORY_PHRASES } from './categoryPhrases';
import { CONCEPT_PHRASES, type Concept } from './concepts';
import { FILLER_PHRASES } from './fillers';
import { joinText, tagSpans, type Recognition, type Token } from './tokens';

const MAX_PHRASE_WORD_COUNT = 4;

function buildPhraseIndex(): Map<string, Recognition> {
  const index = new Map<string, Recognition>();
  const addPhrases = (
    phrases: string | undefined,
    recognition: Recognition,
  ): void =>
    phrases
      ?.split(',')
      .forEach(phrase => index.set(phrase.trim(), recognition));

  addPhrases(FILLER_PHRASES, { tag: 'FILLER' });
  for (const tag of Object.keys(CONCEPT_PHRASES) as Concept[]) {
    addPhrases(CONCEPT_PHRASES[tag], { tag });
  }
  for (const [kind, categories] of Object.entries(CATEGORIES_BY_KIND)) {
    const tag = kind === 'income' ? 'INCOME_CATEGORY' : 'EXPENSE_CATEGORY';
    for (const category of categories) {
      const { synonyms, parts } = CATEGORY_PHRASES[category];
      addPhrases(synonyms, { tag, category });
      addPhrases(parts, { tag, category, isCategoryPart: true });
    }
  }
  return index;
}

export const PHRASE_INDEX: ReadonlyMap<string, Recognition> =
  buildPhraseIndex();

/** Removes regular endings, so that "added up" equals "add up". */
function removeInflections(phrase: string): string {
  return phrase.replace(/(\w{3,}?)(ing|ed|s)\b/g, '$1');
}

// Another form of a single filler word may not be a filler: "cover" and "covers".
const STEM_INDEX = new Map(
  [...PHRASE_INDEX]
    .filter(([phrase, { tag }]) => tag !== 'FILLER' || phrase.includes(' '))
    .map(([phrase, recognition]) => [removeInflections(phrase), recognition]),
);

export function tagConcepts(tokens: readonly Token[]): Token[] {
  return tagSpans(tokens, MAX_PHRASE_WORD_COUNT, span => {
    const phrase = joinText(span);
    const hasUnlistedWord = span.some(({ text }) => !PHRASE_INDEX.has(text));
    return (
      PHRASE_INDEX.get(phrase) ??
      (hasUnlistedWord ? STEM_INDEX.get(removeInflections(phrase)) : undefined)
    );
  });
}
