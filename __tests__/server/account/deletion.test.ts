import { randomUUID } from 'node:crypto';
import { buildDelete, buildUpsert } from '../../../model/sync/change';
import { buildNewEntry } from '../../support/changes';
import { createInvitationLink } from '../../support/invitations';
import { verifyEmail } from '../../support/mail';
import { buildBlock } from '../../support/network';
import {
  createPayoutShow,
  payOwedPayouts,
  createCompletedShow,
  pullNetCents,
} from '../../support/payouts';
import { setUpTestServer } from '../../support/testServer';
import { connectSocket } from '../../support/testSocket';
import {
  createHttpClient,
  PASSWORD,
  signUpUser,
  type TestUser,
} from '../../support/testUser';

const server = setUpTestServer();
const CONFIRMATION = { phrase: 'delete my account', password: PASSWORD };

async function deleteUser(user: TestUser) {
  expect((await user.http.post('/account/deletion', CONFIRMATION)).status).toBe(
    204,
  );
}

function submitWebForm(fields: Record<string, string>) {
  return createHttpClient(server).post(
    '/account/delete',
    new URLSearchParams({ ...CONFIRMATION, ...fields }),
  );
}

describe.each([{ phrase: 'delete' }, { password: 'another password' }])(
  'with %j',
  wrongField => {
    test('the route deletes nothing', async () => {
      const theo = await signUpUser(server, 'Theo');

      await theo.http.post('/account/deletion', {
        ...CONFIRMATION,
        ...wrongField,
      });

      expect((await theo.http.get('/sync')).status).toBe(200);
    });

    test('the web page deletes nothing', async () => {
      const theo = await signUpUser(server, 'Theo');

      await submitWebForm({ email: theo.email, ...wrongField });

      expect((await theo.http.get('/sync')).status).toBe(200);
    });
  },
);

test('the web page deletes an account with no session', async () => {
  const theo = await signUpUser(server, 'Theo');

  await submitWebForm({ email: theo.email });

  expect((await theo.http.get('/sync')).status).toBe(401);
});

test('the web page escapes the address that it displays again', async () => {
  const { data } = await submitWebForm({ email: '"><b>' });

  expect(data).toContain('value="&quot;&gt;&lt;b&gt;"');
});

test('an account with an expired subscription can be deleted and its address reused', async () => {
  const theo = await signUpUser(server, 'Theo');
  server.clock.setTime('2027-06-01T12:00:00Z');
  await deleteUser(theo);

  const signup = await theo.http.post('/auth/signup', {
    email: theo.email,
    password: PASSWORD,
  });

  expect(signup.status).toBe(200);
});

test('deletion closes the account’s sockets', async () => {
  const theo = await signUpUser(server, 'Theo');
  const disconnection = (await connectSocket(server, theo)).waitForEvent(
    'disconnect',
  );

  await deleteUser(theo);

  expect(await disconnection).toBe('io server disconnect');
});

describe('when a leader deletes their account', () => {
  test('a paid player’s entries are unchanged', async () => {
    const { priya, dana } = await createCompletedShow(server);
    await payOwedPayouts(server, priya);
    const entries = await dana.pullRecords('moneyEntry');

    await deleteUser(priya);

    expect(await dana.pullRecords('moneyEntry')).toEqual(entries);
    expect(await pullNetCents(dana)).toBe(25_000);
  });

  test('a player sees the show as cancelled', async () => {
    const { priya, dana } = await createPayoutShow(server);

    await deleteUser(priya);

    expect(await dana.pullRecords('show')).toMatchObject([
      { status: 'cancelled', ownerName: 'Former member' },
    ]);
  });

  test('a player is told of a coming show’s cancellation', async () => {
    const { priya, dana } = await createPayoutShow(server);

    await deleteUser(priya);

    expect(await dana.pullRecords('notification')).toMatchObject([
      { title: 'Show cancelled' },
    ]);
  });

  test('a show that was played and paid sends no notification', async () => {
    const { priya, dana } = await createCompletedShow(server);
    await payOwedPayouts(server, priya);

    await deleteUser(priya);

    expect(await dana.pullRecords('notification')).toEqual([]);
  });

  test('a show that was deleted earlier loses the leader’s name too', async () => {
    const { priya, dana, showId } = await createPayoutShow(server);
    await priya.saveChanges(buildDelete('show', showId));

    await deleteUser(priya);

    expect(JSON.stringify(await dana.pullItems())).not.toContain('Priya');
  });

  test('a player’s offline entry for the show still syncs', async () => {
    const { priya, dana, showId } = await createCompletedShow(server);

    await deleteUser(priya);

    expect(await dana.pushChanges(buildNewEntry({ showId }))).toEqual([]);
  });
});

