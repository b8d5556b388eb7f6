import { sql } from 'kysely';
import { listDistinct } from '../../model/common/collections';
import type { RecordMap } from '../../model/sync/recordTypes';
import type { RecordTransaction } from './RecordTransaction';
import { RECORD_TABLE_NAMES } from './tables';

/**
 * Loads the records of `type` whose `fieldName` is `id`, and locks their shows.
 * A handler calls this before a rename, so that `refreshCopies` finds them in memory.
 */
export async function loadReferringRecords<
  Type extends 'show' | 'lineupMember' | 'setlistEntry' | 'moneyEntry',
>(
  transaction: RecordTransaction,
  type: Type,
  fieldName: keyof RecordMap[Type] & string,
  id: string,
): Promise<void> {
  const { rows } = await sql<{ id: string; showId: string | null }>`
    SELECT id, ${sql.ref(type === 'show' ? 'id' : 'showId')} AS show_id
    FROM ${sql.table(RECORD_TABLE_NAMES[type])}
    WHERE ${sql.ref(fieldName)} = ${id} AND deleted_at IS NULL
  `.execute(transaction.database);
  await transaction.lockShows(listDistinct(rows.map(row => row.showId)));
  await transaction.loadRecords(
    type,
    rows.map(row => row.id),
  );
}
