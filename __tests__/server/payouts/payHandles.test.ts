import { randomUUID } from 'node:crypto';
import { buildUpsert } from '../../../model/sync/change';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

const PASTED_HANDLES = {
  cash: 'https://cash.app/$danabass?qr=1',
  paypal: 'paypal.com/paypalme/danaw/25',
};

test('the server stores a user’s pasted links as bare handles', async () => {
  const dana = await signUpUser(server, 'Dana', { payHandles: PASTED_HANDLES });

  const [user] = await dana.pullRecords('user');

  expect(user.payHandles).toEqual({ cash: 'danabass', paypal: 'danaw' });
});

test('the server stores a contact’s pasted links as bare handles', async () => {
  const priya = await signUpUser(server, 'Priya');
  await priya.saveChanges(
    buildUpsert('contact', randomUUID(), {
      name: 'Dana',
      payHandles: PASTED_HANDLES,
    }),
  );

  const [contact] = await priya.pullRecords('contact');

  expect(contact.payHandles).toEqual({ cash: 'danabass', paypal: 'danaw' });
});
