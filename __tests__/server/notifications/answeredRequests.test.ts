import { randomUUID } from 'node:crypto';
import type { NotificationKind } from '../../../model/notifications/notification';
import { buildUpsert } from '../../../model/sync/change';
import { createBand } from '../../support/band';
import { createBookedShow } from '../../support/bookedShow';
import { connectUsers } from '../../support/network';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser, type TestUser } from '../../support/testUser';

const server = setUpTestServer();

async function pullReadFlags(user: TestUser, kind: NotificationKind) {
  return (await user.pullRecords('notification'))
    .filter(notification => notification.kind === kind)
    .map(notification => notification.read);
}

async function createConnection() {
  const priya = await signUpUser(server, 'Priya');
  const dana = await signUpUser(server, 'Dana');
  await connectUsers(dana, priya);
  return { priya, dana };
}

test('a show invitation becomes read only for the player who answered', async () => {
  const { dana, marcus } = await createBookedShow(server);

  expect(await pullReadFlags(dana, 'showInvitation')).toEqual([true]);
  expect(await pullReadFlags(marcus, 'showInvitation')).toEqual([false]);
});

test('a repeated invitation after a decline is unread', async () => {
  const { priya, marcus, marcusSlotId } = await createBookedShow(server);
  await marcus.saveChanges(
    buildUpsert('lineupMember', marcusSlotId, { status: 'declined' }),
  );

  await priya.saveChanges(
    buildUpsert('lineupMember', marcusSlotId, { status: 'invited' }),
  );

  expect(await pullReadFlags(marcus, 'showInvitation')).toEqual([false]);
});

test('a band invitation becomes read only for the player who answered', async () => {
  const { dana, marcus } = await createBand(server);

  expect(await pullReadFlags(dana, 'bandInvitation')).toEqual([true]);
  expect(await pullReadFlags(marcus, 'bandInvitation')).toEqual([false]);
});

test('an answered connection request is read', async () => {
  const { priya } = await createConnection();

  expect(await pullReadFlags(priya, 'connectionRequest')).toEqual([true]);
});

test('an answered join request is read, and its answer is not', async () => {
  const { priya, dana } = await createConnection();
  const requestId = randomUUID();
  await dana.saveChanges(
    buildUpsert('joinRequest', requestId, {
      leaderId: priya.userId,
      date: '2027-01-15',
      venueName: 'Blue Room',
    }),
  );

  await priya.saveChanges(
    buildUpsert('joinRequest', requestId, { status: 'declined' }),
  );

  expect(await pullReadFlags(priya, 'joinRequest')).toEqual([true]);
  expect(await pullReadFlags(dana, 'joinRequest')).toEqual([false]);
});
