/** The wording that the Tax screen and the PDF report share. */
import { getWageBase } from '../model/tax/annualLimits';
import { MIN_NET_EARNINGS_CENTS } from '../model/tax/calculateSelfEmploymentTax';
import type { Quarter } from '../model/tax/paymentPeriods';
import type { TaxYearSummary } from '../model/tax/summarizeTaxYear';
import type { TaxableProfit } from '../model/tax/taxableProfit';
import { formatIsoDate } from './dates';
import { describeAssumedMileageRate } from './mileage';
import { formatCents, formatCentsCompact, formatSignedCents } from './money';

export const TAX_DISCLAIMER = 'This is an estimate, not tax advice.';

export interface CalculationStep {
  label: string;
  value: string;
  detail?: string;
  isResult?: boolean;
}

/** Returns `15.3%` for the fraction 0.153. */
export function formatPercent(rate: number): string {
  return `${Number((rate * 100).toFixed(4))}%`;
}

/** Returns `Q2 · Apr – May`. */
export function formatQuarter({ number, startDate, endDate }: Quarter): string {
  return `Q${number} · ${formatIsoDate(startDate, 'MMM')} – ${formatIsoDate(endDate, 'MMM')}`;
}

export function listProfitSteps(profit: TaxableProfit): CalculationStep[] {
  const steps: CalculationStep[] = [
    { label: 'Income', value: formatSignedCents('income', profit.incomeCents) },
    {
      label: 'Expenses',
      value: formatSignedCents('expense', profit.expenseCents),
    },
    { label: 'Net', value: formatCents(profit.netCents) },
  ];
  if (profit.nondeductibleFoodCents > 0) {
    steps.push({
      label: 'Half of food',
      value: formatSignedCents('income', profit.nondeductibleFoodCents),
      detail: 'Only half of what you spend on food is deductible.',
    });
  }
  if (profit.nondeductibleCarCents > 0) {
    steps.push({
      label:
        profit.mileageCents < profit.vehicleCents
          ? 'Mileage'
          : 'Fuel and car costs',
      value: formatSignedCents('income', profit.nondeductibleCarCents),
      detail: `Only the larger of mileage (${formatCents(profit.mileageCents)}) and fuel and car costs (${formatCents(profit.vehicleCents)}) is deducted. Parking and tolls count either way.`,
    });
  }
  return [
    ...steps,
    {
      label: 'Taxable profit',
      value: formatCents(profit.taxableCents),
      isResult: true,
    },
  ];
}

export function listTaxSteps({
  year,
  settings,
  estimate,
}: TaxYearSummary): CalculationStep[] {
  const { netEarningsCents, socialSecurityCents, medicareCents } =
    estimate.scheduleSe;
  const w2WagesCents = settings.w2WagesCentsByYear[year];
  const wagesClause = w2WagesCents
    ? `, less ${formatCentsCompact(w2WagesCents)} of W-2 wages`
    : '';
  return [
    {
      label: 'Net earnings',
      value: formatCents(netEarningsCents),
      detail: `${formatPercent(settings.seBase)} of taxable profit. From here on, each line is in whole dollars.`,
    },
    {
      label: 'Social Security',
      value: formatCents(socialSecurityCents),
      detail: `On net earnings up to ${formatCentsCompact(getWageBase(year).value)}${wagesClause}.`,
    },
    {
      label: 'Medicare',
      value: formatCents(medicareCents),
      detail: 'On all net earnings.',
    },
    {
      label: 'Self-employment tax',
      value: formatCents(estimate.selfEmploymentTaxCents),
      detail: `Social Security plus Medicare, together ${formatPercent(settings.seRate)}.`,
    },
    {
      label: 'Income tax',
      value: formatCents(estimate.incomeTaxCents),
      detail: `${formatPercent(settings.incomeTaxRate)} of taxable profit.`,
    },
    {
      label: `Estimate for ${year}`,
      value: formatCents(estimate.totalCents),
      isResult: true,
    },
  ];
}

/** Returns what a reader of the year's figures must know: what they omit or assume. */
export function listTaxNotices({
  year,
  entries,
  estimate,
  awaitingPaymentCents,
}: TaxYearSummary): string[] {
  const wageBase = getWageBase(year);
  const isUnderMinimum =
    estimate.profit.taxableCents > 0 &&
    estimate.scheduleSe.netEarningsCents < MIN_NET_EARNINGS_CENTS;
  return [
    isUnderMinimum &&
      `There’s no self-employment tax, because net earnings for the year are under ${formatCentsCompact(MIN_NET_EARNINGS_CENTS)}.`,
    awaitingPaymentCents > 0 &&
      `${formatCents(awaitingPaymentCents)} of income hasn’t been paid yet, so it’s left out. It counts in the year it’s received.`,
    wageBase.isAssumed &&
      `Gigtill doesn’t have the Social Security wage limit for ${year}, so it uses the closest known limit, ${formatCentsCompact(wageBase.value)}.`,
    entries.some(entry => entry.miles !== null) &&
      describeAssumedMileageRate(`${year}-12-31`),
  ].filter(notice => typeof notice === 'string');
}
