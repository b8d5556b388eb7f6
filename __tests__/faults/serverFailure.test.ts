import { sql } from 'kysely';
import { startServerProcess } from '../../dev/benchmarks/serverProcess';
import {
  BLOCKED_PIDS_QUERY,
  waitForBlockedQuery,
} from '../support/blockedQueries';
import { buildNewEntry } from '../support/changes';
import { openSyncedDevice } from '../support/testDevice';
import { setUpTestServer } from '../support/testServer';
import { signUpUser } from '../support/testUser';

const server = setUpTestServer();
let serverProcess;

beforeEach(async () => {
  serverProcess = await startServerProcess(
    server.context.configuration.databaseUrl,
  );
});
afterEach(() => serverProcess.stop());

/** Interrupts a push of 100 entries with `injectFault`, after their rows are written and before commit. */
async function interruptPush(injectFault) {
  // The production process uses the real clock.
  const target = {
    url: serverProcess.url,
    clock: { ...server.clock, getNow: Date.now },
  };
  const theo = await signUpUser(target, 'Theo');
  const phone = await openSyncedDevice(target, theo);
  await phone.saveChanges(
    ...Array.from({ length: 100 }, () => buildNewEntry()),
  );

  const { database } = server.context;
  await database.transaction().execute(async lockHolder => {
    await sql`SELECT 1 FROM sync_counters WHERE user_id = ${theo.userId} FOR UPDATE`.execute(
      lockHolder,
    );
    const failedSync = phone.runSync().catch(() => undefined);
    await waitForBlockedQuery(database);
    await injectFault();
    await failedSync;
  });
  return phone;
}

test('a push to a server that is killed is applied once by another instance', async () => {
  const phone = await interruptPush(() => serverProcess.stop('SIGKILL'));
  expect(phone.getState().unsentCount).toBe(100);

  phone.httpClient.defaults.baseURL = server.url;
  await phone.runSync();

  expect([
    phone.getState().unsentCount,
    phone.listRecords('moneyEntry').length,
  ]).toEqual([0, 100]);
});

test('a push whose database connection is lost is applied once on retry', async () => {
  const phone = await interruptPush(() =>
    sql`SELECT pg_terminate_backend(pid) FROM (${BLOCKED_PIDS_QUERY}) AS blocked`.execute(
      server.context.database,
    ),
  );
  expect(phone.getState().unsentCount).toBe(100);

  await phone.runSync();

  expect([
    phone.getState().unsentCount,
    phone.listRecords('moneyEntry').length,
  ]).toEqual([0, 100]);
});
