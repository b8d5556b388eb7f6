import { sql } from 'kysely';
import { DAY_MS } from '../../model/common/isoDate';
import type { ServerContext } from '../ServerContext';

// An image may arrive long before its entry, which can be held up on the device.
const RETENTION_MS = 30 * DAY_MS;

const IS_REFERENCED = sql<boolean>`EXISTS (
  SELECT FROM money_entries AS entry
  WHERE entry.receipt_id = receipts.id
    AND entry.owner_id = receipts.owner_id
    AND entry.deleted_at IS NULL
)`;

/** A timer job. Deletes the images that no live entry has referred to for 30 days. */
export async function deleteUnreferencedReceipts(
  context: ServerContext,
): Promise<void> {
  const now = context.getNow();
  await context.database
    .updateTable('receipts')
    .set({ lastReferencedAt: now })
    .where('lastReferencedAt', '<', now - DAY_MS)
    .where(IS_REFERENCED)
    .execute();
  await context.database
    .deleteFrom('receipts')
    .where('lastReferencedAt', '<', now - RETENTION_MS)
    .where(({ not }) => not(IS_REFERENCED))
    .execute();
}
