import { sql } from 'kysely';
import {
  createTemporaryDatabase,
  dropTemporaryDatabase,
} from '../../dev/databases';
import { calculateTotals } from '../../model/money/totals';
import { getPayoutId } from '../../model/settlement/generatedIds';
import { buildDelete, buildUpsert } from '../../model/sync/change';
import { readConfiguration } from '../../server/configuration';
import { startServer } from '../../server/startServer';
import {
  buildInvitation,
  buildNewEntry,
  buildNewShow,
  buildNewVenue,
} from '../support/changes';
import { openSyncedDevice } from '../support/testDevice';
import { setUpTestServer } from '../support/testServer';
import { signUpUser } from '../support/testUser';

const referenceServer = setUpTestServer();
const databaseUrls: string[] = [];
let running;

/** Starts the server on `databaseUrl`, at its previous port so that devices find it again. */
async function startOnDatabase(databaseUrl) {
  const PORT = running ? new URL(running.url).port : '0';
  running = await startServer(
    readConfiguration({ DATABASE_URL: databaseUrl, PORT }),
    referenceServer.context,
  );
}

async function startWithPriyasPhone() {
  databaseUrls.push(await createTemporaryDatabase());
  await startOnDatabase(databaseUrls[0]);
  const server = { url: running.url, clock: referenceServer.clock };
  const priya = await signUpUser(server, 'Priya');
  const phone = await openSyncedDevice(server, priya);
  const saveAndSync = async (...changes) => {
    await phone.saveChanges(...changes);
    await phone.runSync();
  };
  return { server, priya, phone, saveAndSync };
}

async function takeBackup() {
  await running.stop();
  databaseUrls.push(await createTemporaryDatabase(databaseUrls[0]));
  await startOnDatabase(databaseUrls[0]);
}

/** Follows the restore procedure of docs/deployment.md. */
async function restoreBackup() {
  await running.stop();
  await startOnDatabase(databaseUrls[1]);
  await sql`UPDATE sync_epoch SET value = gen_random_uuid()`.execute(
    running.context.database,
  );
}

afterEach(async () => {
  await running.stop();
  await Promise.all(databaseUrls.splice(0).map(dropTemporaryDatabase));
});

test('creations, edits and deletions made after the backup return to the server', async () => {
  const { priya, phone, saveAndSync } = await startWithPriyasPhone();
  const [edited, deleted] = [
    buildNewEntry({ note: 'old note' }),
    buildNewEntry({ note: 'deleted' }),
  ];
  await saveAndSync(edited, deleted);
  await takeBackup();
  const venue = buildNewVenue('Blue Room');
  await saveAndSync(
    buildUpsert('moneyEntry', edited.recordId, { note: 'edited' }),
    buildDelete('moneyEntry', deleted.recordId),
    venue,
    buildNewEntry({ note: 'created', venueId: venue.recordId }),
  );

  await restoreBackup();
  await phone.runSync();

  expect(
    (await priya.pullRecords('moneyEntry')).map(entry => entry.note).sort(),
  ).toEqual(['created', 'edited']);
});

test('an unsent edit to a record that the backup lacks is applied', async () => {
  const { priya, phone, saveAndSync } = await startWithPriyasPhone();
  await takeBackup();
  const entry = buildNewEntry();
  await saveAndSync(entry);
  await phone.saveChanges(
    buildUpsert('moneyEntry', entry.recordId, { amountCents: 5_500 }),
  );

  await restoreBackup();
  await phone.runSync();

  expect(await priya.pullRecords('moneyEntry')).toMatchObject([
    { amountCents: 5_500 },
  ]);
});

test('two phones that both recover a completed show book its fee once', async () => {
  const { server, priya, phone, saveAndSync } = await startWithPriyasPhone();
  await takeBackup();
  const show = buildNewShow({ date: '2027-01-02', feeCents: 60_000 });
  await saveAndSync(show);
  await saveAndSync(
    buildNewEntry({
      kind: 'income',
      amountCents: 10_000,
      showId: show.recordId,
    }),
  );
  const tablet = await openSyncedDevice(server, priya);

  await restoreBackup();
  await Promise.all([phone.runSync(), tablet.runSync()]);

  expect(
    calculateTotals(await priya.pullRecords('moneyEntry')).incomeCents,
  ).toBe(60_000);
});

test('money of a show that was created and deleted after the backup returns to the server', async () => {
  const { priya, phone, saveAndSync } = await startWithPriyasPhone();
  await takeBackup();
  const show = buildNewShow({ date: '2027-01-02', feeCents: 60_000 });
  await saveAndSync(
    show,
    buildNewEntry({
      kind: 'income',
      category: 'tips',
      amountCents: 5_000,
      showId: show.recordId,
    }),
  );
  await saveAndSync(buildDelete('show', show.recordId));

  await restoreBackup();
  await phone.runSync();

  expect(
    calculateTotals(await priya.pullRecords('moneyEntry')).incomeCents,
  ).toBe(65_000);
});

test('a payout that was paid after the backup returns to both parties’ books', async () => {
  const { server, priya, phone, saveAndSync } = await startWithPriyasPhone();
  const dana = await signUpUser(server, 'Dana');
  const show = buildNewShow({ date: '2027-01-02', feeCents: 60_000 });
  const slot = buildInvitation(show.recordId, dana.userId, {
    agreedPayCents: 15_000,
  });
  await saveAndSync(show, slot);
  await dana.saveChanges(
    buildUpsert('lineupMember', slot.recordId, { status: 'confirmed' }),
  );
  await phone.runSync();
  await takeBackup();
  await saveAndSync(
    buildUpsert('payout', getPayoutId(slot.recordId), { status: 'paid' }),
  );

  await restoreBackup();
  await phone.runSync();

  expect(calculateTotals(await priya.pullRecords('moneyEntry')).netCents).toBe(
    45_000,
  );
  expect(calculateTotals(await dana.pullRecords('moneyEntry')).netCents).toBe(
    15_000,
  );
});

test('a lost confirmation is asked for again, and its payment waits in "Couldn’t save"', async () => {
  const { server, priya, phone, saveAndSync } = await startWithPriyasPhone();
  const dana = await signUpUser(server, 'Dana');
  await takeBackup();
  const show = buildNewShow({ date: '2027-01-02', feeCents: 60_000 });
  const slot = buildInvitation(show.recordId, dana.userId, {
    agreedPayCents: 15_000,
  });
  await saveAndSync(show, slot);
  await dana.saveChanges(
    buildUpsert('lineupMember', slot.recordId, { status: 'confirmed' }),
  );
  await phone.runSync();
  await saveAndSync(
    buildUpsert('payout', getPayoutId(slot.recordId), { status: 'paid' }),
  );

  await restoreBackup();
  await phone.runSync();

  expect(await dana.pullRecords('lineupMember')).toMatchObject([
    { status: 'invited' },
  ]);
  expect(phone.getState().rejections).toMatchObject([
    { type: 'payout', fields: { amountCents: 15_000, status: 'paid' } },
  ]);
  expect(
    calculateTotals(await priya.pullRecords('moneyEntry')).incomeCents,
  ).toBe(60_000);
});
