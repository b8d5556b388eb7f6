import { randomUUID } from 'node:crypto';
import type { JoinRequestFields } from '../../../model/lineup/joinRequest';
import { buildDelete, buildUpsert } from '../../../model/sync/change';
import { buildNewShow } from '../../support/changes';
import { connectUsers } from '../../support/network';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser, type TestUser } from '../../support/testUser';

const server = setUpTestServer();

function buildJoinRequest(
  leader: TestUser,
  fields: Partial<JoinRequestFields> = {},
) {
  return buildUpsert('joinRequest', randomUUID(), {
    leaderId: leader.userId,
    date: '2027-01-15',
    venueName: 'Blue Room',
    instrument: 'bass',
    ...fields,
  });
}

/** Dana asks to join Priya on January 15, when Priya has a show. */
async function createOpenRequest() {
  const priya = await signUpUser(server, 'Priya');
  const dana = await signUpUser(server, 'Dana');
  await connectUsers(priya, dana);
  const show = buildNewShow({ title: 'Private party' });
  const request = buildJoinRequest(priya);
  await priya.saveChanges(show);
  await dana.saveChanges(request);
  return {
    priya,
    dana,
    showId: show.recordId,
    requestId: request.recordId,
    buildAnswer: (fields: Partial<JoinRequestFields>) =>
      buildUpsert('joinRequest', request.recordId, fields),
  };
}

test('a request notifies the leader', async () => {
  const { priya } = await createOpenRequest();

  expect(await priya.pullRecords('notification')).toContainEqual(
    expect.objectContaining({
      title: 'Dana asks to join your show',
      body: 'Blue Room · Fri, Jan 15, 2027 · Bass',
    }),
  );
});

test('a confirmed request puts the player in the lineup at the leader’s pay', async () => {
  const { priya, dana, showId, buildAnswer } = await createOpenRequest();

  await priya.saveChanges(
    buildAnswer({ status: 'confirmed', showId, agreedPayCents: 15_000 }),
  );

  expect(await dana.pullRecords('lineupMember')).toMatchObject([
    { showId, status: 'confirmed', instrument: 'bass', agreedPayCents: 15_000 },
  ]);
});

test('a declined player is told, and learns nothing about the leader’s show', async () => {
  const { priya, dana, showId, buildAnswer } = await createOpenRequest();

  await priya.saveChanges(buildAnswer({ status: 'declined' }));

  const responseText = JSON.stringify(await dana.pullItems());
  expect(responseText).toContain('Priya declined your request');
  expect(responseText).not.toMatch(new RegExp(`${showId}|Private party`));
});

test('a player cannot confirm their own request', async () => {
  const { dana, showId, buildAnswer } = await createOpenRequest();

  expect(
    await dana.pushChanges(buildAnswer({ status: 'confirmed', showId })),
  ).toMatchObject([{ code: 'forbidden' }]);
});

test('a player cannot create a request that is already confirmed', async () => {
  const { priya, dana, showId } = await createOpenRequest();

  expect(
    await dana.pushChanges(
      buildJoinRequest(priya, { status: 'confirmed', showId }),
    ),
  ).toMatchObject([{ code: 'forbidden' }]);
});

test('a player cannot name their own pay', async () => {
  const { priya, dana } = await createOpenRequest();

  expect(
    await dana.pushChanges(buildJoinRequest(priya, { agreedPayCents: 90_000 })),
  ).toMatchObject([{ code: 'forbidden' }]);
});

test('a player cannot ask a leader whom they are not connected with', async () => {
  const priya = await signUpUser(server, 'Priya');
  const theo = await signUpUser(server, 'Theo');

  expect(await theo.pushChanges(buildJoinRequest(priya))).toMatchObject([
    {
      message: 'Connect with that musician before you ask to join their show.',
    },
  ]);
});

test('a leader cannot confirm a player onto a show on another date', async () => {
  const { priya, buildAnswer } = await createOpenRequest();
  const otherShow = buildNewShow({ date: '2027-01-16' });

  const rejections = await priya.pushChanges(
    otherShow,
    buildAnswer({ status: 'confirmed', showId: otherShow.recordId }),
  );

  expect(rejections).toMatchObject([
    { message: 'Choose one of your shows on the requested date.' },
  ]);
});

test('a withdrawn request cannot be confirmed', async () => {
  const { priya, dana, showId, requestId, buildAnswer } =
    await createOpenRequest();
  await dana.saveChanges(buildDelete('joinRequest', requestId));

  expect(
    await priya.pushChanges(buildAnswer({ status: 'confirmed', showId })),
  ).toMatchObject([{ code: 'deleted' }]);
});
