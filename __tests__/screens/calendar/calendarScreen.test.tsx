import { waitFor } from '@testing-library/react-native';
import { buildUpsert } from '../../../model/sync/change';
import { buildNewShow } from '../../support/changes';
import { connectUsers } from '../../support/network';
import { renderSignedInApp } from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

async function openCalendar() {
  const priya = await signUpUser(server, 'Priya');
  const show = buildNewShow({ date: '2027-01-15' });
  await priya.saveChanges(show);
  const app = await renderSignedInApp(server, priya);
  await app.pressControl('Calendar tab');
  return { app, priya, showId: show.recordId };
}

test('a booked day reads as busy until its show is cancelled', async () => {
  const { app, priya, showId } = await openCalendar();
  await app.findByLabelText('Friday, January 15 · 1 show · Busy');

  await priya.saveChanges(buildUpsert('show', showId, { status: 'cancelled' }));

  expect(await app.findByLabelText('Friday, January 15')).toBeOnTheScreen();
});

test('a booked day can be marked available offline', async () => {
  const { app } = await openCalendar();
  app.services.isOnline.setValue(false);

  await app.pressControl(/^Friday, January 15/);
  await app.pressControl('Available');

  expect(
    await app.findByLabelText('Friday, January 15 · 1 show · Available'),
  ).toBeOnTheScreen();
});

test('a day that was unset can be marked again', async () => {
  const { app, priya } = await openCalendar();
  await app.pressControl('Busy');
  await app.findByLabelText('Friday, January 8 · Busy');
  await app.pressControl('Unset');
  await app.findByLabelText('Friday, January 8');

  await app.pressControl('Available');

  await waitFor(async () =>
    expect(await priya.pullRecords('availability')).toMatchObject([
      { date: '2027-01-08', state: 'available' },
    ]),
  );
});

test('tapping the selected day cycles it through available, busy and unset', async () => {
  const { app } = await openCalendar();
  await app.pressControl('Sunday, January 10');

  await app.pressControl('Sunday, January 10');
  await app.pressControl('Sunday, January 10 · Available');
  await app.pressControl('Sunday, January 10 · Busy');

  expect(await app.findByLabelText('Sunday, January 10')).toBeOnTheScreen();
});

test('a new show starts on the chosen day', async () => {
  const { app } = await openCalendar();
  await app.pressControl('Next month');
  await app.pressControl('Saturday, February 20');

  await app.pressControl('Add a show on Feb 20');

  expect(
    await app.findByLabelText('Date: Sat, Feb 20, 2027'),
  ).toBeOnTheScreen();
});

test('a connection’s free dates display their booked day as busy', async () => {
  const priya = await signUpUser(server, 'Priya');
  const dana = await signUpUser(server, 'Dana');
  await connectUsers(priya, dana);
  await dana.saveChanges(buildNewShow({ date: '2027-01-15' }));
  const app = await renderSignedInApp(server, priya);
  await app.pressControl('More tab');
  await app.pressControl(/^Musicians/);
  await app.pressControl(/^Dana/);

  await app.pressControl('Free dates of Dana');

  expect(
    await app.findByLabelText('Friday, January 15 · Busy'),
  ).toBeOnTheScreen();
});
