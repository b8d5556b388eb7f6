import { buildPayoutPaidChange } from '../../../model/payouts/payoutChanges';
import { listShowPayouts } from '../../../model/payouts/showPayouts';
import { buildUpsert } from '../../../model/sync/change';
import { completeDueShows } from '../../../server/shows/completeDueShows';
import { buildNewEntry, buildNewShow } from '../../support/changes';
import {
  createPayoutShow,
  MORNING_AFTER_SHOW,
  runCompletionTimer,
} from '../../support/payouts';
import { openSyncedDevice } from '../../support/testDevice';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

async function pullBooks(user) {
  const entries = await user.pullRecords('moneyEntry');
  const payouts = await user.pullRecords('payout');
  return {
    entries: entries
      .map(
        entry =>
          `${entry.isAwaitingPayment ? 'awaited' : entry.kind} ${entry.amountCents}`,
      )
      .sort(),
    payouts: payouts
      .map(
        payout => `${payout.payeeName} ${payout.status} ${payout.amountCents}`,
      )
      .sort(),
  };
}

const THREE_OWED_PAYOUTS = [
  'Dana owed 25000',
  'Marcus owed 25000',
  'Theo owed 25000',
];

/** Saves edits on the leader's offline device before the show, and syncs them after the timer ran. */
async function syncEditsAfterCompletion(...editBuilders) {
  const { priya, showId } = await createPayoutShow(server);
  const phone = await openSyncedDevice(server, priya);
  for (const buildEdit of editBuilders) {
    await phone.saveChanges(buildEdit(showId));
  }
  await runCompletionTimer(server);
  await phone.runSync();
  return pullBooks(priya);
}

test('completion by two offline devices and the timer at once makes one fee and one payout per member', async () => {
  const { priya, showId } = await createPayoutShow(server);
  const phone = await openSyncedDevice(server, priya);
  const tablet = await openSyncedDevice(server, priya);
  server.clock.setTime('2027-01-15T23:30:00-06:00');
  for (const device of [phone, tablet]) {
    await device.saveChanges(
      buildUpsert('show', showId, { status: 'completed' }),
    );
  }

  server.clock.setTime(MORNING_AFTER_SHOW);
  await Promise.all([
    phone.runSync(),
    tablet.runSync(),
    completeDueShows(server.context),
  ]);

  expect(await pullBooks(priya)).toEqual({
    entries: ['income 100000'],
    payouts: THREE_OWED_PAYOUTS,
  });
});

test.each([
  ['booked at UTC midnight', '2027-01-16T00:00:00Z', 'booked'],
  ['booked after its set', '2027-01-15T23:30:00-08:00', 'booked'],
  ['completed at local midnight', '2027-01-16T00:00:00-08:00', 'completed'],
])(
  'the timer leaves a Los Angeles evening show %s',
  async (_name, time, expectedStatus) => {
    const theo = await signUpUser(server, 'Theo');
    await theo.saveChanges(buildNewShow({ timeZone: 'America/Los_Angeles' }));
    server.clock.setTime(time);

    await completeDueShows(server.context);

    expect(await theo.pullRecords('show')).toMatchObject([
      { status: expectedStatus },
    ]);
  },
);

test('a fee changed offline before the show replaces the fee that the timer booked', async () => {
  const books = await syncEditsAfterCompletion(showId =>
    buildUpsert('show', showId, { feeCents: 80_000 }),
  );

  expect(books).toEqual({
    entries: ['income 80000'],
    payouts: THREE_OWED_PAYOUTS,
  });
});

test('a fee raised offline after a full deposit is income, not an amount owed', async () => {
  const books = await syncEditsAfterCompletion(
    showId => buildNewEntry({ kind: 'income', showId, amountCents: 100_000 }),
    showId => buildUpsert('show', showId, { feeCents: 120_000 }),
  );

  expect(books.entries).toEqual(['income 100000', 'income 20000']);
});

test('a fee received on completion by hand offline is not rewritten by a later edit', async () => {
  const books = await syncEditsAfterCompletion(
    showId => buildUpsert('show', showId, { status: 'completed' }),
    showId => buildUpsert('show', showId, { feeCents: 20_000 }),
  );

  expect(books.entries).toEqual(['income 100000']);
});

test('a deposit recorded offline before the show reduces the fee that the timer booked', async () => {
  const books = await syncEditsAfterCompletion(showId =>
    buildNewEntry({ kind: 'income', showId, amountCents: 30_000 }),
  );

  expect(books.entries).toEqual(['income 30000', 'income 70000']);
});

test.each([
  ['cancelled', showId => buildUpsert('show', showId, { status: 'cancelled' })],
  ['postponed', showId => buildUpsert('show', showId, { date: '2027-02-19' })],
])(
  'a show %s offline before its date keeps nothing that the timer booked',
  async (_name, buildEdit) => {
    const books = await syncEditsAfterCompletion(buildEdit);

    expect(books).toEqual({ entries: [], payouts: [] });
  },
);

test('a player paid on the night is not owed again on completion', async () => {
  const { priya, dana, showId } = await createPayoutShow(server);
  const phone = await openSyncedDevice(server, priya);
  server.clock.setTime('2027-01-15T22:00:00-06:00');
  const [payout] = listShowPayouts(
    phone.getState().tables,
    showId,
    priya.userId,
  );
  await phone.saveChanges(
    buildPayoutPaidChange(payout, 'cash', '2027-01-15', server.clock.getNow()),
  );
  await phone.runSync();

  await runCompletionTimer(server);

  expect(await pullBooks(dana)).toEqual({
    entries: ['income 25000'],
    payouts: ['Dana paid 25000'],
  });
});
