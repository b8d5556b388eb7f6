import type { IsoDate } from '../../model/common/isoDate';
import type { ShowFields } from '../../model/shows/show';
import { listRecurringDates, type Recurrence } from './recurrence';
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

export const WEDDING_VENUE_ID = 'cedar-hall';
const COUPLE_NAMES = [
  'Okafor',
  'Nguyen',
  'Brandt',
  'Sullivan',
  'Haddad',
  'Kowalski',
  'Alvarez',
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
