import { fireEvent } from '@testing-library/react-native';
import { buildNewSong } from '../../support/changes';
import { renderSignedInApp } from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

async function openLibrary(...songs) {
  const priya = await signUpUser(server, 'Priya');
  await priya.saveChanges(buildNewSong('Shenandoah', { bpm: 60 }), ...songs);
  const app = await renderSignedInApp(server, priya);
  await app.pressControl('More tab');
  await app.pressControl('Songs');
  return app;
}

test('a new song is listed with its key, tempo and length', async () => {
  const app = await openLibrary();
  await app.pressControl('Add song');
  await app.typeText('Title', 'Avalon');
  await app.typeText('Tempo', '220');
  await app.typeText('Length', '3.45');
  await app.pressControl('B♭');
  await app.pressControl('Save');

  await app.pressControl('Avalon, B♭');

  expect(await app.findByLabelText('Tempo: 220 bpm')).toBeVisible();
  expect(app.getByLabelText('Length: 3:45')).toBeVisible();
});

test('switching to minor keeps the tonic', async () => {
  const app = await openLibrary();
  await app.pressControl('Add song');
  await app.pressControl('D♭');

  fireEvent.press(app.getByLabelText('Minor'));

  expect(await app.findByLabelText('C♯m')).toBeChecked();
});

test('an ambiguous length is refused with an example', async () => {
  const app = await openLibrary();
  await app.pressControl('Add song');
  await app.typeText('Length', '3.5');

  await app.pressControl('Save');

  expect(
    await app.findByText(
      'Enter minutes and two-digit seconds, like 3:45 or 3.45.',
    ),
  ).toBeVisible();
});

test('a similar title offers the existing song', async () => {
  const app = await openLibrary();
  await app.pressControl('Add song');
  await app.typeText('Title', 'shenandoa');

  await app.pressControl('Shenandoah');

  expect(await app.findByRole('heading', { name: 'Edit Song' })).toBeVisible();
});

test('search finds a misspelled title', async () => {
  const app = await openLibrary(buildNewSong('Avalon'));

  await app.typeText('Search songs', 'shanandoa');

  expect(app.getByLabelText('Shenandoah')).toBeVisible();
  expect(app.queryByLabelText('Avalon')).toBeNull();
});

test('sorting by tempo puts songs without one last', async () => {
  const app = await openLibrary(
    buildNewSong('Avalon'),
    buildNewSong('Indiana', { bpm: 208 }),
  );

  await app.pressControl('Sort songs');
  await app.pressControl('Tempo');

  const titles = app.getAllByText(/Avalon|Indiana|Shenandoah/);
  expect(titles.map(title => title.props.children)).toEqual([
    'Shenandoah',
    'Indiana',
    'Avalon',
  ]);
});
