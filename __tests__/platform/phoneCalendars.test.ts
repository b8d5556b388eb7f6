import CalendarEvents from 'react-native-calendar-events';
import { phoneCalendars } from '../../platform/phoneCalendars';

jest.mock('react-native-calendar-events');

const library = CalendarEvents as unknown as Record<string, jest.Mock>;

beforeEach(() => jest.clearAllMocks());

test.each(['denied', 'restricted', 'undetermined'])(
  'the status %s is no permission',
  async status => {
    library.checkPermissions.mockResolvedValue(status);

    expect(await phoneCalendars.hasPermission()).toBe(false);
  },
);

test('read-only calendars are omitted', async () => {
  library.findCalendars.mockResolvedValue([
    { id: '1', title: 'Holidays', source: 'Other', allowsModifications: false },
    { id: '2', title: 'Gigs', source: 'iCloud', allowsModifications: true },
  ]);

  expect(await phoneCalendars.listWritableCalendars()).toEqual([
    { id: '2', title: 'Gigs', accountName: 'iCloud' },
  ]);
});

test('notes are read from the field of either platform', async () => {
  library.fetchAllEvents.mockResolvedValue([
    { id: 'A1', notes: 'iOS text' },
    { id: '7', description: 'Android text' },
    { id: '8', description: null },
  ]);

  const events = await phoneCalendars.listEvents('2', 0, 1);

  expect(events.map(event => event.notes)).toEqual([
    'iOS text',
    'Android text',
    '',
  ]);
});

test('a new event is sent with UTC instants, its zone and no id key', async () => {
  await phoneCalendars.saveEvent('2', null, {
    title: 'Blue Room',
    location: '12 Oak St',
    notes: 'Load-in',
    startAt: Date.parse('2027-01-15T20:00:00-06:00'),
    endAt: Date.parse('2027-01-15T23:00:00-06:00'),
    timeZone: 'America/Chicago',
  });

  expect(library.saveEvent.mock.calls[0][1]).toStrictEqual({
    calendarId: '2',
    location: '12 Oak St',
    notes: 'Load-in',
    description: 'Load-in',
    startDate: '2027-01-16T02:00:00.000Z',
    endDate: '2027-01-16T05:00:00.000Z',
    timeZone: 'America/Chicago',
    endTimeZone: 'America/Chicago',
  });
});

test('an event that no longer exists is not removed again', async () => {
  library.findEventById.mockResolvedValue(null);

  await phoneCalendars.deleteEvent('7');

  expect(library.removeEvent).not.toHaveBeenCalled();
});
