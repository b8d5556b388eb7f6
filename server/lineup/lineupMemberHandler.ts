import {
  isActiveMember,
  getLineupMemberId,
  type LineupMember,
  type LineupStatus,
} from '../../model/lineup/lineupMember';
import { MutationError } from '../../model/sync/MutationError';
import { findInviteeId, hasPayment } from '../invitations/contactSlots';
import { revokeInvitationCodes } from '../invitations/invitationCodes';
import {
  findReachableUser,
  UNREACHABLE_MESSAGE,
} from '../network/findReachableUser';
import { requireParentShow } from '../shows/showAccess';
import {
  assertAllowed,
  authorizeReference,
  hasChangedField,
  assertImmutable,
  type RecordHandler,
  type Upsert,
} from '../sync/RecordHandler';

type SlotUpsert = Upsert<LineupMember>;

/** The statuses that a musician may give their own slot, by its current status. */
const OWN_STATUS_TRANSITIONS: Record<LineupStatus | 'none', LineupStatus[]> = {
  none: ['requested'],
  requested: ['requested', 'declined'],
  invited: ['invited', 'confirmed', 'declined'],
  confirmed: ['confirmed', 'declined'],
  declined: ['declined', 'requested'],
  removed: ['removed', 'requested'],
};

const ANSWER_FIELDS = ['showId', 'userId', 'status'];
const REQUEST_FIELDS = [...ANSWER_FIELDS, 'name', 'instrument'];

function authorizeMusician({
  userId,
  previous,
  next,
  fieldNames,
}: SlotUpsert): void {
  assertAllowed(
    next.userId === userId,
    'Only the show’s leader can change the lineup.',
  );
  // A new request may spell out the default terms, but set no others.
  const hasDefaultTerms =
    next.agreedPayCents === null &&
    next.paymentRole === 'paidByLeader' &&
    next.contactId === null;
  const editableFields =
    next.status === 'requested' ? REQUEST_FIELDS : ANSWER_FIELDS;
  assertAllowed(
    previous
      ? fieldNames.every(name => editableFields.includes(name))
      : hasDefaultTerms,
    'Only the show’s leader can change the part and the pay.',
  );
  assertAllowed(
    OWN_STATUS_TRANSITIONS[previous?.status ?? 'none'].includes(next.status),
    'You have no open invitation to this show. Ask its leader to confirm you.',
  );
}

/** A leader answers for a contact. A user is confirmed only by their own answer or request. */
function assertLeaderTransition({ userId, previous, next }: SlotUpsert): void {
  const isOtherUser = next.userId !== null && next.userId !== userId;
  const isAnswer = next.status === 'confirmed' || next.status === 'declined';
  assertAllowed(
    next.status !== 'requested',
    'Only a musician can ask to join a show.',
  );
  assertAllowed(
    !isOtherUser || !isAnswer || previous?.status === 'requested',
    'Musicians on Gigtill answer their own invitations.',
  );
}

/** Returns the slot to store. Adding a contact who is on Gigtill invites their account. */
async function authorizeLeader(upsert: SlotUpsert): Promise<LineupMember> {
  const { transaction, previous, next } = upsert;
  await authorizeReference(upsert, 'contactId', 'contact');
  if (hasChangedField(upsert, 'status')) {
    assertLeaderTransition(upsert);
  }
  const isAddition = !previous || !isActiveMember(previous);
  const inviteeId = isAddition && (await findInviteeId(transaction, next));
  return inviteeId ? { ...next, userId: inviteeId, status: 'invited' } : next;
}

/** A block stops invitations, requests and their acceptance. Existing slots can still be edited and ended. */
async function assertUserAvailable(
  upsert: SlotUpsert,
  leaderId: string,
): Promise<void> {
  const { transaction, previous, next } = upsert;
  if (next.userId === null) {
    return;
  }
  const isEnding =
    previous && (next.status === 'declined' || next.status === 'removed');
  const user =
    hasChangedField(upsert, 'status') && !isEnding
      ? await findReachableUser(transaction, leaderId, next.userId)
      : await transaction.findRecord('user', next.userId);
  assertAllowed(user, UNREACHABLE_MESSAGE);
}

/** A device that has not yet pulled the user of a contact's slot still sends `userId: null`. */
function keepAttachedUser(upsert: SlotUpsert): SlotUpsert {
  const { previous, next } = upsert;
  return previous?.contactId && next.userId === null
    ? { ...upsert, next: { ...next, userId: previous.userId } }
    : upsert;
}

function assertLineupConsistent({ transaction, next }: SlotUpsert): void {
  const otherSlots = transaction.records
    .listByShow('lineupMember', next.showId)
    .filter(slot => slot.id !== next.id);
  const isSamePerson = (slot: LineupMember): boolean =>
    (next.userId !== null && slot.userId === next.userId) ||
    (next.contactId !== null && slot.contactId === next.contactId);
  const isActivePayer = (slot: LineupMember): boolean =>
    slot.paymentRole === 'payer' && isActiveMember(slot);

  if (otherSlots.some(isSamePerson)) {
    throw new MutationError(
      'conflict',
      'That musician is already in this lineup.',
    );
  }
  if (isActivePayer(next) && otherSlots.some(isActivePayer)) {
    throw new MutationError('conflict', 'This show already has a payer.');
  }
}

export const lineupMemberHandler: RecordHandler<LineupMember> = {
  isCoEditor: (slot, userId) => slot.userId === userId,

  isValidDerivedId: ({ next }) =>
    [next.userId, next.contactId].some(
      personId =>
        personId !== null &&
        next.id === getLineupMemberId(next.showId, personId),
    ),

  async authorizeUpsert(sentUpsert) {
    const upsert = keepAttachedUser(sentUpsert);
    const show = requireParentShow(upsert);
    assertImmutable(upsert, 'userId', 'contactId');
    let { next } = upsert;
    if (show.ownerId === upsert.userId) {
      next = await authorizeLeader(upsert);
    } else {
      authorizeMusician(upsert);
    }
    await assertUserAvailable(upsert, show.ownerId);
    assertLineupConsistent({ ...upsert, next });
    return next;
  },

  async authorizeDelete({ transaction, userId, previous }) {
    assertAllowed(
      previous.ownerId === userId,
      'Only the show’s leader can change the lineup.',
    );
    assertAllowed(
      !hasPayment(transaction.records, previous),
      'A slot with a payment cannot be deleted. Set its status to removed.',
    );
  },

  async handleWrite({ transaction, previous, next }) {
    if (previous && (!next || next.status === 'removed')) {
      await revokeInvitationCodes(transaction, 'id', previous.id);
    }
  },
};
