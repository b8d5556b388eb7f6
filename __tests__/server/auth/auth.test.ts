import { randomUUID } from 'node:crypto';
import { readConfiguration } from '../../../server/configuration';
import { createLogger } from '../../../server/logger';
import { setUpTestServer } from '../../support/testServer';
import { createHttpClient, PASSWORD, signUpUser } from '../../support/testUser';

const logLines: string[] = [];
const server = setUpTestServer({
  logger: createLogger('info', { write: line => logLines.push(line) }),
});

function postAuth(path: string, email: string, password: string) {
  return createHttpClient(server).post(`/auth/${path}`, { email, password });
}

test('login ignores the case of the email and spaces around it', async () => {
  const dana = await signUpUser(server, 'Dana');

  const response = await postAuth(
    'login',
    ` ${dana.email.toUpperCase()} `,
    PASSWORD,
  );

  expect(response.data.userId).toBe(dana.userId);
});

test('an email cannot sign up twice in another case', async () => {
  const dana = await signUpUser(server, 'Dana');

  expect(
    (await postAuth('signup', dana.email.toUpperCase(), PASSWORD)).status,
  ).toBe(409);
});

test('a short password is refused with its rule', async () => {
  const response = await postAuth(
    'signup',
    `${randomUUID()}@example.com`,
    'short',
  );

  expect(response).toMatchObject({
    status: 400,
    data: { message: 'password: Use at least 8 characters.' },
  });
});

test('a wrong password is refused', async () => {
  const dana = await signUpUser(server, 'Dana');

  expect((await postAuth('login', dana.email, 'wrong password')).status).toBe(
    401,
  );
});

test('the eleventh failed login is rate limited', async () => {
  const email = `${randomUUID()}@example.com`;
  for (let attempt = 0; attempt < 10; attempt++) {
    await postAuth('login', email, 'wrong password');
  }

  expect((await postAuth('login', email, 'wrong password')).status).toBe(429);
});

test('logout revokes the token', async () => {
  const dana = await signUpUser(server, 'Dana');

  await dana.http.post('/auth/logout');

  expect((await dana.http.get('/sync')).status).toBe(401);
});

test('the database holds only hashes of the password and the token', async () => {
  const dana = await signUpUser(server, 'Dana');

  const row = await server.context.database
    .selectFrom('accounts')
    .innerJoin('sessions', 'sessions.userId', 'accounts.id')
    .select(['passwordHash', 'tokenHash'])
    .where('id', '=', dana.userId)
    .executeTakeFirst();

  expect(row).toEqual({
    passwordHash: expect.stringMatching(/^\$argon2id\$/),
    tokenHash: expect.stringMatching(/^[0-9a-f]{64}$/),
  });
});

test('the log has no email, password or token', async () => {
  const dana = await signUpUser(server, 'Dana');

  expect(logLines.join('')).toContain('"route":"/signup"');
  expect(logLines.join('')).not.toMatch(
    new RegExp([dana.email, PASSWORD, dana.token].join('|')),
  );
});

test('the configuration names a missing DATABASE_URL', () => {
  expect(() => readConfiguration({})).toThrow('DATABASE_URL: Required');
});