describe('when a player deletes their account', () => {
  test('the leader’s entries are unchanged', async () => {
    const { priya, dana } = await createCompletedShow(server);
    await payOwedPayouts(server, priya);
    const entries = await priya.pullRecords('moneyEntry');

    await deleteUser(dana);

    expect(await priya.pullRecords('moneyEntry')).toEqual(entries);
    expect(await pullNetCents(priya)).toBe(25_000);
  });

  test('their paid payout stays paid', async () => {
    const { priya, dana } = await createCompletedShow(server);
    await payOwedPayouts(server, priya);

    await deleteUser(dana);

    expect(await priya.pullRecords('payout')).toContainEqual(
      expect.objectContaining({
        payeeName: 'Dana',
        status: 'paid',
        amountCents: 25_000,
      }),
    );
  });

  test('the leader can still record the pay that they were owed', async () => {
    const { priya, dana } = await createCompletedShow(server);
    await deleteUser(dana);

    await payOwedPayouts(server, priya);

    expect(await pullNetCents(priya)).toBe(25_000);
  });

  test('a player whom they paid as the payer keeps the income', async () => {
    const { priya, dana, marcus } = await createCompletedShow(server, {
      paymentRole: 'payer',
    });
    await payOwedPayouts(server, priya);
    await payOwedPayouts(server, dana);

    await deleteUser(dana);

    expect([await pullNetCents(priya), await pullNetCents(marcus)]).toEqual([
      25_000, 25_000,
    ]);
  });

  test('the leader of a coming show is told that they dropped out', async () => {
    const { priya, dana } = await createPayoutShow(server);

    await deleteUser(dana);

    expect(await priya.pullRecords('notification')).toContainEqual(
      expect.objectContaining({ title: 'Former member dropped out' }),
    );
  });

  test('an earlier name of theirs leaves the leader’s notifications', async () => {
    const { priya, dana } = await createPayoutShow(server);
    await dana.saveChanges(buildUpsert('user', dana.userId, { name: 'DW' }));

    await deleteUser(dana);

    expect(JSON.stringify(await priya.pullItems())).not.toContain('Dana');
  });

  test('a block of them is removed', async () => {
    const { priya, dana } = await createPayoutShow(server);
    await priya.saveChanges(buildBlock(priya, dana));

    await deleteUser(dana);

    expect(await priya.pullRecords('block')).toEqual([]);
  });

  test('the leader’s own contact for them is unlinked', async () => {
    const { priya, dana } = await createPayoutShow(server);
    await verifyEmail(server, dana);
    await priya.saveChanges(
      buildUpsert('contact', randomUUID(), {
        name: 'Dana (bass)',
        email: dana.email,
      }),
    );

    await deleteUser(dana);

    expect(await priya.pullRecords('contact')).toMatchObject([
      { name: 'Dana (bass)', linkedUserId: null },
    ]);
  });

  test('the invitation link that they claimed stops working', async () => {
    const { code, url } = await createInvitationLink(server);
    const jules = await signUpUser(server, 'Jules');
    await jules.http.post('/invitations/claim', { code });

    await deleteUser(jules);

    expect((await createHttpClient(server).get(url)).status).toBe(404);
  });
});

test('the web form refuses an email that is not text', async () => {
  const { status } = await createHttpClient(server).post('/account/delete', {
    ...CONFIRMATION,
    email: { toString: 1 },
  });

  expect(status).toBe(400);
});
