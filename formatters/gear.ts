import type { IsoDate } from '../model/common/isoDate';
import { getZonedClockTime, getZonedIsoDate } from '../model/common/zonedTime';
import type { GearPost } from '../model/gear/gearPost';
import { formatClockTime, formatShortDate } from './dates';

/** Returns `By 7:00 PM today`, `By 7:00 PM Jan 9`, `Resolved` or `Expired`. */
export function describeGearDeadline(
  { status, neededBy }: GearPost,
  today: IsoDate,
  timeZone: string,
): string {
  if (status !== 'open') {
    return status === 'resolved' ? 'Resolved' : 'Expired';
  }
  const instant = Date.parse(neededBy);
  const date = getZonedIsoDate(instant, timeZone);
  const timeText = formatClockTime(getZonedClockTime(instant, timeZone));
  return `By ${timeText} ${date === today ? 'today' : formatShortDate(date)}`;
}
