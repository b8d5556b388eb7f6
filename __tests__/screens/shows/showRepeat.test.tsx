import { waitFor } from '@testing-library/react-native';
import { buildNewShow } from '../../support/changes';
import { renderSignedInApp } from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

let priya;
let app;
let originalShows;

beforeEach(async () => {
  priya = await signUpUser(server, 'Priya');
  originalShows = [
    buildNewShow({ title: 'Blue Room', date: '2027-01-15' }),
    buildNewShow({ title: 'Pier 17', date: '2027-01-29' }),
  ];
  await priya.saveChanges(...originalShows);
  app = await renderSignedInApp(server, priya);
  await app.pressControl(/^Blue Room/);
  await app.pressControl('Duplicate or repeat');
});

async function pullCopyDates() {
  const shows = await priya.pullRecords('show');
  return shows
    .filter(show => originalShows.every(({ recordId }) => recordId !== show.id))
    .map(show => show.date)
    .sort();
}

test('a duplicate is saved on the chosen date', async () => {
  await app.pickDateOrTime('Date', '2027-06-01');

  await app.pressControl('Save');

  await waitFor(async () =>
    expect(await pullCopyDates()).toEqual(['2027-06-01']),
  );
});

test('conflicts are listed before saving', async () => {
  await app.pressControl('Weekly');

  expect(
    await app.findByText(/^Jan 29: You’re already booked\. Pier 17/),
  ).toBeVisible();
});

test('a duplicate on the same date conflicts with its source', async () => {
  await app.pickDateOrTime('Date', '2027-01-15');

  expect(
    await app.findByText(/^Jan 15: You’re already booked\. Blue Room/),
  ).toBeVisible();
});

test.each([
  ['Save anyway', ['2027-01-22', '2027-01-29', '2027-02-05']],
  ['Skip conflicts', ['2027-01-22', '2027-02-05']],
])('"%s" saves the dates %j', async (label, expectedDates) => {
  await app.pressControl('Weekly');
  await app.pickDateOrTime('Until', '2027-02-05');

  await app.pressControl(label);

  await waitFor(async () =>
    expect(await pullCopyDates()).toEqual(expectedDates),
  );
});

test('a series every two weeks starts two weeks after its source', async () => {
  await app.pressControl('Every 2 weeks');

  expect(
    await app.findByLabelText('First date: Fri, Jan 29, 2027'),
  ).toBeVisible();
});
