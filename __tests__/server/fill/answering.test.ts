import { buildDelete } from '../../../model/sync/change';
import { buildInvitation } from '../../support/changes';
import {
  createFillFixture,
  createOpenRequest,
} from '../../support/fillRequests';
import { buildBlock } from '../../support/network';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

test('accepting joins the lineup, confirmed, at the offered pay', async () => {
  const { priya, dana, sendAnswer } = await createOpenRequest(server);

  await sendAnswer(dana, 'accept');

  expect(await priya.pullRecords('lineupMember')).toMatchObject([
    {
      name: 'Dana',
      instrument: 'bass',
      status: 'confirmed',
      paymentRole: 'paidByLeader',
      agreedPayCents: 20_000,
    },
  ]);
});

test('ten simultaneous accepts give one winner and nine "already filled" answers', async () => {
  const { priya, signUpBassist, sendRequest, sendAnswer } =
    await createFillFixture(server);
  const bassists = await Promise.all(
    Array.from({ length: 10 }, (_item, index) =>
      signUpBassist(`Bassist ${index}`),
    ),
  );
  await sendRequest();

  const responses = await Promise.all(
    bassists.map(bassist => sendAnswer(bassist, 'accept')),
  );

  const winner = bassists[responses.findIndex(({ status }) => status === 204)];
  expect(
    responses.filter(({ status }) => status === 409).map(({ data }) => data),
  ).toEqual(
    Array(9).fill({
      code: 'already_filled',
      message: 'This gig is already filled. Someone accepted just before you.',
    }),
  );
  expect(await priya.pullRecords('lineupMember')).toMatchObject([
    { userId: winner.userId },
  ]);
});

test('an accept closes the request and its notification for the other recipients', async () => {
  const { dana, theo, sendAnswer } = await createOpenRequest(server);

  await sendAnswer(dana, 'accept');

  expect(await theo.pullRecords('fillRequest')).toMatchObject([
    { status: 'filled' },
  ]);
  expect(await theo.pullRecords('notification')).toMatchObject([
    { read: true },
  ]);
});

test('a repeated accept succeeds and tells the sender once', async () => {
  const { priya, dana, sendAnswer } = await createOpenRequest(server);
  await sendAnswer(dana, 'accept');

  const response = await sendAnswer(dana, 'accept');

  expect(response.status).toBe(204);
  expect(await priya.pullRecords('notification')).toMatchObject([
    { title: 'Dana will sub on bass' },
  ]);
});

test('a decline is listed for the sender and leaves the request open', async () => {
  const { priya, dana, sendAnswer } = await createOpenRequest(server);

  await sendAnswer(dana, 'decline');

  expect(await priya.pullRecords('fillRequest')).toMatchObject([
    { status: 'open', responses: [{ name: 'Dana', answer: 'decline' }] },
  ]);
});

test('only the last decline notifies the sender', async () => {
  const { priya, dana, theo, sendAnswer } = await createOpenRequest(server);

  await Promise.all([sendAnswer(dana, 'decline'), sendAnswer(theo, 'decline')]);

  expect(await priya.pullRecords('notification')).toMatchObject([
    { title: 'Everyone you asked declined' },
  ]);
});

test('a recipient who declined can still accept', async () => {
  const { dana, sendAnswer } = await createOpenRequest(server);
  await sendAnswer(dana, 'decline');

  await sendAnswer(dana, 'accept');

  expect(await dana.pullRecords('show')).toMatchObject([
    { title: 'Alvarez wedding' },
  ]);
});

test('the winner cannot decline afterwards', async () => {
  const { dana, sendAnswer } = await createOpenRequest(server);
  await sendAnswer(dana, 'accept');

  expect((await sendAnswer(dana, 'decline')).data.code).toBe(
    'already_accepted',
  );
});

test('a musician who was not asked cannot accept', async () => {
  const { signUpBassist, sendAnswer } = await createOpenRequest(server);

  const response = await sendAnswer(await signUpBassist('Nina'), 'accept');

  expect(response.status).toBe(404);
});

test('a recipient whom the sender has since blocked cannot accept', async () => {
  const { priya, dana, sendAnswer } = await createOpenRequest(server);
  await priya.saveChanges(buildBlock(priya, dana));

  expect((await sendAnswer(dana, 'accept')).status).toBe(404);
});

test('accepting cannot replace the pay of a later invitation', async () => {
  const { priya, dana, showId, sendAnswer } = await createOpenRequest(server);
  await priya.saveChanges(
    buildInvitation(showId, dana.userId, { agreedPayCents: 10_000 }),
  );

  expect((await sendAnswer(dana, 'accept')).data.code).toBe(
    'already_in_lineup',
  );
});

test('a recipient whose earlier slot was deleted can accept', async () => {
  const { priya, dana, showId, sendAnswer } = await createOpenRequest(server);
  const slot = buildInvitation(showId, dana.userId);
  await priya.saveChanges(slot);
  await priya.saveChanges(buildDelete('lineupMember', slot.recordId));

  await sendAnswer(dana, 'accept');

  expect(await priya.pullRecords('lineupMember')).toMatchObject([
    { status: 'confirmed' },
  ]);
});
