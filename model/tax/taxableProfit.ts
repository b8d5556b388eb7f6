import { filterByTravelType } from '../mileage/travelType';
import { sumAmounts } from '../money/amounts';
import type { MoneyEntry } from '../money/moneyEntry';
import { calculateTotals, type Totals } from '../money/totals';

/** `taxableCents` is `netCents` plus the expenses that are not deductible. */
export interface TaxableProfit extends Totals {
  /** Half of food is deductible. */
  nondeductibleFoodCents: number;
  mileageCents: number;
  vehicleCents: number;
  /** The mileage rate covers fuel and car costs, so the smaller of the two is not deductible. */
  nondeductibleCarCents: number;
  taxableCents: number;
}

export function calculateTaxableProfit(
  entries: readonly MoneyEntry[],
): TaxableProfit {
  const totals = calculateTotals(entries);
  const foodCents = sumAmounts(
    entries.filter(entry => entry.category === 'food'),
  );
  const nondeductibleFoodCents = Math.floor(foodCents / 2);
  const mileageCents = sumAmounts(filterByTravelType(entries, 'mileage'));
  const vehicleCents = sumAmounts(filterByTravelType(entries, 'vehicle'));
  const nondeductibleCarCents = Math.min(mileageCents, vehicleCents);
  return {
    ...totals,
    nondeductibleFoodCents,
    mileageCents,
    vehicleCents,
    nondeductibleCarCents,
    taxableCents:
      totals.netCents + nondeductibleFoodCents + nondeductibleCarCents,
  };
}
