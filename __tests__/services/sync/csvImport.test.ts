import { SAMPLE_CSV_FILES } from '../../../dev/fakes/sampleCsvFiles';
import { buildDelete, buildUpsert } from '../../../model/sync/change';
import { buildImportChanges, buildSheet } from '../../support/csvImport';
import { openSyncedDevice, type TestDevice } from '../../support/testDevice';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser, type TestUser } from '../../support/testUser';

const server = setUpTestServer();
const SEVEN_ENTRY_FILE = SAMPLE_CSV_FILES['gig-book.csv'];

async function openNewAccount() {
  const theo = await signUpUser(server, 'Theo');
  return { theo, phone: await openSyncedDevice(server, theo) };
}

async function importFile(
  { userId }: TestUser,
  device: TestDevice,
  text = SEVEN_ENTRY_FILE,
) {
  const changes = await buildImportChanges(text, {
    userId,
    existingEntries: device.listRecords('moneyEntry'),
    answers: { positiveKind: 'income' },
  });
  await device.saveChanges(...changes);
}

async function deleteEntries(device: TestDevice) {
  await device.saveChanges(
    ...device
      .listRecords('moneyEntry')
      .map(entry => buildDelete('moneyEntry', entry.id)),
  );
}

test('four equal $50 lessons stay four', async () => {
  const { theo, phone } = await openNewAccount();

  await importFile(
    theo,
    phone,
    buildSheet(...Array(4).fill('2026-10-06,lesson,50')),
  );
  await phone.runSync();

  expect(await theo.pullRecords('moneyEntry')).toHaveLength(4);
});

test('the same file twice adds nothing', async () => {
  const { theo, phone } = await openNewAccount();
  await importFile(theo, phone);

  await importFile(theo, phone);
  await phone.runSync();

  expect(await theo.pullRecords('moneyEntry')).toHaveLength(7);
});

test('the same file again keeps an edit made after the first import', async () => {
  const { theo, phone } = await openNewAccount();
  const text = buildSheet('2026-10-06,lesson,50');
  await importFile(theo, phone, text);
  const [lesson] = phone.listRecords('moneyEntry');
  await phone.saveChanges(
    buildUpsert('moneyEntry', lesson.id, { amountCents: 6_000 }),
  );

  await importFile(theo, phone, text);

  expect(phone.listRecords('moneyEntry')).toMatchObject([
    { amountCents: 6_000 },
  ]);
});

test('the same file on two offline devices counts once', async () => {
  const { theo, phone } = await openNewAccount();
  const tablet = await openSyncedDevice(server, theo);

  await importFile(theo, phone);
  await importFile(theo, tablet);
  await phone.runSync();
  await tablet.runSync();

  expect(await theo.pullRecords('moneyEntry')).toHaveLength(7);
});

test('two users can import the same file', async () => {
  const first = await openNewAccount();
  const second = await openNewAccount();
  await importFile(first.theo, first.phone);
  await first.phone.runSync();

  await importFile(second.theo, second.phone);
  await second.phone.runSync();

  expect(await second.theo.pullRecords('moneyEntry')).toHaveLength(7);
});

test('a file can be imported again after a synced undo', async () => {
  const { theo, phone } = await openNewAccount();
  await importFile(theo, phone);
  await deleteEntries(phone);
  await phone.runSync();

  await importFile(theo, phone);
  await phone.runSync();

  expect(await theo.pullRecords('moneyEntry')).toHaveLength(7);
});

test('a file can be imported, undone and imported again while offline', async () => {
  const { theo, phone } = await openNewAccount();
  await importFile(theo, phone);
  await deleteEntries(phone);

  await importFile(theo, phone);
  await phone.runSync();

  expect(await theo.pullRecords('moneyEntry')).toHaveLength(7);
});
