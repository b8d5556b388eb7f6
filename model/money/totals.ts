import { compareStrings } from '../common/comparison';
import { getIsoMonth } from '../common/isoDate';
import type { MoneyEntry } from './moneyEntry';

export interface Totals {
  incomeCents: number;
  expenseCents: number;
  netCents: number;
}

export type BreakdownDimension = 'venue' | 'month' | 'year';

export interface BreakdownRow extends Totals {
  /** A venue name (empty for entries without one), `YYYY-MM` or `YYYY`. */
  key: string;
}

const ZERO_TOTALS: Totals = { incomeCents: 0, expenseCents: 0, netCents: 0 };

const KEY_GETTERS: Record<BreakdownDimension, (entry: MoneyEntry) => string> = {
  venue: entry => entry.venueName ?? '',
  month: entry => getIsoMonth(entry.date),
  year: entry => entry.date.slice(0, 4),
};

function addEntry(totals: Totals, entry: MoneyEntry): void {
  if (entry.kind === 'expense') {
    totals.expenseCents += entry.amountCents;
    totals.netCents -= entry.amountCents;
  } else if (!entry.isAwaitingPayment) {
    totals.incomeCents += entry.amountCents;
    totals.netCents += entry.amountCents;
  }
}

/** Sums `entries`. Income that is awaiting payment is excluded. */
export function calculateTotals(entries: readonly MoneyEntry[]): Totals {
  const totals = { ...ZERO_TOTALS };
  for (const entry of entries) {
    addEntry(totals, entry);
  }
  return totals;
}

function compareVenueRows(left: BreakdownRow, right: BreakdownRow): number {
  return (
    Number(left.key === '') - Number(right.key === '') ||
    right.netCents - left.netCents
  );
}

/** Sums `entries` per `dimension`. Venues sort by net, and periods sort latest first. */
export function calculateBreakdown(
  entries: readonly MoneyEntry[],
  dimension: BreakdownDimension,
): BreakdownRow[] {
  const getKey = KEY_GETTERS[dimension];
  const rowsByKey = new Map<string, BreakdownRow>();
  for (const entry of entries) {
    const key = getKey(entry);
    let row = rowsByKey.get(key);
    if (!row) {
      row = { key, ...ZERO_TOTALS };
      rowsByKey.set(key, row);
    }
    addEntry(row, entry);
  }
  const rows = [...rowsByKey.values()].filter(
    row => row.incomeCents > 0 || row.expenseCents > 0,
  );
  return dimension === 'venue'
    ? rows.sort(compareVenueRows)
    : rows.sort((left, right) => compareStrings(right.key, left.key));
}
