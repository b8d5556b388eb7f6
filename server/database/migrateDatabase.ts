import { Migrator, sql, type Migration } from 'kysely';
import { ACCOUNTS_SQL } from './migrations/001_accounts';
import { SYNC_SQL } from './migrations/002_sync';
import { RECORDS_SQL } from './migrations/003_records';
import type { Database } from './tables';

/** Applied in name order. A released migration is never edited: add the next one. */
const MIGRATION_SQL: Record<string, string> = {
  '001_accounts': ACCOUNTS_SQL,
  '002_sync': SYNC_SQL,
  '003_records': RECORDS_SQL,
};

function createMigration(statements: string): Migration {
  return {
    async up(database) {
      await sql.raw(statements).execute(database);
    },
  };
}

/** Applies the pending migrations in one transaction. Concurrent instances wait on its lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATION_SQL).map(([name, statements]) => [
      name,
      createMigration(statements),
    ]),
  );
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({
    db: database,
    provider,
  }).migrateToLatest();
  if (error) {
    throw error;
  }
}
