import { describeFillOffer } from '../../formatters/fill';
import { getFillStatus, type FillAnswer } from '../../model/fill/fillRequest';
import { isActiveMember } from '../../model/lineup/lineupMember';
import { HttpError } from '../http/HttpError';
import { writeConfirmedSlot } from '../lineup/writeConfirmedSlot';
import { hasBlockBetween } from '../network/relationships';
import { createNotifications } from '../notifications/createNotifications';
import { markNotificationsRead } from '../notifications/editNotifications';
import type { RecordTransaction } from '../sync/RecordTransaction';
import {
  publishRecipientViews,
  publishSenderView,
  selectRecipients,
  type Recipient,
} from './fillRequestViews';
import { updateOpenRequest } from './fillRequestWrites';
import type { FillRequestRow } from './tables';

const CLOSED_REFUSALS = {
  filled: {
    code: 'already_filled',
    message: 'This gig is already filled. Someone accepted just before you.',
  },
  cancelled: { code: 'cancelled', message: 'This request was cancelled.' },
  expired: { code: 'expired', message: 'This show has already started.' },
};

/** Locks the show before its request, in the same order as an edit of the show does. */
async function lockRequest(
  transaction: RecordTransaction,
  requestId: string,
): Promise<FillRequestRow | undefined> {
  const query = transaction.database
    .selectFrom('fillRequests')
    .where('id', '=', requestId);
  const rows = await query.select('showId').execute();
  await transaction.lockShows(rows.map(row => row.showId));
  return query.selectAll().forUpdate().executeTakeFirst();
}

async function saveAnswer(
  { database, now }: RecordTransaction,
  { requestId, userId }: Recipient,
  answer: FillAnswer,
): Promise<void> {
  await database
    .updateTable('fillRecipients')
    .set({ answer, answeredAt: new Date(now).toISOString() })
    .where('requestId', '=', requestId)
    .where('userId', '=', userId)
    .execute();
}

function notifySender(
  transaction: RecordTransaction,
  request: FillRequestRow,
  title: string,
): Promise<void> {
  return createNotifications(transaction, [request.senderId], {
    kind: 'fillAnswer',
    refId: request.id,
    title,
    body: describeFillOffer(request),
  });
}

async function acceptRequest(
  transaction: RecordTransaction,
  request: FillRequestRow,
  recipient: Recipient,
): Promise<void> {
  const { showId, instrument } = request;
  const { userId, name } = recipient;
  const status = getFillStatus(request, transaction.now);
  if (status !== 'open') {
    const { code, message } = CLOSED_REFUSALS[status];
    throw new HttpError(409, code, message);
  }
  const slots = transaction.records.listByShow('lineupMember', showId);
  if (slots.some(slot => slot.userId === userId && isActiveMember(slot))) {
    throw new HttpError(
      409,
      'already_in_lineup',
      'You’re already in this show’s lineup. Open it from your shows.',
    );
  }

  await saveAnswer(transaction, recipient, 'accept');
  await writeConfirmedSlot(transaction, {
    ownerId: request.senderId,
    showId,
    userId,
    name,
    instrument,
    paymentRole: 'paidByLeader',
    agreedPayCents: request.payCents,
    updatedAt: transaction.now,
  });
  await updateOpenRequest(transaction, request.id, { status: 'filled' });
  await notifySender(transaction, request, `${name} will sub on ${instrument}`);
}

async function declineRequest(
  transaction: RecordTransaction,
  request: FillRequestRow,
  recipient: Recipient,
): Promise<void> {
  await saveAnswer(transaction, recipient, 'decline');
  const recipients = await selectRecipients(transaction.database, request.id);
  publishSenderView(transaction, request, recipients);
  publishRecipientViews(transaction, request, [
    { ...recipient, answer: 'decline' },
  ]);
  await markNotificationsRead(transaction, {
    kind: 'fillRequest',
    refId: request.id,
    userIds: [recipient.userId],
  });
  if (
    request.status === 'open' &&
    recipients.every(({ answer }) => answer === 'decline')
  ) {
    await notifySender(transaction, request, 'Everyone you asked declined');
  }
}

/** Records the answer of `userId`. The first to accept joins the lineup. Repeating an answer changes nothing. */
export async function answerFillRequest(
  transaction: RecordTransaction,
  userId: string,
  requestId: string,
  answer: FillAnswer,
): Promise<void> {
  const { database } = transaction;
  const request = await lockRequest(transaction, requestId);
  const recipients = await selectRecipients(database, requestId);
  const recipient = recipients.find(item => item.userId === userId);
  if (
    !request ||
    !recipient ||
    (answer === 'accept' &&
      (await hasBlockBetween(database, request.senderId, userId)))
  ) {
    throw new HttpError(
      404,
      'not_found',
      'This request is no longer available.',
    );
  }
  if (recipient.answer === answer) {
    return;
  }
  if (recipient.answer === 'accept') {
    throw new HttpError(
      409,
      'already_accepted',
      'You already accepted. To drop out, open the show and withdraw.',
    );
  }
  if (answer === 'accept') {
    await acceptRequest(transaction, request, recipient);
  } else {
    await declineRequest(transaction, request, recipient);
  }
}
