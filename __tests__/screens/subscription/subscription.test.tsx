import { setSubscriptionState } from '../../../dev/subscriptionStates';
import { createTestServices, renderSignedInApp } from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

async function openSubscriptionScreen(services = createTestServices(server)) {
  const theo = await signUpUser(server, 'Theo');
  const app = await renderSignedInApp(server, theo, services);
  await app.pressControl('More tab');
  await app.pressControl('Subscription');
  return { theo, app, billing: services.billing };
}

async function selectAnnualPlan() {
  const screen = await openSubscriptionScreen();
  await screen.app.pressControl('Annual, $59.99 a year');
  return screen;
}

test('a new account has 30 trial days left', async () => {
  const { app } = await openSubscriptionScreen();

  expect(await app.findByLabelText('Free trial: 30 days left')).toBeVisible();
});

test('a purchase activates the selected plan', async () => {
  const { app } = await selectAnnualPlan();

  await app.pressControl('Subscribe');

  expect(await app.findByLabelText('Plan: Annual')).toBeVisible();
  expect(app.getByLabelText('Renews: Jan 8, 2028')).toBeVisible();
});

test.each(['refused', 'unreachable'])(
  'the store outcome %s keeps the trial and offers a retry',
  async outcome => {
    const { app, billing } = await selectAnnualPlan();
    billing.outcome.setValue(outcome);

    await app.pressControl('Subscribe');

    expect(await app.findByLabelText('Try again')).toBeVisible();
    expect(app.getByLabelText('Free trial: 30 days left')).toBeVisible();
  },
);

test('a pending purchase activates once it is approved', async () => {
  const { app, billing } = await selectAnnualPlan();
  billing.outcome.setValue('pending');
  await app.pressControl('Subscribe');
  await app.findByText('Waiting for the store');

  billing.approvePendingPurchases();

  expect(await app.findByLabelText('Plan: Annual')).toBeVisible();
});

test('Subscribe claims a payment that never reached the server, and does not charge again', async () => {
  const { theo, app, billing } = await selectAnnualPlan();
  await billing.purchase('monthly', theo.userId);

  await app.pressControl('Subscribe');

  expect(await app.findByLabelText('Plan: Monthly')).toBeVisible();
  expect(billing.purchases).toHaveLength(1);
});

test('Restore activates the store account’s purchase', async () => {
  const { theo, app, billing } = await openSubscriptionScreen();
  await billing.purchase('monthly', theo.userId);

  await app.pressControl('Restore purchases');

  expect(await app.findByLabelText('Plan: Monthly')).toBeVisible();
});

test('Restore says so when there is no purchase', async () => {
  const { app } = await openSubscriptionScreen();

  await app.pressControl('Restore purchases');

  expect(await app.findByText('Nothing to restore')).toBeVisible();
});

test('nothing is sold for a store that the server cannot verify', async () => {
  const services = createTestServices(server);
  services.billing.store = 'googlePlay';

  const { app } = await openSubscriptionScreen(services);

  expect(await app.findByText(/^Purchases are unavailable/)).toBeVisible();
  expect(app.getByLabelText('Subscribe')).toBeDisabled();
});

test('a change made offline after an unknown expiry says that it needs a subscription', async () => {
  const theo = await signUpUser(server, 'Theo');
  const app = await renderSignedInApp(server, theo);
  app.services.isOnline.setValue(false);
  await setSubscriptionState(server.context, theo.userId, 'expired');
  await app.pressControl('Add Money');
  await app.typeText('Amount', '33');
  await app.pressControl('Save');
  await app.findByText('Offline · 1 change on this phone');

  app.services.isOnline.setValue(true);

  expect(
    await app.findByText('1 change to send once you subscribe'),
  ).toBeVisible();
});
