import CalendarEvents from 'react-native-calendar-events';
import type { Calendars } from '../services/device/Calendars';

function formatInstant(instant: number): string {
  return new Date(instant).toISOString();
}

async function hasEvent(eventId: string): Promise<boolean> {
  return Boolean(await CalendarEvents.findEventById(eventId));
}

/** An event's text is `notes` on iOS and `description` on Android. Each ignores the other field. */
export const phoneCalendars: Calendars = {
  hasEvent,

  hasPermission: async () =>
    (await CalendarEvents.checkPermissions()) === 'authorized',

  requestPermission: async () =>
    (await CalendarEvents.requestPermissions()) === 'authorized',

  async listWritableCalendars() {
    const calendars = await CalendarEvents.findCalendars();
    return calendars
      .filter(calendar => calendar.allowsModifications)
      .map(({ id, title, source }) => ({ id, title, accountName: source }));
  },

  async listEvents(calendarId, from, to) {
    const events = await CalendarEvents.fetchAllEvents(
      formatInstant(from),
      formatInstant(to),
      [calendarId],
    );
    return events.map(({ id, notes, description }) => ({
      id,
      notes: notes ?? description ?? '',
    }));
  },

  saveEvent(calendarId, eventId, content) {
    const details = {
      // Android treats the presence of the key `id` as an update.
      ...(eventId !== null && { id: eventId }),
      calendarId,
      location: content.location,
      notes: content.notes,
      description: content.notes,
      startDate: formatInstant(content.startAt),
      endDate: formatInstant(content.endAt),
      timeZone: content.timeZone,
      endTimeZone: content.timeZone,
    };
    return CalendarEvents.saveEvent(content.title, details);
  },

  async deleteEvent(eventId) {
    // For an unknown id, the iOS module passes nil to EventKit.
    if (await hasEvent(eventId)) {
      await CalendarEvents.removeEvent(eventId);
    }
  },
};
