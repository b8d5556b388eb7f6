import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { buildDelete } from '../../../model/sync/change';
import type { EditableType, RecordMap } from '../../../model/sync/recordTypes';
import { applyMutation } from '../../sync/applyMutation';
import type { RecordTransaction } from '../../sync/RecordTransaction';
import { RECORD_TABLE_NAMES } from '../../sync/tables';

/** Deletes each record whose `fieldName` is `userId` as its owner would, so its handler tells everyone who has it. */
async function deleteRecords<Type extends EditableType>(
  transaction: RecordTransaction,
  type: Type,
  fieldName: keyof RecordMap[Type] & string,
  userId: string,
): Promise<void> {
  const { rows } = await sql<{ id: string; ownerId: string }>`
    SELECT id, owner_id FROM ${sql.table(RECORD_TABLE_NAMES[type])}
    WHERE ${sql.ref(fieldName)} = ${userId} AND deleted_at IS NULL
    ORDER BY id
  `.execute(transaction.database);
  for (const { id, ownerId } of rows) {
    await applyMutation(transaction, ownerId, {
      ...buildDelete(type, id),
      id: randomUUID(),
      updatedAt: transaction.now,
    });
  }
}

/** Deletes the connections, blocks, bands and join requests that link `userId` to other users. */
export async function deleteRelationships(
  transaction: RecordTransaction,
  userId: string,
): Promise<void> {
  await deleteRecords(transaction, 'connection', 'ownerId', userId);
  await deleteRecords(transaction, 'connection', 'toUserId', userId);
  await deleteRecords(transaction, 'block', 'blockedUserId', userId);
  await deleteRecords(transaction, 'band', 'ownerId', userId);
  await deleteRecords(transaction, 'bandMember', 'userId', userId);
  await deleteRecords(transaction, 'joinRequest', 'ownerId', userId);
  await deleteRecords(transaction, 'joinRequest', 'leaderId', userId);
}

/** A contact holds what its owner entered, so it stays and only loses its link to `userId`. */
export async function unlinkContacts(
  transaction: RecordTransaction,
  userId: string,
): Promise<void> {
  const rows = await transaction.database
    .selectFrom('contacts')
    .select('id')
    .where('linkedUserId', '=', userId)
    .orderBy('id')
    .execute();
  for (const { id } of rows) {
    const contact = await transaction.findRecord('contact', id);
    if (contact) {
      transaction.records.putRecord('contact', {
        ...contact,
        linkedUserId: null,
      });
    }
  }
}
