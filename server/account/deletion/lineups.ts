/** What the deletion of an account does to the shows that it led or played. */
import {
  isActiveMember,
  type LineupMember,
} from '../../../model/lineup/lineupMember';
import { listPlannedPayouts } from '../../../model/settlement/derivePayouts';
import { readShowBooks } from '../../../model/settlement/showBooks';
import type { Show } from '../../../model/shows/show';
import type { RecordSet } from '../../../model/sync/RecordSet';
import { deleteRecord } from '../../../model/sync/recordWrites';
import { isAwaitingStart, updateSlot } from '../../invitations/contactSlots';
import { revokeInvitationCodes } from '../../invitations/invitationCodes';
import { loadReferringRecords } from '../../sync/loadReferringRecords';
import type { RecordTransaction } from '../../sync/RecordTransaction';

const FORMER_USER = { id: 'former-member', name: 'Former member' };

/** Deletes the shows of `userId` that others take part in. Those keep a cancelled show with an anonymous owner. */
export async function deleteSharedShows(
  transaction: RecordTransaction,
  userId: string,
): Promise<void> {
  const { database, records, now } = transaction;
  // Shows that were deleted earlier are included, because their members still have a view of them.
  const rows = await database
    .selectFrom('lineupMembers as slot')
    .leftJoin('syncRecords as view', join =>
      join
        .onRef('view.userId', '=', 'slot.userId')
        .on('view.type', '=', 'show')
        .onRef('view.id', '=', 'slot.showId'),
    )
    .select(['slot.showId', 'view.userId as viewerId', 'view.data as view'])
    .where('slot.ownerId', '=', userId)
    .where('slot.userId', '<>', userId)
    .execute();
  await transaction.lockShows(rows.map(row => row.showId));

  const replacedFields: Partial<Show> = {
    status: 'cancelled',
    ownerId: FORMER_USER.id,
    ownerName: FORMER_USER.name,
  };
  for (const { showId: id, viewerId, view } of rows) {
    deleteRecord(records, 'show', id, now);
    if (viewerId && view) {
      const data = { ...view, ...replacedFields, id };
      transaction.publishRecord({ userId: viewerId, type: 'show', id, data });
    }
  }
}

/** The user withdraws from a show that has not started. What they played stays, with the pay for it. */
function getFinalStatus(
  show: Show,
  slot: LineupMember,
  now: number,
): LineupMember['status'] {
  if (slot.status === 'requested') {
    return 'removed';
  }
  return isActiveMember(slot) && isAwaitingStart(show, now)
    ? 'declined'
    : slot.status;
}

function hasPayout(records: RecordSet, show: Show, slotId: string): boolean {
  return listPlannedPayouts(readShowBooks(records, show)).some(payout =>
    [payout.payeeMemberId, payout.payerMemberId].includes(slotId),
  );
}

function detachSlot(
  transaction: RecordTransaction,
  show: Show,
  slot: LineupMember,
): void {
  const { records, now } = transaction;
  const status = getFinalStatus(show, slot, now);
  const fields = { status, userId: null, payHandles: {} };
  updateSlot(transaction, slot, fields);
  // Payouts take their names from the slot, and the leader's books must say who was paid or is owed.
  if (!hasPayout(records, show, slot.id)) {
    updateSlot(transaction, slot, { ...fields, name: FORMER_USER.name });
  }
}

/** Turns the slots of `userId` in other leaders' shows into slots with no account. */
export async function detachSlots(
  transaction: RecordTransaction,
  userId: string,
): Promise<void> {
  const { database, records } = transaction;
  await loadReferringRecords(transaction, 'lineupMember', 'userId', userId);
  // A link that the user claimed would work again for a slot with no account.
  await revokeInvitationCodes(transaction, 'userId', userId);
  for (const slot of records.listAll('lineupMember')) {
    const show = records.getRecord('show', slot.showId);
    if (show && slot.userId === userId) {
      detachSlot(transaction, show, slot);
    }
  }

  // The rows that still refer to the user are soft-deleted ones, which keep their copies of the name.
  transaction.runBeforeCommit(async () => {
    await database
      .deleteFrom('lineupMembers')
      .where('userId', '=', userId)
      .execute();
    await database
      .deleteFrom('payouts')
      .where(({ or }) => or({ payerId: userId, payeeUserId: userId }))
      .where('deletedAt', 'is not', null)
      .execute();
  });
}
