import { waitFor } from '@testing-library/react-native';
import { buildUpsert } from '../../../model/sync/change';
import { buildInvitation, buildNewShow } from '../../support/changes';
import {
  createFillFixture,
  createOpenRequest,
} from '../../support/fillRequests';
import { renderSignedInApp } from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

async function openInbox(user) {
  const app = await renderSignedInApp(server, user);
  await app.pressControl('More tab');
  await app.pressControl(/^Fill requests/);
  return app;
}

/** Dana drops out of a $150 bass slot, and Priya follows the alert to the form. */
async function openFormAfterWithdrawal() {
  const { priya, showId, signUpBassist } = await createFillFixture(server);
  const dana = await signUpBassist('Dana');
  const theo = await signUpBassist('Theo');
  const slot = buildInvitation(showId, dana.userId, {
    instrument: 'bass',
    agreedPayCents: 15_000,
  });
  await priya.saveChanges(slot);
  for (const status of ['confirmed', 'declined'] as const) {
    await dana.saveChanges(
      buildUpsert('lineupMember', slot.recordId, { status }),
    );
  }
  const app = await renderSignedInApp(server, priya);
  await app.pressControl(/^Notifications/);
  await app.pressControl(/^Dana dropped out/);
  await app.pressControl(/^Find a sub for Dana/);
  return { app, theo };
}

test('a withdrawal offers a request for the same instrument and pay', async () => {
  const { app, theo } = await openFormAfterWithdrawal();

  await app.pressControl('Send request');

  await app.findByText('Waiting on 1 musician');
  expect(await theo.pullRecords('fillRequest')).toMatchObject([
    { instrument: 'bass', payCents: 15_000 },
  ]);
});

test('offline, the form asks for a connection and keeps what was typed', async () => {
  const { app, theo } = await openFormAfterWithdrawal();
  await app.typeText('Message', 'Bring an amp');
  app.services.isOnline.setValue(false);

  await app.pressControl('Send request');
  await app.findByText(/This needs a connection/);
  app.services.isOnline.setValue(true);
  await app.pressControl('Send request');

  await app.findByLabelText('Asked: 1');
  expect(await theo.pullRecords('fillRequest')).toMatchObject([
    { message: 'Bring an amp' },
  ]);
});

test('an empty form names each missing field', async () => {
  const app = await openInbox(await signUpUser(server, 'Priya'));
  await app.pressControl('Find a sub');

  await app.pressControl('Send request');

  expect(await app.findByText('Choose a show.')).toBeVisible();
  expect(app.getByText('Choose an instrument.')).toBeVisible();
  expect(app.getByText('Enter an amount, like 150 or 150.50.')).toBeVisible();
});

test('the sender cancels a request from the inbox', async () => {
  const { priya } = await createOpenRequest(server);
  const app = await openInbox(priya);
  await app.pressControl(/^Bass at Blue Room, Open/);

  await app.pressControl('Cancel request');
  await app.answerDialog('Cancel request');

  expect(await app.findByLabelText('Status: Cancelled')).toBeVisible();
});

test('a request that overlaps a show booked since warns of the double booking', async () => {
  const { dana } = await createOpenRequest(server);
  await dana.saveChanges(buildNewShow({ title: 'Jazz night' }));

  const app = await openInbox(dana);

  expect(
    await app.findByText('Jazz night, 8:00 – 11:00 PM on Jan 15.'),
  ).toBeVisible();
  expect(app.getByLabelText('Accept anyway')).toBeVisible();
});

test('a recipient who accepts second is told that the gig is filled', async () => {
  const { dana, theo, sendAnswer } = await createOpenRequest(server);
  const app = await openInbox(dana);
  app.services.httpClient.interceptors.request.use(async config => {
    if (config.url?.endsWith('/responses')) {
      await sendAnswer(theo, 'accept');
    }
    return config;
  });

  await app.pressControl('Accept');

  expect(await app.findByText(/This gig is already filled/)).toBeVisible();
});

test('a declined request stays listed as declined', async () => {
  const { dana } = await createOpenRequest(server);
  const app = await openInbox(dana);

  await app.pressControl('Decline');

  expect(
    await app.findByLabelText(/^Bass at Blue Room, Declined/),
  ).toBeVisible();
});

test('blocking a sender hides their request', async () => {
  const { dana } = await createOpenRequest(server);
  const app = await openInbox(dana);

  await app.pressControl('Block Priya');
  await app.answerDialog('Block');

  expect(await app.findByText('No fill requests')).toBeVisible();
});

test('looking for work with no instrument asks to finish the profile', async () => {
  const app = await openInbox(await signUpUser(server, 'Dana'));

  await app.pressControl('Looking for work');

  expect(await app.findByText('Finish your profile')).toBeVisible();
});

test('email alerts can be turned off in Settings', async () => {
  const dana = await signUpUser(server, 'Dana');
  const app = await renderSignedInApp(server, dana);
  await app.pressControl('More tab');
  await app.pressControl('Settings');

  await app.pressControl('Email alerts');

  await waitFor(async () =>
    expect(await dana.pullRecords('user')).toMatchObject([
      { hasEmailAlerts: false },
    ]),
  );
});
