import Fuse from 'fuse.js';
import { normalizeText } from './textSearch';

const MIN_QUERY_LENGTH = 3;
const MAX_RESULT_COUNT = 3;
const MAX_MISMATCH_SCORE = 0.3;

function normalizeName(name: string): string {
  return normalizeText(name).replace(/^the /, '');
}

/** Returns up to three of `items` whose name resembles `query`, the closest first. */
export function findSimilarItems<Item>(
  items: readonly Item[],
  getName: (item: Item) => string,
  query: string,
): Item[] {
  const normalizedQuery = normalizeName(query);
  if (normalizedQuery.length < MIN_QUERY_LENGTH) {
    return [];
  }
  const names = items.map(item => normalizeName(getName(item)));
  return new Fuse(names, {
    threshold: MAX_MISMATCH_SCORE,
    ignoreLocation: true,
  })
    .search(normalizedQuery, { limit: MAX_RESULT_COUNT })
    .map(result => items[result.refIndex]);
}
