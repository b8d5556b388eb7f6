import { normalizeText } from '../../common/textSearch';
import { categorizeEntry } from '../../money/categorizeEntry';
import {
  CATEGORIES_BY_KIND,
  ENTRY_KINDS,
  type Category,
  type EntryKind,
  type TravelType,
} from '../../money/moneyEntry';

const KIND_PATTERNS: Record<EntryKind, RegExp> = {
  income:
    /^(income|in|inc|credit|cr|revenue|earnings?|earned|received|deposit|money in)$/,
  expense:
    /^(expenses?|out|exp|debit|dr|cost|spent|spending|purchase|withdrawal|money out)$/,
};

const TRAVEL_TYPE_PATTERNS: [TravelType, RegExp][] = [
  ['mileage', /\bmile/],
  ['parking_tolls', /\b(parking|toll)/],
  ['vehicle', /\b(vehicle|car|gas|fuel)\b/],
  ['trip', /\b(trip|fare|hotel|lodging)/],
];

/** Reduces a heading or label to lowercase words: `Amount ($)` becomes `amount`. */
export function normalizeLabel(text: string): string {
  return normalizeText(text)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

export function parseKind(text: string): EntryKind | null {
  const label = normalizeLabel(text);
  return ENTRY_KINDS.find(kind => KIND_PATTERNS[kind].test(label)) ?? null;
}

/** Returns the category of `kind` that `text` names, such as `Band pay`, or describes, such as `Equipment`. */
export function parseCategory(text: string, kind: EntryKind): Category | null {
  if (text === '') {
    return null;
  }
  const name = normalizeLabel(text).replace(/ /g, '_');
  const namedCategory = CATEGORIES_BY_KIND[kind].find(
    category => category === name,
  );
  if (namedCategory) {
    return namedCategory;
  }
  const category = categorizeEntry({ kind, note: text });
  return category === `other_${kind}` ? null : category;
}

/** Returns the only kind in which `text` is a category, or null. */
export function parseCategoryKind(text: string): EntryKind | null {
  const kinds = ENTRY_KINDS.filter(kind => parseCategory(text, kind) !== null);
  return kinds.length === 1 ? kinds[0] : null;
}

export function parseTravelType(text: string): TravelType | null {
  const label = normalizeLabel(text);
  return (
    TRAVEL_TYPE_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0] ?? null
  );
}
