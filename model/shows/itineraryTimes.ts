import {
  countMinutesUntil,
  DAY_MINUTES,
  getMinuteOfDay,
  type ClockTime,
} from '../common/clockTime';
import { addDaysToIsoDate } from '../common/isoDate';
import { compareByOrder } from '../common/ordering';
import { getZonedInstant } from '../common/zonedTime';
import type { ItineraryItem } from './itineraryItem';
import { getSetStartInstant, type ShowTimes } from './showTimes';

type SetTimes = Pick<ShowTimes, 'setStart' | 'setEnd'>;

const DEFAULT_WINDOW_END: ClockTime = '04:59';
const MIN_MINUTES_BEFORE_SET = 6 * 60;
const MIN_MINUTES_AFTER_SET = 4 * 60;

/**
 * Returns where the itinerary's 24-hour window ends, in minutes after `setStart`. Items have no
 * date, so the window decides their day. It runs from 05:00 to 04:59, and shifts when a very
 * early or very late set needs time before or after it.
 */
function getWindowEndOffset({ setStart, setEnd }: SetTimes): number {
  const setMinutes = countMinutesUntil(setStart, setEnd ?? setStart);
  const defaultOffset = Math.min(
    countMinutesUntil(setStart, DEFAULT_WINDOW_END),
    DAY_MINUTES - MIN_MINUTES_BEFORE_SET - 1,
  );
  return Math.max(defaultOffset, setMinutes + MIN_MINUTES_AFTER_SET);
}

/** Returns the minutes from the set's start to `time`, negative when `time` precedes it. */
function getItemOffset(show: SetTimes, time: ClockTime): number {
  const offset = countMinutesUntil(show.setStart, time);
  return offset > getWindowEndOffset(show) ? offset - DAY_MINUTES : offset;
}

/** Sorts `items` by time, with those after midnight following the evening's, then by `order`. */
export function sortItineraryItems(
  show: SetTimes,
  items: readonly ItineraryItem[],
): ItineraryItem[] {
  return [...items].sort(
    (left, right) =>
      getItemOffset(show, left.time) - getItemOffset(show, right.time) ||
      compareByOrder(left, right),
  );
}

/** Returns the instant of the earliest of `items`, or of the set's start if none precedes it. */
export function getFirstCallInstant(
  show: ShowTimes,
  items: readonly ItineraryItem[],
): number {
  const [firstItem] = sortItineraryItems(show, items);
  const offset = firstItem ? getItemOffset(show, firstItem.time) : 0;
  if (offset >= 0) {
    return getSetStartInstant(show);
  }
  const isPreviousDate = getMinuteOfDay(show.setStart) + offset < 0;
  const date = isPreviousDate ? addDaysToIsoDate(show.date, -1) : show.date;
  return getZonedInstant(date, firstItem.time, show.timeZone);
}
