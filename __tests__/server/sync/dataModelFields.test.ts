/** Mutations from a client that knows the data model, and none of the app's derived ids. */
import { randomUUID } from 'node:crypto';
import { buildUpsert } from '../../../model/sync/change';
import { createBookedShow } from '../../support/bookedShow';
import { buildNewEntry, buildNewShow } from '../../support/changes';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

test('a field that belongs to one device is accepted and not stored', async () => {
  const theo = await signUpUser(server, 'Theo');

  await theo.saveChanges(
    buildNewShow({ calendarEventId: 'device-only' }),
    buildNewEntry({ receiptUri: 'device-only' }),
  );

  expect(JSON.stringify(await theo.pullItems())).not.toContain('device-only');
});

test('the server sets createdAt, whatever the client sends', async () => {
  const theo = await signUpUser(server, 'Theo');
  const dana = await signUpUser(server, 'Dana');

  await theo.saveChanges(
    buildUpsert('connection', randomUUID(), {
      toUserId: dana.userId,
      createdAt: '1999-01-01T00:00:00.000Z',
    }),
  );

  expect(await dana.pullRecords('connection')).toMatchObject([
    { createdAt: expect.stringMatching(/^2027-01-08/) },
  ]);
});

test('a day that is marked under two random ids has one record', async () => {
  const theo = await signUpUser(server, 'Theo');
  const date = '2027-02-01';

  await theo.saveChanges(
    buildUpsert('availability', randomUUID(), { date, state: 'available' }),
    buildUpsert('availability', randomUUID(), { date, state: 'busy' }),
  );

  expect(await theo.pullRecords('availability')).toMatchObject([
    { id: `availability:${theo.userId}:2027-02-01`, state: 'busy' },
  ]);
});

test('tax settings under two random ids merge into one record', async () => {
  const theo = await signUpUser(server, 'Theo');

  await theo.saveChanges(
    buildUpsert('taxSettings', randomUUID(), { incomeTaxRate: 0.22 }),
    buildUpsert('taxSettings', randomUUID(), { seRate: 0.15 }),
  );

  expect(await theo.pullRecords('taxSettings')).toMatchObject([
    { incomeTaxRate: 0.22, seRate: 0.15 },
  ]);
});

test('a payment that is sent under two random ids is income once', async () => {
  const { priya, dana, showId, danaSlotId } = await createBookedShow(server);
  const fields = {
    showId,
    payeeMemberId: danaSlotId,
    amountCents: 15_000,
    status: 'paid' as const,
  };

  await priya.saveChanges(
    buildUpsert('payout', randomUUID(), fields),
    buildUpsert('payout', randomUUID(), fields),
  );

  expect(await dana.pullRecords('moneyEntry')).toMatchObject([
    { amountCents: 15_000 },
  ]);
});

test('an answer to an invitation may repeat the slot’s show and user', async () => {
  const { marcus, showId, marcusSlotId } = await createBookedShow(server);

  const rejections = await marcus.pushChanges(
    buildUpsert('lineupMember', marcusSlotId, {
      showId,
      userId: marcus.userId,
      status: 'confirmed',
    }),
  );

  expect(rejections).toEqual([]);
});

test('an empty since is a first pull', async () => {
  const theo = await signUpUser(server, 'Theo');

  const { data } = await theo.http.get('/sync?since=');

  expect(data.records).toHaveLength(3);
});
