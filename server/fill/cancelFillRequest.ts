import { HttpError } from '../http/HttpError';
import type { RecordTransaction } from '../sync/RecordTransaction';
import { updateOpenRequest } from './fillRequestWrites';

export async function cancelFillRequest(
  transaction: RecordTransaction,
  senderId: string,
  requestId: string,
): Promise<void> {
  const request = await transaction.database
    .selectFrom('fillRequests')
    .select('status')
    .where('id', '=', requestId)
    .where('senderId', '=', senderId)
    .forUpdate()
    .executeTakeFirst();
  if (!request) {
    throw new HttpError(
      404,
      'not_found',
      'That request isn’t in your account.',
    );
  }
  if (request.status === 'filled') {
    throw new HttpError(
      409,
      'already_filled',
      'Someone has already accepted. You can remove them from the lineup.',
    );
  }
  await updateOpenRequest(transaction, requestId, { status: 'cancelled' });
}
