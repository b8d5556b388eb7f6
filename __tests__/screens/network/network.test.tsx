import { waitFor } from '@testing-library/react-native';
import { readEmailCode } from '../../support/mail';
import { buildBlock, buildRequest, connectUsers } from '../../support/network';
import { renderSignedInApp } from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser, type TestUser } from '../../support/testUser';

const server = setUpTestServer();
let priya: TestUser;

beforeEach(async () => {
  priya = await signUpUser(server, 'Priya');
});

async function openMusicians() {
  const app = await renderSignedInApp(server, priya);
  await app.pressControl('More tab');
  await app.pressControl(/^Musicians/);
  return app;
}

test('a musician found by instrument and area receives a request', async () => {
  const otis = await signUpUser(server, 'Otis', {
    instruments: ['drums'],
    areaName: 'Memphis, TN',
  });
  const app = await openMusicians();

  await app.typeText('Search musicians', 'drummer memphis');
  await app.pressControl('Otis, Drums · Memphis, TN');
  await app.pressControl('Connect with Otis');
  await app.findByText('Request sent');

  await waitFor(async () =>
    expect(await otis.pullRecords('connection')).toMatchObject([
      { ownerId: priya.userId, status: 'pending' },
    ]),
  );
});

test('accepting a request offers the sender’s free dates', async () => {
  await (await signUpUser(server, 'Dana')).saveChanges(buildRequest(priya));
  const app = await openMusicians();

  await app.pressControl('Accept Dana');

  expect(await app.findByLabelText('Free dates of Dana')).toBeVisible();
});

test('a declined request leaves the list', async () => {
  await (await signUpUser(server, 'Dana')).saveChanges(buildRequest(priya));
  const app = await openMusicians();

  await app.pressControl('Decline Dana');

  expect(await app.findByText('No connections yet')).toBeVisible();
});

test('offline, a search still finds a connection', async () => {
  await connectUsers(
    priya,
    await signUpUser(server, 'Marcus', { instruments: ['drums'] }),
  );
  const app = await openMusicians();
  app.services.isOnline.setValue(false);

  await app.typeText('Search musicians', 'marc');
  await app.findByText(/^This needs a connection/);

  expect(app.getByLabelText('Marcus, Drums')).toBeVisible();
});

test('unblocking empties the list of blocked musicians', async () => {
  await priya.saveChanges(buildBlock(priya, await signUpUser(server, 'Theo')));
  const app = await renderSignedInApp(server, priya);
  await app.pressControl('More tab');
  await app.pressControl('Settings');
  await app.pressControl('Blocked musicians');

  await app.pressControl('Unblock Theo');
  await app.answerDialog('Unblock');

  expect(await app.findByText('Nobody is blocked')).toBeVisible();
});

test('only the picked phone contact is saved', async () => {
  const app = await openMusicians();
  await app.pressControl('Import phone contacts');

  await app.pressControl(/^Ben Sato/);
  await app.pressControl('Add 1 contact');

  await waitFor(async () =>
    expect(await priya.pullRecords('contact')).toMatchObject([
      { name: 'Ben Sato', phone: '615-555-0123', email: 'ben@example.com' },
    ]),
  );
});

test('with contacts denied, the import offers manual entry', async () => {
  const app = await openMusicians();
  app.services.addressBook.status.setValue('denied');
  await app.pressControl('Import phone contacts');

  await app.pressControl('Type one in');

  expect(await app.findByText('New Contact')).toBeVisible();
});

test('typing the emailed code verifies the address', async () => {
  const app = await openMusicians();
  await app.pressControl(/^Verify your email/);
  await app.pressControl('Send code');
  await app.findByLabelText('Code');

  await app.typeText('Code', readEmailCode(server, priya.email));
  await app.pressControl('Verify');

  expect(await app.findByText('Verified')).toBeVisible();
});
