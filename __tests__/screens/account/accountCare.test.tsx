import { waitFor } from '@testing-library/react-native';
import { buildNewEntry } from '../../support/changes';
import {
  submitPasswordChange,
  submitPasswordReset,
} from '../../support/passwordScreens';
import {
  createTestServices,
  renderApp,
  renderSignedInApp,
  type RenderedApp,
} from '../../support/renderApp';
import { openDevice } from '../../support/testDevice';
import { setUpTestServer } from '../../support/testServer';
import { PASSWORD, signUpUser, type TestUser } from '../../support/testUser';

const server = setUpTestServer();
let theo: TestUser;

beforeEach(async () => {
  theo = await signUpUser(server, 'Theo');
});

async function openSettings() {
  const app = await renderSignedInApp(server, theo);
  await app.pressControl('More tab');
  await app.pressControl('Settings');
  return app;
}

async function submitDeletion(app: RenderedApp, phrase: string) {
  await app.pressControl('Delete account');
  await app.typeText('Type “delete my account”', phrase);
  await app.typeText('Password', PASSWORD);
  await app.pressControl('Delete for good');
}

test('a wrong current password is reported and keeps the session', async () => {
  const app = await renderSignedInApp(server, theo);

  await submitPasswordChange(app, 'a guess', 'a new password');

  expect(
    await app.findByText('That isn’t your current password.'),
  ).toBeVisible();
});

test('a password reset signs the user in', async () => {
  const app = renderApp(createTestServices(server));

  await submitPasswordReset(server, app, theo.email, 'a new password');

  expect(await app.findByLabelText('Home tab')).toBeVisible();
});

test('with the trial expired, the share sheet receives all data as JSON', async () => {
  await theo.saveChanges(buildNewEntry({ note: 'strings' }));
  server.clock.setTime('2027-06-01T12:00:00Z');
  const app = await openSettings();
  const { sharedDocuments } = app.services.sharing;

  await app.pressControl('Export all data');
  await waitFor(() => expect(sharedDocuments).toHaveLength(1));

  expect(
    JSON.parse(sharedDocuments[0].content).records.moneyEntry,
  ).toMatchObject([{ note: 'strings' }]);
});

test('deletion refuses another phrase', async () => {
  const app = await openSettings();

  await submitDeletion(app, 'yes');

  expect(
    await app.findByText('Type “delete my account” to confirm.'),
  ).toBeVisible();
});

test('offline, deletion says that it needs a connection', async () => {
  const app = await openSettings();
  app.services.isOnline.setValue(false);

  await submitDeletion(app, 'delete my account');

  expect(await app.findByText(/^This needs a connection/)).toBeVisible();
});

test('deletion leaves no records, unsent receipts or secrets on the phone', async () => {
  const app = await openSettings();
  const { openStorage, photos } = app.services;
  const unsentReceipts = photos.openDirectory(
    'documents',
    `receipts-${theo.userId}`,
  );
  await unsentReceipts.writePhoto('receipt-1', 'AAAA');

  await submitDeletion(app, ' Delete my account ');
  await app.findByText('Your account is deleted');

  await waitFor(async () =>
    expect([
      ...(await openStorage(`account-${theo.userId}`).getAllKeys()),
      ...(await openStorage('fake-keychain').getAllKeys()),
      ...(await unsentReceipts.listIds()),
    ]).toEqual([]),
  );
});

test('a deletion on another device erases this phone at its next sync', async () => {
  const app = await renderSignedInApp(server, theo);
  const { openStorage, isOnline } = app.services;
  isOnline.setValue(false);
  await theo.http.post('/account/deletion', {
    phrase: 'delete my account',
    password: PASSWORD,
  });

  isOnline.setValue(true);
  await app.findByText('Your account is deleted');

  await waitFor(async () =>
    expect([
      ...(await openStorage(`account-${theo.userId}`).getAllKeys()),
      ...(await openStorage('fake-keychain').getAllKeys()),
    ]).toEqual([]),
  );
});

test('an account that a database restore lost stays on the phone', async () => {
  await theo.saveChanges(buildNewEntry({ note: 'strings' }));
  const app = await renderSignedInApp(server, theo);
  const { openStorage, isOnline } = app.services;
  isOnline.setValue(false);
  await server.context.database
    .deleteFrom('accounts')
    .where('id', '=', theo.userId)
    .execute();

  isOnline.setValue(true);
  await waitFor(async () =>
    expect(await app.services.keychain.readSecret('session')).toBeNull(),
  );

  const storage = openStorage(`account-${theo.userId}`);
  const phone = await openDevice(server, theo, { storage });
  expect(phone.listRecords('moneyEntry')).toMatchObject([{ note: 'strings' }]);
});

test('sign-up links to the terms on the server', async () => {
  const app = renderApp(createTestServices(server));
  await app.pressControl('Create account');

  await app.pressControl('Terms of use');

  expect(app.services.links.openedUrls).toEqual([`${server.url}/legal/terms`]);
});
