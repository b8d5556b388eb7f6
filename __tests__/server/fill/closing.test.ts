import { buildDelete, buildUpsert } from '../../../model/sync/change';
import { expireFillRequests } from '../../../server/fill/expireFillRequests';
import { removeUserFromFillRequests } from '../../../server/fill/removeUserFromFillRequests';
import { runTransaction } from '../../../server/sync/runTransaction';
import { createOpenRequest } from '../../support/fillRequests';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

const SHOW_START = '2027-01-15T20:00:00-06:00';

async function runTimerAt(isoTime) {
  server.clock.setTime(isoTime);
  await expireFillRequests(server.context);
}

function removeUser({ userId }) {
  return runTransaction(server.context, userId, transaction =>
    removeUserFromFillRequests(transaction, userId),
  );
}

test('a cancelled request cannot be accepted', async () => {
  const { dana, cancelRequest, sendAnswer } = await createOpenRequest(server);

  await cancelRequest();

  expect((await sendAnswer(dana, 'accept')).data.code).toBe('cancelled');
});

test('only the sender can cancel', async () => {
  const { dana, cancelRequest } = await createOpenRequest(server);

  expect((await cancelRequest(dana)).status).toBe(404);
});

test('cancelling after an accept tells the sender that it is filled', async () => {
  const { dana, cancelRequest, sendAnswer } = await createOpenRequest(server);
  await sendAnswer(dana, 'accept');

  expect((await cancelRequest()).data.code).toBe('already_filled');
});

test.each([
  ['2027-01-15T19:59:00-06:00', 'open'],
  [SHOW_START, 'expired'],
])('at %s a request for an 8 PM show is %s', async (time, status) => {
  const { dana } = await createOpenRequest(server);

  await runTimerAt(time);

  expect(await dana.pullRecords('fillRequest')).toMatchObject([{ status }]);
});

test('an accept after the show’s start is refused before the timer runs', async () => {
  const { dana, sendAnswer } = await createOpenRequest(server);
  server.clock.setTime(SHOW_START);

  expect((await sendAnswer(dana, 'accept')).data.code).toBe('expired');
});

test('a request is deleted 14 days after the show', async () => {
  const { dana } = await createOpenRequest(server);

  await runTimerAt('2027-01-29T20:01:00-06:00');

  expect(await dana.pullRecords('fillRequest')).toEqual([]);
});

test('an open request follows its show to a later date', async () => {
  const { priya, dana, showId } = await createOpenRequest(server);

  await priya.saveChanges(buildUpsert('show', showId, { date: '2027-01-22' }));
  await runTimerAt(SHOW_START);

  expect(await dana.pullRecords('fillRequest')).toMatchObject([
    { status: 'open', date: '2027-01-22' },
  ]);
  expect(await dana.pullRecords('notification')).toMatchObject([
    { body: '$200.00 · Blue Room · Jan 22, 8:00 – 11:00 PM' },
  ]);
});

test('a filled request reveals no later change of its show', async () => {
  const { priya, dana, theo, showId, sendAnswer } =
    await createOpenRequest(server);
  await sendAnswer(dana, 'accept');

  await priya.saveChanges(buildUpsert('show', showId, { date: '2027-01-22' }));

  expect(await theo.pullRecords('fillRequest')).toMatchObject([
    { date: '2027-01-15' },
  ]);
});

test.each([
  [
    'cancelling',
    showId => buildUpsert('show', showId, { status: 'cancelled' }),
  ],
  ['deleting', showId => buildDelete('show', showId)],
])('%s a show cancels its request', async (_name, buildChange) => {
  const { priya, dana, showId } = await createOpenRequest(server);

  await priya.saveChanges(buildChange(showId));

  expect(await dana.pullRecords('fillRequest')).toMatchObject([
    { status: 'cancelled' },
  ]);
});

test('removing a sender removes their requests and notifications from the recipients', async () => {
  const { priya, dana } = await createOpenRequest(server);

  await removeUser(priya);

  expect(JSON.stringify(await dana.pullItems())).not.toContain('Priya');
});

test('removing a recipient removes their response from the sender’s view', async () => {
  const { priya, dana, sendAnswer } = await createOpenRequest(server);
  await sendAnswer(dana, 'decline');

  await removeUser(dana);

  expect(await priya.pullRecords('fillRequest')).toMatchObject([
    { recipientCount: 1, responses: [] },
  ]);
});
