import { RECEIPT_PHOTO_BASE64 } from '../../../dev/fakes/photos/receiptPhoto';
import {
  renderApp,
  renderSignedInApp,
  submitSignIn,
  type RenderedApp,
} from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser, type TestUser } from '../../support/testUser';
import { waitUntil } from '../../support/waitUntil';

const server = setUpTestServer();
const RECEIPT_URI = `data:image/png;base64,${RECEIPT_PHOTO_BASE64}`;

async function openEntryForm() {
  const theo = await signUpUser(server, 'Theo');
  const app = await renderSignedInApp(server, theo);
  await app.pressControl('Add Money');
  return { theo, app };
}

async function saveReceiptOffline() {
  const { theo, app } = await openEntryForm();
  app.services.isOnline.setValue(false);
  await app.typeText('Amount', '40');
  await app.typeText('Note', 'strings');
  await app.pressControl('Camera');
  await app.pressControl('Take photo');
  await app.findByLabelText('View receipt');
  await app.pressControl('Save');
  await app.findByText('Offline · 1 change on this phone');
  return { theo, app };
}

async function readDisplayedReceiptUri(app: RenderedApp) {
  await app.pressControl('Money tab');
  await app.pressControl(/^strings/);
  await app.pressControl('View receipt');
  return (await app.findByLabelText('Receipt photo')).props.source.uri;
}

async function hasUploadedReceipt(user: TestUser) {
  const [entry] = await user.pullRecords('moneyEntry');
  return (await user.http.get(`/receipts/${entry?.receiptId}`)).status === 200;
}

test('a receipt taken offline is viewable after an offline restart', async () => {
  const { app } = await saveReceiptOffline();

  app.unmount();

  expect(await readDisplayedReceiptUri(renderApp(app.services))).toBe(
    RECEIPT_URI,
  );
});

test('a receipt taken offline is viewable on a second device after reconnecting', async () => {
  const { theo, app } = await saveReceiptOffline();

  app.services.isOnline.setValue(true);
  await waitUntil(() => hasUploadedReceipt(theo));

  const tablet = await renderSignedInApp(server, theo);
  expect(await readDisplayedReceiptUri(tablet)).toBe(RECEIPT_URI);
});

test('an unsent receipt survives a sign-out and is uploaded at the next sign-in', async () => {
  const { theo, app } = await saveReceiptOffline();
  await app.pressControl('More tab');
  await app.pressControl('Settings');
  await app.pressControl(/^Sign out/);
  await app.answerDialog('Sign out');
  await app.findByLabelText('Create account');

  app.services.isOnline.setValue(true);
  await submitSignIn(app, theo.email);
  await waitUntil(() => hasUploadedReceipt(theo));

  expect(await readDisplayedReceiptUri(app)).toBe(RECEIPT_URI);
});

test('with the camera denied, a photo can come from the library', async () => {
  const { app } = await openEntryForm();
  app.services.photos.cameraStatus.setValue('denied');

  await app.pressControl('Camera');
  await app.pressControl('Choose from library');

  expect(await app.findByLabelText('View receipt')).toBeVisible();
});

test('an unsupported image is refused with the formats that work', async () => {
  const { app } = await openEntryForm();
  app.services.photos.libraryChoice.setValue('unsupported');

  await app.pressControl('Library');

  expect(
    await app.findByText('Choose a JPEG, PNG or WebP photo.'),
  ).toBeVisible();
});
