import { Migrator, sql, type Migration } from 'kysely';
import { ACCOUNTS_SQL } from './migrations/001_accounts';
import { SYNC_SQL } from './migrations/002_sync';
import { RECORDS_SQL } from './migrations/003_records';
import { NETWORK_SQL } from './migrations/004_network';
import { INVITATIONS_SQL } from './migrations/005_invitations';
import { BANDS_SQL } from './migrations/006_bands';
import { INVOICES_SQL } from './migrations/007_invoices';
import { RECEIPTS_SQL } from './migrations/008_receipts';
import { TAX_SQL } from './migrations/009_tax';
import { CHATS_SQL } from './migrations/010_chats';
import { FILL_REQUESTS_SQL } from './migrations/011_fill_requests';
import { GEAR_SQL } from './migrations/012_gear';
import { REPORTS_SQL } from './migrations/013_reports';
import { PURCHASES_SQL } from './migrations/014_purchases';
import type { Database } from './tables';

/** Applied in name order. A released migration is never edited: add the next one. */
const MIGRATION_SQL: Record<string, string> = {
  '001_accounts': ACCOUNTS_SQL,
  '002_sync': SYNC_SQL,
  '003_records': RECORDS_SQL,
  '004_network': NETWORK_SQL,
  '005_invitations': INVITATIONS_SQL,
  '006_bands': BANDS_SQL,
  '007_invoices': INVOICES_SQL,
  '008_receipts': RECEIPTS_SQL,
  '009_tax': TAX_SQL,
  '010_chats': CHATS_SQL,
  '011_fill_requests': FILL_REQUESTS_SQL,
  '012_gear': GEAR_SQL,
  '013_reports': REPORTS_SQL,
  '014_purchases': PURCHASES_SQL,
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
