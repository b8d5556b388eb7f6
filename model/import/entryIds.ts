import type { MoneyEntryFields } from '../money/moneyEntry';

const HASH_MULTIPLIER = 65_599;
// The largest prime below 2^32, which keeps every product below 2^53.
const HASH_MODULUS = 4_294_967_291;

function hashText(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * HASH_MULTIPLIER + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash.toString(36);
}

/**
 * Returns a function that derives the id of each entry of one file, in order. Equal rows are
 * numbered, so they stay separate, and the same file gives the same ids on every device.
 */
export function createEntryIdGenerator(
  userId: string,
): (fields: MoneyEntryFields) => string {
  const occurrenceCounts = new Map<string, number>();
  return ({ date, kind, amountCents, note, venueName }) => {
    const digest = `${date}.${kind}.${amountCents}.${hashText(note + (venueName ?? ''))}`;
    const occurrence = (occurrenceCounts.get(digest) ?? 0) + 1;
    occurrenceCounts.set(digest, occurrence);
    return `import:${userId}:${digest}:${occurrence}`;
  };
}
