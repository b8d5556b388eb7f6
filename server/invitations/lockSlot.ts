import type { LineupMember } from '../../model/lineup/lineupMember';
import { settleShow } from '../../model/settlement/settleShow';
import type { Show } from '../../model/shows/show';
import type { RecordTransaction } from '../sync/RecordTransaction';

export interface ShowSlot {
  show: Show;
  slot: LineupMember;
}

/** Locks the show of the slot `memberId` and returns both, unless either is missing or deleted. */
export async function lockSlot(
  transaction: RecordTransaction,
  memberId: string,
): Promise<ShowSlot | undefined> {
  const { database, records, now } = transaction;
  const row = await database
    .selectFrom('lineupMembers')
    .select('showId')
    .where('id', '=', memberId)
    .executeTakeFirst();
  if (!row) {
    return undefined;
  }
  await transaction.lockShows([row.showId]);
  // The show may be over before the timer has completed it.
  settleShow(records, row.showId, now);
  const show = records.getRecord('show', row.showId);
  const slot = records.getRecord('lineupMember', memberId);
  return show && slot && { show, slot };
}
