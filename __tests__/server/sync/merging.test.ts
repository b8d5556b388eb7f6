import { getAvailabilityId } from '../../../model/calendar/availability';
import { DAY_MS } from '../../../model/common/isoDate';
import { buildDelete, buildUpsert } from '../../../model/sync/change';
import {
  buildNewEntry,
  buildNewShow,
  buildNewVenue,
} from '../../support/changes';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

async function createEntry() {
  const theo = await signUpUser(server, 'Theo');
  const creation = buildNewEntry({ date: '2027-01-01' });
  await theo.saveChanges({ ...creation, updatedAt: 1_000 });
  const buildEdit = (fields, updatedAt) => ({
    ...buildUpsert('moneyEntry', creation.recordId, fields),
    updatedAt,
  });
  return { theo, entryId: creation.recordId, buildEdit };
}

test('the later write wins per field, whichever arrives first', async () => {
  const { theo, buildEdit } = await createEntry();

  await theo.saveChanges(buildEdit({ note: 'later' }, 3_000));
  await theo.saveChanges(
    buildEdit({ note: 'earlier', amountCents: 500 }, 2_000),
  );

  expect(await theo.pullRecords('moneyEntry')).toMatchObject([
    { note: 'later', amountCents: 500, date: '2027-01-01' },
  ]);
});

test('on equal timestamps the mutation applied later wins', async () => {
  const { theo, buildEdit } = await createEntry();

  await theo.saveChanges(
    buildEdit({ note: 'first' }, 2_000),
    buildEdit({ note: 'second' }, 2_000),
  );

  expect(await theo.pullRecords('moneyEntry')).toMatchObject([
    { note: 'second' },
  ]);
});

test('a timestamp from the future does not block later edits', async () => {
  const { theo, buildEdit } = await createEntry();

  await theo.saveChanges(
    buildEdit({ note: 'fast clock' }, server.clock.getNow() + DAY_MS),
  );
  await theo.saveChanges(
    buildEdit({ note: 'right clock' }, server.clock.getNow()),
  );

  expect(await theo.pullRecords('moneyEntry')).toMatchObject([
    { note: 'right clock' },
  ]);
});

test('a replayed mutation is not applied again', async () => {
  const { theo, buildEdit } = await createEntry();
  const replayed = { ...buildEdit({ note: 'first' }, 2_000), id: 'mutation-1' };

  await theo.saveChanges(
    replayed,
    replayed,
    buildEdit({ note: 'second' }, 2_000),
  );
  await theo.saveChanges(replayed);

  expect(await theo.pullRecords('moneyEntry')).toMatchObject([
    { note: 'second' },
  ]);
});

test('a deletion wins over a later edit', async () => {
  const { theo, entryId, buildEdit } = await createEntry();
  await theo.saveChanges({
    ...buildDelete('moneyEntry', entryId),
    updatedAt: 2_000,
  });

  await theo.pushChanges(buildEdit({ note: 'later' }, 3_000));

  expect(await theo.pullItems()).toContainEqual({
    type: 'moneyEntry',
    id: entryId,
    data: null,
  });
});

test('a record with a derived id can be created again after its deletion', async () => {
  const theo = await signUpUser(server, 'Theo');
  const date = '2027-02-01';
  const id = getAvailabilityId(theo.userId, date);
  await theo.saveChanges(
    buildUpsert('availability', id, { date, state: 'busy' }),
    buildDelete('availability', id),
  );

  await theo.saveChanges(
    buildUpsert('availability', id, { date, state: 'available' }),
  );

  expect(await theo.pullRecords('availability')).toMatchObject([
    { state: 'available' },
  ]);
});

test('a renamed and then deleted venue leaves its last name on shows and entries', async () => {
  const theo = await signUpUser(server, 'Theo');
  const venue = buildNewVenue('Blue Rom');
  const venueId = venue.recordId;
  await theo.saveChanges(
    venue,
    buildNewShow({ venueId }),
    buildNewEntry({ venueId }),
  );

  await theo.saveChanges(buildUpsert('venue', venueId, { name: 'Blue Room' }));
  await theo.saveChanges(buildDelete('venue', venueId));

  expect(await theo.pullRecords('show')).toMatchObject([
    { venueName: 'Blue Room' },
  ]);
  expect(await theo.pullRecords('moneyEntry')).toMatchObject([
    { venueName: 'Blue Room' },
  ]);
});

test('home coordinates are rounded before they are stored', async () => {
  const theo = await signUpUser(server, 'Theo', {
    homeLat: 36.16272,
    homeLng: -86.78161,
  });

  expect(await theo.pullRecords('user')).toMatchObject([
    { homeLat: 36.16, homeLng: -86.78 },
  ]);
});

test('a pull is paged at 1,000 records', async () => {
  const theo = await signUpUser(server, 'Theo');
  await Promise.all(
    [1, 2, 3].map(() =>
      theo.saveChanges(...Array.from({ length: 400 }, () => buildNewEntry())),
    ),
  );

  const { data: firstPage } = await theo.http.get('/sync');

  expect([firstPage.records.length, firstPage.hasMore]).toEqual([1_000, true]);
  expect(await theo.pullRecords('moneyEntry')).toHaveLength(1_200);
});
