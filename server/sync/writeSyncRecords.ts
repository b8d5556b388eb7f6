import { sql } from 'kysely';
import { groupItems } from '../../model/common/collections';
import type { UserSyncRecord } from '../../model/sync/buildShowRecords';
import type { Database } from '../database/tables';

/**
 * Stores `publications` under new versions, and returns their recipients' ids. Each recipient's
 * counter stays locked until commit, so versions follow commit order and a pull skips none.
 */
export async function writeSyncRecords(
  database: Database,
  publications: UserSyncRecord[],
): Promise<string[]> {
  if (publications.length === 0) {
    return [];
  }
  const publicationsByUser = groupItems(
    publications,
    publication => publication.userId,
  );
  const counters = await database
    .selectFrom('syncCounters')
    .selectAll()
    .where(
      'userId',
      '=',
      sql<string>`ANY(${[...publicationsByUser.keys()]}::text[])`,
    )
    .orderBy('userId')
    .forUpdate()
    .execute();

  const rows = counters.flatMap(({ userId, version }) =>
    (publicationsByUser.get(userId) ?? []).map(({ type, id, data }, index) => ({
      user_id: userId,
      type,
      id,
      version: version + index + 1,
      data,
    })),
  );
  await sql`
    WITH written AS (
      INSERT INTO sync_records
      SELECT * FROM json_populate_recordset(NULL::sync_records, ${JSON.stringify(rows)})
      ON CONFLICT (user_id, type, id) DO UPDATE SET version = excluded.version, data = excluded.data
      RETURNING user_id, version
    )
    UPDATE sync_counters SET version = latest.version
    FROM (SELECT user_id, max(version) AS version FROM written GROUP BY user_id) AS latest
    WHERE sync_counters.user_id = latest.user_id
  `.execute(database);
  return counters.map(counter => counter.userId);
}
