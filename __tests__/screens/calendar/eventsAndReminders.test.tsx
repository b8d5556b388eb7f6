import { waitFor } from '@testing-library/react-native';
import type { ShowFields } from '../../../model/shows/show';
import { buildUpsert } from '../../../model/sync/change';
import { buildInvitation, buildNewShow } from '../../support/changes';
import { connectUsers } from '../../support/network';
import {
  createTestServices,
  renderApp,
  renderSignedInApp,
  signOut,
  type RenderedApp,
} from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

async function openChicagoShowInNewYork(fields: Partial<ShowFields> = {}) {
  const priya = await signUpUser(server, 'Priya');
  const show = buildNewShow({
    setStart: '20:00',
    timeZone: 'America/Chicago',
    ...fields,
  });
  await priya.saveChanges(show);
  const app = await renderSignedInApp(
    server,
    priya,
    createTestServices(server, 'America/New_York'),
  );
  await app.pressControl(/^Blue Room/);
  return { app, priya, showId: show.recordId };
}

async function exportShow(app: RenderedApp) {
  await app.pressControl('Calendar');
  await app.pressControl('Gigs, Google');
  await app.answerDialog('OK');
}

async function readInstants({ services }: RenderedApp) {
  const events = await services.calendars.readAllEvents();
  return {
    events: events.map(event => new Date(event.startAt).toISOString()),
    reminders: services.localNotifications
      .listScheduled()
      .map(reminder => new Date(reminder.triggerAt).toISOString()),
  };
}

test('a 20:00 Chicago show reads 8:00 with its zone on a New York phone', async () => {
  const { app } = await openChicagoShowInNewYork();

  expect(await app.findByText(/Jan 15.*8:00 – 11:00 PM CST/)).toBeOnTheScreen();
});

test('a Chicago show’s event and reminders fall at Chicago’s instants on a New York phone', async () => {
  const { app } = await openChicagoShowInNewYork();

  await exportShow(app);

  expect(await readInstants(app)).toEqual({
    events: ['2027-01-16T02:00:00.000Z'],
    reminders: ['2027-01-15T02:00:00.000Z', '2027-01-16T00:00:00.000Z'],
  });
});

test('editing a March show in January moves nothing', async () => {
  const { app } = await openChicagoShowInNewYork({ date: '2027-03-20' });
  await exportShow(app);

  await app.pressControl('Edit show');
  await app.typeText('Title', 'Spring dance');
  await app.pressControl('Save');
  await waitFor(async () =>
    expect(await app.services.calendars.readAllEvents()).toMatchObject([
      { title: 'Spring dance' },
    ]),
  );

  expect(await readInstants(app)).toEqual({
    events: ['2027-03-21T01:00:00.000Z'],
    reminders: ['2027-03-20T01:00:00.000Z', '2027-03-20T23:00:00.000Z'],
  });
});

test('a new time that arrives by sync moves the event and the reminders', async () => {
  const { app, priya, showId } = await openChicagoShowInNewYork();
  await exportShow(app);

  await priya.saveChanges(buildUpsert('show', showId, { setStart: '21:00' }));

  await waitFor(async () =>
    expect(await readInstants(app)).toEqual({
      events: ['2027-01-16T03:00:00.000Z'],
      reminders: ['2027-01-15T03:00:00.000Z', '2027-01-16T01:00:00.000Z'],
    }),
  );
});

test('leaving a show removes its event and reminders', async () => {
  const priya = await signUpUser(server, 'Priya');
  const dana = await signUpUser(server, 'Dana');
  await connectUsers(priya, dana);
  const show = buildNewShow();
  const slot = buildInvitation(show.recordId, dana.userId);
  await priya.saveChanges(show, slot);
  await dana.saveChanges(
    buildUpsert('lineupMember', slot.recordId, { status: 'confirmed' }),
  );
  const app = await renderSignedInApp(server, dana);
  await app.pressControl(/^Blue Room/);
  await exportShow(app);

  await dana.saveChanges(
    buildUpsert('lineupMember', slot.recordId, { status: 'declined' }),
  );

  await waitFor(async () =>
    expect(await readInstants(app)).toEqual({ events: [], reminders: [] }),
  );
});

test('a tap on a reminder opens its show from a cold start', async () => {
  const { app } = await openChicagoShowInNewYork();
  const { localNotifications } = app.services;
  await waitFor(() =>
    expect(localNotifications.listScheduled()).toHaveLength(2),
  );
  app.unmount();

  localNotifications.tapNotification(
    localNotifications.listScheduled()[0].payload,
  );
  const restartedApp = renderApp(app.services);

  expect(
    await restartedApp.findByRole('heading', { name: 'Blue Room' }),
  ).toBeOnTheScreen();
});

test('with calendar access denied, the show’s details can be shared instead', async () => {
  const { app } = await openChicagoShowInNewYork();
  app.services.calendars.permission.setValue('denied');

  await app.pressControl('Calendar');
  await app.answerDialog('Share details');

  await waitFor(() =>
    expect(app.services.sharing.sharedTexts).toEqual([
      'Blue Room\nFri, Jan 15, 2027\nSet 8:00 – 11:00 PM CST',
    ]),
  );
});

test('with notifications denied, the settings name the alternative', async () => {
  const priya = await signUpUser(server, 'Priya');
  await priya.saveChanges(buildNewShow());
  const services = createTestServices(server);
  services.localNotifications.permission.setValue('denied');
  const app = await renderSignedInApp(server, priya, services);

  await app.pressControl('Calendar tab');
  await app.pressControl('Calendar settings');

  expect(
    await app.findByText(/calendar and set alerts there/),
  ).toBeOnTheScreen();
});

test('signing out clears the reminders', async () => {
  const priya = await signUpUser(server, 'Priya');
  await priya.saveChanges(buildNewShow());
  const app = await renderSignedInApp(server, priya);
  const { listScheduled } = app.services.localNotifications;
  await waitFor(() => expect(listScheduled()).toHaveLength(2));

  await signOut(app);

  await waitFor(() => expect(listScheduled()).toEqual([]));
});
