import { addMonths } from 'date-fns/addMonths';
import { getISODay } from 'date-fns/getISODay';
import {
  addDaysToIsoDate,
  getIsoYear,
  getLocalIsoDate,
  getLocalNoon,
  getUtcIsoDate,
  type IsoDate,
} from '../../common/isoDate';

/** Both ends are inclusive. */
export interface Period {
  from: IsoDate;
  to: IsoDate;
}

export type Unit = 'day' | 'week' | 'weekend' | 'month' | 'quarter' | 'year';

/** `monthIndex` is 0 for January. The period may run into the next year. */
export function buildMonthsPeriod(
  year: number,
  monthIndex: number,
  monthCount: number,
): Period {
  return {
    from: getUtcIsoDate(Date.UTC(year, monthIndex, 1)),
    to: getUtcIsoDate(Date.UTC(year, monthIndex + monthCount, 0)),
  };
}

/** Returns the `unit` of `date`. A week starts on Monday, so that it ends with its weekend, Friday to Sunday. */
export function getEnclosingPeriod(date: IsoDate, unit: Unit): Period {
  const monday = addDaysToIsoDate(date, 1 - getISODay(getLocalNoon(date)));
  const year = getIsoYear(date);
  const monthIndex = getLocalNoon(date).getMonth();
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
      return buildMonthsPeriod(year, monthIndex, 1);
    case 'quarter':
      return buildMonthsPeriod(year, monthIndex - (monthIndex % 3), 3);
    case 'year':
      return buildMonthsPeriod(year, 0, 12);
  }
}

export function addUnits(date: IsoDate, count: number, unit: Unit): IsoDate {
  if (unit === 'day' || unit === 'week' || unit === 'weekend') {
    return addDaysToIsoDate(date, unit === 'day' ? count : count * 7);
  }
  const monthCount = count * { month: 1, quarter: 3, year: 12 }[unit];
  return getLocalIsoDate(addMonths(getLocalNoon(date), monthCount));
}
