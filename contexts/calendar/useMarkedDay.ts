import { getAvailabilityId } from '../../model/calendar/availability';
import {
  buildAvailabilityChange,
  type DayState,
} from '../../model/calendar/calendarDays';
import type { IsoDate } from '../../model/common/isoDate';
import { useAccount, useRecord } from '../AccountContext';
import { useSaveChanges } from '../useSaveChanges';

interface MarkedDay {
  /** The state that the user chose, whatever shows the day has. */
  markedState: DayState;
  markDay(state: DayState): void;
}

export function useMarkedDay(date: IsoDate): MarkedDay {
  const { userId } = useAccount();
  const saveChanges = useSaveChanges();
  const markedState =
    useRecord('availability', getAvailabilityId(userId, date))?.state ??
    'unset';

  const markDay = (state: DayState): void => {
    if (state !== markedState) {
      saveChanges([buildAvailabilityChange(userId, date, state)]);
    }
  };
  return { markedState, markDay };
}
