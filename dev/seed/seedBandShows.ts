import { addDaysToIsoDate, type IsoDate } from '../../model/common/isoDate';
import { getLineupMemberId } from '../../model/lineup/lineupMember';
import { getPayoutId } from '../../model/settlement/generatedIds';
import type { ShowFields } from '../../model/shows/show';
import { buildUpsert, type Change } from '../../model/sync/change';
import { listRecurringDates, varyAmount, type Recurrence } from './recurrence';
import type { SeedContext } from './SeedContext';

interface Booking extends Recurrence {
  fields: Partial<ShowFields>;
  playerPayCents: number;
}

export interface BandShow {
  id: string;
  date: IsoDate;
  fields: Partial<ShowFields>;
  playerPayCents: number;
}

const WEDDING_VENUE_ID = 'cedar-hall';
const COUPLE_NAMES = [
  'Okafor',
  'Nguyen',
  'Brandt',
  'Sullivan',
  'Haddad',
  'Kowalski',
  'Alvarez',
];

const DIRECTORY: Change[] = [
  buildUpsert('contact', 'rosa', {
    name: 'Rosa Delgado',
    role: 'Booker',
    phone: '(615) 555-0142',
    email: 'rosa@example.com',
  }),
  buildUpsert('contact', 'walt', {
    name: 'Walt Emerson',
    role: 'Events manager',
    email: 'walt@example.com',
  }),
  buildUpsert('contact', 'jules', {
    name: 'Jules Carter',
    role: 'Sax',
    phone: '(615) 555-0177',
    email: 'jules@example.com',
  }),
  buildUpsert('venue', 'blue-room', {
    name: 'Blue Room',
    address: '412 Marigold Ave, Nashville, TN',
    contactId: 'rosa',
    lat: 36.1512,
    lng: -86.7741,
    roundTripMiles: 14,
    notes: 'Load in through the alley. House kit and bass amp.',
  }),
  buildUpsert('venue', 'lantern', {
    name: 'The Lantern',
    address: '88 Foundry St, Nashville, TN',
    lat: 36.1803,
    lng: -86.7402,
  }),
  buildUpsert('venue', 'pier-17', {
    name: 'Pier 17',
    address: '17 Marina Way, Hendersonville, TN',
    roundTripMiles: 38,
  }),
  buildUpsert('venue', WEDDING_VENUE_ID, {
    name: 'Cedar Hall',
    address: '2300 Orchard Pike, Franklin, TN',
    contactId: 'walt',
    roundTripMiles: 52,
  }),
];

const BOOKINGS: Booking[] = [
  {
    weekday: 5,
    intervalWeeks: 2,
    offsetWeeks: 1,
    playerPayCents: 15_000,
    fields: {
      venueId: 'blue-room',
      setStart: '20:00',
      setEnd: '23:00',
      feeCents: 60_000,
    },
  },
  {
    weekday: 3,
    intervalWeeks: 3,
    playerPayCents: 12_500,
    fields: {
      venueId: 'lantern',
      setStart: '21:30',
      setEnd: '00:30',
      feeCents: 45_000,
    },
  },
  {
    weekday: 0,
    intervalWeeks: 4,
    playerPayCents: 15_000,
    fields: {
      title: 'Pier 17 brunch',
      venueId: 'pier-17',
      setStart: '11:00',
      setEnd: '14:00',
      feeCents: 55_000,
    },
  },
  {
    weekday: 6,
    intervalWeeks: 8,
    offsetWeeks: 1,
    playerPayCents: 45_000,
    fields: {
      venueId: WEDDING_VENUE_ID,
      setStart: '18:00',
      setEnd: '22:00',
      feeCents: 280_000,
    },
  },
];

export function listBandShows(today: IsoDate): BandShow[] {
  return BOOKINGS.flatMap(({ fields, playerPayCents, ...recurrence }) =>
    listRecurringDates(today, recurrence).map((date, index) => {
      const isWedding = fields.venueId === WEDDING_VENUE_ID;
      const title = isWedding
        ? `${COUPLE_NAMES[index % COUPLE_NAMES.length]} wedding`
        : (fields.title ?? '');
      return {
        id: `${fields.venueId}-${date}`,
        date,
        fields: { ...fields, title, date },
        playerPayCents,
      };
    }),
  );
}

/** Returns the first show at `venueId` after today. */
export function findNextShow(
  { today }: SeedContext,
  venueId: string,
): BandShow {
  const show = listBandShows(today).find(
    ({ date, fields }) => date > today && fields.venueId === venueId,
  );
  if (!show) {
    throw new Error(`No seeded show at venueId ${venueId} follows ${today}`);
  }
  return show;
}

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
    ...DIRECTORY,
    ...shows.map(({ id, fields }) =>
      buildUpsert('show', id, { ...fields, timeZone }),
    ),
    ...shows.flatMap((show, index) => buildShowIncome(show, index, today)),
  ]);
  await seedSidePlayer(context, 'bassist', 'bass', 45);
  await seedSidePlayer(context, 'drummer', 'drums', 8);
}
