import type { RecordTransaction } from '../sync/RecordTransaction';
import { publishSenderView, selectRecipients } from './fillRequestViews';
import { deleteFillRequest } from './fillRequestWrites';

/** Runs before the account `userId` is deleted: removes its content, and republishes what others see. */
export async function removeUserFromFillRequests(
  transaction: RecordTransaction,
  userId: string,
): Promise<void> {
  const { database } = transaction;
  const query = database
    .selectFrom('fillRequests')
    .selectAll('fillRequests')
    .orderBy('fillRequests.id')
    .forUpdate();

  for (const request of await query.where('senderId', '=', userId).execute()) {
    await deleteFillRequest(transaction, request);
  }

  const receivedRequests = await query
    .innerJoin('fillRecipients', 'fillRecipients.requestId', 'fillRequests.id')
    .where('fillRecipients.userId', '=', userId)
    .execute();
  await database
    .deleteFrom('fillRecipients')
    .where('userId', '=', userId)
    .execute();
  for (const request of receivedRequests) {
    const recipients = await selectRecipients(database, request.id);
    publishSenderView(transaction, request, recipients);
  }
}
