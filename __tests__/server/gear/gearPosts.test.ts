import { buildUpsert } from '../../../model/sync/change';
import { expireGearPosts } from '../../../server/gear/expireGearPosts';
import {
  buildGearPost,
  fetchGearPosts,
  MEMPHIS_HOME,
  NASHVILLE_HOME,
  postGearNeed,
  setUpGearBoardServer,
} from '../../support/gearBoard';
import { buildBlock } from '../../support/network';
import {
  createHttpClient,
  signUpUser,
  type TestUser,
} from '../../support/testUser';

const server = setUpGearBoardServer();
let priya: TestUser;
let dana: TestUser;

beforeEach(async () => {
  priya = await signUpUser(server, 'Priya', NASHVILLE_HOME);
  dana = await signUpUser(server, 'Dana', NASHVILLE_HOME);
});

async function countVisibleItems(user: TestUser) {
  return {
    posts: (await fetchGearPosts(user)).length,
    notifications: (await user.pullRecords('notification')).length,
  };
}

test('a post notifies a musician 24.5 km away', async () => {
  await dana.saveChanges(buildUpsert('user', dana.userId, { homeLat: 36.38 }));

  const postId = await postGearNeed(priya);

  expect(await dana.pullRecords('notification')).toMatchObject([
    {
      kind: 'gearPost',
      refId: postId,
      title: 'Priya needs gear nearby',
      body: 'Bass amp',
    },
  ]);
});

test.each([
  [
    'is 25.6 km away',
    () =>
      dana.saveChanges(buildUpsert('user', dana.userId, { homeLat: 36.39 })),
  ],
  [
    'has no home area',
    () =>
      dana.saveChanges(
        buildUpsert('user', dana.userId, { homeLat: null, homeLng: null }),
      ),
  ],
  ['blocked the author', () => dana.saveChanges(buildBlock(dana, priya))],
  [
    'is blocked by the author',
    () => priya.saveChanges(buildBlock(priya, dana)),
  ],
])(
  'a post does not reach a musician who %s',
  async (_condition, applyCondition) => {
    await applyCondition();

    await postGearNeed(priya);

    expect(await countVisibleItems(dana)).toEqual({
      posts: 0,
      notifications: 0,
    });
  },
);

test('a musician who moves into the area sees its open posts', async () => {
  const theo = await signUpUser(server, 'Theo', MEMPHIS_HOME);
  await postGearNeed(priya);

  await theo.saveChanges(buildUpsert('user', theo.userId, NASHVILLE_HOME));

  expect(await fetchGearPosts(theo)).toMatchObject([{ item: 'Bass amp' }]);
});

test('an author sees a post that they made far from home', async () => {
  const theo = await signUpUser(server, 'Theo', MEMPHIS_HOME);

  await postGearNeed(theo);

  expect(await fetchGearPosts(theo)).toHaveLength(1);
});

test('a post reveals only public fields and a position rounded to about 5 km', async () => {
  const id = await postGearNeed(priya);

  expect(await fetchGearPosts(dana)).toEqual([
    {
      id,
      authorId: priya.userId,
      authorName: 'Priya',
      item: 'Bass amp',
      neededBy: '2027-01-09T01:00:00.000Z',
      position: { lat: 36.15, lng: -86.8 },
      areaName: 'Nashville, TN',
      status: 'open',
      replies: [],
    },
  ]);
});

test('a resent post is stored and announced once', async () => {
  const post = buildGearPost();

  const responses = await Promise.all([
    priya.http.post('/gear-posts', post),
    priya.http.post('/gear-posts', post),
  ]);

  expect(responses.map(({ data }) => data.notifiedCount)).toEqual([1, 1]);
  expect(await countVisibleItems(dana)).toEqual({ posts: 1, notifications: 1 });
});

test('a resend with other text is refused', async () => {
  const id = await postGearNeed(priya);

  const response = await priya.http.post(
    '/gear-posts',
    buildGearPost({ id, item: 'Snare' }),
  );

  expect(response.status).toBe(409);
});

