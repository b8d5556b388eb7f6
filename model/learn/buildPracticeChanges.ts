import { addDaysToIsoDate } from '../common/isoDate';
import { getZonedIsoDate } from '../common/zonedTime';
import { getLineupMemberId } from '../lineup/lineupMember';
import { buildUpsert, type Change } from '../sync/change';

const NASHVILLE = {
  areaName: 'Nashville, TN',
  homeLat: 36.16,
  homeLng: -86.78,
};

const DIRECTORY_CHANGES = [
  buildUpsert('contact', 'booker', { name: 'Jo Park', role: 'Booker' }),
  buildUpsert('contact', 'bassist', {
    name: 'Sam Rivera',
    role: 'Bass',
    phone: '(615) 555-0142',
  }),
  buildUpsert('venue', 'bar', { name: 'The Lantern', contactId: 'booker' }),
  buildUpsert('venue', 'cafe', { name: 'Corner Café' }),
];

const SONG_CHANGES = [
  { title: 'St. James Infirmary', key: 'Dm', bpm: 76, lengthSec: 290 },
  { title: 'Wayfaring Stranger', key: 'Am', bpm: 84, lengthSec: 245 },
  { title: 'Midnight Special', key: 'G', bpm: 126, lengthSec: 215 },
].map((fields, index) => buildUpsert('song', `song-${index}`, fields));

/** Spread over a year, so that the Tax screen has income on any date. */
const PAST_SHOW_DAY_OFFSETS = [-2, -60, -150, -240, -330];

interface PracticeOptions {
  userId: string;
  userName: string;
  now: number;
  timeZone: string;
}

/** Returns the sample records that the steps of the walkthroughs refer to by name. */
export function buildPracticeChanges({
  userId,
  userName,
  now,
  timeZone,
}: PracticeOptions): Change[] {
  const today = getZonedIsoDate(now, timeZone);
  const buildShow = (showId: string, dayOffset: number): Change =>
    buildUpsert('show', showId, {
      venueId: 'bar',
      date: addDaysToIsoDate(today, dayOffset),
      setStart: '20:00',
      setEnd: '21:00',
      timeZone,
      feeCents: 60_000,
    });

  return [
    buildUpsert('user', userId, { name: userName, ...NASHVILLE }),
    ...DIRECTORY_CHANGES,
    ...SONG_CHANGES,
    ...PAST_SHOW_DAY_OFFSETS.map(offset => buildShow(`past${offset}`, offset)),
    // More than a week ahead, so that a show added by weekday never conflicts with it.
    buildShow('upcoming', 10),
    buildUpsert('lineupMember', getLineupMemberId('upcoming', 'drummer'), {
      showId: 'upcoming',
      name: 'Lee Chen',
      instrument: 'drums',
      paymentRole: 'unpaid',
      status: 'confirmed',
    }),
  ];
}
