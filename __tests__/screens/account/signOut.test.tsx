import { waitFor } from '@testing-library/react-native';
import { buildNewEntry } from '../../support/changes';
import {
  renderSignedInApp,
  signOut,
  type RenderedApp,
} from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';
import { PASSWORD, signUpUser } from '../../support/testUser';

const server = setUpTestServer();

async function readStoredText(app: RenderedApp, storageName: string) {
  const storage = app.services.openStorage(storageName);
  return Object.values(await storage.getMany(await storage.getAllKeys())).join(
    '\n',
  );
}

async function signInWithSyncedEntry() {
  const theo = await signUpUser(server, 'Theo');
  await theo.saveChanges(buildNewEntry({ note: 'synced strings' }));
  return { theo, app: await renderSignedInApp(server, theo) };
}

test('signing out removes the synced records from storage', async () => {
  const { theo, app } = await signInWithSyncedEntry();
  expect(await readStoredText(app, `account-${theo.userId}`)).toContain(
    'synced strings',
  );

  await signOut(app);

  await waitFor(async () =>
    expect(await readStoredText(app, `account-${theo.userId}`)).not.toMatch(
      /synced strings|Theo|@example\.com/,
    ),
  );
});

test('signing out keeps an unsent entry in storage', async () => {
  const { theo, app } = await signInWithSyncedEntry();
  app.services.isOnline.setValue(false);
  await app.pressControl('Add Money');
  await app.typeText('Amount', '75');
  await app.typeText('Note', 'unsent tip jar');
  await app.pressControl('Save');
  await app.findByText('Offline · 1 change on this phone');

  await signOut(app);

  expect(await readStoredText(app, `account-${theo.userId}`)).toContain(
    'unsent tip jar',
  );
});

test('signing out deletes downloaded receipts', async () => {
  const { theo, app } = await signInWithSyncedEntry();
  const directory = app.services.photos.openDirectory(
    'cache',
    `receipts-${theo.userId}`,
  );
  await directory.writePhoto('receipt-1', 'AAAA');

  await signOut(app);

  await waitFor(async () => expect(await directory.listIds()).toEqual([]));
});

test('signing out deletes shared exports and invoices', async () => {
  const { app } = await signInWithSyncedEntry();
  await app.services.sharing.shareDocuments([
    { name: '2026', format: 'csv', content: 'Date,Amount' },
  ]);

  await signOut(app);

  await waitFor(async () =>
    expect(app.services.sharing.sharedDocuments).toEqual([]),
  );
});

test('signing out deletes the password verifier', async () => {
  const { app } = await signInWithSyncedEntry();
  const verifier = await app.services.passwordHasher.createVerifier(PASSWORD);
  expect(await readStoredText(app, 'fake-keychain')).toContain(verifier);

  await signOut(app);

  await waitFor(async () =>
    expect(await readStoredText(app, 'fake-keychain')).not.toContain(verifier),
  );
});
