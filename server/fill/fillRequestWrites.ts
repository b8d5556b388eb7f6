import { describeFillOffer } from '../../formatters/fill';
import { editNotifications } from '../notifications/editNotifications';
import { removeNotifications } from '../notifications/removeNotifications';
import type { RecordTransaction } from '../sync/RecordTransaction';
import {
  publishRecipientViews,
  publishSenderView,
  selectRecipients,
} from './fillRequestViews';
import type { FillRequestRow } from './tables';

/**
 * Stores `fields` and publishes the result, unless the request is closed. The recipients'
 * notifications follow it, and become read when it closes.
 */
export async function updateOpenRequest(
  transaction: RecordTransaction,
  requestId: string,
  fields: Partial<FillRequestRow>,
): Promise<void> {
  const request = await transaction.database
    .updateTable('fillRequests')
    .set(fields)
    .where('id', '=', requestId)
    .where('status', '=', 'open')
    .returningAll()
    .executeTakeFirst();
  if (!request) {
    return;
  }
  const recipients = await selectRecipients(transaction.database, requestId);
  publishSenderView(transaction, request, recipients);
  publishRecipientViews(transaction, request, recipients);
  await editNotifications(
    transaction,
    {
      kind: 'fillRequest',
      refId: requestId,
      userIds: recipients.map(recipient => recipient.userId),
    },
    request.status === 'open'
      ? { body: describeFillOffer(request) }
      : { read: true },
  );
}

/** Deletes a request and its notifications, and removes them from every device. */
export async function deleteFillRequest(
  transaction: RecordTransaction,
  { id, senderId }: FillRequestRow,
): Promise<void> {
  const { database } = transaction;
  const recipients = await selectRecipients(database, id);
  const userIds = [senderId, ...recipients.map(recipient => recipient.userId)];
  for (const userId of userIds) {
    transaction.publishRecord({ userId, type: 'fillRequest', id, data: null });
  }
  await removeNotifications(transaction, ['fillRequest', 'fillAnswer'], [id]);
  await database.deleteFrom('fillRequests').where('id', '=', id).execute();
}
