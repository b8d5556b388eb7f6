import { DAY_MS } from '../../../model/common/isoDate';
import { buildUpsert } from '../../../model/sync/change';
import { createMemoryStorage } from '../../../services/storage/memoryStorage';
import { buildNewEntry } from '../../support/changes';
import {
  openDevice,
  openSyncedDevice,
  syncWithDroppedResponses,
} from '../../support/testDevice';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

async function openTheosPhone(options = {}) {
  const theo = await signUpUser(server, 'Theo');
  const phone = await openSyncedDevice(server, theo, options);
  return {
    theo,
    phone,
    restartPhone: () => openDevice(server, theo, { storage: phone.storage }),
  };
}

test('changes queued when the app is killed are sent after a restart', async () => {
  const { theo, phone, restartPhone } = await openTheosPhone();
  await phone.saveChanges(buildNewEntry({ note: 'first' }));
  await phone.saveChanges(buildNewEntry({ note: 'second' }));

  await (await restartPhone()).runSync();

  expect(await theo.pullRecords('moneyEntry')).toMatchObject([
    { note: 'first' },
    { note: 'second' },
  ]);
});

test('a save with one invalid change saves none of its changes', async () => {
  const { phone } = await openTheosPhone();

  await expect(
    phone.saveChanges(buildNewEntry(), buildNewEntry({ amountCents: 0 })),
  ).rejects.toThrow('Enter an amount above $0.');

  expect(phone.listRecords('moneyEntry')).toEqual([]);
});

test('a change that could not be stored is not displayed', async () => {
  const { phone } = await openTheosPhone();
  jest
    .spyOn(phone.storage, 'setMany')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(phone.saveChanges(buildNewEntry())).rejects.toThrow(
    'SQLITE_FULL',
  );

  expect(phone.listRecords('moneyEntry')).toEqual([]);
});

test('a pull that could not be stored is pulled again', async () => {
  const { theo, phone, restartPhone } = await openTheosPhone();
  await theo.saveChanges(buildNewEntry());
  jest
    .spyOn(phone.storage, 'setMany')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(phone.runSync()).rejects.toThrow('SQLITE_FULL');

  await phone.runSync();

  expect((await restartPhone()).listRecords('moneyEntry')).toHaveLength(1);
});

test('a captive portal’s 200 page does not acknowledge a push', async () => {
  const { phone } = await openTheosPhone();
  await phone.saveChanges(buildNewEntry());
  phone.httpClient.defaults.adapter = async config => ({
    status: 200,
    data: '<html>Accept the terms</html>',
    config,
    headers: {},
  });

  await expect(phone.runSync()).rejects.toMatchObject({ code: 'offline' });

  expect(phone.getState().unsentCount).toBe(1);
});

test('a rejection that is reported twice is listed once, also after a restart', async () => {
  const { phone, restartPhone } = await openTheosPhone();
  await phone.saveChanges(
    buildNewEntry({ note: 'parking', venueId: 'unknown-venue' }),
  );

  await syncWithDroppedResponses(phone, 'get');
  await phone.runSync();

  expect((await restartPhone()).getState().rejections).toMatchObject([
    { fields: { note: 'parking' } },
  ]);
});

test('an edit from a phone whose clock is a day behind beats an earlier edit', async () => {
  const { theo, phone } = await openTheosPhone({ clockSkewMs: -DAY_MS });
  const entry = buildNewEntry({ note: 'earlier' });
  await theo.saveChanges(entry);
  await phone.runSync();

  await phone.saveChanges(
    buildUpsert('moneyEntry', entry.recordId, { note: 'later' }),
  );
  await phone.runSync();

  expect(await theo.pullRecords('moneyEntry')).toMatchObject([
    { note: 'later' },
  ]);
});

test('long notes are split so that no stored value passes 1 MB', async () => {
  const { phone } = await openTheosPhone();
  await phone.saveChanges(
    ...Array.from({ length: 300 }, () =>
      buildNewEntry({ note: '♪'.repeat(5_000) }),
    ),
  );

  await phone.runSync();

  const values = Object.values(
    await phone.storage.getMany(await phone.storage.getAllKeys()),
  );
  expect(phone.getState()).toMatchObject({ unsentCount: 0, rejections: [] });
  expect(
    Math.max(...values.map(value => Buffer.byteLength(value))),
  ).toBeLessThan(1_000_000);
});

test('compaction keeps only the latest version of each record', async () => {
  const { phone } = await openTheosPhone();
  const creations = Array.from({ length: 700 }, () => buildNewEntry());
  for (const amountCents of [100, 200, 300]) {
    await phone.saveChanges(
      ...creations.map(change => ({
        ...change,
        fields: { ...change.fields, amountCents },
      })),
    );
    await phone.runSync();
  }

  const storedEntries = (await phone.replica.log.readItems()).filter(
    item => item.type === 'moneyEntry',
  );

  expect(storedEntries.map(item => item.data.amountCents)).toEqual(
    Array(700).fill(300),
  );
});

test('storage written by a newer app is refused', async () => {
  const storage = createMemoryStorage();
  await storage.setMany({ formatVersion: '999' });

  await expect(
    openDevice(server, await signUpUser(server, 'Theo'), { storage }),
  ).rejects.toThrow('Update the app');
});

test('every field of a money entry survives a restart', async () => {
  const { theo, phone, restartPhone } = await openTheosPhone();
  await phone.saveChanges(
    buildNewEntry({
      category: 'travel',
      venueName: 'Blue Room',
      note: 'van',
      autoCategorized: true,
      payeeName: 'Dana',
      travelType: 'mileage',
      miles: 52.5,
      receiptId: 'receipt-1',
      importId: 'import-1',
    }),
  );
  await phone.runSync();

  expect((await restartPhone()).listRecords('moneyEntry')).toEqual(
    await theo.pullRecords('moneyEntry'),
  );
});
