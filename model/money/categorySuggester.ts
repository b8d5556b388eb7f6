import { normalizeText } from '../common/textSearch';
import { categorizeEntry, type CategoryQuery } from './categorizeEntry';
import type { Category, MoneyEntry } from './moneyEntry';

function getNoteKey({ kind, note }: Pick<MoneyEntry, 'kind' | 'note'>): string {
  return `${kind} ${normalizeText(note).replace(/\s+/g, ' ')}`;
}

/**
 * Returns a function that suggests a category. The user's latest own choice in `entries`
 * for the same note takes precedence over the keyword rules.
 */
export function createCategorySuggester(
  entries: readonly MoneyEntry[],
): (query: CategoryQuery) => Category {
  const corrections = new Map<string, MoneyEntry>();
  for (const entry of entries) {
    if (!entry.autoCategorized && entry.note !== '') {
      const noteKey = getNoteKey(entry);
      if (entry.updatedAt >= (corrections.get(noteKey)?.updatedAt ?? 0)) {
        corrections.set(noteKey, entry);
      }
    }
  }
  return query =>
    corrections.get(getNoteKey(query))?.category ?? categorizeEntry(query);
}
