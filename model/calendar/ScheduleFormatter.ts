import type { EventContent } from './calendarEvent';
import type { EventSource } from './eventSource';
import type { Reminder } from './listReminders';

/** The text of events and reminders. It is passed to the stores, which do not import formatters. */
export interface ScheduleFormatter {
  buildEventContent(source: EventSource, marker: string): EventContent;
  describeReminder(
    reminder: Reminder,
    viewerTimeZone: string,
  ): { title: string; body: string };
}
