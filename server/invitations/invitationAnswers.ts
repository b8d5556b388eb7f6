/** What the holder of an invitation code can do. Each refusal is an HttpError that they read. */
import {
  buildInvitationDetails,
  type InvitationDetails,
} from '../../model/invitations/invitation';
import { HttpError } from '../http/HttpError';
import { findReachableUser } from '../network/findReachableUser';
import type { RecordTransaction } from '../sync/RecordTransaction';
import { isInLineup, updateSlot } from './contactSlots';
import { findInvitedMemberId } from './invitationCodes';
import { lockSlot, type ShowSlot } from './lockSlot';

function createNotFoundError(): HttpError {
  return new HttpError(
    404,
    'not_found',
    'This invitation has expired or was withdrawn. Ask the bandleader for a new link.',
  );
}

function assertNoConflict(isAllowed: boolean, message: string): void {
  if (!isAllowed) {
    throw new HttpError(409, 'conflict', message);
  }
}

/** Returns the show and slot of `code`, locked. Throws a 404 if the code no longer works. */
export async function requireInvitation(
  transaction: RecordTransaction,
  code: string,
): Promise<ShowSlot> {
  const memberId = await findInvitedMemberId(transaction, code);
  const showSlot = memberId && (await lockSlot(transaction, memberId));
  if (!showSlot || showSlot.slot.status === 'removed') {
    throw createNotFoundError();
  }
  return showSlot;
}

/** As for a user, declining is final: the leader may have booked someone else. */
function assertStillOpen({ show, slot }: ShowSlot): void {
  assertNoConflict(show.status !== 'cancelled', 'This show was cancelled.');
  assertNoConflict(
    slot.status === 'invited' || slot.status === 'confirmed',
    `This invitation was declined. Ask ${show.ownerName} to invite you again.`,
  );
}

export async function answerInvitation(
  transaction: RecordTransaction,
  code: string,
  status: 'confirmed' | 'declined',
): Promise<void> {
  const { show, slot } = await requireInvitation(transaction, code);
  // The leader knows the code too, and must never answer for a user.
  assertNoConflict(
    slot.userId === null,
    'Answer this invitation in the Gigtill app.',
  );
  if (slot.status !== status) {
    assertStillOpen({ show, slot });
    assertNoConflict(show.status !== 'completed', 'This show is over.');
    updateSlot(transaction, slot, { status });
  }
}

async function requireClaimableInvitation(
  transaction: RecordTransaction,
  userId: string,
  code: string,
): Promise<ShowSlot> {
  const { show, slot } = await requireInvitation(transaction, code);
  if (!(await findReachableUser(transaction, show.ownerId, userId))) {
    throw createNotFoundError();
  }
  if (slot.userId !== userId) {
    assertNoConflict(
      show.ownerId !== userId,
      `This is your own show. Send the link to ${slot.name}.`,
    );
    assertNoConflict(
      slot.userId === null,
      'This invitation is already in another Gigtill account.',
    );
    assertNoConflict(
      !isInLineup(transaction.records, show.id, userId),
      'You already have a spot in this lineup.',
    );
  }
  assertStillOpen({ show, slot });
  return { show, slot };
}

export async function previewInvitation(
  transaction: RecordTransaction,
  userId: string,
  code: string,
): Promise<InvitationDetails> {
  const { show, slot } = await requireClaimableInvitation(
    transaction,
    userId,
    code,
  );
  return buildInvitationDetails(show, slot);
}

/** Gives the slot of `code`, with its status and payouts, to `userId`. Returns the show's id. */
export async function claimInvitation(
  transaction: RecordTransaction,
  userId: string,
  code: string,
): Promise<string> {
  const { slot } = await requireClaimableInvitation(transaction, userId, code);
  updateSlot(transaction, slot, { userId });
  return slot.showId;
}
