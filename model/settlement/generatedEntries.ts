import { sumAmounts } from '../money/amounts';
import type { MoneyEntry } from '../money/moneyEntry';
import type { Show } from '../shows/show';
import { isGeneratedEntryId } from './generatedIds';

/** A show's entries by id. The derivation edits its own copy. */
export type EntryMap = Map<string, MoneyEntry>;

type GeneratedEntryValues = Pick<
  MoneyEntry,
  | 'id'
  | 'ownerId'
  | 'kind'
  | 'amountCents'
  | 'date'
  | 'note'
  | 'isAwaitingPayment'
  | 'payeeName'
>;

/**
 * Returns whether the user edited or deleted a generated entry, which then stays as they left it.
 * A missing `entry` with a positive `bookedCents` was deleted.
 */
export function isEntryOverridden(
  entry: MoneyEntry | undefined,
  bookedCents: number,
): boolean {
  return entry ? !entry.isGenerated : bookedCents > 0;
}

/**
 * Returns whether a user's edit from `previous` to `next` overrides a generated entry.
 * A note, a category and "Not paid yet" do not: the derivation preserves them.
 */
export function isOverridingEdit(
  previous: MoneyEntry,
  next: MoneyEntry,
): boolean {
  return (
    next.amountCents !== previous.amountCents ||
    next.date !== previous.date ||
    next.kind !== previous.kind ||
    next.showId !== previous.showId ||
    (previous.isAwaitingPayment && !next.isAwaitingPayment)
  );
}

/** Returns the show income among `entries` that `userId` recorded, such as a deposit. */
export function listRecordedShowIncome(
  entries: Iterable<MoneyEntry>,
  userId: string,
): MoneyEntry[] {
  return [...entries].filter(
    entry =>
      entry.ownerId === userId &&
      entry.category === 'show' &&
      !isGeneratedEntryId(entry.id),
  );
}

export function sumRecordedShowIncome(
  entries: Iterable<MoneyEntry>,
  userId: string,
): number {
  return sumAmounts(listRecordedShowIncome(entries, userId));
}

/** Creates or updates the entry `values.id` in `entries`. An `amountCents` of 0 removes it. */
export function writeGeneratedEntry(
  entries: EntryMap,
  show: Show,
  values: GeneratedEntryValues,
): void {
  const { id, amountCents, date, isAwaitingPayment } = values;
  const existing = entries.get(id);
  if (amountCents === 0) {
    entries.delete(id);
  } else if (existing) {
    entries.set(id, { ...existing, amountCents, date, isAwaitingPayment });
  } else {
    entries.set(id, {
      ...values,
      updatedAt: show.updatedAt,
      category: values.kind === 'income' ? 'show' : 'band_pay',
      showId: show.id,
      venueId: values.ownerId === show.ownerId ? show.venueId : null,
      venueName: show.venueName,
      autoCategorized: true,
      travelType: null,
      miles: null,
      receiptId: null,
      importId: null,
      isGenerated: true,
    });
  }
}
