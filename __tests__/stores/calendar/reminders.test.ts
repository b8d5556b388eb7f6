import { addDaysToIsoDate } from '../../../model/common/isoDate';
import { buildUpsert, type Change } from '../../../model/sync/change';
import { startReminders } from '../../../stores/calendar/reminders';
import { buildNewShow } from '../../support/changes';
import { createLocalPhone } from './localPhone';

const show = buildNewShow({ date: '2027-01-15', setStart: '20:00' });
const dailyShows = Array.from({ length: 120 }, (_, index) =>
  buildNewShow({ date: addDaysToIsoDate('2027-01-15', index) }),
).reverse();

async function startPhone(...changes: Change[]) {
  const phone = createLocalPhone();
  const { localNotifications } = phone.services;
  const requestPermission = jest.spyOn(localNotifications, 'requestPermission');
  phone.saveChanges(...changes);
  const reminders = startReminders(phone.services, phone.account);
  await reminders.requestUpdate();
  return {
    ...phone,
    ...phone.services,
    reminders,
    requestPermission,
    async listTriggerTimes() {
      await reminders.requestUpdate();
      return localNotifications
        .listScheduled()
        .map(({ triggerAt }) => new Date(triggerAt).toISOString());
    },
  };
}

test('an itinerary item before the set moves both reminders', async () => {
  const phone = await startPhone(show);

  phone.saveChanges(
    buildUpsert('itineraryItem', 'load-in', {
      showId: show.recordId,
      label: 'Load-in',
      time: '17:00',
    }),
  );

  expect(await phone.listTriggerTimes()).toEqual([
    '2027-01-14T23:00:00.000Z',
    '2027-01-15T21:00:00.000Z',
  ]);
  expect(phone.localNotifications.listScheduled()[1]).toMatchObject({
    title: 'Blue Room in 2 hours',
    body: 'First call 5:00 PM · Set 8:00 – 11:00 PM',
  });
});

test('a show tonight gets only the 2-hour reminder', async () => {
  const phone = await startPhone(buildNewShow({ date: '2027-01-08' }));

  expect(await phone.listTriggerTimes()).toEqual(['2027-01-09T00:00:00.000Z']);
});

test.each(['cancelled', 'draft'] as const)(
  'a show that becomes %s loses its reminders',
  async status => {
    const phone = await startPhone(show);

    phone.saveChanges(buildUpsert('show', show.recordId, { status }));

    expect(await phone.listTriggerTimes()).toEqual([]);
  },
);

test('with 120 upcoming shows, the soonest 60 reminders are scheduled', async () => {
  const phone = await startPhone(...dailyShows);

  const times = await phone.listTriggerTimes();

  expect([times.length, times[0], times[59]]).toEqual([
    60,
    '2027-01-15T02:00:00.000Z',
    '2027-02-14T00:00:00.000Z',
  ]);
});

test('sooner shows replace later ones without passing the iOS limit', async () => {
  const phone = await startPhone(...dailyShows.slice(0, 60));

  phone.saveChanges(...dailyShows.slice(60));

  expect(await phone.listTriggerTimes()).toHaveLength(60);
  expect(phone.reminders.statusStore.getState().status).toBe('granted');
});

test('returning to the foreground refills the reminders', async () => {
  const phone = await startPhone(...dailyShows);
  phone.isForeground.setValue(false);
  phone.clock.setTime('2027-03-01T12:00:00-06:00');

  phone.isForeground.setValue(true);
  await new Promise(resolve => phone.reminders.statusStore.subscribe(resolve));

  const scheduled = phone.localNotifications.listScheduled();
  expect(scheduled).toHaveLength(60);
  expect(scheduled[0].triggerAt).toBe(Date.parse('2027-03-01T18:00:00-06:00'));
});

test('an edit that changes no reminder schedules nothing', async () => {
  const phone = await startPhone(show);
  const scheduleNotification = jest.spyOn(
    phone.localNotifications,
    'scheduleNotification',
  );

  phone.saveChanges(buildUpsert('show', show.recordId, { feeCents: 50_000 }));
  await phone.reminders.requestUpdate();

  expect(scheduleNotification).not.toHaveBeenCalled();
});

test('permission is not requested without an upcoming show', async () => {
  const phone = await startPhone(buildNewShow({ date: '2026-12-31' }));

  expect(phone.requestPermission).not.toHaveBeenCalled();
});

test('permission is requested once', async () => {
  const phone = await startPhone(show);

  phone.saveChanges(buildNewShow());
  await phone.reminders.requestUpdate();

  expect(phone.requestPermission).toHaveBeenCalledTimes(1);
});

test('empty tables before a download ends cancel nothing', async () => {
  const phone = await startPhone(show);

  phone.restartDownload();

  expect(await phone.listTriggerTimes()).toHaveLength(2);
});

test('an account with no shows cancels the reminders of a revoked account', async () => {
  const { reminders, services, localNotifications } = await startPhone(show);
  await reminders.close();

  await startReminders(services, createLocalPhone().account).requestUpdate();

  expect(localNotifications.listScheduled()).toEqual([]);
});
