/** Deletes accounts from the seed data, which uses every feature, and searches every table for them. */
import { sql } from 'kysely';
import { seedDatabase } from '../../../dev/seed/seedDatabase';
import { deleteAccount } from '../../../server/account/deletion/deleteAccount';
import { setUpTestServer, type TestServer } from '../../support/testServer';

/** Returns the tables with a row that matches `pattern`. sync_records is listed by type, without its tombstones. */
async function listMatchingTables(server: TestServer, pattern: string) {
  const { database } = server.context;
  const { rows: tables } = await sql<{ name: string }>`
    SELECT table_name AS name FROM information_schema.tables
    WHERE table_schema = 'public' AND table_name <> 'sync_records'
  `.execute(database);
  const queries = tables.map(
    ({ name }) =>
      sql`SELECT ${name}::text FROM ${sql.id(name)} AS item WHERE to_json(item)::text ~ ${pattern}`,
  );
  const { rows } = await sql<{ name: string }>`
    SELECT 'sync_records/' || type AS name FROM sync_records AS item
    WHERE data IS NOT NULL AND to_json(item)::text ~ ${pattern} OR user_id ~ ${pattern}
    UNION ${sql.join(queries, sql` UNION `)}
  `.execute(database);
  return rows.map(row => row.name).sort();
}

const LEADERS_BOOKS = [
  'lineup_members',
  'money_entries',
  'payouts',
  'sync_records/lineupMember',
  'sync_records/moneyEntry',
  'sync_records/payout',
];

describe.each([
  { name: 'Priya Raman', login: 'priya', expectedNameTables: [] },
  { name: 'Theo Lindqvist', login: 'theo', expectedNameTables: [] },
  { name: 'Dana Whitfield', login: 'dana', expectedNameTables: LEADERS_BOOKS },
])(
  'after $name deletes their account',
  ({ name, login, expectedNameTables }) => {
    const server = setUpTestServer();
    let userId: string;

    beforeAll(async () => {
      await seedDatabase(server.context);
      ({ id: userId } = await server.context.database
        .selectFrom('users')
        .select('id')
        .where('name', '=', name)
        .executeTakeFirstOrThrow());
      await deleteAccount(server.context, userId);
    });

    test('no table holds their email address or payment handles', async () => {
      expect(
        await listMatchingTables(server, `${login}(@example|GigtillDemo)`),
      ).toEqual([]);
    });

    test('their name remains only in the books of a leader who paid them', async () => {
      expect(await listMatchingTables(server, name)).toEqual(
        expectedNameTables,
      );
    });

    // A derived id such as lineup:<showId>:<userId> is a key on other users' devices, so it cannot change.
    test('no table holds their id, except inside a derived id', async () => {
      expect(await listMatchingTables(server, `(?<!:)${userId}`)).toEqual([]);
    });
  },
);