test('another user cannot reuse a post’s id', async () => {
  const id = await postGearNeed(priya);

  const response = await dana.http.post('/gear-posts', buildGearPost({ id }));

  expect(response.status).toBe(409);
});

test.each([
  [{ id: '..' }, 'id: Invalid UUID'],
  [{ item: '  ' }, 'item: Say what you need.'],
  [{ item: 'x'.repeat(81) }, 'item: Use 80 characters or fewer.'],
  [{ item: 'amp\0' }, 'item: This text has a character that can’t be saved.'],
  [{ neededBy: 'tonight' }, 'neededBy: Choose a date and time.'],
  [
    { neededBy: '2027-01-08T11:00:00-06:00' },
    'neededBy: Choose a time that hasn’t passed.',
  ],
  [
    { neededBy: '2027-03-01T00:00:00Z' },
    'neededBy: Choose a time in the next 30 days.',
  ],
  [{ position: null }, 'position: Say where you need it.'],
])('a post with %j is refused', async (fields, message) => {
  const response = await priya.http.post('/gear-posts', buildGearPost(fields));

  expect(response.data).toEqual({ code: 'invalid', message });
});

test('a sixth post in an hour is refused', async () => {
  await Promise.all(Array.from({ length: 5 }, () => postGearNeed(priya)));

  const response = await priya.http.post('/gear-posts', buildGearPost());

  expect(response.status).toBe(429);
});

test('an expired subscription cannot post', async () => {
  await server.context.database
    .updateTable('subscriptions')
    .set({ expiresAt: '2027-01-01T00:00:00Z' })
    .where('userId', '=', priya.userId)
    .execute();

  const response = await priya.http.post('/gear-posts', buildGearPost());

  expect(response.data.code).toBe('subscription_expired');
});

test('the board needs a session', async () => {
  expect((await createHttpClient(server).get('/gear-posts')).status).toBe(401);
});

test.each([
  ['resolve', 'post', '/resolve'],
  ['delete', 'delete', ''],
])('only the author can %s a post', async (_action, method, suffix) => {
  const postId = await postGearNeed(priya);

  const response = await dana.http.request({
    method,
    url: `/gear-posts/${postId}${suffix}`,
  });

  expect(response.status).toBe(403);
});

test('deleting a post removes its notifications', async () => {
  const postId = await postGearNeed(priya);

  await priya.http.delete(`/gear-posts/${postId}`);

  expect(await countVisibleItems(dana)).toEqual({ posts: 0, notifications: 0 });
});

test('a post past its deadline is listed as expired, after the open ones', async () => {
  await postGearNeed(priya);
  await postGearNeed(priya, { neededBy: '2027-01-10T00:00:00Z' });

  server.clock.setTime('2027-01-08T19:00:00-06:00');

  expect(await fetchGearPosts(dana)).toMatchObject([
    { status: 'open' },
    { status: 'expired' },
  ]);
});

test('the timer deletes a post three days after its deadline', async () => {
  await postGearNeed(priya);
  await postGearNeed(priya, {
    item: 'Snare',
    neededBy: '2027-01-10T00:00:00Z',
  });
  server.clock.setTime('2027-01-11T19:01:00-06:00');

  await expireGearPosts(server.context);

  expect(await fetchGearPosts(dana)).toMatchObject([{ item: 'Snare' }]);
});

test('a post may have lat and lng as its own fields, and no id', async () => {
  const author = await signUpUser(server, 'Jules');

  const { data } = await author.http.post('/gear-posts', {
    item: 'Bass amp',
    neededBy: '2027-01-08T19:00:00-06:00',
    lat: 36.16,
    lng: -86.78,
  });

  expect(await fetchGearPosts(author)).toMatchObject([
    { id: data.id, areaName: 'Nashville, TN' },
  ]);
});
