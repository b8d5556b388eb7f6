import type { EntryKind } from '../model/money/moneyEntry';
import { groupThousands } from './text';

const MINUS_SIGN = '−';

/** Returns the magnitude of `cents` as plain decimal dollars: `1200.50`. */
export function formatDecimalDollars(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Returns `$1,200.50`, or `−$40.00` for a negative amount. */
export function formatCents(cents: number): string {
  const grouped = groupThousands(formatDecimalDollars(cents));
  return `${cents < 0 ? MINUS_SIGN : ''}$${grouped}`;
}

/** Returns `$600` for whole dollars, and `$600.50` otherwise. It never rounds. */
export function formatCentsCompact(cents: number): string {
  return formatCents(cents).replace(/\.00$/, '');
}

/** Returns `+$150.00` for income and `−$40.00` for an expense. Zero has no sign. */
export function formatSignedCents(kind: EntryKind, cents: number): string {
  if (kind === 'expense') {
    return formatCents(-cents);
  }
  return cents > 0 ? `+${formatCents(cents)}` : formatCents(cents);
}
