import { buildDelete, buildUpsert } from '../../../model/sync/change';
import { createInvitationLink } from '../../support/invitations';
import { setUpTestServer } from '../../support/testServer';
import { createHttpClient, signUpUser } from '../../support/testUser';

const server = setUpTestServer();

function getPage(url: string) {
  return createHttpClient(server).get(url);
}

function postAnswer(url: string, answer: string) {
  return createHttpClient(server).post(url, new URLSearchParams({ answer }));
}

test('the page shows the invitee’s own pay', async () => {
  const { url } = await createInvitationLink(server);

  expect((await getPage(url)).data).toContain('$150.00');
});

test('the page shows neither the fee nor the notes', async () => {
  const { url } = await createInvitationLink(server);

  expect((await getPage(url)).data).not.toMatch(/987\.65|Private notes/);
});

test('markup in a title is escaped', async () => {
  const { url } = await createInvitationLink(server, {
    show: { title: '<b>Rock & roll' },
  });

  expect((await getPage(url)).data).toContain(
    '<h1>&lt;b&gt;Rock &amp; roll</h1>',
  );
});

test.each([
  ['accept', 'confirmed'],
  ['decline', 'declined'],
])('the answer %s makes the slot %s', async (answer, expectedStatus) => {
  const { priya, url } = await createInvitationLink(server);

  await postAnswer(url, answer);

  expect(await priya.pullRecords('lineupMember')).toMatchObject([
    { status: expectedStatus },
  ]);
});

test('an answer notifies the leader', async () => {
  const { priya, url } = await createInvitationLink(server);

  await postAnswer(url, 'accept');

  expect(await priya.pullRecords('notification')).toMatchObject([
    { kind: 'lineupAnswer' },
  ]);
});

test('a GET request does not answer', async () => {
  const { priya, url } = await createInvitationLink(server);

  await getPage(`${url}?answer=accept`);

  expect(await priya.pullRecords('lineupMember')).toMatchObject([
    { status: 'invited' },
  ]);
});

test('an unknown answer is invalid', async () => {
  const { url } = await createInvitationLink(server);

  expect((await postAnswer(url, 'maybe')).status).toBe(400);
});

test('a declined invitation cannot be accepted', async () => {
  const { url } = await createInvitationLink(server);
  await postAnswer(url, 'decline');

  expect((await postAnswer(url, 'accept')).status).toBe(409);
});

test('a cancelled show cannot be accepted', async () => {
  const { priya, showId, url } = await createInvitationLink(server);
  await priya.saveChanges(buildUpsert('show', showId, { status: 'cancelled' }));

  expect((await postAnswer(url, 'accept')).status).toBe(409);
});

test('a show that is over cannot be accepted', async () => {
  const { url } = await createInvitationLink(server);
  server.clock.setTime('2027-01-17T12:00:00-06:00');

  expect((await postAnswer(url, 'accept')).status).toBe(409);
});

test('the link cannot answer for the user who claimed it', async () => {
  const { url, code } = await createInvitationLink(server);
  const jules = await signUpUser(server, 'Jules');
  await jules.http.post('/invitations/claim', { code });

  expect((await postAnswer(url, 'accept')).status).toBe(409);
});

test.each([
  ['2027-02-07T11:00:00-06:00', 200],
  ['2027-02-07T13:00:00-06:00', 404],
])(
  'a link lasts 30 days: at %s it answers %i',
  async (time, expectedStatus) => {
    const { url } = await createInvitationLink(server, {
      show: { date: '2027-06-01' },
    });

    server.clock.setTime(time);

    expect((await postAnswer(url, 'accept')).status).toBe(expectedStatus);
  },
);

test('a link stays revoked when a removed contact is invited again', async () => {
  const { priya, memberId, url } = await createInvitationLink(server);
  await priya.saveChanges(
    buildUpsert('lineupMember', memberId, { status: 'removed' }),
  );

  await priya.saveChanges(
    buildUpsert('lineupMember', memberId, { status: 'invited' }),
  );

  expect((await getPage(url)).status).toBe(404);
});

test('correcting the contact’s email address revokes the link', async () => {
  const { priya, contactId, url } = await createInvitationLink(server);

  await priya.saveChanges(
    buildUpsert('contact', contactId, { email: 'jules@example.com' }),
  );

  expect((await getPage(url)).status).toBe(404);
});

test('deleting the show revokes the link', async () => {
  const { priya, showId, url } = await createInvitationLink(server);

  await priya.saveChanges(buildDelete('show', showId));

  expect((await getPage(url)).status).toBe(404);
});
