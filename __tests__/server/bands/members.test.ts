import { randomUUID } from 'node:crypto';
import { getBandMemberId } from '../../../model/bands/bandMember';
import { buildDelete, buildUpsert } from '../../../model/sync/change';
import { markEmailVerified } from '../../../server/auth/accounts';
import {
  buildBandAnswer,
  buildBandMember,
  createBand,
} from '../../support/band';
import { buildBlock } from '../../support/network';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser, type TestUser } from '../../support/testUser';

const server = setUpTestServer();

async function pullBandRecords(user: TestUser) {
  return [
    ...(await user.pullRecords('band')),
    ...(await user.pullRecords('bandMember')),
  ];
}

test('an invited musician is notified', async () => {
  const { marcus } = await createBand(server);

  expect(await marcus.pullRecords('notification')).toMatchObject([
    { title: 'Priya invited you to a band', body: 'Night Owls' },
  ]);
});

test('a member receives their own pay and nobody else’s', async () => {
  const { dana } = await createBand(server);

  const responseText = JSON.stringify(await dana.pullItems());

  expect(responseText).toContain('"agreedPayCents":15000');
  expect(responseText).not.toMatch(/:22222\b/);
});

test.each([
  [
    'raise their own pay',
    band =>
      buildUpsert('bandMember', band.danaMemberId, { agreedPayCents: 90_000 }),
  ],
  [
    'answer for another member',
    band => buildBandAnswer(band.bandId, band.marcus, 'accepted'),
  ],
  ['add a member', band => buildBandMember(band.bandId, band.priya)],
  [
    'rename the band',
    band => buildUpsert('band', band.bandId, { name: 'Dana’s band' }),
  ],
  ['delete the band', band => buildDelete('band', band.bandId)],
])('a member cannot %s', async (_description, buildChange) => {
  const band = await createBand(server);

  expect(await band.dana.pushChanges(buildChange(band))).toMatchObject([
    { code: 'forbidden' },
  ]);
});

test('a leader cannot accept for an invited user', async () => {
  const { priya, marcus, bandId } = await createBand(server);

  expect(
    await priya.pushChanges(buildBandAnswer(bandId, marcus, 'accepted')),
  ).toMatchObject([{ code: 'forbidden' }]);
});

test('a musician who blocked the leader cannot be invited', async () => {
  const { priya, bandId } = await createBand(server);
  const theo = await signUpUser(server, 'Theo');
  await theo.saveChanges(buildBlock(theo, priya));

  expect(await priya.pushChanges(buildBandMember(bandId, theo))).toMatchObject([
    { message: 'That musician isn’t available.' },
  ]);
});

test('a musician whom the leader has since blocked cannot accept', async () => {
  const { priya, marcus, bandId } = await createBand(server);
  await priya.saveChanges(buildBlock(priya, marcus));

  expect(
    await marcus.pushChanges(buildBandAnswer(bandId, marcus, 'accepted')),
  ).toMatchObject([{ code: 'forbidden' }]);
});

test('a removed member loses the band', async () => {
  const { priya, dana, danaMemberId } = await createBand(server);

  await priya.saveChanges(buildDelete('bandMember', danaMemberId));

  expect(await pullBandRecords(dana)).toEqual([]);
});

test('a removed member cannot add themselves again', async () => {
  const { priya, dana, bandId, danaMemberId } = await createBand(server);
  await priya.saveChanges(buildDelete('bandMember', danaMemberId));

  expect(
    await dana.pushChanges(
      buildBandMember(bandId, dana, { status: 'accepted' }),
    ),
  ).toMatchObject([{ code: 'forbidden' }]);
});

test('a deleted band leaves its members’ accounts', async () => {
  const { priya, dana, bandId } = await createBand(server);

  await priya.saveChanges(buildDelete('band', bandId));

  expect(await pullBandRecords(dana)).toEqual([]);
});

test('the leader is told when a member leaves', async () => {
  const { priya, dana, bandId } = await createBand(server);

  await dana.saveChanges(buildBandAnswer(bandId, dana, 'declined'));

  expect(await priya.pullRecords('notification')).toMatchObject([
    { title: 'Dana left your band', body: 'Night Owls' },
  ]);
});

test('a member’s new name reaches the rest of the band', async () => {
  const { dana, marcus } = await createBand(server);

  await dana.saveChanges(buildUpsert('user', dana.userId, { name: 'Dana W' }));

  const members = await marcus.pullRecords('bandMember');
  expect(members.map(member => member.name).sort()).toEqual([
    'Dana W',
    'Marcus',
  ]);
});

describe('a contact in a band', () => {
  async function addContact(theo: TestUser) {
    const { priya, bandId } = await createBand(server);
    const contactId = randomUUID();
    await priya.saveChanges(
      buildUpsert('contact', contactId, { name: 'T', email: theo.email }),
      buildUpsert('bandMember', getBandMemberId(bandId, contactId), {
        bandId,
        contactId,
      }),
    );
  }

  test('is invited as the user who has verified their email address', async () => {
    const theo = await signUpUser(server, 'Theo');
    await markEmailVerified(server.context, theo.userId);

    await addContact(theo);

    expect(await theo.pullRecords('bandMember')).toContainEqual(
      expect.objectContaining({ name: 'Theo', status: 'invited' }),
    );
  });

  test('is not matched to an unverified account', async () => {
    const theo = await signUpUser(server, 'Theo');

    await addContact(theo);

    expect(await pullBandRecords(theo)).toEqual([]);
  });

  test('is invited when they verify their email address later', async () => {
    const theo = await signUpUser(server, 'Theo');
    await addContact(theo);

    await markEmailVerified(server.context, theo.userId);

    expect(await theo.pullRecords('band')).toMatchObject([
      { name: 'Night Owls' },
    ]);
  });
});
