import { getAvailabilityId } from '../../../model/calendar/availability';
import { buildDelete, buildUpsert } from '../../../model/sync/change';
import {
  buildNewEntry,
  buildNewShow,
  buildNewVenue,
} from '../../support/changes';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

async function createPriyasRecords() {
  const priya = await signUpUser(server, 'Priya');
  const [venue, show, entry] = [
    buildNewVenue('Blue Room'),
    buildNewShow(),
    buildNewEntry(),
  ];
  await priya.saveChanges(venue, show, entry);
  return {
    priya,
    userId: priya.userId,
    venueId: venue.recordId,
    showId: show.recordId,
    entryId: entry.recordId,
  };
}

test('a user pulls none of the records of another', async () => {
  await createPriyasRecords();
  const theo = await signUpUser(server, 'Theo');

  expect((await theo.pullItems()).map(item => item.id)).toEqual([
    theo.userId,
    theo.userId,
    theo.userId,
  ]);
});

test.each([
  [
    'edit an entry',
    ids => buildUpsert('moneyEntry', ids.entryId, { amountCents: 1 }),
  ],
  ['delete an entry', ids => buildDelete('moneyEntry', ids.entryId)],
  ['overwrite a show', ids => ({ ...buildNewShow(), recordId: ids.showId })],
  [
    'rename a profile',
    ids => buildUpsert('user', ids.userId, { name: 'Theo' }),
  ],
  ['link to a venue', ids => buildNewShow({ venueId: ids.venueId })],
  ['link to a show', ids => buildNewEntry({ showId: ids.showId })],
  [
    'add to an itinerary',
    ids =>
      buildUpsert('itineraryItem', 'item', {
        showId: ids.showId,
        label: 'Doors',
        time: '19:00',
      }),
  ],
  [
    'take a fee entry id',
    ids => ({ ...buildNewEntry(), recordId: `show-fee:${ids.showId}` }),
  ],
  [
    'take an availability id',
    ids =>
      buildUpsert('availability', getAvailabilityId(ids.userId, '2027-02-01'), {
        date: '2027-02-01',
        state: 'busy',
      }),
  ],
])('a user cannot %s of another', async (_description, buildChange) => {
  const { priya, ...ids } = await createPriyasRecords();
  const itemsBefore = await priya.pullItems();
  const theo = await signUpUser(server, 'Theo');

  expect(await theo.pushChanges(buildChange(ids))).toMatchObject([
    { code: 'forbidden' },
  ]);
  expect(await priya.pullItems()).toEqual(itemsBefore);
});

test('the owner comes from the token, not from the fields', async () => {
  const { userId } = await createPriyasRecords();
  const theo = await signUpUser(server, 'Theo');

  await theo.saveChanges(buildNewEntry({ ownerId: userId }));

  expect(await theo.pullRecords('moneyEntry')).toMatchObject([
    { ownerId: theo.userId },
  ]);
});
