import { hashText } from '../common/hashText';
import type { ItineraryItem } from '../shows/itineraryItem';
import { getShowName, type Show } from '../shows/show';
import { pickShowTimes, type ShowTimes } from '../shows/showTimes';
import { isUserPlaying } from '../shows/userShows';
import type { ScheduleTables } from './scheduleTables';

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
    ...pickShowTimes(show),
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
  return show &&
    show.status !== 'cancelled' &&
    isUserPlaying(tables.lineupMember, show, userId)
    ? buildEventSource(show, tables.itineraryItem.listByShow(showId))
    : undefined;
}

/** Returns a checksum that detects an edit without a time zone conversion. */
export function hashEventSource({ itinerary, ...show }: EventSource): number {
  const itemTexts = itinerary.map(item => `${item.time} ${item.label}`).sort();
  return hashText(JSON.stringify([Object.values(show), itemTexts]));
}
