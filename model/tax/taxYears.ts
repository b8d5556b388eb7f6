import { listDistinct } from '../common/collections';
import { getIsoYear, type IsoDate } from '../common/isoDate';
import { getNextPaymentYear } from './paymentPeriods';
import type { TaxRecords } from './taxRecords';

function listRecordedYears({ entries, payments }: TaxRecords): number[] {
  return listDistinct([
    ...entries.map(entry => getIsoYear(entry.date)),
    ...payments.map(payment => payment.taxYear),
  ]);
}

/** Returns the current year, the previous year and every year with a record, in ascending order. */
export function listTaxYears(records: TaxRecords, today: IsoDate): number[] {
  const currentYear = getIsoYear(today);
  return listDistinct([
    currentYear - 1,
    currentYear,
    ...listRecordedYears(records),
  ]).sort((left, right) => left - right);
}

/** Returns the year of the next payment that is due, or the current year if that one has no record. */
export function getDefaultTaxYear(records: TaxRecords, today: IsoDate): number {
  const paymentYear = getNextPaymentYear(today);
  return listRecordedYears(records).includes(paymentYear)
    ? paymentYear
    : getIsoYear(today);
}
