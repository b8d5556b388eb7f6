import { randomUUID } from 'node:crypto';
import { createMockGooglePlay } from '../../support/stores/mockGooglePlay';
import { setUpStoreServer } from '../../support/stores/setUpStoreServer';
import {
  AFTER_TRIAL,
  claimToken,
  pullSubscription,
  refreshSubscriptionsAt,
} from '../../support/subscription';
import { signUpUser } from '../../support/testUser';

const googlePlay = createMockGooglePlay();
const server = setUpStoreServer(googlePlay);

async function buySubscription() {
  const theo = await signUpUser(server, 'Theo');
  return { theo, purchase: googlePlay.addSubscription(theo.userId) };
}

async function createSubscriber() {
  const { theo, purchase } = await buySubscription();
  await claimToken('googlePlay', theo, purchase.token);
  return { theo, purchase };
}

/** Dana claims a purchase whose `linkedPurchaseToken` is Theo's. */
async function createReplacedSubscriber() {
  const { theo, purchase } = await createSubscriber();
  const dana = await signUpUser(server, 'Dana');
  const successor = googlePlay.addSubscription(dana.userId);
  successor.resource.linkedPurchaseToken = purchase.token;
  await claimToken('googlePlay', dana, successor.token);
  return { theo, purchase };
}

test('a purchase activates its plan', async () => {
  const { theo } = await createSubscriber();

  expect(await pullSubscription(theo)).toMatchObject({
    state: 'active',
    plan: 'annual',
    renewsAt: '2028-01-08T18:00:00.000Z',
  });
});

test('an accepted purchase is acknowledged', async () => {
  const { purchase } = await createSubscriber();

  expect(purchase.resource.acknowledgementState).toBe(
    'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  );
});

test('a failed acknowledgement is retried within a day', async () => {
  const { theo, purchase } = await buySubscription();
  purchase.acknowledgeHttpStatus = 503;
  await claimToken('googlePlay', theo, purchase.token);
  purchase.acknowledgeHttpStatus = 204;

  await refreshSubscriptionsAt(server, '2027-01-09T12:00:00-06:00');

  expect(purchase.resource.acknowledgementState).toBe(
    'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  );
});

test('a forged token is refused', async () => {
  expect(
    await claimToken('googlePlay', await signUpUser(server, 'Theo'), 'forged'),
  ).toBe('purchase_invalid');
});

test('another app’s purchase is refused', async () => {
  const { theo, purchase } = await buySubscription();
  purchase.packageName = 'com.example.other';

  expect(await claimToken('googlePlay', theo, purchase.token)).toBe(
    'purchase_invalid',
  );
});

test.each([
  ['IN_GRACE_PERIOD', 'accepted'],
  ['CANCELED', 'accepted'],
  ['PENDING', 'purchase_inactive'],
  ['ON_HOLD', 'purchase_inactive'],
  ['PAUSED', 'purchase_inactive'],
  ['EXPIRED', 'purchase_inactive'],
])('a claim in the state %s gives %s', async (state, expectedResult) => {
  const { theo, purchase } = await buySubscription();
  purchase.resource.subscriptionState = `SUBSCRIPTION_STATE_${state}`;

  expect(await claimToken('googlePlay', theo, purchase.token)).toBe(
    expectedResult,
  );
});

test('a purchase that names no account activates only one of two concurrent claimants', async () => {
  const users = [
    await signUpUser(server, 'Theo'),
    await signUpUser(server, 'Dana'),
  ];
  const { token } = googlePlay.addSubscription(undefined);

  const results = await Promise.all(
    users.map(user => claimToken('googlePlay', user, token)),
  );

  expect(results.sort()).toEqual(['accepted', 'purchase_taken']);
});

test('a new account can restore the purchase of an account that no longer exists', async () => {
  const { token } = googlePlay.addSubscription(randomUUID());

  expect(
    await claimToken('googlePlay', await signUpUser(server, 'Theo'), token),
  ).toBe('accepted');
});

test('a canceled subscription ends exactly when its paid period does', async () => {
  const { theo, purchase } = await createSubscriber();
  purchase.resource.subscriptionState = 'SUBSCRIPTION_STATE_CANCELED';
  purchase.resource.lineItems[0].autoRenewingPlan = {};

  await refreshSubscriptionsAt(server, AFTER_TRIAL);

  expect(await pullSubscription(theo)).toMatchObject({
    renewsAt: null,
    expiresAt: '2028-01-08T18:00:00.000Z',
  });
});

test('a revoked subscription ends at the next refresh', async () => {
  const { theo, purchase } = await createSubscriber();
  purchase.resource.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';

  await refreshSubscriptionsAt(server, AFTER_TRIAL);

  expect((await pullSubscription(theo)).state).toBe('expired');
});

test('a purchase ends the one that its linkedPurchaseToken names', async () => {
  const { theo } = await createReplacedSubscriber();

  expect((await pullSubscription(theo)).state).toBe('trial');
});

test('a replaced token cannot be claimed again', async () => {
  const { theo, purchase } = await createReplacedSubscriber();

  expect(await claimToken('googlePlay', theo, purchase.token)).toBe(
    'purchase_inactive',
  );
});
