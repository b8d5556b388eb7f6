import { createCertificateChain } from '../../support/stores/certificateChain';
import {
  APP_STORE_STATUSES,
  createMockAppStore,
} from '../../support/stores/mockAppStore';
import { setUpStoreServer } from '../../support/stores/setUpStoreServer';
import {
  AFTER_TRIAL,
  claimToken,
  pullSubscription,
  refreshSubscriptionsAt,
} from '../../support/subscription';
import { signUpUser } from '../../support/testUser';

const appStore = createMockAppStore();
const server = setUpStoreServer(appStore);

async function buySubscription(transactionFields = {}) {
  const theo = await signUpUser(server, 'Theo');
  const purchase = appStore.addSubscription({
    appAccountToken: theo.userId,
    ...transactionFields,
  });
  return { theo, purchase };
}

async function createSubscriber() {
  const { theo, purchase } = await buySubscription();
  await claimToken('appStore', theo, purchase.token);
  return { theo, purchase };
}

test('a purchase gives access until three days after its renewal date', async () => {
  const { theo } = await createSubscriber();

  expect(await pullSubscription(theo)).toMatchObject({
    state: 'active',
    plan: 'monthly',
    renewsAt: '2027-03-01T00:00:00.000Z',
    expiresAt: '2027-03-04T00:00:00.000Z',
  });
});

test('claiming a purchase again adds no time', async () => {
  const { theo, purchase } = await createSubscriber();

  expect(await claimToken('appStore', theo, purchase.token)).toBe('accepted');
  expect((await pullSubscription(theo)).expiresAt).toBe(
    '2027-03-04T00:00:00.000Z',
  );
});

test('a forged purchase is refused', async () => {
  const { theo, purchase } = await buySubscription();
  const forgedToken = createCertificateChain().signPayload(
    purchase.transaction,
  );

  expect(await claimToken('appStore', theo, forgedToken)).toBe(
    'purchase_invalid',
  );
});

test.each([
  { bundleId: 'com.example.other' },
  { productId: 'com.gigtill.app.other' },
  { environment: 'Sandbox' },
])('a purchase with %j is refused', async transactionFields => {
  const { theo, purchase } = await buySubscription(transactionFields);

  expect(await claimToken('appStore', theo, purchase.token)).toBe(
    'purchase_invalid',
  );
});

test('a purchase replayed by another account is refused, even before its buyer claims it', async () => {
  const { purchase } = await buySubscription();

  expect(
    await claimToken(
      'appStore',
      await signUpUser(server, 'Dana'),
      purchase.token,
    ),
  ).toBe('purchase_taken');
});

test('a token signed before a refund is refused after it', async () => {
  const { theo, purchase } = await buySubscription();
  purchase.status = APP_STORE_STATUSES.revoked;

  expect(await claimToken('appStore', theo, purchase.token)).toBe(
    'purchase_inactive',
  );
});

test('a store outage during a claim leaves the trial unchanged', async () => {
  const { theo, purchase } = await buySubscription();
  purchase.httpStatus = 500;

  expect(await claimToken('appStore', theo, purchase.token)).toBe(
    'store_unavailable',
  );
  expect((await pullSubscription(theo)).state).toBe('trial');
});

test('a renewal reaches the account without the app', async () => {
  const { theo, purchase } = await createSubscriber();
  purchase.transaction.expiresDate = Date.parse('2027-04-01T00:00:00Z');

  await refreshSubscriptionsAt(server, '2027-03-01T01:00:00Z');

  expect((await pullSubscription(theo)).renewsAt).toBe(
    '2027-04-01T00:00:00.000Z',
  );
});

test('a refund ends access at its revocation date', async () => {
  const { theo, purchase } = await createSubscriber();
  purchase.status = APP_STORE_STATUSES.revoked;
  purchase.transaction.revocationDate = Date.parse('2027-02-08T10:00:00Z');

  await refreshSubscriptionsAt(server, AFTER_TRIAL);

  expect(await pullSubscription(theo)).toMatchObject({
    state: 'expired',
    expiresAt: '2027-02-08T10:00:00.000Z',
  });
});

test('a refund during the trial leaves the rest of the trial', async () => {
  const { theo, purchase } = await createSubscriber();
  purchase.status = APP_STORE_STATUSES.revoked;

  await refreshSubscriptionsAt(server, '2027-01-10T00:00:00Z');

  expect((await pullSubscription(theo)).state).toBe('trial');
});

test.each([
  ['gracePeriod', 'active'],
  ['billingRetry', 'expired'],
])(
  'a failed renewal with the status %s leaves the subscription %s',
  async (statusName, expectedState) => {
    const { theo, purchase } = await createSubscriber();
    purchase.status = APP_STORE_STATUSES[statusName];
    purchase.renewal.gracePeriodExpiresDate = Date.parse(
      '2027-03-17T00:00:00Z',
    );

    await refreshSubscriptionsAt(server, '2027-03-06T00:00:00Z');

    expect((await pullSubscription(theo)).state).toBe(expectedState);
  },
);

test('a store outage during a refresh keeps the subscription', async () => {
  const { theo, purchase } = await createSubscriber();
  purchase.httpStatus = 500;

  await refreshSubscriptionsAt(server, AFTER_TRIAL);

  expect((await pullSubscription(theo)).state).toBe('active');
});

test('a subscription bought again from another account leaves the first one', async () => {
  const { theo, purchase } = await createSubscriber();
  const dana = await signUpUser(server, 'Dana');
  purchase.transaction.appAccountToken = dana.userId;

  await claimToken('appStore', dana, purchase.token);

  expect((await pullSubscription(dana)).state).toBe('active');
  expect((await pullSubscription(theo)).state).toBe('trial');
});
