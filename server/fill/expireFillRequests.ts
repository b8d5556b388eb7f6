import { DAY_MS } from '../../model/common/isoDate';
import type { ServerContext } from '../ServerContext';
import { runTransaction } from '../sync/runTransaction';
import { deleteFillRequest, updateOpenRequest } from './fillRequestWrites';

const RETENTION_MS = 14 * DAY_MS;
const MAX_REQUESTS_PER_RUN = 50;

/** Expires the open requests whose show has started, and deletes every request 14 days after that start. */
export function expireFillRequests(context: ServerContext): Promise<void> {
  return runTransaction(context, null, async transaction => {
    const { database, now } = transaction;
    const query = database
      .selectFrom('fillRequests')
      .selectAll()
      .limit(MAX_REQUESTS_PER_RUN)
      .forUpdate()
      .skipLocked();

    const oldRequests = await query
      .where('expiresAt', '<', new Date(now - RETENTION_MS).toISOString())
      .execute();
    for (const request of oldRequests) {
      await deleteFillRequest(transaction, request);
    }

    const dueRequests = await query
      .where('status', '=', 'open')
      .where('expiresAt', '<=', new Date(now).toISOString())
      .execute();
    for (const { id } of dueRequests) {
      await updateOpenRequest(transaction, id, { status: 'expired' });
    }
  });
}
