import type { IsoDate } from '../model/common/isoDate';
import { getZonedClockTime, getZonedIsoDate } from '../model/common/zonedTime';
import { formatClockTime } from './dates';
import { formatShowDate } from './shows';

/** Returns `8:05 PM` for the ISO 8601 instant `sentAt`, after its date unless that is `today`. */
export function formatMessageTime(
  sentAt: string,
  today: IsoDate,
  timeZone: string,
): string {
  const instant = Date.parse(sentAt);
  const date = getZonedIsoDate(instant, timeZone);
  const time = formatClockTime(getZonedClockTime(instant, timeZone));
  return date === today ? time : `${formatShowDate(date, today)}, ${time}`;
}
