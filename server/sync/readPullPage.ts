import { sql } from 'kysely';
import {
  MAX_PAGE_RECORD_COUNT,
  type PullPage,
} from '../../model/sync/protocol';
import type { ServerContext } from '../ServerContext';
import { formatCursor, readLatestCursor, type Cursor } from './cursor';

/**
 * Returns the JSON text of the PullPage after `since`. PostgreSQL serializes the records,
 * so the server never parses them.
 */
export async function readPullPageJson(
  context: ServerContext,
  userId: string,
  since: Cursor | undefined,
): Promise<string> {
  const latest = await readLatestCursor(context.database, userId, since);
  const sinceVersion = since?.version ?? 0;
  const { rows } = await sql<{
    recordsJson: string | null;
    version: number | null;
  }>`
    SELECT
      string_agg(format('{"type":"%s","id":%s,"data":%s}', type, to_json(id), coalesce(data, 'null')), ',')
        AS records_json,
      max(version) AS version
    FROM (
      SELECT type, id, data, version FROM sync_records
      WHERE user_id = ${userId} AND version > ${sinceVersion}
      ORDER BY version LIMIT ${MAX_PAGE_RECORD_COUNT}
    ) AS page
  `.execute(context.database);

  const version = rows[0].version ?? latest.version;
  const pageFields: Omit<PullPage, 'records'> = {
    cursor: formatCursor({ epoch: latest.epoch, version }),
    hasMore: version !== latest.version,
    serverTime: context.getNow(),
  };
  return `{"records":[${rows[0].recordsJson ?? ''}],${JSON.stringify(pageFields).slice(1)}`;
}
