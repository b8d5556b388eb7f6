import { buildNewEntry } from '../../support/changes';
import { createShowChat } from '../../support/showChat';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

test('an account with an expired subscription exports its records', async () => {
  const theo = await signUpUser(server, 'Theo');
  await theo.saveChanges(buildNewEntry({ note: 'strings' }));
  server.clock.setTime('2027-06-01T12:00:00Z');

  const { data } = await theo.http.get('/account/export');

  expect(data.records).toMatchObject({
    account: [{ email: theo.email }],
    moneyEntry: [{ note: 'strings', amountCents: 4_000 }],
  });
});

test('the export has only the user’s own messages', async () => {
  const { priya, dana, postMessages } = await createShowChat(server);
  await postMessages(priya, 'Load-in at 6');
  await postMessages(dana, 'On my way');

  const { data } = await dana.http.get('/account/export');

  expect(data.messages).toMatchObject([{ text: 'On my way' }]);
});

test('a side player’s export has no fee, notes or pay of others', async () => {
  const { dana } = await createShowChat(server);

  const { data } = await dana.http.get('/account/export');

  expect(JSON.stringify(data)).not.toMatch(/:98765\b|Private notes|:22222\b/);
});
