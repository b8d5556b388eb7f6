import type { IsoDate } from '../../common/isoDate';

// A Friday the 13th can be 14 months away, and a Friday the 31st 20.
const MAX_OFFSET = 20;

/** Returns the first date on or after `today` that `getDate` gives for the offsets 0, 1, 2 and so on. */
export function findNextOccurrence(
  today: IsoDate,
  getDate: (offset: number) => IsoDate | undefined,
): IsoDate | undefined {
  for (let offset = 0; offset <= MAX_OFFSET; offset++) {
    const date = getDate(offset);
    if (date && date >= today) {
      return date;
    }
  }
  return undefined;
}
