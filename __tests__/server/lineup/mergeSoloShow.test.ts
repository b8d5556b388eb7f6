import { randomUUID } from 'node:crypto';
import { buildMergeChanges } from '../../../model/lineup/mergeSoloShow';
import { buildUpsert } from '../../../model/sync/change';
import { completeDueShows } from '../../../server/shows/completeDueShows';
import { createBookedShow } from '../../support/bookedShow';
import { buildNewEntry, buildNewShow } from '../../support/changes';
import { openSyncedDevice } from '../../support/testDevice';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

/** Dana is confirmed at $150 on Priya's show, and has also logged it alone with a $150 fee. */
async function logShowTwice() {
  const { priya, dana, danaSlotId, danaPayoutId } =
    await createBookedShow(server);
  const soloShow = buildNewShow({ feeCents: 15_000 });
  await dana.saveChanges(soloShow);
  const device = await openSyncedDevice(server, dana);

  return {
    device,
    soloShowId: soloShow.recordId,
    mergeShows() {
      const { moneyEntry, lineupMember } = device.getState().tables;
      return device.saveChanges(
        ...buildMergeChanges(
          moneyEntry,
          soloShow.recordId,
          lineupMember.getById(danaSlotId)!,
          randomUUID,
        ),
      );
    },
    payDana: () =>
      priya.saveChanges(
        buildUpsert('payout', danaPayoutId, { status: 'paid', method: 'cash' }),
      ),
    async pullIncomeAmounts() {
      await device.runSync();
      const entries = await dana.pullRecords('moneyEntry');
      return entries
        .map(entry => entry.amountCents)
        .sort((left, right) => left - right);
    },
  };
}

async function completeShows() {
  server.clock.setTime('2027-01-16T12:00:00-06:00');
  await completeDueShows(server.context);
}

test('pay counts once when the shows are merged before the date', async () => {
  const { device, mergeShows, payDana, pullIncomeAmounts } =
    await logShowTwice();

  await mergeShows();
  await device.runSync();
  await completeShows();
  await payDana();

  expect(await pullIncomeAmounts()).toEqual([15_000]);
});

test('pay counts once when the shows are merged between completion and payment', async () => {
  const { device, mergeShows, payDana, pullIncomeAmounts } =
    await logShowTwice();
  await completeShows();
  await device.runSync();

  await mergeShows();
  await device.runSync();
  await payDana();

  expect(await pullIncomeAmounts()).toEqual([15_000]);
});

test('pay counts once when the shows are merged after payment', async () => {
  const { device, mergeShows, payDana, pullIncomeAmounts } =
    await logShowTwice();
  await completeShows();
  await payDana();
  await device.runSync();

  await mergeShows();

  expect(await pullIncomeAmounts()).toEqual([15_000]);
});

test('pay counts once when an offline merge arrives after completion and payment', async () => {
  const { mergeShows, payDana, pullIncomeAmounts } = await logShowTwice();

  await mergeShows();
  await completeShows();
  await payDana();

  expect(await pullIncomeAmounts()).toEqual([15_000]);
});

test('a deposit on the merged show is subtracted from the payout’s income', async () => {
  const { device, soloShowId, mergeShows, payDana, pullIncomeAmounts } =
    await logShowTwice();
  await device.saveChanges(
    buildNewEntry({ kind: 'income', amountCents: 5_000, showId: soloShowId }),
  );

  await mergeShows();
  await device.runSync();
  await completeShows();
  await payDana();

  expect(await pullIncomeAmounts()).toEqual([5_000, 10_000]);
});
