import {
  getBandMemberId,
  isActiveBandMember,
  MAX_BAND_MEMBER_COUNT,
  type BandMember,
  type BandMemberStatus,
} from '../../model/bands/bandMember';
import type { BandRoster } from '../../model/bands/bandRoster';
import { isSamePlayer } from '../../model/lineup/player';
import { describePayerConflict } from '../../model/lineup/terms';
import { MutationError } from '../../model/sync/MutationError';
import { syncBandChat } from '../chats/syncBandChat';
import {
  findReachableUser,
  UNREACHABLE_MESSAGE,
} from '../network/findReachableUser';
import {
  assertAllowed,
  assertImmutable,
  authorizeReference,
  hasChangedField,
  type RecordHandler,
  type Upsert,
} from '../sync/RecordHandler';
import { inviteLinkedMember } from './linkedMembers';
import { lockBand } from './lockBand';
import { notifyOfMemberStatus } from './notifyOfMemberStatus';
import { publishBand } from './publishBand';

type MemberUpsert = Upsert<BandMember>;

const NOT_OWNER_MESSAGE = 'Only the band’s leader can change its members.';

/** The statuses that a user may give their own membership, by its current status. */
const OWN_STATUS_TRANSITIONS: Record<BandMemberStatus, BandMemberStatus[]> = {
  invited: ['invited', 'accepted', 'declined'],
  accepted: ['accepted', 'declined'],
  declined: ['declined'],
};

async function authorizeAnswer(upsert: MemberUpsert): Promise<void> {
  const { transaction, userId, previous, next, fieldNames } = upsert;
  assertAllowed(
    previous && fieldNames.every(name => name === 'status'),
    NOT_OWNER_MESSAGE,
  );
  assertAllowed(
    OWN_STATUS_TRANSITIONS[previous.status].includes(next.status),
    'You have no open invitation to this band.',
  );
  if (next.status === 'accepted' && hasChangedField(upsert, 'status')) {
    assertAllowed(
      await findReachableUser(transaction, userId, next.ownerId),
      UNREACHABLE_MESSAGE,
    );
  }
}

async function authorizeUserMember(
  upsert: MemberUpsert,
  memberUserId: string,
): Promise<BandMember> {
  const { transaction, userId, previous, next } = upsert;
  assertAllowed(memberUserId !== userId, 'You’re already this band’s leader.');
  const user = await transaction.findRecord('user', memberUserId);
  assertAllowed(user, UNREACHABLE_MESSAGE);
  // After a database restore the owner's device resends accepted members, who are invited again.
  const status = previous ? next.status : 'invited';
  if (hasChangedField(upsert, 'status')) {
    assertAllowed(
      status === 'invited',
      'Musicians on Gigtill answer their own invitations.',
    );
    assertAllowed(
      await findReachableUser(transaction, userId, memberUserId),
      UNREACHABLE_MESSAGE,
    );
  }
  return { ...next, name: user.name, status };
}

function assertRosterConsistent(
  { members }: BandRoster,
  next: BandMember,
): void {
  const otherMembers = members.filter(member => member.id !== next.id);
  assertAllowed(
    otherMembers.length < MAX_BAND_MEMBER_COUNT,
    `A band can have up to ${MAX_BAND_MEMBER_COUNT} members.`,
  );
  if (otherMembers.some(member => isSamePlayer(member, next))) {
    throw new MutationError(
      'conflict',
      'That musician is already in this band.',
    );
  }
  const payerConflict =
    isActiveBandMember(next) &&
    describePayerConflict(next, otherMembers.filter(isActiveBandMember));
  if (payerConflict) {
    throw new MutationError('conflict', payerConflict);
  }
}

export const bandMemberHandler: RecordHandler<BandMember> = {
  isCoEditor: (member, userId) => member.userId === userId,

  isValidDerivedId: ({ next }) =>
    next.id ===
    getBandMemberId(next.bandId, next.userId ?? next.contactId ?? ''),

  async authorizeUpsert(upsert) {
    const { transaction, userId, next } = upsert;
    assertImmutable(upsert, 'bandId', 'userId', 'contactId');
    const roster = await lockBand(transaction, next.bandId);
    if (!roster) {
      throw new MutationError('deleted', 'That band no longer exists.');
    }
    if (roster.band.ownerId !== userId) {
      await authorizeAnswer(upsert);
      return next;
    }
    await authorizeReference(upsert, 'contactId', 'contact');
    assertRosterConsistent(roster, next);
    if (next.userId !== null) {
      return authorizeUserMember(upsert, next.userId);
    }
    const contact = transaction.records.getRecord('contact', next.contactId);
    return { ...next, name: contact?.name ?? next.name, status: 'accepted' };
  },

  async handleWrite(write) {
    const { transaction, previous, next } = write;
    const { id, bandId } = (next ?? previous) as BandMember;
    const after = await lockBand(transaction, bandId);
    if (!after) {
      return;
    }
    const { band } = after;
    const otherMembers = after.members.filter(member => member.id !== id);
    const members = previous ? [...otherMembers, previous] : otherMembers;
    publishBand(transaction, { before: { band, members }, after });
    if (hasChangedField(write, 'status')) {
      await syncBandChat(transaction, bandId, after);
    }

    if (next?.userId === null) {
      await inviteLinkedMember(transaction, next);
    } else if (next && hasChangedField(write, 'status')) {
      await notifyOfMemberStatus(transaction, band, next, previous?.status);
    }
  },
};
