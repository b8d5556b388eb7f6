import { sumRecordedShowIncome } from '../settlement/generatedEntries';
import { getVenuePayEntryId } from '../settlement/generatedIds';
import type { Show } from '../shows/show';
import { findUserSlot } from '../shows/userShows';
import type { RecordTables } from '../sync/RecordTable';

/** Pay that a member expects straight from the venue. */
export interface VenuePay {
  /** The id of the entry that records its receipt. */
  entryId: string;
  /** The agreed pay less the show income already recorded, or null when no pay was agreed. */
  amountCents: number | null;
}

/** Returns the pay for `show` that `userId`, a confirmed `paidByVenue` member, has not recorded yet. */
export function findUnreceivedVenuePay(
  tables: Pick<RecordTables, 'lineupMember' | 'moneyEntry'>,
  show: Show,
  userId: string,
): VenuePay | undefined {
  const isPlayed = show.status === 'booked' || show.status === 'completed';
  // The owner's pay is the show's fee.
  if (!isPlayed || show.ownerId === userId) {
    return undefined;
  }
  const slot = findUserSlot(tables.lineupMember, show.id, userId);
  if (slot?.paymentRole !== 'paidByVenue' || slot.status !== 'confirmed') {
    return undefined;
  }
  const entryId = getVenuePayEntryId(slot.id);
  if (tables.moneyEntry.getById(entryId)) {
    return undefined;
  }
  if (slot.agreedPayCents === null) {
    return { entryId, amountCents: null };
  }
  const entries = tables.moneyEntry.listByShow(show.id);
  const amountCents =
    slot.agreedPayCents - sumRecordedShowIncome(entries, userId);
  return amountCents > 0 ? { entryId, amountCents } : undefined;
}
