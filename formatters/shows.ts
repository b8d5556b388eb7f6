import type { IsoDate } from '../model/common/isoDate';
import type { Conflict } from '../model/shows/findConflicts';
import { getShowName, type ShowStatus } from '../model/shows/show';
import { getSetStartInstant, type ShowTimes } from '../model/shows/showTimes';
import {
  formatClockTime,
  formatShortDate,
  formatWithOptionalYear,
} from './dates';
import { formatZoneAbbreviation } from './timeZones';

export const SHOW_STATUS_LABELS: Record<ShowStatus, string> = {
  draft: 'Draft',
  booked: 'Booked',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

/** Returns `Fri, Jan 15`, with the year unless it is that of `today`. */
export function formatShowDate(date: IsoDate, today: IsoDate): string {
  return formatWithOptionalYear(date, 'EEE, MMM d', today);
}

function formatTimeRange({ setStart, setEnd }: ShowTimes): string {
  const start = formatClockTime(setStart);
  if (setEnd === null) {
    return start;
  }
  const end = formatClockTime(setEnd);
  const isSameHalfDay = setStart < setEnd && start.slice(-2) === end.slice(-2);
  return `${isSameHalfDay ? start.slice(0, -3) : start} – ${end}`;
}

/**
 * Returns the set times as at the venue: `8:00 – 11:00 PM`. The zone follows (`CST`) when clocks
 * in `viewerTimeZone` differ, or when the viewer's zone is unknown (null).
 */
export function formatSetTimes(
  show: ShowTimes,
  viewerTimeZone: string | null,
): string {
  const range = formatTimeRange(show);
  if (show.timeZone === viewerTimeZone) {
    return range;
  }
  const start = getSetStartInstant(show);
  const hasSameClock =
    viewerTimeZone !== null &&
    start === getSetStartInstant({ ...show, timeZone: viewerTimeZone });
  return hasSameClock
    ? range
    : `${range} ${formatZoneAbbreviation(show.timeZone, start)}`;
}

export function describeConflict(
  conflict: Conflict,
  viewerTimeZone: string,
): { title: string; detail: string } {
  if (conflict.kind === 'markedBusy') {
    return {
      title: 'You marked this day busy',
      detail: 'Your calendar says you’re not available.',
    };
  }
  const { show } = conflict;
  return {
    title:
      conflict.kind === 'overlap'
        ? 'You’re already booked'
        : 'You have another show that day',
    detail: `${getShowName(show)}, ${formatSetTimes(show, viewerTimeZone)} on ${formatShortDate(show.date)}.`,
  };
}
