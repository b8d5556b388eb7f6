import type { FakeCalendars } from '../../../dev/fakes/fakeCalendars';
import { buildDelete, buildUpsert } from '../../../model/sync/change';
import { startCalendarSync } from '../../../stores/calendar/calendarSync';
import { buildNewShow } from '../../support/changes';
import { createLocalPhone } from './localPhone';

const PERSONAL = { id: 'personal', title: 'Personal', accountName: 'iCloud' };
const GIGS = { id: 'gigs', title: 'Gigs', accountName: 'Google' };

const show = buildNewShow({
  title: 'Blue Room',
  feeCents: 60_000,
  notes: 'Door code',
});
const showId = show.recordId;
const renaming = buildUpsert('show', showId, { title: 'Red Room' });

/** Starts a phone that has `show` and keeps all shows in the calendar `PERSONAL`. */
async function startPhone({
  calendars,
  isSyncingAll = true,
}: { calendars?: FakeCalendars; isSyncingAll?: boolean } = {}) {
  const phone = createLocalPhone();
  const services = {
    ...phone.services,
    calendars: calendars ?? phone.services.calendars,
  };
  phone.saveChanges(show);
  const sync = startCalendarSync(services, phone.account);
  await sync.saveSettings({ calendar: PERSONAL, isSyncingAll });
  return {
    ...phone,
    calendars: services.calendars,
    sync,
    async readEvents() {
      await sync.requestUpdate();
      return services.calendars.readAllEvents();
    },
  };
}

test('exporting a show twice makes one event, and none for other shows', async () => {
  const phone = await startPhone({ isSyncingAll: false });
  phone.saveChanges(buildNewShow({ title: 'Pier 17' }));

  await phone.sync.exportShow(showId);
  await phone.sync.exportShow(showId);

  expect(await phone.readEvents()).toMatchObject([{ title: 'Blue Room' }]);
});

test('an event holds the itinerary, and neither the fee nor the notes', async () => {
  const phone = await startPhone();

  phone.saveChanges(
    buildUpsert('itineraryItem', 'load-in', {
      showId,
      label: 'Load-in',
      time: '18:00',
    }),
  );

  const [{ notes }] = await phone.readEvents();
  expect(notes).toMatch(
    /^Set 8:00 – 11:00 PM CST\n6:00 PM Load-in\n\nGigtill ref: \S+$/,
  );
});

test.each([
  ['cancelling', buildUpsert('show', showId, { status: 'cancelled' })],
  ['deleting', buildDelete('show', showId)],
])('%s a show removes its event', async (_action, change) => {
  const phone = await startPhone();

  phone.saveChanges(change);

  expect(await phone.readEvents()).toEqual([]);
});

test('an edit updates an event outside the searched range', async () => {
  const phone = await startPhone();
  phone.saveChanges(buildUpsert('show', showId, { date: '2035-06-01' }));
  const [{ id }] = await phone.readEvents();

  phone.saveChanges(renaming);

  expect(await phone.readEvents()).toMatchObject([{ id, title: 'Red Room' }]);
});

test('two devices on one calendar make one event', async () => {
  const { calendars } = await startPhone();

  const tablet = await startPhone({ calendars });

  expect(await tablet.readEvents()).toHaveLength(1);
});

test('two devices that each created a copy keep the same one', async () => {
  const phone = await startPhone();
  const tablet = await startPhone();
  const [phoneCopy] = await phone.readEvents();
  const [tabletCopy] = await tablet.readEvents();

  await phone.calendars.saveEvent(PERSONAL.id, null, tabletCopy);
  await tablet.calendars.saveEvent(PERSONAL.id, null, phoneCopy);

  const phoneEvents = await phone.readEvents();
  expect(phoneEvents).toHaveLength(1);
  expect(await tablet.readEvents()).toMatchObject([
    { notes: phoneEvents[0].notes },
  ]);
});

test('a device with stale records does not revert an event', async () => {
  const phone = await startPhone();
  const tablet = await startPhone({ calendars: phone.calendars });

  phone.saveChanges(renaming);
  await phone.sync.requestUpdate();

  expect(await tablet.readEvents()).toMatchObject([{ title: 'Red Room' }]);
});

test('a device keeps the event of a show that it has not pulled yet', async () => {
  const phone = await startPhone();
  const tablet = await startPhone({ calendars: phone.calendars });

  phone.saveChanges(buildNewShow());
  await phone.sync.requestUpdate();

  expect(await tablet.readEvents()).toHaveLength(2);
});

test('another user’s event for the same show in a shared calendar is kept', async () => {
  const phone = await startPhone();
  const [event] = await phone.readEvents();

  await phone.calendars.saveEvent(PERSONAL.id, null, {
    ...event,
    notes: `Gigtill ref: other-user/${showId}/0`,
  });

  expect(await phone.readEvents()).toHaveLength(2);
});

test('exporting again restores an event that the user deleted', async () => {
  const phone = await startPhone();
  const [{ id }] = await phone.readEvents();
  await phone.calendars.deleteEvent(id);

  await phone.sync.exportShow(showId);

  expect(await phone.readEvents()).toHaveLength(1);
});

test('choosing another calendar moves the events', async () => {
  const phone = await startPhone();

  await phone.sync.saveSettings({ calendar: GIGS });

  expect(await phone.readEvents()).toMatchObject([{ calendarId: 'gigs' }]);
});

test('a calendar that was removed from the phone is reported', async () => {
  const phone = await startPhone();
  jest
    .spyOn(phone.calendars, 'listWritableCalendars')
    .mockResolvedValue([GIGS]);

  await phone.sync.requestUpdate();

  expect(phone.sync.stateStore.getState().errorMessage).toBe(
    '“Personal” is no longer on this phone. Choose another calendar.',
  );
});

test('empty tables before a download ends remove nothing', async () => {
  const phone = await startPhone();

  phone.restartDownload();

  expect(await phone.readEvents()).toHaveLength(1);
});
