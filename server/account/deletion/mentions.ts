/** Text that the server wrote for other users, and that can contain a deleted user's name. */
import { sql } from 'kysely';
import { getChatId } from '../../../model/chats/chat';
import type { RecordTransaction } from '../../sync/RecordTransaction';

/** Erases the notifications that `userId` caused, and those about their shows, payments and bands. */
export async function eraseNotifications(
  transaction: RecordTransaction,
  userId: string,
): Promise<void> {
  const { database, records } = transaction;
  const bands = await database
    .selectFrom('bands')
    .select('id')
    .where('ownerId', '=', userId)
    .execute();
  const bandRefIds = bands.flatMap(({ id }) => [id, getChatId('band', id)]);
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM notifications WHERE sender_id = ${userId}
    UNION
    SELECT id FROM notifications WHERE owner_id <> ${userId} AND ref_id IN (
      SELECT id FROM shows WHERE owner_id = ${userId}
      UNION ALL SELECT id FROM payouts WHERE payer_id = ${userId}
      UNION ALL SELECT unnest(${bandRefIds}::text[])
    )
  `.execute(database);
  const ids = rows.map(row => row.id);
  await transaction.loadRecords('notification', ids);
  ids.forEach(id => records.removeRecord('notification', id));

  // A soft-deleted row keeps its text.
  transaction.runBeforeCommit(() =>
    sql`DELETE FROM notifications WHERE id = ANY(${ids}::text[])`.execute(
      database,
    ),
  );
}

/** Replaces the stored rejection messages that start with the name of `userId`. */
export async function eraseRejectionMessages(
  { database }: RecordTransaction,
  userId: string,
): Promise<void> {
  await sql`
    UPDATE processed_mutations SET rejection_message = 'That change is no longer possible.'
    FROM users
    WHERE users.id = ${userId} AND users.name <> ''
      AND rejection_message IS NOT NULL AND starts_with(rejection_message, users.name || ' ')
  `.execute(database);
}
