import { randomUUID } from 'node:crypto';
import { buildUpsert } from '../../model/sync/change';
import { createBand } from '../support/band';
import { createBookedShow } from '../support/bookedShow';
import { buildNewShow } from '../support/changes';
import { connectUsers } from '../support/network';
import { renderSignedInApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { signUpUser, type TestUser } from '../support/testUser';
import { waitUntil } from '../support/waitUntil';

const server = setUpTestServer();

/** Priya has a show on January 15 with no lineup, and is connected with the bassist Dana. */
async function createConnectedLeader() {
  const priya = await signUpUser(server, 'Priya');
  const dana = await signUpUser(server, 'Dana', { instruments: ['bass'] });
  await connectUsers(priya, dana);
  await priya.saveChanges(buildNewShow({ feeCents: 60_000 }));
  return { priya, dana };
}

async function openLineup(leader: TestUser) {
  const app = await renderSignedInApp(server, leader);
  await app.pressControl(/^Blue Room, /);
  await app.pressControl('Manage lineup');
  return app;
}

test('check 4: a side player accepts an invitation, and both accounts show them confirmed', async () => {
  const { priya, dana } = await createConnectedLeader();
  const leaderApp = await openLineup(priya);
  await leaderApp.pressControl('Add player');
  await leaderApp.pressControl(/^Dana, /);
  await leaderApp.typeText('Agreed pay', '150');
  await leaderApp.pressControl('Invite');
  await leaderApp.findByLabelText('Dana, Bass · Invited, $150');

  const playerApp = await renderSignedInApp(server, dana);
  await playerApp.pressControl(/^Blue Room, .*Needs your answer/);
  await playerApp.pressControl('Accept');

  expect(await playerApp.findByText('You’re confirmed')).toBeVisible();
  expect(
    await leaderApp.findByLabelText('Dana, Bass · Confirmed, $150'),
  ).toBeVisible();
});

test('a side player asks to join, and is confirmed by the leader', async () => {
  const { priya, dana } = await createConnectedLeader();
  const playerApp = await renderSignedInApp(server, dana);
  await playerApp.pressControl('More tab');
  await playerApp.pressControl(/^Join requests/);
  await playerApp.pressControl('Ask to join a show');
  await playerApp.pressControl(/^Bandleader: /);
  await playerApp.pressControl(/^Priya/);
  await playerApp.pickDateOrTime('Date', '2027-01-15');
  await playerApp.typeText('Venue', 'Blue Room');
  await playerApp.pressControl('Send request');
  await playerApp.findByText('You asked Priya');

  const leaderApp = await openLineup(priya);
  await leaderApp.pressControl(/^Dana, .*Asks to join/);
  await leaderApp.pressControl('Confirm Dana');
  await leaderApp.typeText('Agreed pay', '150');
  await leaderApp.pressControl('Confirm');

  expect(
    await leaderApp.findByLabelText('Dana, Bass · Confirmed, $150'),
  ).toBeVisible();
  expect(
    await playerApp.findByText(
      'Confirmed · Blue Room · Fri, Jan 15, 2027 · Bass',
    ),
  ).toBeVisible();
});

test('an invitation that overlaps the player’s own show warns before they accept', async () => {
  const { marcus } = await createBookedShow(server);
  await marcus.saveChanges(
    buildNewShow({ title: 'Late set', setStart: '21:00' }),
  );
  const app = await renderSignedInApp(server, marcus);

  await app.pressControl(/^Blue Room, /);

  expect(await app.findByText('You’re already booked')).toBeVisible();
  expect(app.getByText('Late set, 9:00 – 11:00 PM on Jan 15.')).toBeVisible();
  expect(app.getByLabelText('Accept anyway')).toBeVisible();
});

test('a player who declines loses the show, and the leader sees the answer', async () => {
  const { priya, marcus } = await createBookedShow(server);
  const app = await renderSignedInApp(server, marcus);
  await app.pressControl(/^Blue Room, /);

  await app.pressControl('Decline');
  await app.answerDialog('Decline');

  await waitUntil(async () => (await marcus.pullRecords('show')).length === 0);
  expect(await priya.pullRecords('lineupMember')).toContainEqual(
    expect.objectContaining({ name: 'Marcus', status: 'declined' }),
  );
});

test('the player picker marks a connection who has a show that day as busy', async () => {
  const { priya, dana } = await createConnectedLeader();
  await dana.saveChanges(buildNewShow({ title: 'Wedding' }));
  const app = await openLineup(priya);

  await app.pressControl('Add player');

  expect(await app.findByLabelText('Dana, Busy · Bass')).toBeVisible();
});

test('a band fills a lineup in one tap, at each member’s usual pay', async () => {
  const { priya } = await createBand(server);
  await priya.saveChanges(buildNewShow());
  const app = await openLineup(priya);
  await app.pressControl('Use a band');

  await app.pressControl('Night Owls, Adds 2 players');

  expect(await app.findByLabelText('Dana, Bass · Invited, $150')).toBeVisible();
  expect(app.getByLabelText('Marcus, Drums · Invited, $222.22')).toBeVisible();
});

test('the list of bands names the members who are busy that day', async () => {
  const { priya, dana } = await createBand(server);
  await connectUsers(priya, dana);
  await priya.saveChanges(buildNewShow());
  await dana.saveChanges(buildNewShow({ title: 'Wedding' }));
  const app = await openLineup(priya);

  await app.pressControl('Use a band');

  expect(
    await app.findByText('Adds 2 players · Busy that day: Dana'),
  ).toBeVisible();
});

test('a player added by phone number reuses the contact with that number', async () => {
  const { priya } = await createConnectedLeader();
  await priya.saveChanges(
    buildUpsert('contact', randomUUID(), {
      name: 'Jules Carter',
      phone: '(615) 555-0177',
    }),
  );
  const app = await openLineup(priya);
  await app.pressControl('Add player');
  await app.pressControl(/phone or email/);

  await app.typeText('Name', 'Jules');
  await app.typeText('Phone', '+1 615 555 0177');
  await app.pressControl('Add');

  expect(await app.findByLabelText('Jules Carter, Invited')).toBeVisible();
});

test('a player who also logged the show alone is offered a merge, which leaves one show', async () => {
  const { dana, showId } = await createBookedShow(server);
  await dana.saveChanges(
    buildNewShow({ title: 'Gig with Priya', feeCents: 15_000 }),
  );
  const app = await renderSignedInApp(server, dana);
  await app.pressControl(/^Blue Room, /);

  await app.pressControl('Merge Gig with Priya');
  await app.answerDialog('Merge');

  await waitUntil(async () => (await dana.pullRecords('show')).length < 2);
  expect(await dana.pullRecords('show')).toMatchObject([{ id: showId }]);
});
