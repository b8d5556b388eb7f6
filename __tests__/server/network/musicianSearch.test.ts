import { buildBlock } from '../../support/network';
import { setUpTestServer } from '../../support/testServer';
import { createHttpClient, signUpUser } from '../../support/testUser';

const server = setUpTestServer();
let priya;
let jose;

beforeAll(async () => {
  priya = await signUpUser(server, 'Priya Raman', {
    areaName: 'Nashville, TN',
  });
  jose = await signUpUser(server, 'José O’Neil', {
    instruments: ['drums'],
    areaName: 'Nashville, TN',
    homeLat: 36.17,
    homeLng: -86.77,
    payHandles: { cash: 'jose' },
  });
  await signUpUser(server, 'Ada Cole', {
    instruments: ['drums'],
    areaName: 'Austin, TX',
  });
  await signUpUser(server, '', { instruments: ['drums'] });
});

async function searchNames(user, query) {
  const { data } = await user.http.get('/musicians', { params: { query } });
  return data.musicians.map(musician => musician.name);
}

test.each([
  ['  JOSE oneil ', ['José O’Neil']],
  ['drums austin', ['Ada Cole']],
  ['drummer, Nashville', ['José O’Neil']],
  ['priya', []],
  ['%', []],
  ['a_a', []],
  ['\\', []],
  ['', []],
])('the query %j finds %j', async (query, expectedNames) => {
  expect(await searchNames(priya, query)).toEqual(expectedNames);
});

test('named musicians are listed, those of the own area first', async () => {
  expect(await searchNames(priya, 'drums')).toEqual([
    'José O’Neil',
    'Ada Cole',
  ]);
});

test('a result has only the public fields', async () => {
  const { data } = await priya.http.get('/musicians?query=jose');

  expect(data.musicians).toEqual([
    {
      id: jose.userId,
      name: 'José O’Neil',
      instruments: ['drums'],
      areaName: 'Nashville, TN',
    },
  ]);
});

test('a block hides both users from each other', async () => {
  const theo = await signUpUser(server, 'Theo');
  await priya.saveChanges(buildBlock(priya, theo));

  expect(await searchNames(priya, 'theo')).toEqual([]);
  expect(await searchNames(theo, 'priya')).toEqual([]);
});

test('a search needs a session', async () => {
  const response = await createHttpClient(server).get('/musicians?query=a');

  expect(response.status).toBe(401);
});

test('a query with a NUL character is invalid', async () => {
  expect((await priya.http.get('/musicians?query=%00')).status).toBe(400);
});
