import { randomUUID } from 'node:crypto';
import { buildDelete, buildUpsert } from '../../../model/sync/change';
import { createBookedShow } from '../../support/bookedShow';
import { buildInvitation } from '../../support/changes';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

test('a side player never receives the fee, the notes, or another member’s pay or handles', async () => {
  const { priya, dana, marcus, showId, marcusSlotId } =
    await createBookedShow(server);
  await marcus.saveChanges(
    buildUpsert('lineupMember', marcusSlotId, { status: 'confirmed' }),
  );
  await priya.saveChanges(buildUpsert('show', showId, { status: 'completed' }));

  const responseText = JSON.stringify(await dana.pullItems());

  expect(responseText).toContain('"agreedPayCents":15000');
  expect(responseText).not.toMatch(
    /feeCents|:98765\b|Private notes|:22222\b|marcusdrums/,
  );
});

test('inviting a musician does not reveal their payment handles', async () => {
  const { priya } = await createBookedShow(server);

  const responseText = JSON.stringify(await priya.pullItems());

  expect(responseText).toContain('danabass');
  expect(responseText).not.toContain('marcusdrums');
});

test('a payer receives the pay and handles of those they pay', async () => {
  const { priya, marcus, marcusSlotId } = await createBookedShow(server);
  await priya.saveChanges(
    buildUpsert('lineupMember', marcusSlotId, { paymentRole: 'payer' }),
  );

  await marcus.saveChanges(
    buildUpsert('lineupMember', marcusSlotId, { status: 'confirmed' }),
  );

  expect(await marcus.pullRecords('lineupMember')).toContainEqual(
    expect.objectContaining({
      name: 'Dana',
      agreedPayCents: 15_000,
      payHandles: { cash: 'danabass' },
    }),
  );
});

test.each([
  [
    'raise their own pay',
    ids =>
      buildUpsert('lineupMember', ids.danaSlotId, { agreedPayCents: 90_000 }),
  ],
  [
    'make themselves the payer',
    ids =>
      buildUpsert('lineupMember', ids.danaSlotId, { paymentRole: 'payer' }),
  ],
  [
    'answer for another member',
    ids =>
      buildUpsert('lineupMember', ids.marcusSlotId, { status: 'declined' }),
  ],
  [
    'mark their own payout paid',
    ids =>
      buildUpsert('payout', ids.danaPayoutId, {
        showId: ids.showId,
        status: 'paid',
      }),
  ],
  [
    'edit the show',
    ids => buildUpsert('show', ids.showId, { setStart: '21:00' }),
  ],
  ['delete the show', ids => buildDelete('show', ids.showId)],
])('a side player cannot %s', async (_description, buildChange) => {
  const { dana, ...ids } = await createBookedShow(server);

  expect(await dana.pushChanges(buildChange(ids))).toMatchObject([
    { code: 'forbidden' },
  ]);
});

test('a leader cannot confirm an invited user', async () => {
  const { priya, marcusSlotId } = await createBookedShow(server);

  const rejections = await priya.pushChanges(
    buildUpsert('lineupMember', marcusSlotId, { status: 'confirmed' }),
  );

  expect(rejections).toMatchObject([{ code: 'forbidden' }]);
});

describe('a musician who asks to join', () => {
  async function requestSlot() {
    const { priya, showId } = await createBookedShow(server);
    const theo = await signUpUser(server, 'Theo');
    const request = buildInvitation(showId, theo.userId, {
      status: 'requested',
    });
    await theo.saveChanges(request);
    return {
      priya,
      theo,
      confirmation: buildUpsert('lineupMember', request.recordId, {
        status: 'confirmed',
      }),
    };
  }

  test('receives only their own request', async () => {
    const { theo } = await requestSlot();

    expect(await theo.pullRecords('show')).toEqual([]);
    expect(await theo.pullRecords('lineupMember')).toMatchObject([
      { name: 'Theo' },
    ]);
  });

  test('cannot confirm their own request', async () => {
    const { theo, confirmation } = await requestSlot();

    expect(await theo.pushChanges(confirmation)).toMatchObject([
      { code: 'forbidden' },
    ]);
  });

  test('receives the show once the leader confirms them', async () => {
    const { priya, theo, confirmation } = await requestSlot();

    await priya.saveChanges(confirmation);

    expect(await theo.pullRecords('show')).toMatchObject([
      { title: 'Blue Room', ownerName: 'Priya' },
    ]);
  });
});

test('a removed member loses the show and its lineup', async () => {
  const { priya, dana, danaSlotId } = await createBookedShow(server);

  await priya.saveChanges(
    buildUpsert('lineupMember', danaSlotId, { status: 'removed' }),
  );

  expect([
    ...(await dana.pullRecords('show')),
    ...(await dana.pullRecords('lineupMember')),
  ]).toEqual([]);
});

test('a member added late receives the show’s older records', async () => {
  const { priya, showId } = await createBookedShow(server);
  await priya.saveChanges(
    buildUpsert('itineraryItem', randomUUID(), {
      showId,
      label: 'Load-in',
      time: '18:00',
    }),
  );
  const theo = await signUpUser(server, 'Theo');
  const { cursor } = (await theo.http.get('/sync')).data;

  await priya.saveChanges(buildInvitation(showId, theo.userId));

  const { records } = (
    await theo.http.get('/sync', { params: { since: cursor } })
  ).data;
  expect(
    records.filter(record => record.type === 'itineraryItem'),
  ).toMatchObject([{ data: { label: 'Load-in' } }]);
});

test('members see a deleted show as cancelled', async () => {
  const { priya, dana, showId } = await createBookedShow(server);

  await priya.saveChanges(buildDelete('show', showId));

  expect(await dana.pullRecords('show')).toMatchObject([
    { id: showId, status: 'cancelled' },
  ]);
});
