import type { Venue } from '../directory/venue';
import { sortEntriesLatestFirst } from '../money/entryFilter';
import type { MoneyEntryFields } from '../money/moneyEntry';
import { buildUpsert, type Change } from '../sync/change';
import type { RecordTables } from '../sync/RecordTable';

export type RoundTripTables = Pick<
  RecordTables,
  'show' | 'venue' | 'moneyEntry'
>;

/** The show's venue takes precedence over `venueId`, as it does in a saved entry. */
export type Destination = Pick<MoneyEntryFields, 'showId' | 'venueId'>;

function findOwnVenue(
  tables: RoundTripTables,
  { showId, venueId }: Destination,
): Venue | undefined {
  const show = tables.show.getById(showId);
  return tables.venue.getById(show?.venueName ? show.venueId : venueId);
}

/**
 * Returns the remembered round trip to `destination`, or null. A side player does not have the
 * leader's venue record, so their latest mileage entry with the same venue name supplies it.
 */
export function findRoundTripMiles(
  tables: RoundTripTables,
  destination: Destination,
): number | null {
  const venue = findOwnVenue(tables, destination);
  if (venue) {
    return venue.roundTripMiles;
  }
  const venueName = tables.show.getById(destination.showId)?.venueName;
  if (!venueName) {
    return null;
  }
  const entries = tables.moneyEntry
    .listAll()
    .filter(entry => entry.miles !== null && entry.venueName === venueName);
  return sortEntriesLatestFirst(entries)[0]?.miles ?? null;
}

/** Returns the change that remembers `miles` for `destination`, if the user owns its venue. */
export function buildRoundTripChanges(
  tables: RoundTripTables,
  destination: Destination,
  miles: number,
): Change[] {
  const venue = findOwnVenue(tables, destination);
  return venue && venue.roundTripMiles !== miles
    ? [buildUpsert('venue', venue.id, { roundTripMiles: miles })]
    : [];
}
