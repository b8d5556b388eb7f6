import { waitFor } from '@testing-library/react-native';
import { connectUsers } from '../support/network';
import { renderSignedInApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { signUpUser } from '../support/testUser';

const server = setUpTestServer();

let priya;
let dana;
let app;

beforeEach(async () => {
  priya = await signUpUser(server, 'Priya');
  dana = await signUpUser(server, 'Dana');
  await connectUsers(priya, dana);
  app = await renderSignedInApp(server, priya);
  await app.typeText('Smart Add', 'Fri 8pm at Blue Room w/ Dana');
  await app.pressControl('Preview show');
});

test('check 2: the preview has next Friday, 20:00, Blue Room and an invitation for Dana', async () => {
  expect(await app.findByLabelText('Date: Fri, Jan 15, 2027')).toBeVisible();
  expect(app.getByLabelText('Set start: 8:00 PM')).toBeVisible();
  expect(app.getByLabelText('Venue: Blue Room')).toBeVisible();
  expect(app.getByLabelText('Invite: Dana')).toBeVisible();
});

test('check 2: saving creates the show and invites Dana', async () => {
  await app.pressControl('Continue');

  await app.pressControl('Save');

  await waitFor(async () =>
    expect(await priya.pullRecords('show')).toMatchObject([
      { date: '2027-01-15', setStart: '20:00', venueName: 'Blue Room' },
    ]),
  );
  expect(await dana.pullRecords('lineupMember')).toMatchObject([
    { userId: dana.userId, status: 'invited' },
  ]);
});
