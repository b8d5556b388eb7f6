import { getLineupMemberId } from '../../../model/lineup/lineupMember';
import { sumOwedByUser } from '../../../model/payouts/payables';
import { buildPayoutPendingChange } from '../../../model/payouts/payoutChanges';
import { sumOwedToUser } from '../../../model/payouts/receivables';
import { calculateFeeSplit } from '../../../model/payouts/showPayouts';
import { getVenuePayEntryId } from '../../../model/settlement/generatedIds';
import { buildInvitation, buildNewEntry } from '../../support/changes';
import {
  createPayoutShow,
  payOwedPayouts,
  createCompletedShow,
} from '../../support/payouts';
import { openSyncedDevice } from '../../support/testDevice';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

async function pullTables(user) {
  return (await openSyncedDevice(server, user)).getState().tables;
}

async function pullBalance(user) {
  const tables = await pullTables(user);
  return {
    owedTo: sumOwedToUser(tables, user.userId),
    owedBy: sumOwedByUser(tables, user.userId),
  };
}

async function pullFeeSplit({ priya, showId }) {
  const tables = await pullTables(priya);
  return calculateFeeSplit(tables, tables.show.getById(showId));
}

function buildShowIncome(showId, amountCents, fields = {}) {
  return buildNewEntry({ kind: 'income', showId, amountCents, ...fields });
}

test('nothing is owed before the show', async () => {
  const { priya, dana } = await createPayoutShow(server, {
    paymentRole: 'paidByVenue',
  });

  expect(await pullBalance(priya)).toEqual({ owedTo: 0, owedBy: 0 });
  expect(await pullBalance(dana)).toEqual({ owedTo: 0, owedBy: 0 });
});

test('the leader owes the band’s pay once when a player passes it on', async () => {
  const { priya, dana } = await createCompletedShow(server, {
    paymentRole: 'payer',
  });

  expect(await pullBalance(priya)).toEqual({ owedTo: 0, owedBy: 75_000 });
  expect(await pullBalance(dana)).toEqual({ owedTo: 75_000, owedBy: 50_000 });
});

test('a pending payout is still owed', async () => {
  const { priya, dana } = await createCompletedShow(server);
  const [payout] = await dana.pullRecords('payout');

  await priya.saveChanges(buildPayoutPendingChange(payout, 'paypal'));

  expect(await pullBalance(priya)).toEqual({ owedTo: 0, owedBy: 75_000 });
  expect(await pullBalance(dana)).toEqual({ owedTo: 25_000, owedBy: 0 });
});

test.each([
  ['an advance', 10_000, {}, 15_000],
  ['more than their pay', 30_000, {}, 0],
  ['tips', 10_000, { category: 'tips' }, 25_000],
  ['the same pay as not paid yet', 25_000, { isAwaitingPayment: true }, 25_000],
])(
  'a player who recorded %s is owed only the rest',
  async (_name, amountCents, fields, expectedCents) => {
    const { dana, showId } = await createCompletedShow(server);

    await dana.saveChanges(buildShowIncome(showId, amountCents, fields));

    expect((await pullBalance(dana)).owedTo).toBe(expectedCents);
  },
);

test('an advance that a paid payout covered does not reduce a raise', async () => {
  const { priya, dana, showId, buildSlotEdit } =
    await createCompletedShow(server);
  await dana.saveChanges(buildShowIncome(showId, 10_000));
  await payOwedPayouts(server, priya);

  await priya.saveChanges(buildSlotEdit(dana, { agreedPayCents: 30_000 }));

  expect((await pullBalance(dana)).owedTo).toBe(5_000);
});

test('the venue owes a paidByVenue member after the show', async () => {
  const { dana } = await createCompletedShow(server, {
    paymentRole: 'paidByVenue',
  });

  expect((await pullBalance(dana)).owedTo).toBe(25_000);
});

test('venue pay marked received is no longer owed, even when it was short', async () => {
  const { dana, showId } = await createCompletedShow(server, {
    paymentRole: 'paidByVenue',
  });
  const recordId = getVenuePayEntryId(getLineupMemberId(showId, dana.userId));

  await dana.saveChanges({ ...buildShowIncome(showId, 20_000), recordId });

  expect((await pullBalance(dana)).owedTo).toBe(0);
});

test('band pay counts what a payer passes on once', async () => {
  const band = await createPayoutShow(server, { paymentRole: 'payer' });

  expect(await pullFeeSplit(band)).toEqual({
    bandPayCents: 75_000,
    keptCents: 25_000,
  });
});

test.each([
  ['includes an invited player before the show', createPayoutShow, 85_000],
  ['excludes an invited player after the show', createCompletedShow, 75_000],
])('band pay %s', async (_name, createBand, expectedCents) => {
  const band = await createBand(server);
  const nina = await signUpUser(server, 'Nina');

  await band.priya.saveChanges(
    buildInvitation(band.showId, nina.userId, { agreedPayCents: 10_000 }),
  );

  expect((await pullFeeSplit(band)).bandPayCents).toBe(expectedCents);
});
