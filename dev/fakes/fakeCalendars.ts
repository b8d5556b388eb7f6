import type {
  DeviceCalendar,
  EventContent,
  StoredEvent,
} from '../../model/calendar/calendarEvent';
import type { Calendars } from '../../services/device/Calendars';
import { generateId } from '../../services/generateId';
import { readJsonValues, writeJson } from '../../services/storage/jsonStorage';
import type { DeviceOptions } from './createFakeSyncServices';
import {
  createChoiceControl,
  type ChoiceControl,
  type ControllableFake,
} from './FakeControl';

const CALENDARS: DeviceCalendar[] = [
  { id: 'personal', title: 'Personal', accountName: 'iCloud' },
  { id: 'gigs', title: 'Gigs', accountName: 'Google' },
];

type FakeEvent = StoredEvent & EventContent & { calendarId: string };

export interface FakeCalendars extends Calendars, ControllableFake {
  permission: ChoiceControl<'granted' | 'denied'>;
  /** Returns the events of every calendar, in order of start. */
  readAllEvents(): Promise<FakeEvent[]>;
}

function describeEvent({ calendarId, startAt, title }: FakeEvent): string {
  return `${calendarId}: ${new Date(startAt).toISOString()} ${title}`;
}

export function createFakeCalendars({
  openStorage,
}: Pick<DeviceOptions, 'openStorage'>): FakeCalendars {
  const storage = openStorage('fake-calendars');
  const permission = createChoiceControl('Calendar access', [
    'granted',
    'denied',
  ]);
  let logLines: string[] = [];

  const hasPermission = async (): Promise<boolean> =>
    permission.getValue() === 'granted';

  const readAllEvents = async (): Promise<FakeEvent[]> => {
    const events = await readJsonValues<FakeEvent>(
      storage,
      await storage.getAllKeys(),
    );
    return events
      .filter(event => event !== null)
      .sort((left, right) => left.startAt - right.startAt);
  };

  const refreshLog = async (): Promise<void> => {
    logLines = (await readAllEvents()).map(describeEvent);
  };
  refreshLog();

  return {
    permission,
    controls: [
      permission,
      { kind: 'log', label: 'Calendar events', listLines: () => logLines },
    ],
    readAllEvents,
    hasPermission,
    requestPermission: hasPermission,
    listWritableCalendars: async () => CALENDARS,
    listEvents: async (calendarId, from, to) =>
      (await readAllEvents()).filter(
        event =>
          event.calendarId === calendarId &&
          event.endAt >= from &&
          event.startAt < to,
      ),
    hasEvent: async eventId => (await storage.getAllKeys()).includes(eventId),
    async saveEvent(calendarId, eventId, content) {
      const id = eventId ?? generateId();
      await writeJson(storage, id, { ...content, id, calendarId });
      await refreshLog();
      return id;
    },
    async deleteEvent(eventId) {
      await storage.removeMany([eventId]);
      await refreshLog();
    },
  };
}
