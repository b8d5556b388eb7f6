import type { CalendarDay, DayState } from '../model/calendar/calendarDays';
import type { EventContent } from '../model/calendar/calendarEvent';
import type { EventSource } from '../model/calendar/eventSource';
import type { Reminder } from '../model/calendar/listReminders';
import type { ScheduleFormatter } from '../model/calendar/ScheduleFormatter';
import type { IsoDate } from '../model/common/isoDate';
import { getZonedClockTime } from '../model/common/zonedTime';
import { sortItineraryItems } from '../model/shows/itineraryTimes';
import { getShowName } from '../model/shows/show';
import { getSetEndInstant, getSetStartInstant } from '../model/shows/showTimes';
import { formatClockTime, formatFullDate, formatIsoDate } from './dates';
import { formatSetTimes } from './shows';
import { formatCount, joinDetails } from './text';

export const DAY_STATE_LABELS: Record<DayState, string> = {
  available: 'Available',
  busy: 'Busy',
  unset: 'Unset',
};

/** Returns `Friday, January 15 · 1 show · Busy`. */
export function describeCalendarDay(
  date: IsoDate,
  { state, showCount }: CalendarDay,
): string {
  return joinDetails(
    formatIsoDate(date, 'EEEE, MMMM d'),
    showCount > 0 && formatCount(showCount, 'show'),
    state !== 'unset' && DAY_STATE_LABELS[state],
  );
}

function formatLocation({ venueName, venueAddress }: EventSource): string {
  return [venueName, venueAddress].filter(Boolean).join(', ');
}

function formatSchedule(source: EventSource): string {
  const itemLines = sortItineraryItems(source, source.itinerary).map(
    item => `${formatClockTime(item.time)} ${item.label}`,
  );
  return [`Set ${formatSetTimes(source, null)}`, ...itemLines].join('\n');
}

/** Returns an event that spans the set. Its notes hold the itinerary and end with `marker`. */
function buildEventContent(source: EventSource, marker: string): EventContent {
  return {
    title: source.isDraft ? `${source.name} (draft)` : source.name,
    location: formatLocation(source),
    notes: `${formatSchedule(source)}\n\n${marker}`,
    startAt: getSetStartInstant(source),
    endAt: getSetEndInstant(source),
    timeZone: source.timeZone,
  };
}

/** Returns the text from which a user creates the event by hand. */
export function formatEventText(source: EventSource): string {
  return [
    source.name,
    formatFullDate(source.date),
    formatLocation(source),
    formatSchedule(source),
  ]
    .filter(Boolean)
    .join('\n');
}

function describeReminder(
  { show, leadTimeHours, firstCallAt }: Reminder,
  viewerTimeZone: string,
): { title: string; body: string } {
  const callTime = getZonedClockTime(firstCallAt, show.timeZone);
  return {
    title: `${getShowName(show)} in ${leadTimeHours} hours`,
    body: joinDetails(
      callTime !== show.setStart && `First call ${formatClockTime(callTime)}`,
      `Set ${formatSetTimes(show, viewerTimeZone)}`,
      show.venueAddress,
    ),
  };
}

export const scheduleFormatter: ScheduleFormatter = {
  buildEventContent,
  describeReminder,
};
