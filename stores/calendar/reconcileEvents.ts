import {
  buildEventMarker,
  groupMarkedEvents,
  type MarkedEvent,
} from '../../model/calendar/calendarEvent';
import {
  findEventSource,
  hashEventSource,
  type EventSource,
} from '../../model/calendar/eventSource';
import type { ScheduleFormatter } from '../../model/calendar/ScheduleFormatter';
import { listDistinct } from '../../model/common/collections';
import { DAY_MS } from '../../model/common/isoDate';
import type { Calendars } from '../../services/device/Calendars';
import { generateId } from '../../services/generateId';
import type { RecordStore } from '../recordStore';

// iOS searches at most four years of events.
const SEARCH_PAST_MS = 90 * DAY_MS;
const SEARCH_FUTURE_MS = 3 * 365 * DAY_MS;

/** This device's record of a show's event. */
export interface EventLink {
  calendarId: string;
  eventId: string;
  /** The `hashEventSource` of the latest write. */
  sourceHash: number;
}

interface ReconcileContext {
  calendars: Calendars;
  scheduleFormatter: ScheduleFormatter;
  calendarId: string;
  userId: string;
  recordStore: RecordStore;
  /** By show id. It is updated after each write, so a failure keeps the progress before it. */
  links: Map<string, EventLink>;
  /** A show whose event is written even if the show is unchanged. */
  exportedShowId?: string;
}

async function deleteEvents(
  calendars: Calendars,
  eventIds: readonly string[],
): Promise<void> {
  for (const eventId of listDistinct(eventIds)) {
    await calendars.deleteEvent(eventId);
  }
}

/** Finds an event that the search missed: it is out of range, in a hidden calendar, or lost its marker. */
async function findLinkedEventId(
  calendars: Calendars,
  link: EventLink | undefined,
): Promise<string | null> {
  return link && (await calendars.hasEvent(link.eventId)) ? link.eventId : null;
}

async function writeShowEvent(
  {
    calendars,
    scheduleFormatter,
    calendarId,
    userId,
    links,
    exportedShowId,
  }: ReconcileContext,
  showId: string,
  source: EventSource,
  event: MarkedEvent | undefined,
): Promise<void> {
  const link = links.get(showId);
  const sourceHash = hashEventSource(source);
  const isCurrent =
    link?.calendarId === calendarId &&
    link.sourceHash === sourceHash &&
    (event === undefined || event.id === link.eventId);
  if (isCurrent && showId !== exportedShowId) {
    return;
  }
  // The library cannot move an event to another calendar.
  if (link && link.calendarId !== calendarId && link.eventId !== event?.id) {
    await calendars.deleteEvent(link.eventId);
  }
  const marker =
    event?.marker ?? buildEventMarker(userId, showId, generateId());
  const eventId = await calendars.saveEvent(
    calendarId,
    event?.id ?? (await findLinkedEventId(calendars, link)),
    scheduleFormatter.buildEventContent(source, marker),
  );
  links.set(showId, { calendarId, eventId, sourceHash });
}

/**
 * Gives one current event to each show that is exported, is linked, is in `addedShowIds`, or already has an event.
 *
 * The calendar can be newer than this device's records, because another device writes to it too.
 * So a linked event is written only after its show changed here, and an unlinked show's event is never deleted.
 */
export async function reconcileEvents(
  context: ReconcileContext,
  addedShowIds: readonly string[],
  now: number,
): Promise<void> {
  const { calendars, calendarId, userId, recordStore, links } = context;
  const eventsByShowId = groupMarkedEvents(
    await calendars.listEvents(
      calendarId,
      now - SEARCH_PAST_MS,
      now + SEARCH_FUTURE_MS,
    ),
    userId,
  );
  const showIds = listDistinct([
    context.exportedShowId,
    ...addedShowIds,
    ...links.keys(),
    ...eventsByShowId.keys(),
  ]);

  for (const showId of showIds) {
    const { tables, hasDownloaded } = recordStore.getState();
    if (!hasDownloaded) {
      return;
    }
    const source = findEventSource(tables, userId, showId);
    const events = eventsByShowId.get(showId) ?? [];
    const eventIds = events.map(event => event.id);
    const link = links.get(showId);
    if (source) {
      await writeShowEvent(context, showId, source, events[0]);
      await deleteEvents(calendars, eventIds.slice(1));
    } else if (link) {
      await deleteEvents(calendars, [link.eventId, ...eventIds]);
      links.delete(showId);
    }
  }
}
