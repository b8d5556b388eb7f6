import fc from 'fast-check';
import {
  buildFeePaidChanges,
  buildFeeUnpaidChanges,
} from '../../../model/payouts/buildFeePaidChanges';
import {
  buildPayoutOwedChange,
  buildPayoutPaidChange,
  buildPayoutPendingChange,
} from '../../../model/payouts/payoutChanges';
import { listShowPayouts } from '../../../model/payouts/showPayouts';
import { buildDelete, buildUpsert } from '../../../model/sync/change';
import { buildNewEntry } from '../../support/changes';
import { createPayoutShow, runCompletionTimer } from '../../support/payouts';
import { openDevice, openSyncedDevice } from '../../support/testDevice';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

const PAID_DATE = '2027-01-08';

/** Each edit returns the changes that the leader's app would save, or none if it does not apply. */
const EDITS = {
  setFee: ({ showId, amountCents }) => [
    buildUpsert('show', showId, { feeCents: amountCents * 4 }),
  ],
  setStatus: ({ showId, pickItem }) => [
    buildUpsert('show', showId, {
      status: pickItem([
        'completed',
        'booked',
        'completed',
        'cancelled',
        'draft',
      ]),
    }),
  ],
  setPay: ({ slot, amountCents }) => [
    buildUpsert('lineupMember', slot.id, { agreedPayCents: amountCents }),
  ],
  setRole: ({ slot, pickItem }) => [
    buildUpsert('lineupMember', slot.id, {
      paymentRole: pickItem([
        'paidByLeader',
        'paidByVenue',
        'paidByLeader',
        'unpaid',
      ]),
    }),
  ],
  setPayer: ({ slot, tables }) =>
    tables.lineupMember.listAll().some(member => member.paymentRole === 'payer')
      ? []
      : [buildUpsert('lineupMember', slot.id, { paymentRole: 'payer' })],
  removePlayer: ({ slot }) => [
    buildUpsert('lineupMember', slot.id, { status: 'removed' }),
  ],
  startPayment: ({ payout }) =>
    payout?.status === 'owed'
      ? [buildPayoutPendingChange(payout, 'paypal')]
      : [],
  pay: ({ payout }) =>
    payout
      ? [
          buildPayoutPaidChange(
            payout,
            'cash',
            PAID_DATE,
            server.clock.getNow(),
          ),
        ]
      : [],
  undoPayment: ({ payout }) => (payout ? [buildPayoutOwedChange(payout)] : []),
  addDeposit: ({ showId, amountCents }) => [
    buildNewEntry({ kind: 'income', showId, amountCents }),
  ],
  editEntry: ({ entry, amountCents }) =>
    entry ? [buildUpsert('moneyEntry', entry.id, { amountCents })] : [],
  deleteEntry: ({ entry }) =>
    entry ? [buildDelete('moneyEntry', entry.id)] : [],
  markFeeUnpaid: ({ tables, showId }) => buildFeeUnpaidChanges(tables, showId),
  markFeePaid: ({ tables, showId }) =>
    buildFeePaidChanges(tables, showId, PAID_DATE),
};

const stepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(EDITS), 'pay', 'pay', 'sync'),
    index: fc.nat(59),
    amountCents: fc.integer({ min: 1, max: 8 }).map(count => count * 5_000),
  }),
  { maxLength: 15, size: 'max' },
);

function sortBy(records, key) {
  return [...records].sort((left, right) =>
    String(left[key]).localeCompare(String(right[key])),
  );
}

async function runSteps(device, { priya, showId }, steps) {
  for (const { action, index, amountCents } of steps) {
    if (action === 'sync') {
      await device.runSync();
      continue;
    }
    const { tables } = device.getState();
    const pickItem = items => items[index % items.length];
    const changes = EDITS[action]({
      tables,
      showId,
      amountCents,
      pickItem,
      slot: pickItem(sortBy(tables.lineupMember.listAll(), 'name')),
      entry: pickItem(
        sortBy(sortBy(tables.moneyEntry.listAll(), 'amountCents'), 'note'),
      ),
      payout: pickItem(listShowPayouts(tables, showId, priya.userId)),
    });
    await device.saveChanges(...changes);
  }
}

/** The server stamps a derived record with its own time. */
function omitTimestamps(records) {
  return sortBy(records, 'id').map(record => ({
    ...record,
    updatedAt: undefined,
  }));
}

test('after random edits before and after the show, a leader’s offline device shows what the server then stores', async () => {
  const property = fc.asyncProperty(
    stepsArbitrary,
    stepsArbitrary,
    async (stepsBeforeShow, stepsAfterShow) => {
      server.clock.setTime('2027-01-15T12:00:00-06:00');
      const band = await createPayoutShow(server);
      const { priya } = band;
      const firstLaunch = await openSyncedDevice(server, priya);
      await runSteps(firstLaunch, band, stepsBeforeShow);
      await runCompletionTimer(server);
      const phone = await openDevice(server, priya, {
        storage: firstLaunch.storage,
      });
      await runSteps(phone, band, stepsAfterShow);
      const offlineEntries = omitTimestamps(phone.listRecords('moneyEntry'));
      const offlinePayouts = omitTimestamps(phone.listRecords('payout'));

      await phone.runSync();

      expect(omitTimestamps(await priya.pullRecords('moneyEntry'))).toEqual(
        offlineEntries,
      );
      // Only the payee receives `bookedIncomeCents`.
      expect(omitTimestamps(await priya.pullRecords('payout'))).toEqual(
        offlinePayouts.map(payout => ({ ...payout, bookedIncomeCents: 0 })),
      );
    },
  );

  await fc.assert(property, { seed: 20270115, numRuns: 40 });
});
