import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { buildUpsert } from '../../../model/sync/change';
import { buildNewVenue } from '../../support/changes';
import { renderSignedInApp } from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

let priya;

beforeEach(async () => {
  priya = await signUpUser(server, 'Priya');
});

async function openPreview(text) {
  const app = await renderSignedInApp(server, priya);
  await app.typeText('Smart Add', text);
  await app.pressControl('Preview show');
  return app;
}

async function waitForShow() {
  await waitFor(async () =>
    expect(await priya.pullRecords('show')).toHaveLength(1),
  );
  const [show] = await priya.pullRecords('show');
  return show;
}

async function saveShow(app) {
  await app.pressControl('Continue');
  await app.pressControl('Save');
  return waitForShow();
}

function saveContacts(...names) {
  return priya.saveChanges(
    ...names.map(name => buildUpsert('contact', randomUUID(), { name })),
  );
}

test('an offline save creates the venue, itinerary and lineup with the show', async () => {
  const app = await openPreview('');
  app.services.isOnline.setValue(false);
  await app.typeText(
    'Type or paste',
    'sat 8-11 at Pier 17, load in 6, $900, w/ Zed on piano, $150 each',
  );
  await app.pressControl('Continue');
  await app.pressControl('Save');
  await app.findByRole('heading', { name: 'Pier 17' });

  app.services.isOnline.setValue(true);

  expect(await waitForShow()).toMatchObject({
    venueName: 'Pier 17',
    setEnd: '23:00',
    feeCents: 90_000,
  });
  expect(await priya.pullRecords('itineraryItem')).toMatchObject([
    { label: 'Load-in', time: '18:00' },
  ]);
  expect(await priya.pullRecords('lineupMember')).toMatchObject([
    { name: 'Zed', instrument: 'keys', agreedPayCents: 15_000 },
  ]);
});

test('an unknown name is invited as a new contact', async () => {
  await saveShow(await openPreview('sat 8pm w/ Zed'));

  const [contact] = await priya.pullRecords('contact');
  expect(await priya.pullRecords('lineupMember')).toMatchObject([
    { name: 'Zed', contactId: contact.id, status: 'invited' },
  ]);
});

test('a discarded show creates no venue or contact', async () => {
  const app = await openPreview('sat 8pm at Pier 17 w/ Zed');
  await app.pressControl('Continue');
  await app.findByRole('heading', { name: 'New Show' });

  await app.pressControl('Close');
  await app.answerDialog('Discard');

  // Changes sync in order, so any earlier one has arrived once this show has.
  await app.pressControl('Add Show');
  await app.pressControl('Save');
  await waitForShow();
  expect(await priya.pullRecords('venue')).toEqual([]);
  expect(await priya.pullRecords('contact')).toEqual([]);
});

test('a player removed in Show Edit is not invited', async () => {
  const app = await openPreview('sat 8pm w/ Zed and Quill');
  await app.pressControl('Continue');

  await app.pressControl('Remove Zed');
  await app.pressControl('Save');

  await waitForShow();
  expect(await priya.pullRecords('lineupMember')).toMatchObject([
    { name: 'Quill' },
  ]);
});

test('an ambiguous name blocks Continue', async () => {
  await saveContacts('Dana Lee', 'Dana Whitfield');
  const app = await openPreview('sat 8pm w/ Dana');

  await app.pressControl('Continue');

  expect(await app.findByText('Check the fields marked in red.')).toBeVisible();
  expect(app.getByText('Which one is “Dana”?')).toBeVisible();
});

test('the person chosen for an ambiguous name is invited', async () => {
  await saveContacts('Dana Lee', 'Dana Whitfield');
  const app = await openPreview('sat 8pm w/ Dana');

  await app.pressControl('Dana Whitfield');
  await saveShow(app);

  expect(await priya.pullRecords('lineupMember')).toMatchObject([
    { name: 'Dana Whitfield' },
  ]);
});

test('choosing the closest match for a misspelled venue creates no second venue', async () => {
  const venue = buildNewVenue('Blue Room');
  await priya.saveChanges(venue);
  const app = await openPreview('sat 8pm at blu room');

  await app.pressControl('Blue Room');

  expect(await saveShow(app)).toMatchObject({ venueId: venue.recordId });
  expect(await priya.pullRecords('venue')).toHaveLength(1);
});

test('a corrected date survives further typing', async () => {
  const app = await openPreview('sat 8pm');
  await app.pickDateOrTime('Date', '2027-01-16');

  await app.typeText('Type or paste', 'sat 9pm');

  expect(await app.findByLabelText('Set start: 9:00 PM')).toBeVisible();
  expect(app.getByLabelText('Date: Sat, Jan 16, 2027')).toBeVisible();
});

test('an unparsed part is black on gold', async () => {
  const app = await openPreview('sat 8pm at Pier 17, wear black');

  expect(await app.findByText('wear black')).toHaveStyle({
    color: '#000000',
    backgroundColor: '#DAA520',
  });
});

test('text with an unparsed part is kept in the notes', async () => {
  const app = await openPreview('sat 8pm at Pier 17, wear black');

  expect(await saveShow(app)).toMatchObject({
    notes: 'sat 8pm at Pier 17, wear black',
  });
});

test('text over 2,000 characters displays the limit', async () => {
  const app = await openPreview('x'.repeat(2_001));

  expect(await app.findByText(/^That’s over 2,000 characters/)).toBeVisible();
});
