import { groupItems } from '../common/collections';
import { compareStrings } from '../common/comparison';

export interface DeviceCalendar {
  id: string;
  title: string;
  /** The account that holds the calendar, such as `iCloud` or a Google address. */
  accountName: string;
}

export interface EventContent {
  title: string;
  location: string;
  notes: string;
  /** Epoch milliseconds. */
  startAt: number;
  endAt: number;
  timeZone: string;
}

/** An event in a device calendar. Its `id` differs on each device that has the calendar. */
export interface StoredEvent {
  id: string;
  notes: string;
}

const MARKER_PATTERN = /Gigtill ref: ([\w:.-]+)\/([\w:.-]+)\/\w+/;
const COPY_ID_LENGTH = 8;

/**
 * Returns the line in an event's notes by which every device of `userId` recognizes the event.
 * `randomId` tells apart the copies that two devices create before their calendars sync.
 */
export function buildEventMarker(
  userId: string,
  showId: string,
  randomId: string,
): string {
  return `Gigtill ref: ${userId}/${showId}/${randomId.slice(0, COPY_ID_LENGTH)}`;
}

export interface MarkedEvent {
  id: string;
  showId: string;
  marker: string;
}

/** Returns the events of `userId` by show id. Copies are in the same order on every device. */
export function groupMarkedEvents(
  events: readonly StoredEvent[],
  userId: string,
): Map<string, MarkedEvent[]> {
  // An event that the user made recurring is listed once per occurrence, under one id.
  const eventsById = new Map<string, MarkedEvent>();
  for (const { id, notes } of events) {
    const match = MARKER_PATTERN.exec(notes);
    if (match?.[1] === userId) {
      eventsById.set(id, { id, marker: match[0], showId: match[2] });
    }
  }
  const sortedEvents = [...eventsById.values()].sort((left, right) =>
    compareStrings(left.marker, right.marker),
  );
  return groupItems(sortedEvents, event => event.showId);
}
