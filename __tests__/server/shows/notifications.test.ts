import { buildDelete, buildUpsert } from '../../../model/sync/change';
import { deleteOldNotifications } from '../../../server/notifications/deleteOldNotifications';
import { createBookedShow } from '../../support/bookedShow';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

/** Returns the names of those of `users` who have a notification of `kind`. */
async function listNotifiedNames(users, kind) {
  const names = [];
  for (const user of users) {
    const notifications = await user.pullRecords('notification');
    names.push(
      ...notifications
        .filter(notification => notification.kind === kind)
        .map(() => user.name),
    );
  }
  return names;
}

test('an invitation names the leader and the show', async () => {
  const { marcus, showId } = await createBookedShow(server);

  expect(await marcus.pullRecords('notification')).toMatchObject([
    {
      refId: showId,
      read: false,
      title: 'Priya invited you to play',
      body: 'Blue Room · Jan 15, 8:00 – 11:00 PM',
    },
  ]);
});

test('a change of time notifies the invited and confirmed members', async () => {
  const { priya, dana, marcus, showId } = await createBookedShow(server);

  await priya.saveChanges(buildUpsert('show', showId, { setStart: '21:00' }));

  expect(await listNotifiedNames([priya, dana, marcus], 'showChanged')).toEqual(
    ['Dana', 'Marcus'],
  );
});

test('a change of date does not notify a member who declined', async () => {
  const { priya, dana, marcus, showId, marcusSlotId } =
    await createBookedShow(server);
  await marcus.saveChanges(
    buildUpsert('lineupMember', marcusSlotId, { status: 'declined' }),
  );

  await priya.saveChanges(buildUpsert('show', showId, { date: '2027-01-16' }));

  expect(await listNotifiedNames([dana, marcus], 'showChanged')).toEqual([
    'Dana',
  ]);
});

test('a change of pay notifies only that member', async () => {
  const { priya, dana, marcus, danaSlotId } = await createBookedShow(server);

  await priya.saveChanges(
    buildUpsert('lineupMember', danaSlotId, { agreedPayCents: 17_500 }),
  );

  expect(await listNotifiedNames([dana, marcus], 'showChanged')).toEqual([
    'Dana',
  ]);
});

test('a change of fee or notes notifies nobody', async () => {
  const { priya, dana, marcus, showId } = await createBookedShow(server);

  await priya.saveChanges(
    buildUpsert('show', showId, { feeCents: 50_000, notes: 'Bring cables' }),
  );

  expect(await listNotifiedNames([dana, marcus], 'showChanged')).toEqual([]);
});

test('a withdrawal alerts the leader', async () => {
  const { priya, dana, marcus, danaSlotId } = await createBookedShow(server);

  await dana.saveChanges(
    buildUpsert('lineupMember', danaSlotId, { status: 'declined' }),
  );

  expect(
    await listNotifiedNames([priya, dana, marcus], 'lineupWithdrawal'),
  ).toEqual(['Priya']);
});

test('deleting a show tells its members that it is cancelled', async () => {
  const { priya, dana, marcus, showId } = await createBookedShow(server);

  await priya.saveChanges(buildDelete('show', showId));

  expect(
    await listNotifiedNames([priya, dana, marcus], 'showCancelled'),
  ).toEqual(['Dana', 'Marcus']);
});

test('un-marking a payout tells the payee', async () => {
  const { priya, dana, marcus, showId, danaPayoutId } =
    await createBookedShow(server);
  await priya.saveChanges(
    buildUpsert('payout', danaPayoutId, { showId, status: 'paid' }),
  );

  await priya.saveChanges(
    buildUpsert('payout', danaPayoutId, { status: 'owed' }),
  );

  expect(
    await listNotifiedNames([priya, dana, marcus], 'payoutReversed'),
  ).toEqual(['Dana']);
});

test('after 90 days only unread notifications remain', async () => {
  const { dana, marcus } = await createBookedShow(server);
  const [invitation] = await dana.pullRecords('notification');
  await dana.saveChanges(
    buildUpsert('notification', invitation.id, { read: true }),
  );

  server.clock.setTime('2027-04-10T12:00:00Z');
  await deleteOldNotifications(server.context);

  expect(await listNotifiedNames([dana, marcus], 'showInvitation')).toEqual([
    'Marcus',
  ]);
});

async function pullChangeTitles(user) {
  return (await user.pullRecords('notification'))
    .filter(({ kind }) => kind === 'showChanged')
    .map(({ title }) => title)
    .sort();
}

test('a change of pay does not replace the notification of a new date', async () => {
  const { priya, dana, showId, danaSlotId } = await createBookedShow(server);
  await priya.saveChanges(buildUpsert('show', showId, { date: '2027-01-16' }));

  await priya.saveChanges(
    buildUpsert('lineupMember', danaSlotId, { agreedPayCents: 17_500 }),
  );

  expect(await pullChangeTitles(dana)).toEqual([
    'Moved from Jan 15 to Jan 16',
    'Your pay is now $175.00',
  ]);
});

test('two changes of time leave one notification', async () => {
  const { priya, dana, showId } = await createBookedShow(server);
  await priya.saveChanges(buildUpsert('show', showId, { setStart: '21:00' }));

  await priya.saveChanges(buildUpsert('show', showId, { setStart: '21:30' }));

  expect(await pullChangeTitles(dana)).toEqual(['The set time changed']);
});

test('a change of payment role says who pays', async () => {
  const { priya, dana, danaSlotId } = await createBookedShow(server);

  await priya.saveChanges(
    buildUpsert('lineupMember', danaSlotId, { paymentRole: 'paidByVenue' }),
  );

  expect(await pullChangeTitles(dana)).toEqual(['The venue now pays you']);
});
