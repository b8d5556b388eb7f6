import type {
  FillOffer,
  ReceivedFillRequest,
  SentFillRequest,
} from '../../model/fill/fillRequest';
import type { Database } from '../database/tables';
import type { RecordTransaction } from '../sync/RecordTransaction';
import type { FillRecipientRow, FillRequestRow } from './tables';

export interface Recipient extends FillRecipientRow {
  name: string;
}

export function selectRecipients(
  database: Database,
  requestId: string,
): Promise<Recipient[]> {
  return database
    .selectFrom('fillRecipients')
    .innerJoin('users', 'users.id', 'fillRecipients.userId')
    .selectAll('fillRecipients')
    .select('users.name')
    .where('requestId', '=', requestId)
    .orderBy('answeredAt')
    .execute();
}

function buildOffer(request: FillRequestRow): FillOffer {
  return {
    id: request.id,
    senderId: request.senderId,
    senderName: request.senderName,
    instrument: request.instrument,
    payCents: request.payCents,
    message: request.message,
    status: request.status,
    venueName: request.venueName,
    date: request.date,
    setStart: request.setStart,
    setEnd: request.setEnd,
    timeZone: request.timeZone,
    expiresAt: request.expiresAt,
  };
}

export function buildSenderView(
  request: FillRequestRow,
  recipients: Recipient[],
): SentFillRequest {
  return {
    ...buildOffer(request),
    role: 'sender',
    showId: request.showId,
    recipientCount: recipients.length,
    responses: recipients.flatMap(({ userId, name, answer, answeredAt }) =>
      answer && answeredAt ? [{ userId, name, answer, at: answeredAt }] : [],
    ),
  };
}

function buildRecipientView(
  request: FillRequestRow,
  { answer }: Recipient,
): ReceivedFillRequest {
  return {
    ...buildOffer(request),
    role: 'recipient',
    showId: answer === 'accept' ? request.showId : null,
    answer,
  };
}

export function publishSenderView(
  transaction: RecordTransaction,
  request: FillRequestRow,
  recipients: Recipient[],
): void {
  transaction.publishRecord({
    userId: request.senderId,
    type: 'fillRequest',
    id: request.id,
    data: buildSenderView(request, recipients),
  });
}

export function publishRecipientViews(
  transaction: RecordTransaction,
  request: FillRequestRow,
  recipients: Recipient[],
): void {
  for (const recipient of recipients) {
    transaction.publishRecord({
      userId: recipient.userId,
      type: 'fillRequest',
      id: request.id,
      data: buildRecipientView(request, recipient),
    });
  }
}
