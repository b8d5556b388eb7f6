import { compareStrings } from './comparison';

interface OrderedRecord {
  id: string;
  order: number;
}

/** Compares by `order`. Two devices can assign the same value, so `id` breaks the tie. */
export function compareByOrder(
  left: OrderedRecord,
  right: OrderedRecord,
): number {
  return left.order - right.order || compareStrings(left.id, right.id);
}

/** Returns an `order` that sorts after all of `records`. */
export function getNextOrder(records: readonly OrderedRecord[]): number {
  return records.reduce((next, { order }) => Math.max(next, order + 1), 0);
}
