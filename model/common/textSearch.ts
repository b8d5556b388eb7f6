import { compareStrings } from './comparison';

const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Lowercases `text` and removes accents and apostrophes, so "Café’s" equals "cafes". */
export function normalizeText(text: string): string {
  const unaccented = NON_ASCII_PATTERN.test(text)
    ? text.normalize('NFKD').replace(COMBINING_MARK_PATTERN, '')
    : text;
  return unaccented.toLowerCase().replace(/['’‘]/g, '').trim();
}

/** Returns a predicate that is true for text containing every word of `query`. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return () => true;
  }
  return text => {
    const normalizedText = normalizeText(text);
    return words.every(word => normalizedText.includes(word));
  };
}

/** Returns `items` in alphabetical order of `getText`, ignoring case and accents. */
export function sortByText<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): Item[] {
  return items
    .map(item => ({ item, sortKey: normalizeText(getText(item)) }))
    .sort((left, right) => compareStrings(left.sortKey, right.sortKey))
    .map(({ item }) => item);
}
