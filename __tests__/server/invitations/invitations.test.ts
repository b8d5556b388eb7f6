import { getPayoutId } from '../../../model/settlement/generatedIds';
import { buildUpsert } from '../../../model/sync/change';
import { completeDueShows } from '../../../server/shows/completeDueShows';
import {
  createContactSlot,
  createInvitationLink,
} from '../../support/invitations';
import { listMailsTo } from '../../support/mail';
import { buildBlock } from '../../support/network';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser, type TestUser } from '../../support/testUser';

const server = setUpTestServer();
let jules: TestUser;

beforeEach(async () => {
  jules = await signUpUser(server, 'Jules Carter');
});

function claimCode(user: TestUser, code: string) {
  return user.http.post('/invitations/claim', { code });
}

test('an emailed invitation carries its link', async () => {
  const { priya, memberId, contactEmail } = await createContactSlot(server);

  const { data } = await priya.http.post('/invitations', {
    memberId,
    channel: 'email',
  });

  expect(listMailsTo(server, contactEmail)).toMatchObject([
    {
      subject: 'Priya invites you to play Blue Room',
      text: expect.stringContaining(data.url),
    },
  ]);
});

test('an address receives at most ten invitations an hour', async () => {
  const { priya, memberId, contactEmail } = await createContactSlot(server);

  for (let count = 0; count < 11; count++) {
    await priya.http.post('/invitations', { memberId, channel: 'email' });
  }

  expect(listMailsTo(server, contactEmail)).toHaveLength(10);
});

test('only the show’s owner creates a link', async () => {
  const { memberId } = await createContactSlot(server);

  expect((await jules.http.post('/invitations', { memberId })).status).toBe(
    404,
  );
});

test('an expired subscription creates no link', async () => {
  const { priya, memberId } = await createContactSlot(server);
  server.clock.setTime('2027-02-10T12:00:00-06:00');

  const response = await priya.http.post('/invitations', { memberId });

  expect(response.data.code).toBe('subscription_expired');
});

test('a preview has only what an invited member may see', async () => {
  const { code } = await createInvitationLink(server);

  const { data } = await jules.http.post('/invitations/preview', { code });

  expect(Object.keys(data)).toEqual([
    'ownerName',
    'title',
    'venueName',
    'venueAddress',
    'date',
    'setStart',
    'setEnd',
    'timeZone',
    'instrument',
    'paymentRole',
    'agreedPayCents',
    'status',
  ]);
});

test('a claim attaches the slot to the account', async () => {
  const { code } = await createInvitationLink(server);

  await claimCode(jules, code);

  expect(await jules.pullRecords('lineupMember')).toMatchObject([
    { userId: jules.userId, name: 'Jules Carter', status: 'invited' },
  ]);
});

test('a claim can be repeated after a lost response', async () => {
  const { code, showId } = await createInvitationLink(server);
  await claimCode(jules, code);

  expect((await claimCode(jules, code)).data).toEqual({ showId });
});

test('claiming a paid slot puts the pay in both books once', async () => {
  const { priya, memberId, code } = await createInvitationLink(server);
  await priya.saveChanges(
    buildUpsert('lineupMember', memberId, { status: 'confirmed' }),
  );
  server.clock.setTime('2027-01-17T12:00:00-06:00');
  await completeDueShows(server.context);
  await priya.saveChanges(
    buildUpsert('payout', getPayoutId(memberId), {
      status: 'paid',
      method: 'cash',
      paidDate: '2027-01-17',
    }),
  );
  const leaderEntries = await priya.pullRecords('moneyEntry');

  await claimCode(jules, code);

  expect(await jules.pullRecords('moneyEntry')).toMatchObject([
    { kind: 'income', amountCents: 15_000 },
  ]);
  expect(await priya.pullRecords('moneyEntry')).toEqual(leaderEntries);
});

test('a second account cannot claim the same link', async () => {
  const { code } = await createInvitationLink(server);
  await claimCode(jules, code);

  expect((await claimCode(await signUpUser(server, 'Theo'), code)).status).toBe(
    409,
  );
});

test('the leader cannot claim their own link', async () => {
  const { priya, code } = await createInvitationLink(server);

  expect((await claimCode(priya, code)).status).toBe(409);
});

test('a user whom the leader blocked cannot claim the link', async () => {
  const { priya, code } = await createInvitationLink(server);
  await priya.saveChanges(buildBlock(priya, jules));

  expect((await claimCode(jules, code)).status).toBe(404);
});
