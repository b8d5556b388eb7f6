import type { ItineraryItem } from '../shows/itineraryItem';
import { getShowName, type Show } from '../shows/show';
import type { ShowTimes } from '../shows/showTimes';
import { findUserSlot } from '../shows/userShows';
import type { ScheduleTables } from './scheduleTables';

const HASH_MULTIPLIER = 65_599;
const HASH_MODULUS = 2 ** 31 - 1;

/** All that an event may say of a show. Calendars get shared, so it has no money, client or notes. */
export interface EventSource
  extends ShowTimes, Pick<Show, 'venueName' | 'venueAddress'> {
  name: string;
  isDraft: boolean;
  itinerary: readonly ItineraryItem[];
}

export function buildEventSource(
  show: Show,
  itinerary: readonly ItineraryItem[],
): EventSource {
  return {
    name: getShowName(show),
    isDraft: show.status === 'draft',
    venueName: show.venueName,
    venueAddress: show.venueAddress,
    date: show.date,
    setStart: show.setStart,
    setEnd: show.setEnd,
    timeZone: show.timeZone,
    itinerary,
  };
}

/** Returns undefined if the show `showId` is deleted or cancelled, or `userId` does not play it. */
export function findEventSource(
  tables: ScheduleTables,
  userId: string,
  showId: string,
): EventSource | undefined {
  const show = tables.show.getById(showId);
  const isPlaying =
    show?.ownerId === userId ||
    findUserSlot(tables.lineupMember, showId, userId)?.status === 'confirmed';
  return show && show.status !== 'cancelled' && isPlaying
    ? buildEventSource(show, tables.itineraryItem.listByShow(showId))
    : undefined;
}

/** Returns a checksum that detects an edit without a time zone conversion. */
export function hashEventSource({ itinerary, ...show }: EventSource): number {
  const itemTexts = itinerary.map(item => `${item.time} ${item.label}`).sort();
  const json = JSON.stringify([Object.values(show), itemTexts]);
  let hash = 0;
  for (let index = 0; index < json.length; index++) {
    hash = (hash * HASH_MULTIPLIER + json.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash;
}
