import { getIsoYear, type IsoDate } from '../model/common/isoDate';
import {
  calculateMileageCents,
  getMileageRate,
} from '../model/mileage/mileage';
import type { TravelType } from '../model/money/moneyEntry';
import { formatCents } from './money';
import { groupThousands } from './text';

export const TRAVEL_TYPE_LABELS: Record<TravelType, string> = {
  mileage: 'Mileage',
  vehicle: 'Vehicle',
  parking_tolls: 'Parking and tolls',
  trip: 'Trip',
};

/** Returns `1,200.5`. */
export function formatMiles(miles: number): string {
  return groupThousands(String(Math.round(miles * 100) / 100));
}

/** Returns `72.5¢`. */
export function formatMileageRate(date: IsoDate): string {
  return `${getMileageRate(date).value}¢`;
}

/** Returns a notice if the rate table does not cover `date`, and otherwise null. */
export function describeAssumedMileageRate(date: IsoDate): string | null {
  return getMileageRate(date).isAssumed
    ? `Gigtill doesn’t have the IRS mileage rate for ${getIsoYear(date)}, so it uses the closest known rate, ${formatMileageRate(date)}.`
    : null;
}

/** Returns what `miles` on `date` are worth: `$31.92 at 76¢ a mile.` `miles` may be blank or unreadable. */
export function describeMileage(miles: number | null, date: IsoDate): string {
  const amount = miles
    ? formatCents(calculateMileageCents(miles, date))
    : 'Counted';
  return [
    `${amount} at ${formatMileageRate(date)} a mile.`,
    describeAssumedMileageRate(date),
  ]
    .filter(Boolean)
    .join(' ');
}
