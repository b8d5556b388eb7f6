import { randomUUID } from 'node:crypto';
import { buildUpsert } from '../../../model/sync/change';
import { markEmailVerified } from '../../../server/auth/accounts';
import { createNotifications } from '../../../server/notifications/createNotifications';
import { runTransaction } from '../../../server/sync/runTransaction';
import { buildInvitation } from '../../support/changes';
import { createFillFixture } from '../../support/fillRequests';
import { setUpTestServer } from '../../support/testServer';
import { connectSocket } from '../../support/testSocket';
import { waitUntil } from '../../support/waitUntil';

const server = setUpTestServer();

async function createVerifiedRecipient(profile = {}) {
  const fixture = await createFillFixture(server);
  const dana = await fixture.signUpBassist('Dana', profile);
  await markEmailVerified(server.context, dana.userId);
  return { ...fixture, dana };
}

async function listMails({ email }) {
  await server.context.backgroundTasks.waitUntilIdle();
  return server.mailer.sentMails.filter(mail => mail.to === email);
}

test('a fill request is emailed to a recipient with no live connection', async () => {
  const { dana, sendRequest } = await createVerifiedRecipient();

  await sendRequest();

  expect(await listMails(dana)).toMatchObject([
    {
      subject: 'Priya needs a sub on bass',
      text: [
        'Priya needs a sub on bass',
        '$200.00 · Blue Room · Jan 15, 8:00 – 11:00 PM',
        '',
        'Open Gigtill to accept or decline.',
        '',
        'To stop these emails, turn off Email alerts in Gigtill’s Settings.',
      ].join('\n'),
    },
  ]);
});

test('an invitation is emailed, and a later change of the show is not', async () => {
  const { priya, dana, showId } = await createVerifiedRecipient();

  await priya.saveChanges(buildInvitation(showId, dana.userId));
  await priya.saveChanges(buildUpsert('show', showId, { setStart: '21:00' }));

  expect(await listMails(dana)).toMatchObject([
    { subject: 'Priya invited you to play' },
  ]);
});

test('an unverified address gets no email', async () => {
  const { signUpBassist, sendRequest } = await createFillFixture(server);
  const dana = await signUpBassist('Dana');

  await sendRequest();

  expect(await listMails(dana)).toEqual([]);
});

test('a recipient who turned off email alerts gets no email', async () => {
  const { dana, sendRequest } = await createVerifiedRecipient({
    hasEmailAlerts: false,
  });

  await sendRequest();

  expect(await listMails(dana)).toEqual([]);
});

test('a connected recipient gets no email', async () => {
  const { dana, sendRequest } = await createVerifiedRecipient();
  await connectSocket(server, dana);

  await sendRequest();

  expect(await listMails(dana)).toEqual([]);
});

test('with two instances, only the recipient who is connected to neither gets an email', async () => {
  const { dana, signUpBassist, sendRequest } = await createVerifiedRecipient();
  const theo = await signUpBassist('Theo');
  await markEmailVerified(server.context, theo.userId);
  await connectSocket(await server.startInstance(), dana);
  const { adapter } = server.context.sockets.of('/');
  await waitUntil(async () => (await adapter.serverCount()) === 2);

  await sendRequest();

  expect(await listMails(dana)).toHaveLength(0);
  expect(await listMails(theo)).toHaveLength(1);
});

test('a transaction that rolls back sends no email', async () => {
  const { dana, showId } = await createVerifiedRecipient();

  const result = runTransaction(server.context, null, async transaction => {
    await createNotifications(transaction, [dana.userId], {
      kind: 'showInvitation',
      refId: showId,
      title: 'Priya invited you to play',
      body: '',
    });
    throw new Error('Rolled back');
  });

  await expect(result).rejects.toThrow('Rolled back');
  expect(await listMails(dana)).toEqual([]);
});

test('a failed delivery does not stop the next recipient’s email', async () => {
  const { dana, signUpBassist, sendRequest } = await createVerifiedRecipient();
  const theo = await signUpBassist('Theo');
  await markEmailVerified(server.context, theo.userId);
  jest
    .spyOn(server.mailer, 'sendMail')
    .mockRejectedValueOnce(new Error('Mailbox full'));

  await sendRequest();

  expect([...(await listMails(dana)), ...(await listMails(theo))]).toHaveLength(
    1,
  );
});

test('a recipient gets at most ten alerts an hour', async () => {
  const { dana, sendRequest } = await createVerifiedRecipient();

  await Promise.all(
    Array.from({ length: 11 }, () => sendRequest({ id: randomUUID() })),
  );

  expect(await listMails(dana)).toHaveLength(10);
});
