import { useStore } from 'zustand';
import type { DeviceCalendar } from '../../model/calendar/calendarEvent';
import { UserFacingError } from '../../model/common/UserFacingError';
import {
  CALENDAR_DENIED_MESSAGE,
  type CalendarSync,
  type CalendarSyncState,
} from '../../stores/calendar/calendarSync';
import { useAccount } from '../AccountContext';
import { useServices } from '../AppContext';

interface CalendarSyncControls
  extends CalendarSyncState, Pick<CalendarSync, 'saveSettings' | 'exportShow'> {
  /** Asks for permission and returns the writable calendars. Throws on denial, or if there is none. */
  requestCalendars(): Promise<DeviceCalendar[]>;
}

export function useCalendarSync(): CalendarSyncControls {
  const { calendars } = useServices();
  const { stateStore, saveSettings, exportShow } = useAccount().calendarSync;

  const requestCalendars = async (): Promise<DeviceCalendar[]> => {
    if (!(await calendars.requestPermission())) {
      throw new UserFacingError(CALENDAR_DENIED_MESSAGE);
    }
    const writableCalendars = await calendars.listWritableCalendars();
    if (writableCalendars.length === 0) {
      throw new UserFacingError(
        'This phone has no calendar to add to. Add a Google or Apple account in your phone’s Settings.',
      );
    }
    return writableCalendars;
  };

  return {
    ...useStore(stateStore),
    saveSettings,
    exportShow,
    requestCalendars,
  };
}
