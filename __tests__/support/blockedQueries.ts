import { sql } from 'kysely';
import type { Database } from '../../server/database/tables';
import { waitUntil } from './waitUntil';

export const BLOCKED_PIDS_QUERY = sql`SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/** Resolves once a query waits for a lock. */
export function waitForBlockedQuery(database: Database) {
  return waitUntil(
    async () => (await BLOCKED_PIDS_QUERY.execute(database)).rows.length > 0,
  );
}
