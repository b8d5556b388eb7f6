import { listDistinct } from '../common/collections';
import type { IsoDate } from '../common/isoDate';

export interface DateBounds {
  firstDate: IsoDate;
  lastDate: IsoDate;
}

export function getDateBounds(items: readonly { date: IsoDate }[]): DateBounds {
  const dates = listDistinct(items.map(item => item.date)).sort();
  return { firstDate: dates[0], lastDate: dates[dates.length - 1] };
}
