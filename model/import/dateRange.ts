import { listDistinct } from '../common/collections';
import type { IsoDate } from '../common/isoDate';

export interface DateRange {
  firstDate: IsoDate;
  lastDate: IsoDate;
}

export function getDateRange(items: readonly { date: IsoDate }[]): DateRange {
  const dates = listDistinct(items.map(item => item.date)).sort();
  return { firstDate: dates[0], lastDate: dates[dates.length - 1] };
}
