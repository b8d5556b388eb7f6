import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceCalendar } from '../../model/calendar/calendarEvent';
import { listUpcomingCommitments } from '../../model/calendar/listUpcomingCommitments';
import { isDeepEqual } from '../../model/common/comparison';
import {
  getUserMessage,
  UserFacingError,
} from '../../model/common/UserFacingError';
import type { StoreServices } from '../../services/Services';
import { readJson, writeJson } from '../../services/storage/jsonStorage';
import type { AccountResource } from '../accountConnection';
import { reconcileEvents, type EventLink } from './reconcileEvents';
import { watchSchedule, type LocalAccount } from './watchSchedule';

const SETTINGS_KEY = 'calendarSettings';
const LINKS_KEY = 'calendarEventLinks';

export const CALENDAR_DENIED_MESSAGE =
  'Calendar access is off. Allow full access for Gigtill in your phone’s Settings.';

interface CalendarSettings {
  /** The calendar that receives events. With null, existing events are left as they are. */
  calendar: DeviceCalendar | null;
  isSyncingAll: boolean;
}

const DEFAULT_SETTINGS: CalendarSettings = {
  calendar: null,
  isSyncingAll: false,
};

export interface CalendarSyncState {
  settings: CalendarSettings;
  /** Why the latest update failed, or null. */
  errorMessage: string | null;
}

export interface CalendarSync extends AccountResource {
  stateStore: StoreApi<CalendarSyncState>;
  /** Saves and applies `changes`. Choosing another calendar moves the events there. */
  saveSettings(changes: Partial<CalendarSettings>): Promise<void>;
  /** Writes the event of one show to the chosen calendar, and keeps it current from then on. */
  exportShow(showId: string): Promise<void>;
  /** Resolves once the events match the shows, or `errorMessage` says why not. */
  requestUpdate(): Promise<void>;
}

/** Keeps the account's shows in a device calendar. Its settings and event ids stay on this device. */
export function startCalendarSync(
  {
    calendars,
    clock,
    isForeground,
    scheduleFormatter,
  }: Pick<
    StoreServices,
    'calendars' | 'clock' | 'isForeground' | 'scheduleFormatter'
  >,
  { userId, storage, recordStore }: LocalAccount,
): CalendarSync {
  const stateStore = createStore<CalendarSyncState>(() => ({
    settings: DEFAULT_SETTINGS,
    errorMessage: null,
  }));

  const loadSettings = async (): Promise<CalendarSettings> => {
    const settings =
      (await readJson<CalendarSettings>(storage, SETTINGS_KEY)) ??
      DEFAULT_SETTINGS;
    stateStore.setState({ settings });
    return settings;
  };

  /** Stores the changes that `editLinks` makes, even if it then fails. */
  const updateLinks = async (
    editLinks: (links: Map<string, EventLink>) => Promise<void>,
  ): Promise<void> => {
    const entries =
      (await readJson<[string, EventLink][]>(storage, LINKS_KEY)) ?? [];
    const links = new Map(entries);
    try {
      await editLinks(links);
    } finally {
      if (!isDeepEqual(entries, [...links])) {
        await writeJson(storage, LINKS_KEY, [...links]);
      }
    }
  };

  const assertWritable = async ({
    id,
    title,
  }: DeviceCalendar): Promise<void> => {
    if (!(await calendars.hasPermission())) {
      throw new UserFacingError(CALENDAR_DENIED_MESSAGE);
    }
    // Given an unknown calendar id, both platforms would write to the default calendar.
    const writableCalendars = await calendars.listWritableCalendars();
    if (!writableCalendars.some(calendar => calendar.id === id)) {
      throw new UserFacingError(
        `“${title}” is no longer on this phone. Choose another calendar.`,
      );
    }
  };

  const updateEvents = async (exportedShowId?: string): Promise<void> => {
    const { calendar, isSyncingAll } = await loadSettings();
    if (calendar) {
      await assertWritable(calendar);
      const now = clock.getNow();
      const addedShows = isSyncingAll
        ? listUpcomingCommitments(recordStore.getState().tables, userId, now)
        : [];
      await updateLinks(links =>
        reconcileEvents(
          {
            calendars,
            scheduleFormatter,
            calendarId: calendar.id,
            userId,
            recordStore,
            links,
            exportedShowId,
          },
          addedShows.map(show => show.id),
          now,
        ),
      );
    }
    stateStore.setState({ errorMessage: null });
  };

  const { enqueueTask, requestUpdate, close } = watchSchedule({
    recordStore,
    isForeground,
    runUpdate: updateEvents,
    onError: error =>
      stateStore.setState({ errorMessage: getUserMessage(error) }),
  });

  return {
    stateStore,
    requestUpdate,
    close,
    async saveSettings(changes) {
      await enqueueTask(async () =>
        writeJson(storage, SETTINGS_KEY, {
          ...(await loadSettings()),
          ...changes,
        }),
      );
      await requestUpdate();
    },
    exportShow: showId => enqueueTask(() => updateEvents(showId)),
    // The events belong to the user's calendar. The links hold only ids, which the next sign-in needs.
    clearSyncedData: async () => undefined,
  };
}
