import { buildUpsert } from '../../../model/sync/change';
import {
  createFillFixture,
  createOpenRequest,
} from '../../support/fillRequests';
import { setUpTestServer } from '../../support/testServer';
import { createHttpClient } from '../../support/testUser';

const server = setUpTestServer();

test('a recipient receives only the allowlisted fields', async () => {
  const { priya, dana, requestId } = await createOpenRequest(server);

  expect(await dana.pullRecords('fillRequest')).toEqual([
    {
      id: requestId,
      role: 'recipient',
      senderId: priya.userId,
      senderName: 'Priya',
      instrument: 'bass',
      payCents: 20_000,
      message: 'Charts provided',
      venueName: 'Blue Room',
      date: '2027-01-15',
      setStart: '20:00',
      setEnd: '23:00',
      timeZone: 'America/Chicago',
      expiresAt: '2027-01-16T02:00:00.000Z',
      status: 'open',
      answer: null,
      showId: null,
    },
  ]);
});

test('a recipient learns neither the show nor who took it', async () => {
  const { dana, theo, showId, sendAnswer } = await createOpenRequest(server);

  await sendAnswer(dana, 'accept');

  expect(JSON.stringify(await theo.pullItems())).not.toMatch(
    new RegExp(`Alvarez|Private notes|feeCents|Dana|${dana.userId}|${showId}`),
  );
});

test('the sender does not learn who was asked', async () => {
  const { priya, dana } = await createOpenRequest(server);

  expect(JSON.stringify(await priya.pullItems())).not.toMatch(
    new RegExp(`Dana|${dana.userId}`),
  );
});

test('a repeated request notifies nobody twice', async () => {
  const { dana, sendRequest } = await createOpenRequest(server);

  const response = await sendRequest();

  expect(response).toMatchObject({ status: 200, data: { recipientCount: 2 } });
  expect(await dana.pullRecords('notification')).toHaveLength(1);
});

test('repeating another sender’s id does not return their request', async () => {
  const { dana, sendRequest } = await createOpenRequest(server);

  expect((await sendRequest({}, dana)).status).toBe(409);
});

test('only a show’s owner can ask for a sub', async () => {
  const { signUpBassist, sendRequest } = await createFillFixture(server);

  const response = await sendRequest({}, await signUpBassist('Dana'));

  expect(response.status).toBe(404);
});

test.each([
  ['cancelled', { status: 'cancelled' }],
  ['started', { date: '2027-01-08', setStart: '11:00' }],
])('a request for a %s show is refused', async (_name, fields) => {
  const { priya, showId, sendRequest } = await createFillFixture(server);
  await priya.saveChanges(buildUpsert('show', showId, fields));

  expect((await sendRequest()).data.code).toBe('show_closed');
});

test.each([
  [{ message: 'a'.repeat(501) }, 'message: Use 500 characters or fewer.'],
  [
    { message: '\0' },
    'message: This text has a character that can’t be saved.',
  ],
  [{ payCents: 0 }, 'payCents: Enter an amount above $0.'],
  [{ instrument: ' ' }, 'instrument: Choose an instrument.'],
])('invalid input %# is refused with its reason', async (fields, message) => {
  const { sendRequest } = await createFillFixture(server);

  expect(await sendRequest(fields)).toMatchObject({
    status: 400,
    data: { message },
  });
});

test('the 21st request in an hour is refused', async () => {
  const { sendRequest } = await createOpenRequest(server);

  const responses = await Promise.all(
    Array.from({ length: 20 }, () => sendRequest()),
  );

  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});

describe.each(['', '/:id/responses', '/:id/cancel'])(
  'POST /fill-requests%s',
  pathPattern => {
    const buildPath = requestId =>
      `/fill-requests${pathPattern.replace(':id', requestId)}`;

    test('needs a session', async () => {
      const { requestId } = await createFillFixture(server);

      const response = await createHttpClient(server).post(
        buildPath(requestId),
      );

      expect(response.status).toBe(401);
    });

    test('needs a subscription', async () => {
      const { priya, requestId } = await createFillFixture(server);
      server.clock.setTime('2027-02-09T12:00:00Z');

      const response = await priya.http.post(buildPath(requestId));

      expect(response).toMatchObject({
        status: 403,
        data: { code: 'subscription_expired' },
      });
    });
  },
);

test('a request with no id gets one from the server', async () => {
  const { signUpBassist, sendRequest } = await createFillFixture(server);
  const dana = await signUpBassist('Dana');

  const { data } = await sendRequest({ id: undefined });

  expect(await dana.pullRecords('fillRequest')).toMatchObject([
    { id: data.id },
  ]);
});

test('the list route returns only the user’s own view', async () => {
  const { signUpBassist, sendRequest } = await createFillFixture(server);
  const dana = await signUpBassist('Dana');
  await sendRequest();

  const { data } = await dana.http.get('/fill-requests');

  expect(data.requests).toMatchObject([{ role: 'recipient', showId: null }]);
});
