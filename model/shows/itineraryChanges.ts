import { addMinutesToClockTime } from '../common/clockTime';
import { getNextOrder } from '../common/ordering';
import { normalizeText } from '../common/textSearch';
import { buildUpsert, type Change } from '../sync/change';
import type { ItineraryItem, ItineraryItemFields } from './itineraryItem';
import type { Show } from './show';

const QUICK_ITEMS = [
  { label: 'Load-in', minutesBeforeSet: 120 },
  { label: 'Soundcheck', minutesBeforeSet: 60 },
  { label: 'Downbeat', minutesBeforeSet: 0 },
];

/** Removes case, spaces and hyphens, so "Sound check" equals "Soundcheck". */
function normalizeLabel(label: string): string {
  return normalizeText(label).replace(/[\s-]/g, '');
}

/** Returns the usual items that `items` lacks, timed from the start of the set. */
export function listQuickItems(
  show: Pick<Show, 'id' | 'setStart'>,
  items: readonly ItineraryItem[],
): ItineraryItemFields[] {
  const usedLabels = new Set(items.map(item => normalizeLabel(item.label)));
  return QUICK_ITEMS.filter(
    ({ label }) => !usedLabels.has(normalizeLabel(label)),
  ).map(({ label, minutesBeforeSet }) => ({
    showId: show.id,
    label,
    time: addMinutesToClockTime(show.setStart, -minutesBeforeSet),
    order: getNextOrder(items),
  }));
}

/**
 * Gives each of `reorderedItems` the time at its index in `sortedItems`, which keeps the list in
 * time order. Unmoved items are written too, because merging two partial reorders could lose a time.
 */
export function buildItineraryReorder(
  sortedItems: readonly ItineraryItem[],
  reorderedItems: readonly ItineraryItem[],
): Change[] {
  return reorderedItems.map((item, index) =>
    buildUpsert('itineraryItem', item.id, {
      time: sortedItems[index].time,
      order: index,
    }),
  );
}
