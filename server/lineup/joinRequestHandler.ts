import { describeJoinRequest } from '../../formatters/lineup';
import {
  isRequestedShow,
  type JoinRequest,
} from '../../model/lineup/joinRequest';
import { isActiveMember } from '../../model/lineup/lineupMember';
import { DEFAULT_TERMS, describePayerConflict } from '../../model/lineup/terms';
import { MutationError } from '../../model/sync/MutationError';
import {
  findReachableUser,
  UNREACHABLE_MESSAGE,
} from '../network/findReachableUser';
import { hasConnectionBetween } from '../network/relationships';
import { createNotifications } from '../notifications/createNotifications';
import { markNotificationsRead } from '../notifications/editNotifications';
import {
  assertAllowed,
  type RecordHandler,
  type Upsert,
} from '../sync/RecordHandler';
import type { RecordTransaction } from '../sync/RecordTransaction';
import { writeConfirmedSlot } from './writeConfirmedSlot';

type RequestUpsert = Upsert<JoinRequest>;

const CONFIRMATION_FIELDS = ['status', 'showId', ...Object.keys(DEFAULT_TERMS)];

/** No check reads the leader's shows, so the result cannot reveal whether one exists. */
async function authorizeRequest({
  transaction,
  userId,
  next,
}: RequestUpsert): Promise<JoinRequest> {
  assertAllowed(
    next.status === 'requested' &&
      next.showId === null &&
      next.paymentRole === DEFAULT_TERMS.paymentRole &&
      next.agreedPayCents === null,
    'Only the leader can confirm a request and set the pay.',
  );
  const { database } = transaction;
  const player = await transaction.findRecord('user', userId);
  const leader = await findReachableUser(transaction, userId, next.leaderId);
  assertAllowed(
    player &&
      leader &&
      (await hasConnectionBetween(database, userId, leader.id)),
    'Connect with that musician before you ask to join their show.',
  );
  return { ...next, playerName: player.name, leaderName: leader.name };
}

async function authorizeConfirmation({
  transaction,
  next,
}: RequestUpsert): Promise<void> {
  const { records } = transaction;
  const show = records.getRecord('show', next.showId);
  assertAllowed(
    show && isRequestedShow(next, show),
    'Choose one of your shows on the requested date.',
  );
  assertAllowed(
    await findReachableUser(transaction, next.leaderId, next.ownerId),
    UNREACHABLE_MESSAGE,
  );
  const otherSlots = records
    .listByShow('lineupMember', show.id)
    .filter(slot => slot.userId !== next.ownerId && isActiveMember(slot));
  const payerConflict = describePayerConflict(next, otherSlots);
  if (payerConflict) {
    throw new MutationError('conflict', payerConflict);
  }
}

async function authorizeAnswer(upsert: RequestUpsert): Promise<JoinRequest> {
  const { userId, previous, next, fieldNames } = upsert;
  assertAllowed(
    previous?.leaderId === userId,
    'Only the leader can answer a request.',
  );
  assertAllowed(
    previous.status === 'requested',
    'That request is already answered.',
  );
  const isConfirmed = next.status === 'confirmed';
  // The player receives a declined request too, so it must not name a show.
  const editableFields = isConfirmed ? CONFIRMATION_FIELDS : ['status'];
  assertAllowed(
    next.status !== 'requested' &&
      fieldNames.every(name => editableFields.includes(name)),
    'A request can only be confirmed or declined.',
  );
  if (isConfirmed) {
    await authorizeConfirmation(upsert);
  }
  return next;
}

function notifyOfRequest(
  transaction: RecordTransaction,
  request: JoinRequest,
  recipientId: string,
  title: string,
): Promise<void> {
  return createNotifications(transaction, [recipientId], {
    kind: 'joinRequest',
    refId: request.id,
    groupKey: `join:${request.ownerId}:${request.leaderId}:${request.date}`,
    title,
    body: describeJoinRequest(request),
  });
}

/** The player creates a request and may delete it. The leader answers it once. */
export const joinRequestHandler: RecordHandler<JoinRequest> = {
  isCoEditor: (request, userId) => request.leaderId === userId,

  authorizeUpsert: upsert =>
    upsert.previous ? authorizeAnswer(upsert) : authorizeRequest(upsert),

  async handleWrite({ transaction, previous, next }) {
    const { id, leaderId, ownerId } = (next ?? previous) as JoinRequest;
    transaction.publishRecord({
      userId: leaderId,
      type: 'joinRequest',
      id,
      data: next ?? null,
    });
    if (previous?.status === 'requested') {
      await markNotificationsRead(transaction, {
        kind: 'joinRequest',
        refId: id,
        userIds: [leaderId],
      });
    }
    if (next?.status === 'requested') {
      const title = `${next.playerName} asks to join your show`;
      await notifyOfRequest(transaction, next, leaderId, title);
    } else if (next?.status === 'declined') {
      const title = `${next.leaderName} declined your request`;
      await notifyOfRequest(transaction, next, ownerId, title);
    } else if (next?.showId) {
      await writeConfirmedSlot(transaction, {
        ...next,
        showId: next.showId,
        ownerId: leaderId,
        userId: ownerId,
        name: next.playerName,
      });
    }
  },
};
