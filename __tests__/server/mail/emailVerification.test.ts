import { buildUpsert } from '../../../model/sync/change';
import { createContactSlot } from '../../support/invitations';
import { readEmailCode, verifyEmail } from '../../support/mail';
import { buildBlock } from '../../support/network';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser, type TestUser } from '../../support/testUser';

const server = setUpTestServer();
let jules: TestUser;

beforeEach(async () => {
  jules = await signUpUser(server, 'Jules Carter');
});

async function requestCode() {
  await jules.http.post('/email-verification/request');
  return readEmailCode(server, jules.email);
}

function confirmCode(code: string) {
  return jules.http.post('/email-verification/confirm', { code });
}

function createSlotForJules() {
  return createContactSlot(server, { contact: { email: jules.email } });
}

test('the emailed code verifies the address', async () => {
  await confirmCode(await requestCode());

  expect(await jules.pullRecords('account')).toMatchObject([
    { isEmailVerified: true },
  ]);
});

test('a code expires after 15 minutes', async () => {
  const code = await requestCode();

  server.clock.setTime('2027-01-08T12:18:00-06:00');

  expect((await confirmCode(code)).data.code).toBe('invalid_code');
});

test('five wrong attempts invalidate the code', async () => {
  const code = await requestCode();
  for (let attempt = 0; attempt < 5; attempt++) {
    await confirmCode(code === '000000' ? '111111' : '000000');
  }

  expect((await confirmCode(code)).data.code).toBe('invalid_code');
});

test('the sixth code in an hour is refused', async () => {
  for (let count = 0; count < 5; count++) {
    await requestCode();
  }

  expect((await jules.http.post('/email-verification/request')).status).toBe(
    429,
  );
});

test('an unverified address links no contact', async () => {
  const { priya } = await createSlotForJules();

  expect(await priya.pullRecords('contact')).toMatchObject([
    { linkedUserId: null },
  ]);
});

test('an unverified address receives no invitation', async () => {
  await createSlotForJules();

  expect(await jules.pullRecords('show')).toEqual([]);
});

test('verifying delivers the invitation that was waiting for the address', async () => {
  await createSlotForJules();

  await verifyEmail(server, jules);

  expect(await jules.pullRecords('lineupMember')).toMatchObject([
    { userId: jules.userId, status: 'invited', agreedPayCents: 15_000 },
  ]);
});

test('verifying does not attach a show that is over', async () => {
  await createSlotForJules();
  server.clock.setTime('2027-01-20T12:00:00-06:00');

  await verifyEmail(server, jules);

  expect(await jules.pullRecords('show')).toEqual([]);
});

test('adding a contact with a verified address to a lineup notifies their account', async () => {
  await verifyEmail(server, jules);

  await createSlotForJules();

  expect(await jules.pullRecords('notification')).toMatchObject([
    { kind: 'showInvitation' },
  ]);
});

test('a blocked leader’s contact is not linked', async () => {
  const { priya } = await createSlotForJules();
  await jules.saveChanges(buildBlock(jules, priya));

  await verifyEmail(server, jules);

  expect(await priya.pullRecords('contact')).toMatchObject([
    { linkedUserId: null },
  ]);
});

test('a client cannot set linkedUserId', async () => {
  const { priya, contactId } = await createSlotForJules();

  await priya.pushChanges(
    buildUpsert('contact', contactId, { linkedUserId: jules.userId }),
  );

  expect(await priya.pullRecords('contact')).toMatchObject([
    { linkedUserId: null },
  ]);
});
