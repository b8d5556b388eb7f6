/** How the lineup slot of a contact becomes the slot of a user. */
import {
  isActiveMember,
  type LineupMember,
} from '../../model/lineup/lineupMember';
import type { Show } from '../../model/shows/show';
import { getSetStartInstant } from '../../model/shows/showTimes';
import type { RecordSet } from '../../model/sync/RecordSet';
import { writeRecord } from '../../model/sync/recordWrites';
import { inviteLinkedMembers } from '../bands/linkedMembers';
import { findReachableUser } from '../network/findReachableUser';
import { loadReferringRecords } from '../sync/loadReferringRecords';
import type { RecordTransaction } from '../sync/RecordTransaction';

/** Returns whether a paid or pending payout is from or to `slot`. */
export function hasPayment(records: RecordSet, slot: LineupMember): boolean {
  return records
    .listByShow('payout', slot.showId)
    .some(
      payout =>
        payout.status !== 'owed' &&
        [payout.payeeMemberId, payout.payerMemberId].includes(slot.id),
    );
}

export function isAwaitingStart(show: Show, now: number): boolean {
  return (
    (show.status === 'draft' || show.status === 'booked') &&
    getSetStartInstant(show) > now
  );
}

export function isInLineup(
  records: RecordSet,
  showId: string,
  userId: string,
): boolean {
  return records
    .listByShow('lineupMember', showId)
    .some(slot => slot.userId === userId);
}

/** Edits `slot`, whose show is locked, as a mutation made at `transaction.now` would. */
export function updateSlot(
  transaction: RecordTransaction,
  slot: LineupMember,
  fields: Partial<LineupMember>,
): void {
  const { records, now } = transaction;
  const next = { ...slot, ...fields, updatedAt: now };
  if (next.status !== slot.status) {
    const metadata = transaction.getRowMetadata('lineupMember', slot.id);
    metadata.fieldUpdatedAt.status = now;
  }
  writeRecord(records, 'lineupMember', next, now);
}

/**
 * Returns the user to invite in place of the contact of `slot`, if any. A slot that was played or
 * paid stays the contact's: an invitation would undo its payout, or put income in a user's books
 * without their consent.
 */
export async function findInviteeId(
  transaction: RecordTransaction,
  slot: LineupMember,
): Promise<string | undefined> {
  const { records, now } = transaction;
  if (slot.userId !== null || !isActiveMember(slot)) {
    return undefined;
  }
  const contact = await transaction.findRecord('contact', slot.contactId);
  const show = records.getRecord('show', slot.showId);
  if (!contact?.linkedUserId || !show) {
    return undefined;
  }
  if (!isAwaitingStart(show, now) || hasPayment(records, slot)) {
    return undefined;
  }
  const user = await findReachableUser(
    transaction,
    show.ownerId,
    contact.linkedUserId,
  );
  return user?.id;
}

/** Turns the upcoming slots and band memberships of a newly linked contact into invitations to its user. */
export async function inviteLinkedUser(
  transaction: RecordTransaction,
  contactId: string,
): Promise<void> {
  const { records } = transaction;
  await loadReferringRecords(
    transaction,
    'lineupMember',
    'contactId',
    contactId,
  );
  const slots = records
    .listAll('lineupMember')
    .filter(slot => slot.contactId === contactId);
  for (const slot of slots) {
    const userId = await findInviteeId(transaction, slot);
    if (userId && !isInLineup(records, slot.showId, userId)) {
      updateSlot(transaction, slot, { userId, status: 'invited' });
    }
  }
  await inviteLinkedMembers(transaction, contactId);
}
