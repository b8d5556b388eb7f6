import { groupItems } from '../common/collections';
import type { MoneyEntry } from '../money/moneyEntry';
import { getDateBounds, type DateBounds } from './dateBounds';

export interface PastImport extends DateBounds {
  id: string;
  /** Epoch milliseconds of the oldest change among `entries`. */
  importedAt: number;
  entries: MoneyEntry[];
}

/** Returns the imports that still have entries, latest first. */
export function listPastImports(
  allEntries: readonly MoneyEntry[],
): PastImport[] {
  const pastImports: PastImport[] = [];
  for (const [id, entries] of groupItems(allEntries, entry => entry.importId)) {
    if (id !== null) {
      const importedAt = entries.reduce(
        (oldest, entry) => Math.min(oldest, entry.updatedAt),
        Infinity,
      );
      pastImports.push({ id, importedAt, entries, ...getDateBounds(entries) });
    }
  }
  return pastImports.sort((left, right) => right.importedAt - left.importedAt);
}
