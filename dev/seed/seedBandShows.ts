import { addDaysToIsoDate, type IsoDate } from '../../model/common/isoDate';
import { getLineupMemberId } from '../../model/lineup/lineupMember';
import { getPayoutId } from '../../model/settlement/generatedIds';
import { buildUpsert, type Change } from '../../model/sync/change';
import { listBandShows, WEDDING_VENUE_ID, type BandShow } from './bandShows';
import { varyAmount } from './recurrence';
import type { SeedContext } from './SeedContext';

/** A wedding has a deposit three months ahead. A past club date has tips. */
function buildShowIncome(
  { id, date, fields }: BandShow,
  index: number,
  today: IsoDate,
): Change[] {
  const income = { kind: 'income', showId: id } as const;
  if (fields.venueId === WEDDING_VENUE_ID) {
    const deposit = {
      amountCents: 100_000,
      date: addDaysToIsoDate(date, -90),
      note: `${fields.title} deposit`,
    };
    return [
      buildUpsert('moneyEntry', `deposit-${id}`, { ...income, ...deposit }),
    ];
  }
  const tips = {
    amountCents: varyAmount(9_000, index, 100),
    date,
    note: 'Tip jar',
  };
  return date < today
    ? [buildUpsert('moneyEntry', `tips-${id}`, { ...income, ...tips })]
    : [];
}

/** Invites a side player to every show. They have answered up to `answeredDayCount` days ahead. */
async function seedSidePlayer(
  { today, userIds, pushChanges }: SeedContext,
  role: 'bassist' | 'drummer',
  instrument: string,
  answeredDayCount: number,
): Promise<void> {
  const userId = userIds[role];
  const slots = listBandShows(today).map(show => ({
    ...show,
    slotId: getLineupMemberId(show.id, userId),
  }));
  await pushChanges(
    'leader',
    slots.map(({ id, slotId, playerPayCents }) =>
      buildUpsert('lineupMember', slotId, {
        showId: id,
        userId,
        instrument,
        agreedPayCents: playerPayCents,
      }),
    ),
  );
  await pushChanges(
    role,
    slots
      .filter(({ date }) => date < addDaysToIsoDate(today, answeredDayCount))
      .map(({ slotId }) =>
        buildUpsert('lineupMember', slotId, { status: 'confirmed' }),
      ),
  );
  await pushChanges(
    'leader',
    slots
      .filter(({ date }) => date < addDaysToIsoDate(today, -6))
      .map(({ slotId, date }) =>
        buildUpsert('payout', getPayoutId(slotId), {
          status: 'paid',
          method: 'cashapp',
          paidDate: addDaysToIsoDate(date, 1),
        }),
      ),
  );
}

export async function seedBandShows(context: SeedContext): Promise<void> {
  const { today, timeZone } = context;
  const shows = listBandShows(today);
  await context.pushChanges('leader', [
    ...shows.map(({ id, fields }) =>
      buildUpsert('show', id, { ...fields, timeZone }),
    ),
    ...shows.flatMap((show, index) => buildShowIncome(show, index, today)),
  ]);
  await seedSidePlayer(context, 'bassist', 'bass', 45);
  // The next Blue Room show, in whose chat the drummer writes, is at most 14 days ahead.
  await seedSidePlayer(context, 'drummer', 'drums', 15);
}
