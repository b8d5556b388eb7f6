import { addDaysToIsoDate } from '../../model/common/isoDate';
import { listQuickItems } from '../../model/shows/itineraryChanges';
import { buildSetlistAdditions } from '../../model/songs/setlistChanges';
import { buildUpsert, type Change } from '../../model/sync/change';
import { listBandShows, type BandShow } from './bandShows';
import type { SeedContext } from './SeedContext';

const RECENT_DAY_COUNT = 45;
const PLANNED_DAY_COUNT = 21;
const SETLIST_SONG_COUNT = 20;

/** Public-domain and invented titles. */
const SONGS: [
  title: string,
  key: string,
  bpm: number,
  lengthSec: number | null,
][] = [
  ['St. Louis Blues', 'G', 112, 410],
  ['After You’ve Gone', 'B♭', 200, 335],
  ['St. James Infirmary', 'Dm', 76, 440],
  ['Marigold Avenue', 'E♭', 96, 375],
  ['Avalon', 'F', 220, 310],
  ['Careless Love', 'F', 88, 395],
  ['Wade in the Water', 'Em', 104, 460],
  ['Some of These Days', 'G', 168, 320],
  ['Last Bus to Franklin', 'A', 132, 350],
  ['Shenandoah', 'D', 60, 365],
  ['Ja-Da', 'F', 126, 290],
  ['Wayfaring Stranger', 'Am', 72, 425],
  ['Indiana', 'A♭', 208, 345],
  ['Porch Light Waltz', 'C', 90, 330],
  ['Bill Bailey', 'F', 184, 315],
  ['Deep River', 'E♭', 58, 385],
  ['Foundry Street Shuffle', 'B♭', 124, 450],
  ['Frankie and Johnny', 'C', 138, 360],
  ['Limehouse Blues', 'A♭', 232, 305],
  ['Down by the Riverside', 'G', 176, 400],
  ['Whispering', 'E♭', 152, 325],
  ['Second Cup of Coffee', 'Gm', 100, 370],
  ['When the Saints Go Marching In', 'F', 192, 480],
  ['Cumberland Rain', 'F♯m', 84, null],
];

function getSongId(index: number): string {
  return `song-${index % SONGS.length}`;
}

function buildShowPlan({ id, fields }: BandShow, showIndex: number): Change[] {
  const items = listQuickItems({ id, setStart: fields.setStart! }, []);
  const songIds = Array.from({ length: SETLIST_SONG_COUNT }, (_, index) =>
    getSongId((showIndex % 5) + index),
  );
  return [
    ...items.map((item, index) =>
      buildUpsert('itineraryItem', `item-${id}-${index}`, item),
    ),
    ...buildSetlistAdditions(id, [], songIds),
  ];
}

export async function seedSetlists({
  today,
  pushChanges,
}: SeedContext): Promise<void> {
  const shows = listBandShows(today).filter(
    ({ date }) =>
      date >= addDaysToIsoDate(today, -RECENT_DAY_COUNT) &&
      date <= addDaysToIsoDate(today, PLANNED_DAY_COUNT),
  );
  await pushChanges('leader', [
    ...SONGS.map(([title, key, bpm, lengthSec], index) =>
      buildUpsert('song', getSongId(index), { title, key, bpm, lengthSec }),
    ),
    ...shows.flatMap(buildShowPlan),
  ]);
}
