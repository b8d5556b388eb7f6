import { useCallback } from 'react';
import type { AvailabilityState } from '../../model/calendar/availability';
import type { IsoDate } from '../../model/common/isoDate';
import { fetchConnectionAvailability } from '../../services/api/availabilityApi';
import { useAccount } from '../AccountContext';
import { useServerQuery } from '../useServerQuery';

const NO_STATES = new Map<string, AvailabilityState>();

/**
 * Returns the state of each connection on `date`, by user id. A connection whose day is unset
 * has no entry. The map is empty while loading and offline.
 */
export function useDayAvailability(
  date: IsoDate | null,
): ReadonlyMap<string, AvailabilityState> {
  const { api } = useAccount();
  const loadStates = useCallback(async () => {
    const days = date ? await fetchConnectionAvailability(api, date) : [];
    return new Map(days.map(day => [day.userId, day.state]));
  }, [api, date]);
  const query = useServerQuery(loadStates);
  return query.status === 'loaded' ? query.data : NO_STATES;
}
