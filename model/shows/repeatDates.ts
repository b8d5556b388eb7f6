import { z } from 'zod';
import { isoDateSchema } from '../common/fieldSchemas';
import {
  addDaysToIsoDate,
  countDaysBetween,
  WEEK_DAYS,
  type IsoDate,
} from '../common/isoDate';

const MAX_SERIES_SHOW_COUNT = 53;

export const REPEAT_FREQUENCIES = ['once', 'weekly', 'biweekly'] as const;
const INTERVAL_DAYS = { once: 0, weekly: WEEK_DAYS, biweekly: 2 * WEEK_DAYS };

export interface RepeatRule {
  frequency: (typeof REPEAT_FREQUENCIES)[number];
  firstDate: IsoDate;
  /** Inclusive. Ignored when `frequency` is `once`. */
  untilDate: IsoDate;
}

function countRepeatDates({
  frequency,
  firstDate,
  untilDate,
}: RepeatRule): number {
  if (frequency === 'once') {
    return 1;
  }
  const dayCount = countDaysBetween(firstDate, untilDate);
  return Math.floor(dayCount / INTERVAL_DAYS[frequency]) + 1;
}

export const repeatRuleSchema = z
  .object({
    frequency: z.enum(REPEAT_FREQUENCIES),
    firstDate: isoDateSchema,
    untilDate: isoDateSchema,
  })
  .refine(rule => countRepeatDates(rule) >= 1, {
    path: ['untilDate'],
    message: 'Choose a date on or after the first one.',
  })
  .refine(rule => countRepeatDates(rule) <= MAX_SERIES_SHOW_COUNT, {
    path: ['untilDate'],
    message: `Choose an earlier date. You can add up to ${MAX_SERIES_SHOW_COUNT} shows at once.`,
  });

/** Returns the dates of `rule`, or none if it is invalid. */
export function listRepeatDates(rule: RepeatRule): IsoDate[] {
  if (!repeatRuleSchema.safeParse(rule).success) {
    return [];
  }
  return Array.from({ length: countRepeatDates(rule) }, (_, index) =>
    addDaysToIsoDate(rule.firstDate, index * INTERVAL_DAYS[rule.frequency]),
  );
}

/** Returns four dates that continue from `showDate` at `frequency`, none of them before `today`. */
export function suggestRepeatRule(
  frequency: RepeatRule['frequency'],
  showDate: IsoDate,
  today: IsoDate,
): RepeatRule {
  const intervalDays = INTERVAL_DAYS[frequency] || WEEK_DAYS;
  const intervalCount = Math.max(
    1,
    Math.ceil(countDaysBetween(showDate, today) / intervalDays),
  );
  const firstDate = addDaysToIsoDate(showDate, intervalCount * intervalDays);
  const untilDate = addDaysToIsoDate(firstDate, 3 * intervalDays);
  return { frequency, firstDate, untilDate };
}
