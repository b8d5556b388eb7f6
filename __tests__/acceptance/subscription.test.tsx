import { setSubscriptionState } from '../../dev/subscriptionStates';
import { buildNewEntry, buildNewShow } from '../support/changes';
import { renderSignedInApp } from '../support/renderApp';
import { AFTER_TRIAL } from '../support/subscription';
import { setUpTestServer } from '../support/testServer';
import { signUpUser } from '../support/testUser';
import { waitUntil } from '../support/waitUntil';

const server = setUpTestServer();
const PROMPT_TITLE = 'Subscribe to add and edit';

async function renderAppAfterTrial() {
  const theo = await signUpUser(server, 'Theo');
  await theo.saveChanges(
    buildNewEntry({ note: 'strings' }),
    buildNewShow({ date: '2027-03-05', feeCents: 60_000 }),
  );
  server.clock.setTime(AFTER_TRIAL);
  return renderSignedInApp(server, theo);
}

test('check 12: after the trial, Add Show is blocked with the subscribe prompt', async () => {
  const app = await renderAppAfterTrial();

  await app.pressControl('Add Show');

  expect(await app.findByText(PROMPT_TITLE)).toBeVisible();
  expect(app.queryByLabelText(/^Save/)).toBeNull();
});

test('check 12: after the trial, the export still works', async () => {
  const app = await renderAppAfterTrial();

  await app.pressControl('More tab');
  await app.pressControl('Tax and export');
  await app.pressControl('Export PDF and CSV');
  await waitUntil(() => app.services.sharing.sharedDocuments.length > 0);

  expect(app.services.sharing.sharedDocuments).toContainEqual(
    expect.objectContaining({
      format: 'csv',
      content: expect.stringContaining('strings'),
    }),
  );
});

test('a trial that ends while the phone is offline shows the prompt', async () => {
  const app = await renderSignedInApp(server, await signUpUser(server, 'Theo'));
  app.services.isOnline.setValue(false);
  server.clock.setTime(AFTER_TRIAL);

  await app.pressControl('Add Money');

  expect(await app.findByText(PROMPT_TITLE)).toBeVisible();
});

test('after the trial, an edit that has no form shows the prompt', async () => {
  const app = await renderAppAfterTrial();
  await app.pressControl(/^Blue Room/);
  await app.pressControl('Invoice');

  await app.pressControl('Mark as sent');

  expect(await app.findByText(PROMPT_TITLE)).toBeVisible();
});

test('a 403 from the server shows the prompt before the phone knows of the expiry', async () => {
  const theo = await signUpUser(server, 'Theo', {
    homeLat: 36.17,
    homeLng: -86.77,
  });
  const app = await renderSignedInApp(server, theo);
  await app.pressControl('More tab');
  await app.pressControl('Gear Board');
  await app.pressControl('Ask for gear');
  await app.typeText('What you need', 'Bass amp');
  await server.context.database
    .updateTable('subscriptions')
    .set({ state: 'expired' })
    .where('userId', '=', theo.userId)
    .execute();

  await app.pressControl('Post');

  expect(await app.findByText(PROMPT_TITLE)).toBeVisible();
});

test('after the trial, an entry stays readable', async () => {
  const app = await renderAppAfterTrial();
  await app.pressControl('Money tab');
  await app.pressControl(/^strings/);

  await app.answerDialog('Not now');

  expect(app.getByLabelText('Amount')).toHaveDisplayValue('$40.00');
});

test('a draft that was open at expiry can be saved after subscribing', async () => {
  const theo = await signUpUser(server, 'Theo');
  const app = await renderSignedInApp(server, theo);
  await app.pressControl('Add Money');
  await app.pressControl('Income');
  await app.typeText('Amount', '75');

  await setSubscriptionState(server.context, theo.userId, 'expired');
  await app.answerDialog('See plans');
  await app.pressControl('Monthly, $6.99 a month');
  await app.pressControl('Subscribe');
  await app.findByText('You’re subscribed');
  await app.pressControl('Back');
  await app.pressControl('Save');
  await app.pressControl('Money tab');

  expect(await app.findByLabelText('Net: $75.00')).toBeVisible();
});

test('after the trial, signing out works', async () => {
  const app = await renderAppAfterTrial();

  await app.pressControl('More tab');
  await app.pressControl('Settings');
  await app.pressControl(/^Sign out/);
  await app.answerDialog('Sign out');

  expect(await app.findByLabelText('Create account')).toBeVisible();
});
