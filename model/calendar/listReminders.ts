import { addDaysToIsoDate, HOUR_MS, type IsoDate } from '../common/isoDate';
import { getFirstCallInstant } from '../shows/itineraryTimes';
import type { Show } from '../shows/show';
import { listUpcomingCommitments } from './listUpcomingCommitments';
import type { ScheduleTables } from './scheduleTables';

const LEAD_TIMES_HOURS = [24, 2];

// iOS keeps at most 64 pending notifications.
const MAX_REMINDER_COUNT = 60;

// Lead time, itinerary and UTC offset together move a reminder by less than this.
const MAX_REORDER_DAY_COUNT = 4;

export interface Reminder {
  show: Show;
  leadTimeHours: number;
  /** The instant of the earliest itinerary item or the set start. */
  firstCallAt: number;
  triggerAt: number;
}

function listShowReminders(show: Show, tables: ScheduleTables): Reminder[] {
  const firstCallAt = getFirstCallInstant(
    show,
    tables.itineraryItem.listByShow(show.id),
  );
  return LEAD_TIMES_HOURS.map(leadTimeHours => ({
    show,
    leadTimeHours,
    firstCallAt,
    triggerAt: firstCallAt - leadTimeHours * HOUR_MS,
  }));
}

/** Returns the soonest reminders of `userId` after `now`, in order. */
export function listReminders(
  tables: ScheduleTables,
  userId: string,
  now: number,
): Reminder[] {
  const reminders: Reminder[] = [];
  // Shows after this date cannot be among the soonest, so their time zone conversion is skipped.
  let cutoffDate: IsoDate | undefined;
  for (const show of listUpcomingCommitments(tables, userId, now)) {
    if (cutoffDate !== undefined && show.date > cutoffDate) {
      break;
    }
    reminders.push(
      ...listShowReminders(show, tables).filter(
        ({ triggerAt }) => triggerAt > now,
      ),
    );
    if (reminders.length >= MAX_REMINDER_COUNT) {
      cutoffDate ??= addDaysToIsoDate(show.date, MAX_REORDER_DAY_COUNT);
    }
  }
  return reminders
    .sort((left, right) => left.triggerAt - right.triggerAt)
    .slice(0, MAX_REMINDER_COUNT);
}
