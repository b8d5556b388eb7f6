import type { IsoDate } from '../common/isoDate';
import {
  listCommittedShows,
  listUserShows,
  type ShowTables,
} from '../shows/userShows';
import { buildDelete, buildUpsert, type Change } from '../sync/change';
import type { RecordTables } from '../sync/RecordTable';
import { getAvailabilityId, type AvailabilityState } from './availability';

export type DayState = AvailabilityState | 'unset';

export interface CalendarDay {
  state: DayState;
  /** The shows that are not cancelled, including drafts and invitations. */
  showCount: number;
}

export type CalendarDays = ReadonlyMap<IsoDate, CalendarDay>;

export function getCalendarDay(days: CalendarDays, date: IsoDate): CalendarDay {
  return days.get(date) ?? { state: 'unset', showCount: 0 };
}

/** Returns the days of `userId`. A committed show makes a day busy, unless the user marked it. */
export function buildCalendarDays(
  tables: ShowTables & Pick<RecordTables, 'availability'>,
  userId: string,
): CalendarDays {
  const days = new Map<IsoDate, CalendarDay>();
  const updateDay = (date: IsoDate, fields: Partial<CalendarDay>): void => {
    days.set(date, { ...getCalendarDay(days, date), ...fields });
  };

  for (const { date, status } of listUserShows(tables, userId)) {
    if (status !== 'cancelled') {
      updateDay(date, { showCount: getCalendarDay(days, date).showCount + 1 });
    }
  }
  for (const { date } of listCommittedShows(tables, userId)) {
    updateDay(date, { state: 'busy' });
  }
  for (const { date, state } of tables.availability.listAll()) {
    updateDay(date, { state });
  }
  return days;
}

export function buildAvailabilityChange(
  userId: string,
  date: IsoDate,
  state: DayState,
): Change {
  const id = getAvailabilityId(userId, date);
  return state === 'unset'
    ? buildDelete('availability', id)
    : buildUpsert('availability', id, { date, state });
}
