import { runReportCommand } from '../../../server/moderation/runReportCommand';
import {
  fetchGearPosts,
  NASHVILLE_HOME,
  postGearNeed,
  sendGearReply,
  setUpGearBoardServer,
} from '../../support/gearBoard';
import { renderSignedInApp } from '../../support/renderApp';
import { signUpUser, type TestUser } from '../../support/testUser';

const server = setUpGearBoardServer();
let priya: TestUser;
let dana: TestUser;

beforeEach(async () => {
  priya = await signUpUser(server, 'Priya', NASHVILLE_HOME);
  dana = await signUpUser(server, 'Dana', NASHVILLE_HOME);
});

async function openGearBoard(user = priya) {
  const app = await renderSignedInApp(server, user);
  await app.pressControl('More tab');
  await app.pressControl(/^Gear/);
  return app;
}

test('a new post appears on the board with its deadline', async () => {
  const app = await openGearBoard();
  await app.pressControl('Ask for gear');
  await app.typeText('What you need', 'Snare');
  await app.pickDateOrTime('Time', '19:30');

  await app.pressControl('Post');
  await app.findByText('We told 1 musician nearby.');
  await app.answerDialog('OK');

  expect(
    await app.findByLabelText(/^Snare, By 7:30 PM today/),
  ).toBeOnTheScreen();
});

test('a post made offline asks for a connection and keeps what was typed', async () => {
  const app = await openGearBoard();
  await app.pressControl('Ask for gear');
  await app.typeText('What you need', 'Snare');
  app.services.isOnline.setValue(false);
  await app.pressControl('Post');
  await app.findByText(/^This needs a connection/);

  app.services.isOnline.setValue(true);
  await app.pressControl('Post');
  await app.answerDialog('OK');

  expect(await fetchGearPosts(dana)).toMatchObject([{ item: 'Snare' }]);
});

test('a sent reply is counted on its post', async () => {
  await postGearNeed(dana);
  const app = await openGearBoard();
  await app.pressControl(/^Bass amp/);
  await app.pressControl('Reply');
  await app.typeText('Your reply', 'Mine is in the van');

  await app.pressControl('Send reply');

  expect(await app.findByLabelText(/^Bass amp.*1 reply/)).toBeOnTheScreen();
});

test('a reply arrives while the author has the post open', async () => {
  const postId = await postGearNeed(priya);
  const app = await openGearBoard();
  await app.pressControl(/^Bass amp/);

  await sendGearReply(dana, postId);

  expect(await app.findByText('I have one')).toBeOnTheScreen();
});

test('the author marks a post resolved', async () => {
  await postGearNeed(priya);
  const app = await openGearBoard();
  await app.pressControl(/^Bass amp/);

  await app.pressControl('Resolve');

  expect(await app.findByLabelText(/^Bass amp, Resolved/)).toBeOnTheScreen();
});

test('a notification opens its post expanded', async () => {
  await postGearNeed(dana);
  const app = await renderSignedInApp(server, priya);
  await app.pressControl(/^Notifications/);

  await app.pressControl(/Dana needs gear nearby/);

  expect(await app.findByLabelText('Reply')).toBeOnTheScreen();
});

test('a pin hides the posts at other positions', async () => {
  await postGearNeed(dana);
  await postGearNeed(dana, {
    item: 'Snare',
    position: { lat: 36.3, lng: -86.7 },
  });
  const app = await openGearBoard();

  await app.pressControl('Pin: Snare');

  expect(app.queryByLabelText(/^Bass amp/)).toBeNull();
  expect(app.getByLabelText(/^Snare/)).toBeOnTheScreen();
});

test('a musician with no home area is asked to set one', async () => {
  const app = await openGearBoard(await signUpUser(server, 'Theo'));

  expect(await app.findByText('Set your home area')).toBeOnTheScreen();
});

test('a report reaches the operator with its reason', async () => {
  await postGearNeed(dana);
  const app = await openGearBoard();
  await app.pressControl(/^Bass amp/);
  await app.pressControl('Report Dana');
  await app.pressControl('Spam');

  await app.pressControl('Send report');
  await app.findByText(/^Report sent/);

  expect(await runReportCommand(server.context, ['list'])).toContain(
    'gearPost, spam',
  );
});

test('blocking an author takes their post off the board', async () => {
  await postGearNeed(dana);
  const app = await openGearBoard();
  await app.pressControl(/^Bass amp/);

  await app.pressControl('Block Dana');
  await app.answerDialog('Block');

  expect(await app.findByText('No gear posts')).toBeOnTheScreen();
});
