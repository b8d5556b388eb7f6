import { randomUUID } from 'node:crypto';
import { buildSeriesChanges } from '../../../model/shows/buildSeriesChanges';
import { listRepeatDates } from '../../../model/shows/repeatDates';
import { sortSetlistEntries } from '../../../model/songs/setlistEntry';
import { buildDelete, buildUpsert } from '../../../model/sync/change';
import {
  buildInvitation,
  buildNewItineraryItem,
  buildNewSetlist,
  buildNewShow,
  buildNewSong,
} from '../../support/changes';
import { openSyncedDevice } from '../../support/testDevice';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

let priya;
let showId;

beforeEach(async () => {
  priya = await signUpUser(server, 'Priya');
  const show = buildNewShow({ feeCents: 60_000 });
  showId = show.recordId;
  await priya.saveChanges(show);
});

/** Repeats the show on a device, and returns that device's tables after a sync. */
async function repeatShow(dates = ['2027-01-22', '2027-01-29']) {
  const device = await openSyncedDevice(server, priya);
  const { tables } = device.getState();
  const changes = buildSeriesChanges(
    tables.show.getById(showId),
    dates,
    tables,
    randomUUID,
  );
  await device.saveChanges(...changes);
  await device.runSync();
  return { tables: device.getState().tables, copyId: changes[0].recordId };
}

async function addPlayer(name, status) {
  const player = await signUpUser(server, name);
  const slot = buildInvitation(showId, player.userId, {
    agreedPayCents: 15_000,
  });
  await priya.saveChanges(slot);
  await player.saveChanges(
    buildUpsert('lineupMember', slot.recordId, { status }),
  );
  return player;
}

test('copies of a completed show are booked and share a new seriesId', async () => {
  await priya.saveChanges(buildUpsert('show', showId, { status: 'completed' }));

  const { tables, copyId } = await repeatShow();

  const { seriesId } = tables.show.getById(copyId);
  expect(
    tables.show.listAll().filter(show => show.seriesId === seriesId),
  ).toMatchObject([
    { status: 'booked', feeCents: 60_000 },
    { status: 'booked', feeCents: 60_000 },
  ]);
});

test('the income and payouts of a completed show are not copied', async () => {
  await addPlayer('Dana', 'confirmed');
  await priya.saveChanges(buildUpsert('show', showId, { status: 'completed' }));

  const { tables } = await repeatShow();

  expect(tables.moneyEntry.listAll()).toMatchObject([{ showId }]);
  expect(tables.payout.listAll()).toMatchObject([{ showId }]);
});

test('only active members are invited to a copy', async () => {
  await addPlayer('Dana', 'confirmed');
  await addPlayer('Marcus', 'declined');

  const { tables, copyId } = await repeatShow();

  expect(tables.lineupMember.listByShow(copyId)).toMatchObject([
    { name: 'Dana', status: 'invited', agreedPayCents: 15_000 },
  ]);
});

test('a copy keeps the itinerary', async () => {
  await priya.saveChanges(buildNewItineraryItem(showId, 'Load-in', '18:00'));

  const { tables, copyId } = await repeatShow();

  expect(tables.itineraryItem.listByShow(copyId)).toMatchObject([
    { label: 'Load-in', time: '18:00' },
  ]);
});

test('a copy has the setlist in order and unplayed', async () => {
  const setlist = buildNewSetlist(showId, [
    buildNewSong('Shenandoah'),
    buildNewSong('Avalon'),
  ]);
  await priya.saveChanges(
    ...setlist,
    buildUpsert('setlistEntry', setlist.at(-1).recordId, { played: true }),
  );

  const { tables, copyId } = await repeatShow();

  expect(
    sortSetlistEntries(tables.setlistEntry.listByShow(copyId)),
  ).toMatchObject([
    { title: 'Shenandoah', played: false },
    { title: 'Avalon', played: false },
  ]);
});

test('a song deleted from the library is not copied', async () => {
  const songs = [buildNewSong('Shenandoah'), buildNewSong('Avalon')];
  await priya.saveChanges(
    ...buildNewSetlist(showId, songs),
    buildDelete('song', songs[0].recordId),
  );

  const { tables, copyId } = await repeatShow();

  expect(tables.setlistEntry.listByShow(copyId)).toMatchObject([
    { title: 'Avalon' },
  ]);
});

test.each([
  ['one push', '2027-02-12'],
  ['several pushes', '2028-01-21'],
])(
  'a player gets one notification for a series that takes %s',
  async (_name, untilDate) => {
    const dana = await addPlayer('Dana', 'confirmed');
    const songs = Array.from({ length: 20 }, (_, index) =>
      buildNewSong(`Song ${index}`),
    );
    await priya.saveChanges(...buildNewSetlist(showId, songs));

    await repeatShow(
      listRepeatDates({
        frequency: 'weekly',
        firstDate: '2027-01-22',
        untilDate,
      }),
    );

    const notifications = await dana.pullRecords('notification');
    expect(notifications.filter(({ refId }) => refId !== showId)).toMatchObject(
      [{ kind: 'showInvitation' }],
    );
  },
);

test.each([
  [['2027-01-22'], 'Priya invited you to play'],
  [['2027-01-22', '2027-01-29'], 'Priya invited you to play several dates'],
])('the invitation to %j reads "%s"', async (dates, title) => {
  const dana = await addPlayer('Dana', 'confirmed');

  const { copyId } = await repeatShow(dates);

  expect(await dana.pullRecords('notification')).toContainEqual(
    expect.objectContaining({ refId: copyId, title }),
  );
});
