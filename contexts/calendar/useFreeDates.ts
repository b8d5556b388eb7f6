import { useCallback } from 'react';
import type { CalendarDays } from '../../model/calendar/calendarDays';
import { fetchMonthAvailability } from '../../services/api/availabilityApi';
import { useAccount } from '../AccountContext';
import { useServerQuery, type ServerQuery } from '../useServerQuery';

/** Loads the available and busy days of the connection `userId` in `month` (`YYYY-MM`). */
export function useFreeDates(
  userId: string,
  month: string,
): ServerQuery<CalendarDays> {
  const { api } = useAccount();
  const loadDays = useCallback(async (): Promise<CalendarDays> => {
    const days = await fetchMonthAvailability(api, userId, month);
    return new Map(
      days.map(({ date, state }) => [date, { state, showCount: 0 }]),
    );
  }, [api, userId, month]);
  return useServerQuery(loadDays);
}
