import { randomUUID } from 'node:crypto';
import { removeUserFromGearBoard } from '../../../server/gear/removeUserFromGearBoard';
import { runTransaction } from '../../../server/sync/runTransaction';
import {
  fetchGearPosts,
  MEMPHIS_HOME,
  NASHVILLE_HOME,
  postGearNeed,
  sendGearReply,
  setUpGearBoardServer,
} from '../../support/gearBoard';
import { buildBlock } from '../../support/network';
import { signUpUser, type TestUser } from '../../support/testUser';

const server = setUpGearBoardServer();
let priya: TestUser;
let dana: TestUser;
let postId: string;

beforeEach(async () => {
  priya = await signUpUser(server, 'Priya', NASHVILLE_HOME);
  dana = await signUpUser(server, 'Dana', NASHVILLE_HOME);
  postId = await postGearNeed(priya);
});

async function listNotificationTitles(user: TestUser) {
  const notifications = await user.pullRecords('notification');
  return notifications.map(notification => notification.title);
}

function removeUser({ userId }: TestUser) {
  return runTransaction(server.context, userId, transaction =>
    removeUserFromGearBoard(transaction, userId),
  );
}

test('a reply notifies the post’s author', async () => {
  await sendGearReply(dana, postId);

  expect(await listNotificationTitles(priya)).toEqual([
    'Dana replied about Bass amp',
  ]);
});

test('the author’s reply notifies those who replied', async () => {
  await sendGearReply(dana, postId);

  await sendGearReply(priya, postId);

  expect(await listNotificationTitles(dana)).toContain(
    'Priya replied about Bass amp',
  );
});

test('a resent reply is stored once', async () => {
  const id = randomUUID();
  await sendGearReply(dana, postId, { id });

  const response = await sendGearReply(dana, postId, { id });

  expect(response.status).toBe(204);
  expect(await fetchGearPosts(priya)).toMatchObject([
    { replies: [{ authorName: 'Dana', text: 'I have one' }] },
  ]);
});

test('a musician out of range cannot reply', async () => {
  const theo = await signUpUser(server, 'Theo', MEMPHIS_HOME);

  expect((await sendGearReply(theo, postId)).status).toBe(404);
});

test('a blocked musician cannot reply', async () => {
  await priya.saveChanges(buildBlock(priya, dana));

  expect((await sendGearReply(dana, postId)).status).toBe(404);
});

test('a reader does not see the replies of a musician they blocked', async () => {
  const marcus = await signUpUser(server, 'Marcus', NASHVILLE_HOME);
  await sendGearReply(dana, postId);

  await marcus.saveChanges(buildBlock(marcus, dana));

  expect(await fetchGearPosts(marcus)).toMatchObject([{ replies: [] }]);
});

test('a reply of 501 characters is refused', async () => {
  const response = await sendGearReply(dana, postId, { text: 'x'.repeat(501) });

  expect(response.status).toBe(400);
});

test('a 31st reply in an hour is refused', async () => {
  for (let count = 0; count < 30; count++) {
    await sendGearReply(dana, postId);
  }

  expect((await sendGearReply(dana, postId)).status).toBe(429);
});

test('resolving replaces a replier’s notification of the need', async () => {
  await sendGearReply(dana, postId);

  await priya.http.post(`/gear-posts/${postId}/resolve`);

  expect(await listNotificationTitles(dana)).toEqual(['Priya is all set']);
});

test('a resolved post takes no reply', async () => {
  await priya.http.post(`/gear-posts/${postId}/resolve`);

  expect((await sendGearReply(dana, postId)).data.code).toBe('closed');
});

test('removing a replier leaves neither their reply nor its notification', async () => {
  await sendGearReply(dana, postId);

  await removeUser(dana);

  expect(await fetchGearPosts(priya)).toMatchObject([{ replies: [] }]);
  expect(await listNotificationTitles(priya)).toEqual([]);
});

test('removing an author leaves neither their post nor its notification', async () => {
  await removeUser(priya);

  expect(await fetchGearPosts(dana)).toEqual([]);
  expect(await listNotificationTitles(dana)).toEqual([]);
});
