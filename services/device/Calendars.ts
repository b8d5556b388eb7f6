import type {
  DeviceCalendar,
  EventContent,
  StoredEvent,
} from '../../model/calendar/calendarEvent';

/** The calendars on the phone. All but the permission functions reject without permission. */
export interface Calendars {
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it, and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  listWritableCalendars(): Promise<DeviceCalendar[]>;
  /** Lists the events between two instants. Android lists none for a calendar that the user hid. */
  listEvents(
    calendarId: string,
    from: number,
    to: number,
  ): Promise<StoredEvent[]>;
  hasEvent(eventId: string): Promise<boolean>;
  /** Updates the event `eventId`, or creates one if it is null. Resolves to the event's id. */
  saveEvent(
    calendarId: string,
    eventId: string | null,
    content: EventContent,
  ): Promise<string>;
  /** Does nothing if the event no longer exists. */
  deleteEvent(eventId: string): Promise<void>;
}
