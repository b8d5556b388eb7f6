import { getLineupMemberId } from '../../model/lineup/lineupMember';
import { calculateTotals } from '../../model/money/totals';
import { buildPayoutPaidChange } from '../../model/payouts/payoutChanges';
import { buildUpsert } from '../../model/sync/change';
import { completeDueShows } from '../../server/shows/completeDueShows';
import { buildInvitation, buildNewShow } from './changes';
import type { TestServer } from './testServer';
import { signUpUser, type TestUser } from './testUser';

export const MORNING_AFTER_SHOW = '2027-01-16T09:00:00-06:00';

/** Books Priya's $1,000 show on 2027-01-15 with three confirmed $250 players. */
export async function createPayoutShow(
  server: TestServer,
  danaSlotFields = {},
) {
  const [priya, dana, marcus, theo] = await Promise.all([
    signUpUser(server, 'Priya'),
    signUpUser(server, 'Dana', {
      payHandles: { cash: 'danabass', paypal: 'danaw' },
    }),
    signUpUser(server, 'Marcus'),
    signUpUser(server, 'Theo'),
  ]);
  const show = buildNewShow({ feeCents: 100_000 });
  const showId = show.recordId;
  const buildSlotEdit = (player: TestUser, fields) =>
    buildUpsert(
      'lineupMember',
      getLineupMemberId(showId, player.userId),
      fields,
    );

  await priya.saveChanges(show);
  for (const player of [dana, marcus, theo]) {
    await priya.saveChanges(
      buildInvitation(showId, player.userId, {
        agreedPayCents: 25_000,
        ...(player === dana && danaSlotFields),
      }),
    );
    await player.saveChanges(buildSlotEdit(player, { status: 'confirmed' }));
  }
  return { priya, dana, marcus, theo, showId, buildSlotEdit };
}

/** Moves to the morning after the show, and runs the server's completion job. */
export async function runCompletionTimer(server: TestServer) {
  server.clock.setTime(MORNING_AFTER_SHOW);
  await completeDueShows(server.context);
}

/** Like `createPayoutShow`, with the show completed. */
export async function createCompletedShow(
  server: TestServer,
  danaSlotFields = {},
) {
  const band = await createPayoutShow(server, danaSlotFields);
  await runCompletionTimer(server);
  return band;
}

/** Marks everything that `payer` owes as paid in cash on 2027-01-16. */
export async function payOwedPayouts(server: TestServer, payer: TestUser) {
  const payouts = await payer.pullRecords('payout');
  await payer.saveChanges(
    ...payouts
      .filter(
        ({ payerId, status }) => payerId === payer.userId && status === 'owed',
      )
      .map(payout =>
        buildPayoutPaidChange(
          payout,
          'cash',
          '2027-01-16',
          server.clock.getNow(),
        ),
      ),
  );
}

export async function pullNetCents(user: TestUser) {
  return calculateTotals(await user.pullRecords('moneyEntry')).netCents;
}
