import { DAY_MS } from '../../model/common/isoDate';
import type { ServerContext } from '../ServerContext';
import { runTransaction } from '../sync/runTransaction';

const RETENTION_MS = 90 * DAY_MS;
const MAX_DELETIONS_PER_RUN = 2_000;

/** Deletes read notifications after 90 days, so they do not accumulate on phones. */
export function deleteOldNotifications(context: ServerContext): Promise<void> {
  return runTransaction(context, null, async transaction => {
    const rows = await transaction.database
      .selectFrom('notifications')
      .select('id')
      .where('read', '=', true)
      .where('deletedAt', 'is', null)
      .where(
        'createdAt',
        '<',
        new Date(transaction.now - RETENTION_MS).toISOString(),
      )
      .limit(MAX_DELETIONS_PER_RUN)
      .forUpdate()
      .skipLocked()
      .execute();
    await transaction.loadRecords(
      'notification',
      rows.map(row => row.id),
    );
    rows.forEach(row =>
      transaction.records.removeRecord('notification', row.id),
    );
  });
}
