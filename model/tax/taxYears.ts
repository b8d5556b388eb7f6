import { listDistinct } from '../common/collections';
import { getIsoYear, type IsoDate } from '../common/isoDate';
import { listEntryYears } from '../money/entryFilter';
import { getNextPaymentYear } from './paymentPeriods';
import type { TaxRecords } from './taxRecords';

/** Returns the current year, the previous year and every year with a record, in ascending order. */
export function listTaxYears(
  { entries, payments }: TaxRecords,
  today: IsoDate,
): number[] {
  const currentYear = getIsoYear(today);
  return listDistinct([
    currentYear - 1,
    ...listEntryYears(entries, currentYear),
    ...payments.map(payment => payment.taxYear),
  ]).sort((left, right) => left - right);
}

/** Returns the year of the next payment that is due, or the current year if that one has no record. */
export function getDefaultTaxYear(
  { entries, payments }: TaxRecords,
  today: IsoDate,
): number {
  const paymentYear = getNextPaymentYear(today);
  const hasRecord =
    payments.some(payment => payment.taxYear === paymentYear) ||
    entries.some(entry => getIsoYear(entry.date) === paymentYear);
  return hasRecord ? paymentYear : getIsoYear(today);
}
