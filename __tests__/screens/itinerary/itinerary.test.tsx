import {
  buildInvitation,
  buildNewItineraryItem,
  buildNewShow,
} from '../../support/changes';
import { renderSignedInApp } from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

let priya;
let showId;

beforeEach(async () => {
  priya = await signUpUser(server, 'Priya');
  const show = buildNewShow({ setStart: '23:30', setEnd: '01:30' });
  showId = show.recordId;
  await priya.saveChanges(show);
});

async function openShow(user) {
  const app = await renderSignedInApp(server, user);
  await app.pressControl(/^Blue Room/);
  return app;
}

async function openShowAsMember() {
  const dana = await signUpUser(server, 'Dana');
  await priya.saveChanges(buildInvitation(showId, dana.userId));
  return openShow(dana);
}

async function listItemLabels(app) {
  const rows = await app.findAllByLabelText(/ at \d+:\d\d [AP]M$/);
  return rows.map(row => row.props['aria-label']);
}

test('load-in at 22:00, downbeat at 23:30 and load-out at 02:00 keep that order', async () => {
  await priya.saveChanges(buildNewItineraryItem(showId, 'Load-out', '02:00'));
  const app = await openShow(priya);
  await app.pressControl('Edit itinerary');
  await app.pressControl('Add Downbeat at 11:30 PM');
  await app.pressControl('Add item');
  await app.typeText('What happens', 'Load-in');
  await app.pickDateOrTime('Time', '22:00');
  await app.pressControl('Save');

  await app.pressControl('Back');

  expect(await listItemLabels(app)).toEqual([
    'Load-in at 10:00 PM',
    'Downbeat at 11:30 PM',
    'Load-out at 2:00 AM',
  ]);
});

test('a moved item takes the time of its new position', async () => {
  await priya.saveChanges(
    buildNewItineraryItem(showId, 'Soundcheck', '21:00'),
    buildNewItineraryItem(showId, 'Dinner', '22:00'),
  );
  const app = await openShow(priya);
  await app.pressControl('Edit itinerary');

  await app.pressControl('Move Dinner up');

  expect(await app.findByLabelText('Dinner, 9:00 PM')).toBeVisible();
  expect(app.getByLabelText('Soundcheck, 10:00 PM')).toBeVisible();
});

test('deleting the last item displays the empty state', async () => {
  await priya.saveChanges(buildNewItineraryItem(showId, 'Dinner', '22:00'));
  const app = await openShow(priya);
  await app.pressControl('Edit itinerary');
  await app.pressControl('Dinner, 10:00 PM');

  await app.pressControl('Delete');
  await app.answerDialog('Delete');

  expect(await app.findByText('No itinerary yet')).toBeVisible();
});

test('a member reads the itinerary without an edit control', async () => {
  await priya.saveChanges(buildNewItineraryItem(showId, 'Load-in', '22:00'));

  const app = await openShowAsMember();

  expect(await listItemLabels(app)).toEqual(['Load-in at 10:00 PM']);
  expect(app.queryByLabelText('Edit itinerary')).toBeNull();
});

test('an empty itinerary is hidden from a member', async () => {
  const app = await openShowAsMember();

  await app.findByRole('heading', { name: 'Blue Room' });

  expect(app.queryByText('Itinerary')).toBeNull();
});
