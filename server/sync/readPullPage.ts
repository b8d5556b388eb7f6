import { sql } from 'kysely';
import {
  MAX_PAGE_RECORD_COUNT,
  type PullPage,
} from '../../model/sync/protocol';
import type { Database } from '../database/tables';
import type { ServerContext } from '../ServerContext';
import { formatCursor, readLatestCursor, type Cursor } from './cursor';

interface SerializedRecords {
  /** The JSON of each SyncRecord, separated by commas. */
  recordsJson: string;
  lastVersion: number;
}

/** PostgreSQL serializes the records, so the server never parses them. */
async function readSerializedRecords(
  database: Database,
  userId: string,
  sinceVersion: number,
): Promise<SerializedRecords | undefined> {
  const { rows } = await sql<SerializedRecords>`
    SELECT
      string_agg(concat('{"type":"', type, '","id":', to_json(id), ',"data":', coalesce(data, 'null'), '}'), ',')
        AS records_json,
      max(version) AS last_version
    FROM read_sync_page(${userId}, ${sinceVersion}, ${MAX_PAGE_RECORD_COUNT})
    HAVING count(*) > 0
  `.execute(database);
  return rows[0];
}

/** Returns the JSON text of the PullPage after `since`. */
export async function readPullPageJson(
  { database, getNow }: ServerContext,
  userId: string,
  since: Cursor | undefined,
): Promise<string> {
  const latest = await readLatestCursor(database, userId, since);
  const sinceVersion = since?.version ?? 0;
  const records =
    sinceVersion < latest.version
      ? await readSerializedRecords(database, userId, sinceVersion)
      : undefined;

  const version = records?.lastVersion ?? latest.version;
  const pageFields: Omit<PullPage, 'records'> = {
    cursor: formatCursor({ epoch: latest.epoch, version }),
    hasMore: version !== latest.version,
    serverTime: getNow(),
  };
  return `{"records":[${records?.recordsJson ?? ''}],${JSON.stringify(pageFields).slice(1)}`;
}
