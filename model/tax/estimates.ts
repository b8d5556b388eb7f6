import type { MoneyEntry } from '../money/moneyEntry';
import { calculateTotals, type Totals } from '../money/totals';
import {
  calculateScheduleSe,
  calculateSelfEmploymentTax,
  type ScheduleSe,
} from './calculateSelfEmploymentTax';
import {
  filterByQuarter,
  listCalendarQuarters,
  listPaymentPeriods,
  type PaymentPeriod,
  type Quarter,
} from './paymentPeriods';
import { calculateTaxableProfit, type TaxableProfit } from './taxableProfit';
import type { TaxSettingsFields } from './taxSettings';
import { multiplyToWholeDollars } from './wholeDollars';

export interface TaxAmounts {
  selfEmploymentTaxCents: number;
  incomeTaxCents: number;
  totalCents: number;
}

export interface TaxEstimate extends TaxAmounts {
  profit: TaxableProfit;
  scheduleSe: ScheduleSe;
}

export interface PeriodEstimate extends PaymentPeriod {
  /** Of this period's entries alone. */
  totals: Totals;
  yearToDate: TaxEstimate;
  earlierEstimatesCents: number;
  estimateCents: number;
}

export interface CalendarQuarterEstimate extends Quarter, TaxAmounts {
  totals: Totals;
}

function addIncomeTax(
  selfEmploymentTaxCents: number,
  profitCents: number,
  incomeTaxRate: number,
): TaxAmounts {
  const incomeTaxCents = multiplyToWholeDollars(
    Math.max(0, profitCents),
    incomeTaxRate,
  );
  return {
    selfEmploymentTaxCents,
    incomeTaxCents,
    totalCents: selfEmploymentTaxCents + incomeTaxCents,
  };
}

/** Returns the tax on `entries`, which are all in `taxYear`. */
export function estimateTax(
  taxYear: number,
  entries: readonly MoneyEntry[],
  { seRate, seBase, incomeTaxRate, w2WagesCentsByYear }: TaxSettingsFields,
): TaxEstimate {
  const profit = calculateTaxableProfit(entries);
  const input = {
    taxYear,
    netProfitCents: profit.taxableCents,
    w2WagesCents: w2WagesCentsByYear[taxYear],
    seRate,
    seBase,
  };
  return {
    profit,
    scheduleSe: calculateScheduleSe(input),
    ...addIncomeTax(
      calculateSelfEmploymentTax(input),
      profit.taxableCents,
      incomeTaxRate,
    ),
  };
}

/** A period's estimate is the year-to-date tax less the earlier estimates, so a loss offsets a profit. */
export function estimatePaymentPeriods(
  taxYear: number,
  entries: readonly MoneyEntry[],
  settings: TaxSettingsFields,
): PeriodEstimate[] {
  const estimates: PeriodEstimate[] = [];
  let earlierEstimatesCents = 0;
  for (const period of listPaymentPeriods(taxYear)) {
    const entriesToDate = entries.filter(({ date }) => date <= period.endDate);
    const yearToDate = estimateTax(taxYear, entriesToDate, settings);
    const estimateCents = Math.max(
      0,
      yearToDate.totalCents - earlierEstimatesCents,
    );
    estimates.push({
      ...period,
      totals: calculateTotals(filterByQuarter(entries, period)),
      yearToDate,
      earlierEstimatesCents,
      estimateCents,
    });
    earlierEstimatesCents += estimateCents;
  }
  return estimates;
}

/** Applies the rates to each quarter's income minus expenses, with no deduction rule, minimum or wage base. */
export function estimateCalendarQuarters(
  taxYear: number,
  entries: readonly MoneyEntry[],
  { seRate, seBase, incomeTaxRate }: TaxSettingsFields,
): CalendarQuarterEstimate[] {
  return listCalendarQuarters(taxYear).map(quarter => {
    const totals = calculateTotals(filterByQuarter(entries, quarter));
    const selfEmploymentTaxCents = multiplyToWholeDollars(
      Math.max(0, totals.netCents),
      seBase,
      seRate,
    );
    return {
      ...quarter,
      totals,
      ...addIncomeTax(selfEmploymentTaxCents, totals.netCents, incomeTaxRate),
    };
  });
}
