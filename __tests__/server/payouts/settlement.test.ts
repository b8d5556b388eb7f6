import {
  buildPayoutOwedChange,
  buildPayoutPaidChange,
  buildPayoutPendingChange,
} from '../../../model/payouts/payoutChanges';
import { buildDelete, buildUpsert } from '../../../model/sync/change';
import { buildNewEntry } from '../../support/changes';
import {
  payOwedPayouts,
  createCompletedShow,
  pullNetCents,
} from '../../support/payouts';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

function pullEveryNet({ priya, dana, marcus, theo }) {
  return Promise.all([priya, dana, marcus, theo].map(pullNetCents));
}

/** Returns `[status, cents]` for each payout to `user`. */
async function pullPay(user) {
  const payouts = await user.pullRecords('payout');
  return payouts
    .filter(payout => payout.payeeUserId === user.userId)
    .map(payout => [payout.status, payout.amountCents])
    .sort();
}

function buildCashPayment(payout) {
  return buildPayoutPaidChange(
    payout,
    'cash',
    '2027-01-16',
    server.clock.getNow(),
  );
}

describe.each([
  ['the leader pays', 'paidByLeader', ['priya']],
  ['a player is the payer', 'payer', ['priya', 'dana']],
])(
  'a paid $1,000 show with three $250 players, where %s,',
  (_name, paymentRole, payerNames) => {
    async function playAndPay() {
      const band = await createCompletedShow(server, { paymentRole });
      for (const name of payerNames) {
        await payOwedPayouts(server, band[name]);
      }
      return band;
    }

    test('nets everyone $250', async () => {
      const band = await playAndPay();

      expect(await pullEveryNet(band)).toEqual([
        25_000, 25_000, 25_000, 25_000,
      ]);
    });

    test.each([
      [
        'a lower fee',
        band => buildUpsert('show', band.showId, { feeCents: 40_000 }),
      ],
      [
        'a higher fee',
        band => buildUpsert('show', band.showId, { feeCents: 150_000 }),
      ],
      [
        'cancellation',
        band => buildUpsert('show', band.showId, { status: 'cancelled' }),
      ],
      [
        'a return to draft',
        band => buildUpsert('show', band.showId, { status: 'draft' }),
      ],
      [
        'lower pay',
        band => band.buildSlotEdit(band.marcus, { agreedPayCents: 10_000 }),
      ],
      [
        'higher pay',
        band => band.buildSlotEdit(band.marcus, { agreedPayCents: 30_000 }),
      ],
      [
        'another payment role',
        band => band.buildSlotEdit(band.dana, { paymentRole: 'unpaid' }),
      ],
      [
        'a removal from the lineup',
        band => band.buildSlotEdit(band.dana, { status: 'removed' }),
      ],
      ['deletion', band => buildDelete('show', band.showId)],
    ])('still nets everyone $250 after %s', async (_edit, buildEdit) => {
      const band = await playAndPay();

      await band.priya.saveChanges(buildEdit(band));

      expect(await pullEveryNet(band)).toEqual([
        25_000, 25_000, 25_000, 25_000,
      ]);
    });
  },
);

test('a payer is owed their own pay plus what they pass on', async () => {
  const { dana } = await createCompletedShow(server, { paymentRole: 'payer' });

  expect(await pullPay(dana)).toEqual([['owed', 75_000]]);
});

test('a raise after payment becomes a new amount owed', async () => {
  const { priya, dana, buildSlotEdit } = await createCompletedShow(server);
  await payOwedPayouts(server, priya);

  await priya.saveChanges(buildSlotEdit(dana, { agreedPayCents: 30_000 }));

  expect(await pullPay(dana)).toEqual([
    ['owed', 5_000],
    ['paid', 25_000],
  ]);
});

test('undoing a payment removes the income and the expense', async () => {
  const band = await createCompletedShow(server);
  await payOwedPayouts(server, band.priya);
  const [payout] = await band.dana.pullRecords('payout');

  await band.priya.saveChanges(buildPayoutOwedChange(payout));

  expect(await pullEveryNet(band)).toEqual([50_000, 0, 25_000, 25_000]);
});

test('a payment that is undone and made again counts once', async () => {
  const band = await createCompletedShow(server);
  await payOwedPayouts(server, band.priya);
  const [payout] = await band.dana.pullRecords('payout');
  await band.priya.saveChanges(buildPayoutOwedChange(payout));

  await payOwedPayouts(server, band.priya);

  expect(await pullEveryNet(band)).toEqual([25_000, 25_000, 25_000, 25_000]);
});

test('undoing a payment after a raise leaves one amount owed', async () => {
  const { priya, dana, buildSlotEdit } = await createCompletedShow(server);
  await payOwedPayouts(server, priya);
  const [payout] = await dana.pullRecords('payout');
  await priya.saveChanges(buildSlotEdit(dana, { agreedPayCents: 30_000 }));

  await priya.saveChanges(buildPayoutOwedChange(payout));

  expect(await pullPay(dana)).toEqual([['owed', 30_000]]);
});

test('a payment keeps its displayed amount when another device raised the pay', async () => {
  const { priya, dana, buildSlotEdit } = await createCompletedShow(server);
  const [payout] = await dana.pullRecords('payout');
  await priya.saveChanges(buildSlotEdit(dana, { agreedPayCents: 30_000 }));

  await priya.saveChanges(buildCashPayment(payout));

  expect(await pullPay(dana)).toEqual([
    ['owed', 5_000],
    ['paid', 25_000],
  ]);
});

test('pay that the player also recorded counts once', async () => {
  const { priya, dana, showId } = await createCompletedShow(server);
  await dana.saveChanges(
    buildNewEntry({ kind: 'income', showId, amountCents: 25_000 }),
  );

  await payOwedPayouts(server, priya);

  expect(await pullNetCents(dana)).toBe(25_000);
});

test('starting a payment on a second device does not reverse a recorded one', async () => {
  const { priya, dana } = await createCompletedShow(server);
  const [payout] = await dana.pullRecords('payout');
  await payOwedPayouts(server, priya);

  const rejections = await priya.pushChanges(
    buildPayoutPendingChange(payout, 'paypal'),
  );

  expect(rejections).toMatchObject([
    { message: 'Dana was already marked as paid for this show.' },
  ]);
  expect(await pullNetCents(dana)).toBe(25_000);
});

test('a payer cannot mark the payout to themselves paid', async () => {
  const { dana } = await createCompletedShow(server, { paymentRole: 'payer' });
  const payouts = await dana.pullRecords('payout');
  const ownPayout = payouts.find(payout => payout.payeeUserId === dana.userId);

  const rejections = await dana.pushChanges(buildCashPayment(ownPayout));

  expect(rejections).toMatchObject([{ code: 'forbidden' }]);
});

test('a payer cannot pass on more than the agreed pay', async () => {
  const { dana, marcus } = await createCompletedShow(server, {
    paymentRole: 'payer',
  });
  const [payout] = await marcus.pullRecords('payout');

  const rejections = await dana.pushChanges(
    buildCashPayment({ ...payout, amountCents: 90_000 }),
  );

  expect(rejections).toMatchObject([{ code: 'forbidden' }]);
});
