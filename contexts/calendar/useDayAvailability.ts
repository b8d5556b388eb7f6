// SKELETON
import type { Availability } from '../../model/calendar/availability';
import type { IsoDate } from '../../model/common/isoDate';

/** Returns the state of each connection on `date`, by user id. It is empty while loading and offline. */
export function useDayAvailability(
  _date: IsoDate | null,
): ReadonlyMap<string, Availability['state']> {
  return new Map();
}
