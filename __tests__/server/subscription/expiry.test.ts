import { setSubscriptionState } from '../../../dev/subscriptionStates';
import { createPurchaseVerifiers } from '../../../server/subscription/stores/createPurchaseVerifiers';
import { buildNewEntry } from '../../support/changes';
import { buildBlock } from '../../support/network';
import { AFTER_TRIAL, pullSubscription } from '../../support/subscription';
import { openSyncedDevice } from '../../support/testDevice';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

test('an entry made offline before expiry still syncs after it', async () => {
  const theo = await signUpUser(server, 'Theo');
  const phone = await openSyncedDevice(server, theo);
  await phone.saveChanges(buildNewEntry({ note: 'strings' }));

  server.clock.setTime(AFTER_TRIAL);
  await phone.runSync();

  expect(await theo.pullRecords('moneyEntry')).toMatchObject([
    { note: 'strings' },
  ]);
});

test('an entry that the server deferred syncs after a purchase', async () => {
  const theo = await signUpUser(server, 'Theo');
  const phone = await openSyncedDevice(server, theo);
  await setSubscriptionState(server.context, theo.userId, 'expired');
  await phone.saveChanges(buildNewEntry({ note: 'strings' }));
  await phone.runSync();
  expect(await theo.pullRecords('moneyEntry')).toEqual([]);

  await setSubscriptionState(server.context, theo.userId, 'active');
  await phone.runSync();

  expect(await theo.pullRecords('moneyEntry')).toMatchObject([
    { note: 'strings' },
  ]);
});

test('a change made after expiry is answered with 403', async () => {
  const theo = await signUpUser(server, 'Theo');
  server.clock.setTime(AFTER_TRIAL);

  await expect(theo.pushChanges(buildNewEntry())).rejects.toThrow(
    'POST /sync answered 403',
  );
});

test('blocking works after expiry', async () => {
  const theo = await signUpUser(server, 'Theo');
  const dana = await signUpUser(server, 'Dana');
  server.clock.setTime(AFTER_TRIAL);

  await theo.saveChanges(buildBlock(theo, dana));

  expect(await theo.pullRecords('block')).toHaveLength(1);
});

test('a client cannot grant itself a subscription through sync', async () => {
  const theo = await signUpUser(server, 'Theo');

  const rejections = await theo.pushChanges({
    type: 'subscription',
    recordId: theo.userId,
    operation: 'upsert',
    fields: { state: 'active', expiresAt: '2099-01-01T00:00:00Z' },
  });

  expect(rejections).toMatchObject([{ code: 'invalid' }]);
  expect((await pullSubscription(theo)).state).toBe('trial');
});

test('a claim for a store that is not configured says that purchases are unavailable', async () => {
  const theo = await signUpUser(server, 'Theo');

  const response = await theo.http.post('/subscription/purchases', {
    store: 'googlePlay',
    token: 'token',
  });

  expect(response).toMatchObject({
    status: 503,
    data: { code: 'purchases_unavailable' },
  });
});

test('an environment without store settings has no verifier', () => {
  expect(createPurchaseVerifiers({}, Date.now)).toEqual({});
});

test('incomplete App Store settings name the missing variable', () => {
  expect(() =>
    createPurchaseVerifiers({ APP_STORE_KEY_FILE: 'key.p8' }, Date.now),
  ).toThrow('APP_STORE_KEY_ID: Required when APP_STORE_KEY_FILE is set');
});
