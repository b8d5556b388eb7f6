import { hashText } from '../common/hashText';
import type { MoneyEntryFields } from '../money/moneyEntry';

/**
 * Returns a function that derives the id of each entry of one file, in order. Equal rows are
 * numbered, so they stay separate, and the same file gives the same ids on every device.
 */
export function createEntryIdGenerator(
  userId: string,
): (fields: MoneyEntryFields) => string {
  const occurrenceCounts = new Map<string, number>();
  return ({ date, kind, amountCents, note, venueName }) => {
    const textHash = hashText(note + (venueName ?? '')).toString(36);
    const digest = `${date}.${kind}.${amountCents}.${textHash}`;
    const occurrence = (occurrenceCounts.get(digest) ?? 0) + 1;
    occurrenceCounts.set(digest, occurrence);
    return `import:${userId}:${digest}:${occurrence}`;
  };
}
