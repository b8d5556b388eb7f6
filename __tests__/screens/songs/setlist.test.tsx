import { fireEvent, waitFor } from '@testing-library/react-native';
import { sortSetlistEntries } from '../../../model/songs/setlistEntry';
import {
  buildInvitation,
  buildNewSetlist,
  buildNewShow,
  buildNewSong,
} from '../../support/changes';
import { renderSignedInApp } from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

let priya;
let showId;

beforeEach(async () => {
  priya = await signUpUser(server, 'Priya');
  const show = buildNewShow({ setStart: '20:00', setEnd: '20:15' });
  showId = show.recordId;
  await priya.saveChanges(show);
});

function saveSetlist(targetShowId = showId) {
  return priya.saveChanges(
    ...buildNewSetlist(targetShowId, [
      buildNewSong('Shenandoah', { lengthSec: 600 }),
      buildNewSong('Avalon', { lengthSec: 480 }),
      buildNewSong('Indiana'),
    ]),
  );
}

async function openSetlist() {
  const app = await renderSignedInApp(server, priya);
  await app.pressControl(/^Blue Room/);
  await app.pressControl('Edit setlist');
  return app;
}

async function pullTitles() {
  const entries = await priya.pullRecords('setlistEntry');
  return sortSetlistEntries(
    entries.filter(entry => entry.showId === showId),
  ).map(entry => entry.title);
}

test('a song can be created in the setlist when the library is empty', async () => {
  const app = await openSetlist();
  await app.pressControl('Add songs');
  await app.typeText('Search songs', ' Deep River ');
  await app.pressControl('Add “Deep River”');

  await app.pressControl('Save 1 song');

  await waitFor(async () => expect(await pullTitles()).toEqual(['Deep River']));
});

test('songs are added in the order in which they were chosen', async () => {
  await priya.saveChanges(buildNewSong('Avalon'), buildNewSong('Indiana'));
  const app = await openSetlist();
  await app.pressControl('Add songs');
  await app.pressControl('Indiana');
  await app.pressControl('Avalon');

  await app.pressControl('Save 2 songs');

  await waitFor(async () =>
    expect(await pullTitles()).toEqual(['Indiana', 'Avalon']),
  );
});

test('the total is compared with the set, and songs without a length are counted', async () => {
  await saveSetlist();

  const app = await openSetlist();

  expect(await app.findByLabelText('3 songs: 18 min')).toBeVisible();
  expect(app.getByLabelText('Over by: 3 min')).toBeVisible();
  expect(
    app.getByText('1 song has no length, so the real total is longer.'),
  ).toBeVisible();
});

test('a move button saves the new order', async () => {
  await saveSetlist();
  const app = await openSetlist();

  await app.pressControl('Move Shenandoah down');

  await waitFor(async () =>
    expect(await pullTitles()).toEqual(['Avalon', 'Shenandoah', 'Indiana']),
  );
});

test('a screen reader action moves a song to the top', async () => {
  await saveSetlist();
  const app = await openSetlist();

  fireEvent(await app.findByLabelText('Indiana'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveToTop' },
  });

  await waitFor(async () =>
    expect(await pullTitles()).toEqual(['Indiana', 'Shenandoah', 'Avalon']),
  );
});

test('a removed song stays in the library', async () => {
  await saveSetlist();
  const app = await openSetlist();
  await app.pressControl('Indiana');

  await app.pressControl('Remove from setlist');

  await waitFor(async () =>
    expect(await pullTitles()).toEqual(['Shenandoah', 'Avalon']),
  );
  expect(await priya.pullRecords('song')).toHaveLength(3);
});

test('the setlist of an earlier show is appended to the existing songs', async () => {
  const earlierShow = buildNewShow({ title: 'Pier 17', date: '2026-12-01' });
  await priya.saveChanges(
    earlierShow,
    ...buildNewSetlist(showId, [buildNewSong('Ja-Da')]),
  );
  await saveSetlist(earlierShow.recordId);
  const app = await openSetlist();
  await app.pressControl('Copy from another show');

  await app.pressControl(/^Pier 17/);

  await waitFor(async () =>
    expect(await pullTitles()).toEqual([
      'Ja-Da',
      'Shenandoah',
      'Avalon',
      'Indiana',
    ]),
  );
});

test('a member reads the setlist without edit controls', async () => {
  const dana = await signUpUser(server, 'Dana');
  await priya.saveChanges(buildInvitation(showId, dana.userId));
  await saveSetlist();
  const app = await renderSignedInApp(server, dana);
  await app.pressControl(/^Blue Room/);

  await app.pressControl(/^3 songs, /);

  expect(await app.findByText('Shenandoah')).toBeVisible();
  expect(app.queryAllByLabelText(/^Move |^Add songs/)).toEqual([]);
});
