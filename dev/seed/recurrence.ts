import {
  addDaysToIsoDate,
  getWeekday,
  WEEK_DAYS,
  type IsoDate,
} from '../../model/common/isoDate';

const HISTORY_WEEK_COUNT = 104;
const FUTURE_WEEK_COUNT = 9;

export interface Recurrence {
  /** 0 is Sunday. */
  weekday: number;
  intervalWeeks: number;
  /** Shifts the series by whole weeks, so two series on one weekday can alternate. */
  offsetWeeks?: number;
}

/** Returns the dates of a series, from two years before `today` to two months after it. */
export function listRecurringDates(
  today: IsoDate,
  { weekday, intervalWeeks, offsetWeeks = 0 }: Recurrence,
): IsoDate[] {
  const anchorDate = addDaysToIsoDate(today, weekday - getWeekday(today));
  const dates: IsoDate[] = [];
  for (let week = -HISTORY_WEEK_COUNT; week <= FUTURE_WEEK_COUNT; week++) {
    if ((week - offsetWeeks) % intervalWeeks === 0) {
      dates.push(addDaysToIsoDate(anchorDate, week * WEEK_DAYS));
    }
  }
  return dates;
}

/** Returns `typicalCents` varied by up to 30%, the same for each `index`. */
export function varyAmount(
  typicalCents: number,
  index: number,
  stepCents: number,
): number {
  const factor = 0.7 + ((index * 37) % 61) / 100;
  return Math.round((typicalCents * factor) / stepCents) * stepCents;
}
