import { buildDelete, buildUpsert } from '../../../model/sync/change';
import { buildInvitation, buildNewShow } from '../../support/changes';
import { buildBlock, buildRequest, connectUsers } from '../../support/network';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser, type TestUser } from '../../support/testUser';

const server = setUpTestServer();
let priya: TestUser;
let dana: TestUser;

beforeEach(async () => {
  priya = await signUpUser(server, 'Priya');
  dana = await signUpUser(server, 'Dana', {
    instruments: ['bass'],
    areaName: 'Nashville, TN',
    homeLat: 36.17,
    homeLng: -86.77,
    payHandles: { cash: 'danabass' },
  });
});

const UNREACHABLE = [{ message: 'That musician isn’t available.' }];

test('a request notifies its recipient', async () => {
  await priya.saveChanges(buildRequest(dana));

  expect(await dana.pullRecords('notification')).toMatchObject([
    { title: 'Priya wants to connect' },
  ]);
});

test('an acceptance notifies the sender', async () => {
  await connectUsers(priya, dana);

  expect(await priya.pullRecords('notification')).toMatchObject([
    { title: 'Dana accepted your request' },
  ]);
});

test('a declined request notifies nobody', async () => {
  const request = buildRequest(dana);
  await priya.saveChanges(request);

  await dana.saveChanges(
    buildUpsert('connection', request.recordId, { status: 'declined' }),
  );

  expect(await priya.pullRecords('notification')).toEqual([]);
});

test('a connection receives only the public profile', async () => {
  await connectUsers(priya, dana);

  expect(await priya.pullRecords('musician')).toEqual([
    {
      id: dana.userId,
      name: 'Dana',
      instruments: ['bass'],
      areaName: 'Nashville, TN',
    },
  ]);
});

test('a new name reaches a connection', async () => {
  await connectUsers(priya, dana);

  await dana.saveChanges(buildUpsert('user', dana.userId, { name: 'Dana W' }));

  expect(await priya.pullRecords('musician')).toMatchObject([
    { name: 'Dana W' },
  ]);
});

test('a sender cannot accept their own request', async () => {
  const request = buildRequest(dana);
  await priya.saveChanges(request);

  const rejections = await priya.pushChanges(
    buildUpsert('connection', request.recordId, { status: 'accepted' }),
  );

  expect(rejections).toMatchObject([{ code: 'forbidden' }]);
});

test('a third user cannot delete a connection', async () => {
  const connectionId = await connectUsers(priya, dana);
  const theo = await signUpUser(server, 'Theo');

  const rejections = await theo.pushChanges(
    buildDelete('connection', connectionId),
  );

  expect(rejections).toMatchObject([{ code: 'forbidden' }]);
});

test('simultaneous requests in both directions make one accepted connection', async () => {
  await Promise.all([
    priya.saveChanges(buildRequest(dana)),
    dana.saveChanges(buildRequest(priya)),
  ]);

  expect(await priya.pullRecords('connection')).toMatchObject([
    { status: 'accepted' },
  ]);
});

test('a user who declined can send their own request later', async () => {
  const request = buildRequest(dana);
  await priya.saveChanges(request);
  await dana.saveChanges(
    buildUpsert('connection', request.recordId, { status: 'declined' }),
  );

  await dana.saveChanges(buildRequest(priya));

  expect(await priya.pullRecords('connection')).toMatchObject([
    { ownerId: dana.userId, status: 'pending' },
  ]);
});

test('disconnecting removes the profile from the other user', async () => {
  const connectionId = await connectUsers(priya, dana);

  await dana.saveChanges(buildDelete('connection', connectionId));

  expect(await priya.pullRecords('musician')).toEqual([]);
});

test('a block ends the connection', async () => {
  await connectUsers(priya, dana);

  await dana.saveChanges(buildBlock(dana, priya));

  expect(await priya.pullRecords('connection')).toEqual([]);
});

test('a blocked user does not receive the block', async () => {
  await dana.saveChanges(buildBlock(dana, priya));

  expect(await priya.pullRecords('block')).toEqual([]);
});

test('a blocked user cannot ask to connect', async () => {
  await dana.saveChanges(buildBlock(dana, priya));

  expect(await priya.pushChanges(buildRequest(dana))).toMatchObject(
    UNREACHABLE,
  );
});

test('a blocked user cannot invite to a show', async () => {
  await dana.saveChanges(buildBlock(dana, priya));
  const show = buildNewShow();

  const rejections = await priya.pushChanges(
    show,
    buildInvitation(show.recordId, dana.userId),
  );

  expect(rejections).toMatchObject(UNREACHABLE);
});

test('unblocking allows requests again', async () => {
  const block = buildBlock(dana, priya);
  await dana.saveChanges(block);

  await dana.saveChanges(buildDelete('block', block.recordId));

  expect(await priya.pushChanges(buildRequest(dana))).toEqual([]);
});

test('a user can be blocked again after an unblock', async () => {
  const block = buildBlock(dana, priya);
  await dana.saveChanges(block);
  await dana.saveChanges(buildDelete('block', block.recordId));

  await dana.saveChanges(block);

  expect(await priya.pushChanges(buildRequest(dana))).toMatchObject(
    UNREACHABLE,
  );
});
