import { compareStrings } from '../common/comparison';
import { getIsoYear } from '../common/isoDate';
import { createTextMatcher } from '../common/textSearch';
import { parseAmountCents } from './amounts';
import type { Category, EntryKind, MoneyEntry } from './moneyEntry';

/** A null property matches every entry. */
export interface EntryFilter {
  /** A year as `YYYY`, or a month as `YYYY-MM`. */
  period: string | null;
  kind: EntryKind | null;
  category: Category | null;
  /** The empty string matches entries without a venue. */
  venueName: string | null;
}

export function filterEntries(
  entries: readonly MoneyEntry[],
  { period, kind, category, venueName }: EntryFilter,
): MoneyEntry[] {
  return entries.filter(
    entry =>
      (period === null || entry.date.startsWith(period)) &&
      (kind === null || entry.kind === kind) &&
      (category === null || entry.category === category) &&
      (venueName === null || (entry.venueName ?? '') === venueName),
  );
}

/** Returns the entries whose amount is `query`, or whose note, venue or category has its words. */
export function searchEntries(
  entries: readonly MoneyEntry[],
  query: string,
): readonly MoneyEntry[] {
  if (query.trim() === '') {
    return entries;
  }
  const amountCents = parseAmountCents(query);
  const matchesQuery = createTextMatcher(query);
  return entries.filter(
    entry =>
      entry.amountCents === amountCents ||
      matchesQuery(`${entry.note} ${entry.venueName ?? ''} ${entry.category}`),
  );
}

export function sortEntriesLatestFirst(
  entries: readonly MoneyEntry[],
): MoneyEntry[] {
  return [...entries].sort(
    (left, right) =>
      compareStrings(right.date, left.date) ||
      right.updatedAt - left.updatedAt ||
      compareStrings(left.id, right.id),
  );
}

/** Returns `currentYear` and every year that has an entry, latest first. */
export function listEntryYears(
  entries: readonly MoneyEntry[],
  currentYear: number,
): number[] {
  const years = new Set([currentYear]);
  for (const entry of entries) {
    years.add(getIsoYear(entry.date));
  }
  return [...years].sort((left, right) => right - left);
}

/** Returns true for a month such as `2027-01`, and false for a year. */
export function isMonthPeriod(period: string): boolean {
  return period.includes('-');
}
