import { getIsoYear, type IsoDate } from '../../common/isoDate';
import {
  listCalendarQuarters,
  listPaymentPeriods,
} from '../../tax/paymentPeriods';
import type { DateRange } from '../assistantQuery';
import { getEnclosingPeriod } from './calendarUnits';

interface TaxPeriod {
  year: number;
  /** Null for the whole year. */
  quarterNumber: number | null;
}

/**
 * Returns the year or quarter that a range names, or undefined, because no other range has an estimate.
 * A payment's due date, or the month of that date, names its quarter: "taxes due in January".
 */
export function findTaxPeriod(
  { from, to }: DateRange,
  today: IsoDate,
): TaxPeriod | undefined {
  if (from === null) {
    return undefined;
  }
  const year = getIsoYear(from);
  const quarter =
    [...listCalendarQuarters(year), ...listPaymentPeriods(year)].find(
      ({ startDate, endDate }) => startDate === from && endDate === to,
    ) ??
    [year - 1, year]
      .flatMap(listPaymentPeriods)
      .find(({ dueDate }) =>
        [
          getEnclosingPeriod(dueDate, 'day'),
          getEnclosingPeriod(dueDate, 'month'),
        ].some(period => period.from === from && period.to === to),
      );
  if (quarter) {
    return {
      year: getIsoYear(quarter.startDate),
      quarterNumber: quarter.number,
    };
  }
  const isYear =
    from === `${year}-01-01` &&
    (to === `${year}-12-31` || (to === today && getIsoYear(today) === year));
  return isYear ? { year, quarterNumber: null } : undefined;
}
