import zipcodes, { type ZipCode } from 'zipcodes';
import type { Area } from '../../model/account/user';
import { groupItems } from '../../model/common/collections';
import {
  getDistanceKm,
  roundHomeCoordinate,
  type Coordinates,
} from '../../model/common/coordinates';
import { normalizeText } from '../../model/common/textSearch';

const MAX_RESULT_COUNT = 6;
const MAX_NEAREST_DISTANCE_KM = 150;
const POSITION_TOLERANCE_KM = 1;
const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['nyc', 'new york'],
]);

interface Town {
  area: Area;
  /** The town's name alone, with its state's code, and with its state's name. */
  spellings: string[];
}

function normalizeName(name: string): string {
  const [firstWord = '', ...otherWords] =
    normalizeText(name).match(/[a-z]+/g) ?? [];
  return [ABBREVIATIONS.get(firstWord) ?? firstWord, ...otherWords]
    .join(' ')
    .replace(/^new york city/, 'new york');
}

function getAreaName({ city, state }: ZipCode): string {
  return `${city}, ${state}`;
}

function buildArea(name: string, lat: number, lng: number): Area {
  return { name, lat: roundHomeCoordinate(lat), lng: roundHomeCoordinate(lng) };
}

function getMedian(values: number[]): number {
  return values.sort((left, right) => left - right)[
    Math.floor(values.length / 2)
  ];
}

function buildTown(townZipCodes: ZipCode[]): Town {
  const [{ city, state }] = townZipCodes;
  const stateNames: Record<string, string | undefined> = zipcodes.states.abbr;
  return {
    area: buildArea(
      getAreaName(townZipCodes[0]),
      getMedian(townZipCodes.map(zipCode => zipCode.latitude)),
      getMedian(townZipCodes.map(zipCode => zipCode.longitude)),
    ),
    spellings: ['', state, stateNames[state] ?? ''].map(suffix =>
      normalizeName(`${city} ${suffix}`),
    ),
  };
}

// Overseas military post offices are not towns, and some other codes have no position.
const MILITARY_STATE_CODES = ['AA', 'AE', 'AP'];
const US_ZIP_CODES = Object.values(zipcodes.codes).filter(
  zipCode =>
    zipCode.country === 'US' &&
    !MILITARY_STATE_CODES.includes(zipCode.state) &&
    zipCode.latitude &&
    zipCode.longitude,
);

let townsLargestFirst: Town[] | undefined;

/** A town's number of ZIP codes stands for its size. */
function listTowns(): Town[] {
  townsLargestFirst ??= [...groupItems(US_ZIP_CODES, getAreaName).values()]
    .sort((left, right) => right.length - left.length)
    .map(buildTown);
  return townsLargestFirst;
}

/** Returns the areas that `query` can mean: a ZIP code, or a town with an optional state. */
export function searchAreas(query: string): Area[] {
  const zip = /\b\d{5}(?=\d{4}\b|\b)/.exec(query)?.[0];
  if (zip) {
    return US_ZIP_CODES.filter(zipCode => zipCode.zip === zip).map(zipCode =>
      buildArea(getAreaName(zipCode), zipCode.latitude, zipCode.longitude),
    );
  }
  const name = normalizeName(query);
  if (name === '') {
    return [];
  }
  const prefixMatches = listTowns().filter(town =>
    town.spellings.some(spelling => spelling.startsWith(name)),
  );
  const exactMatches = prefixMatches.filter(town =>
    town.spellings.includes(name),
  );
  return (exactMatches.length > 0 ? exactMatches : prefixMatches)
    .slice(0, MAX_RESULT_COUNT)
    .map(town => town.area);
}

/**
 * Returns `position` named after the nearest US town, or null if none is within 150 km. Of towns
 * about equally near it takes the largest, because some downtown ZIP codes bear a company's name.
 */
export function findNearestArea(position: Coordinates): Area | null {
  const distancesKm = US_ZIP_CODES.map(({ latitude, longitude }) =>
    getDistanceKm(position, { lat: latitude, lng: longitude }),
  );
  const nearestDistanceKm = distancesKm.reduce((left, right) =>
    Math.min(left, right),
  );
  if (nearestDistanceKm > MAX_NEAREST_DISTANCE_KM) {
    return null;
  }
  const nearestNames = US_ZIP_CODES.filter(
    (_zipCode, index) =>
      distancesKm[index] <= nearestDistanceKm + POSITION_TOLERANCE_KM,
  ).map(getAreaName);
  const [largestTown] = listTowns().filter(town =>
    nearestNames.includes(town.area.name),
  );
  return buildArea(largestTown.area.name, position.lat, position.lng);
}
