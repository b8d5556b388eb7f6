import { addMonths } from 'date-fns/addMonths';
import { getISODay } from 'date-fns/getISODay';
import {
  addDaysToIsoDate,
  buildIsoDate,
  getFirstOfMonth,
  getLocalIsoDate,
  getLocalNoon,
  splitIsoDate,
  WEEK_DAYS,
  type IsoDate,
} from '../../common/isoDate';

/** Both ends are inclusive. */
export interface Period {
  from: IsoDate;
  to: IsoDate;
}

export type Unit = 'day' | 'week' | 'weekend' | 'month' | 'quarter' | 'year';

/** Returns undefined if the month has no `day`. */
export function buildDayPeriod(
  year: number,
  month: number,
  day: number,
): Period | undefined {
  const date = buildIsoDate(year, month, day);
  return date === undefined ? undefined : { from: date, to: date };
}

/** `firstMonth` is 1 for January. The period may run into the next year. */
export function buildMonthsPeriod(
  year: number,
  firstMonth: number,
  monthCount: number,
): Period {
  return {
    from: getFirstOfMonth(year, firstMonth),
    to: addDaysToIsoDate(getFirstOfMonth(year, firstMonth + monthCount), -1),
  };
}

/** Returns the `unit` of `date`. A week starts on Monday, so that it ends with its weekend, Friday to Sunday. */
export function getEnclosingPeriod(date: IsoDate, unit: Unit): Period {
  const monday = addDaysToIsoDate(date, 1 - getISODay(getLocalNoon(date)));
  const { year, month } = splitIsoDate(date);
  switch (unit) {
    case 'day':
      return { from: date, to: date };
    case 'week':
      return { from: monday, to: addDaysToIsoDate(monday, 6) };
    case 'weekend':
      return {
        from: addDaysToIsoDate(monday, 4),
        to: addDaysToIsoDate(monday, 6),
      };
    case 'month':
      return buildMonthsPeriod(year, month, 1);
    case 'quarter':
      return buildMonthsPeriod(year, month - ((month - 1) % 3), 3);
    case 'year':
      return buildMonthsPeriod(year, 1, 12);
  }
}

export function addUnits(date: IsoDate, count: number, unit: Unit): IsoDate {
  if (unit === 'day' || unit === 'week' || unit === 'weekend') {
    return addDaysToIsoDate(date, unit === 'day' ? count : count * WEEK_DAYS);
  }
  const monthCount = count * { month: 1, quarter: 3, year: 12 }[unit];
  return getLocalIsoDate(addMonths(getLocalNoon(date), monthCount));
}
