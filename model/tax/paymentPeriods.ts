import { isFriday } from 'date-fns/isFriday';
import { isMonday } from 'date-fns/isMonday';
import { isWeekend } from 'date-fns/isWeekend';
import {
  addDaysToIsoDate,
  getIsoYear,
  getLocalNoon,
  type IsoDate,
} from '../common/isoDate';

export interface Quarter {
  /** From 1 to 4. */
  number: number;
  startDate: IsoDate;
  endDate: IsoDate;
}

export interface PaymentPeriod extends Quarter {
  dueDate: IsoDate;
}

/** The third Monday of January. */
function isMartinLutherKingDay(date: IsoDate): boolean {
  const monthDay = date.slice(5);
  return (
    monthDay >= '01-15' && monthDay <= '01-21' && isMonday(getLocalNoon(date))
  );
}

/** April 16, observed on the nearest weekday. The IRS follows the District of Columbia's holidays. */
function isEmancipationDay(date: IsoDate): boolean {
  const monthDay = date.slice(5);
  return (
    monthDay === '04-16' ||
    (monthDay === '04-15' && isFriday(getLocalNoon(date))) ||
    (monthDay === '04-17' && isMonday(getLocalNoon(date)))
  );
}

/** No other legal holiday falls close enough after the 15th of January, April, June or September. */
function postponeToBusinessDay(date: IsoDate): IsoDate {
  const isClosed =
    isWeekend(getLocalNoon(date)) ||
    isMartinLutherKingDay(date) ||
    isEmancipationDay(date);
  return isClosed ? postponeToBusinessDay(addDaysToIsoDate(date, 1)) : date;
}

/** Returns the IRS's four estimated tax periods, which last 3, 2, 3 and 4 months. */
export function listPaymentPeriods(year: number): PaymentPeriod[] {
  return [
    [`${year}-01-01`, `${year}-03-31`, `${year}-04-15`],
    [`${year}-04-01`, `${year}-05-31`, `${year}-06-15`],
    [`${year}-06-01`, `${year}-08-31`, `${year}-09-15`],
    [`${year}-09-01`, `${year}-12-31`, `${year + 1}-01-15`],
  ].map(([startDate, endDate, statutoryDueDate], index) => ({
    number: index + 1,
    startDate,
    endDate,
    dueDate: postponeToBusinessDay(statutoryDueDate),
  }));
}

export function listCalendarQuarters(year: number): Quarter[] {
  return [
    [`${year}-01-01`, `${year}-03-31`],
    [`${year}-04-01`, `${year}-06-30`],
    [`${year}-07-01`, `${year}-09-30`],
    [`${year}-10-01`, `${year}-12-31`],
  ].map(([startDate, endDate], index) => ({
    number: index + 1,
    startDate,
    endDate,
  }));
}

export function filterByQuarter<Item extends { date: IsoDate }>(
  items: readonly Item[],
  { startDate, endDate }: Quarter,
): Item[] {
  return items.filter(({ date }) => date >= startDate && date <= endDate);
}

/** Returns the tax year of the next payment that is due: in early January, the previous year. */
export function getNextPaymentYear(today: IsoDate): number {
  const year = getIsoYear(today);
  return listPaymentPeriods(year - 1).some(({ dueDate }) => dueDate >= today)
    ? year - 1
    : year;
}
