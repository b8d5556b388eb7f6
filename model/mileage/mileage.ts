import type { IsoDate } from '../common/isoDate';
import { parseAmountCents } from '../money/amounts';
import { lookUpRate, type Rate, type RateTable } from '../tax/rateTable';

/** In cents per mile, with at most one decimal. docs/tax.md lists the sources. */
const MILEAGE_RATES: RateTable = {
  steps: [
    { startDate: '2022-01-01', value: 58.5 },
    { startDate: '2022-07-01', value: 62.5 },
    { startDate: '2023-01-01', value: 65.5 },
    { startDate: '2024-01-01', value: 67 },
    { startDate: '2025-01-01', value: 70 },
    { startDate: '2026-01-01', value: 72.5 },
    { startDate: '2026-07-01', value: 76 },
  ],
  endDate: '2026-12-31',
};

/** The fields that every entry made from miles has. */
export const MILEAGE_FIELDS = {
  kind: 'expense',
  category: 'travel',
  travelType: 'mileage',
  isAwaitingPayment: false,
} as const;

/** Returns the IRS's standard business rate on `date`, in cents per mile. */
export function getMileageRate(date: IsoDate): Rate {
  return lookUpRate(MILEAGE_RATES, date);
}

/** Returns `miles` at the rate on `date`, rounded half up. Both factors are scaled to integers first. */
export function calculateMileageCents(miles: number, date: IsoDate): number {
  const mileHundredths = Math.round(miles * 100);
  const centTenthsPerMile = Math.round(getMileageRate(date).value * 10);
  return Math.round((mileHundredths * centTenthsPerMile) / 1000);
}

export function sumMiles(entries: readonly { miles: number | null }[]): number {
  const mileHundredths = entries.reduce(
    (total, { miles }) => total + Math.round((miles ?? 0) * 100),
    0,
  );
  return mileHundredths / 100;
}

/** Parses typed miles such as `42.5` or `1,200 mi`. Returns null for blank `text`, and NaN for unreadable text. */
export function parseMiles(text: string): number | null {
  const mileHundredths = parseAmountCents(
    text.replace(/(\d)\s*(mi|miles?)\s*$/i, '$1'),
  );
  if (mileHundredths === null) {
    return null;
  }
  return text.includes('$') ? NaN : mileHundredths / 100;
}
