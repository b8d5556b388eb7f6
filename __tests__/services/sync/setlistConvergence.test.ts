import {
  buildSetlistAdditions,
  buildSetlistReorder,
} from '../../../model/songs/setlistChanges';
import { sortSetlistEntries } from '../../../model/songs/setlistEntry';
import { buildDelete } from '../../../model/sync/change';
import {
  buildNewSetlist,
  buildNewShow,
  buildNewSong,
} from '../../support/changes';
import { openSyncedDevice } from '../../support/testDevice';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

/** Opens two devices on the setlist A, B, C, D. The library also holds E. */
async function openTwoDevices() {
  const priya = await signUpUser(server, 'Priya');
  const show = buildNewShow();
  const songs = [...'ABCD'].map(title => buildNewSong(title));
  const spareSong = buildNewSong('E', { key: 'Am', lengthSec: 200 });
  await priya.saveChanges(
    show,
    spareSong,
    ...buildNewSetlist(show.recordId, songs),
  );
  const phone = await openSyncedDevice(server, priya);
  const tablet = await openSyncedDevice(server, priya);
  return {
    phone,
    tablet,
    showId: show.recordId,
    spareSongId: spareSong.recordId,
  };
}

function listEntries(device) {
  return sortSetlistEntries(device.listRecords('setlistEntry'));
}

function listTitles(device) {
  return listEntries(device).map(entry => entry.title);
}

function reorderSetlist(device, titles) {
  const entries = [...titles].map(title =>
    listEntries(device).find(entry => entry.title === title),
  );
  return device.saveChanges(...buildSetlistReorder(entries));
}

function addSong(device, showId, songId) {
  return device.saveChanges(
    ...buildSetlistAdditions(showId, listEntries(device), [songId]),
  );
}

async function syncDevices(first, second) {
  await first.runSync();
  await second.runSync();
  await first.runSync();
}

test('two devices that reorder one setlist offline converge with every song once', async () => {
  const { phone, tablet } = await openTwoDevices();
  await reorderSetlist(phone, 'BCAD');
  await reorderSetlist(tablet, 'ADBC');

  await syncDevices(phone, tablet);

  expect(listTitles(phone)).toEqual(listTitles(tablet));
  expect(listTitles(phone).sort()).toEqual(['A', 'B', 'C', 'D']);
});

test('offline moves in different parts of a setlist are both kept', async () => {
  const { phone, tablet } = await openTwoDevices();
  await reorderSetlist(phone, 'BACD');
  await reorderSetlist(tablet, 'ABDC');

  await syncDevices(phone, tablet);

  expect(listTitles(phone)).toEqual(['B', 'A', 'D', 'C']);
});

test('a song added on two devices is listed once', async () => {
  const { phone, tablet, showId, spareSongId } = await openTwoDevices();
  await addSong(phone, showId, spareSongId);
  await addSong(tablet, showId, spareSongId);

  await syncDevices(phone, tablet);

  expect(listTitles(phone)).toEqual(['A', 'B', 'C', 'D', 'E']);
});

test('an added song keeps its details when another device deleted it from the library', async () => {
  const { phone, tablet, showId, spareSongId } = await openTwoDevices();
  await phone.saveChanges(buildDelete('song', spareSongId));
  await addSong(tablet, showId, spareSongId);

  await syncDevices(phone, tablet);

  expect(listEntries(phone).at(-1)).toMatchObject({
    title: 'E',
    key: 'Am',
    lengthSec: 200,
  });
});
