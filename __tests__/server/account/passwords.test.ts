import { randomUUID } from 'node:crypto';
import { listMailsTo, readEmailCode } from '../../support/mail';
import { setUpTestServer } from '../../support/testServer';
import { connectSocket } from '../../support/testSocket';
import {
  createHttpClient,
  PASSWORD,
  signUpUser,
  type TestUser,
} from '../../support/testUser';
import { waitUntil } from '../../support/waitUntil';

const server = setUpTestServer();
const NEW_PASSWORD = 'a brand new password';
let theo: TestUser;

beforeEach(async () => {
  theo = await signUpUser(server, 'Theo');
});
afterEach(() => jest.restoreAllMocks());

function postAnonymously(path: string, body: object) {
  return createHttpClient(server).post(path, body);
}

function postLogin(password: string) {
  return postAnonymously('/auth/login', { email: theo.email, password });
}

describe('a password change', () => {
  function changePassword(currentPassword = PASSWORD) {
    return theo.http.post('/account/password', {
      currentPassword,
      newPassword: NEW_PASSWORD,
    });
  }

  test('replaces the old password', async () => {
    await changePassword();

    expect((await postLogin(PASSWORD)).status).toBe(401);
    expect((await postLogin(NEW_PASSWORD)).status).toBe(200);
  });

  test('needs the current password', async () => {
    expect((await changePassword('a guess')).data.code).toBe('wrong_password');
  });

  test('is refused after ten wrong passwords', async () => {
    for (let attempt = 0; attempt < 10; attempt++) {
      await changePassword('a guess');
    }

    expect((await changePassword()).status).toBe(429);
  });

  test('ends only the other sessions', async () => {
    const otherDevice = createHttpClient(
      server,
      (await postLogin(PASSWORD)).data.token,
    );

    await changePassword();

    expect((await otherDevice.get('/sync')).status).toBe(401);
    expect((await theo.http.get('/sync')).status).toBe(200);
  });
});

describe('a password reset', () => {
  function postRequest(email: string) {
    return postAnonymously('/password-reset/request', { email });
  }

  async function receiveCode() {
    await postRequest(theo.email);
    await waitUntil(() => listMailsTo(server, theo.email).length > 0);
    return readEmailCode(server, theo.email);
  }

  function confirmReset(code: string, email = theo.email) {
    return postAnonymously('/password-reset/confirm', {
      email,
      code,
      newPassword: NEW_PASSWORD,
    });
  }

  test('lets a user sign in whose wrong guesses reached the limit', async () => {
    for (let attempt = 0; attempt < 11; attempt++) {
      await postLogin('a guess');
    }

    await confirmReset(await receiveCode());

    expect((await postLogin(NEW_PASSWORD)).status).toBe(200);
  });

  test('ends every session', async () => {
    await confirmReset(await receiveCode());

    expect((await theo.http.get('/sync')).status).toBe(401);
  });

  test('closes open sockets', async () => {
    const disconnection = (await connectSocket(server, theo)).waitForEvent(
      'disconnect',
    );

    await confirmReset(await receiveCode());

    expect(await disconnection).toBe('io server disconnect');
  });

  test('accepts a code once', async () => {
    const code = await receiveCode();
    await confirmReset(code);

    expect((await confirmReset(code)).data.code).toBe('invalid_code');
  });

  test('refuses an email verification code', async () => {
    await theo.http.post('/email-verification/request');

    expect(
      (await confirmReset(readEmailCode(server, theo.email))).data.code,
    ).toBe('invalid_code');
  });

  test('refuses the code of another account', async () => {
    const dana = await signUpUser(server, 'Dana');

    expect(
      (await confirmReset(await receiveCode(), dana.email)).data.code,
    ).toBe('invalid_code');
  });

  test('answers without waiting for the mail server', async () => {
    let finishDelivery;
    const sendMail = jest.spyOn(server.mailer, 'sendMail').mockReturnValue(
      new Promise(resolve => {
        finishDelivery = resolve;
      }),
    );

    const response = await postRequest(theo.email);
    await waitUntil(() => sendMail.mock.calls.length > 0);
    finishDelivery();

    expect(response.status).toBe(202);
  });

  describe.each([
    ['a registered', () => theo.email],
    ['an unknown', () => `${randomUUID()}@example.com`],
  ])('for %s address', (_description, getEmail) => {
    test('accepts five requests an hour', async () => {
      const email = getEmail();
      const statuses: number[] = [];

      for (let count = 0; count < 6; count++) {
        statuses.push((await postRequest(email)).status);
      }

      expect(statuses).toEqual([202, 202, 202, 202, 202, 429]);
    });

    test('refuses a wrong code in the same words', async () => {
      expect((await confirmReset('123456', getEmail())).data).toEqual({
        code: 'invalid_code',
        message:
          'That code is wrong or no longer works. Check it, or send a new one.',
      });
    });

    test('is unavailable without a mailer', async () => {
      jest.replaceProperty(server.context, 'mailer', null);

      expect((await postRequest(getEmail())).data.code).toBe(
        'mail_unavailable',
      );
    });
  });
});
