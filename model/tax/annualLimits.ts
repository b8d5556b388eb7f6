/** docs/tax.md lists the source of each figure. */
import { lookUpRate, type Rate, type RateTable } from './rateTable';

const WAGE_BASE_CENTS: RateTable = {
  steps: [
    { startDate: '2022-01-01', value: 147_000_00 },
    { startDate: '2023-01-01', value: 160_200_00 },
    { startDate: '2024-01-01', value: 168_600_00 },
    { startDate: '2025-01-01', value: 176_100_00 },
    { startDate: '2026-01-01', value: 184_500_00 },
    { startDate: '2027-01-01', value: 192_300_00 },
  ],
  endDate: '2027-12-31',
};

const FORM_1099_THRESHOLD_CENTS: RateTable = {
  steps: [
    { startDate: '2022-01-01', value: 600_00 },
    { startDate: '2026-01-01', value: 2_000_00 },
  ],
  endDate: '2026-12-31',
};

/** Returns the earnings, in cents, at which Social Security tax stops. */
export function getWageBase(taxYear: number): Rate {
  return lookUpRate(WAGE_BASE_CENTS, `${taxYear}-01-01`);
}

/** Returns the year's pay to one person, in cents, from which the payer files Form 1099-NEC. */
export function getForm1099Threshold(taxYear: number): Rate {
  return lookUpRate(FORM_1099_THRESHOLD_CENTS, `${taxYear}-01-01`);
}
