import { RECEIPT_PHOTO_BASE64 } from '../../../dev/fakes/photos/receiptPhoto';
import { deleteUnreferencedReceipts } from '../../../server/receipts/deleteUnreferencedReceipts';
import { buildNewEntry } from '../../support/changes';
import { AFTER_TRIAL } from '../../support/subscription';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser, type TestUser } from '../../support/testUser';

const server = setUpTestServer();

function buildJpegBase64(byteCount: number) {
  const image = Buffer.alloc(byteCount);
  image.set([0xff, 0xd8, 0xff]);
  return image.toString('base64');
}

function uploadReceipt(user: TestUser, body = RECEIPT_PHOTO_BASE64) {
  return user.http.put('/receipts/receipt-1', body, {
    headers: { 'Content-Type': 'text/plain' },
  });
}

function downloadReceipt(user: TestUser) {
  return user.http.get('/receipts/receipt-1');
}

test('a repeated upload succeeds and keeps the first image', async () => {
  const theo = await signUpUser(server, 'Theo');
  await uploadReceipt(theo);

  const { status } = await uploadReceipt(theo, buildJpegBase64(30));

  expect(status).toBe(204);
  expect((await downloadReceipt(theo)).data.base64).toBe(RECEIPT_PHOTO_BASE64);
});

test('another user cannot download a receipt, even with an entry that refers to its id', async () => {
  await uploadReceipt(await signUpUser(server, 'Theo'));
  const dana = await signUpUser(server, 'Dana');
  await dana.saveChanges(buildNewEntry({ receiptId: 'receipt-1' }));

  expect((await downloadReceipt(dana)).status).toBe(404);
});

test.each([
  [10_485_760, 204],
  [10_485_763, 413],
])('an upload of %i bytes answers %i', async (byteCount, expectedStatus) => {
  const theo = await signUpUser(server, 'Theo');

  expect((await uploadReceipt(theo, buildJpegBase64(byteCount))).status).toBe(
    expectedStatus,
  );
});

test.each([
  ['text that is not base64', 'not base64!', 400],
  ['an SVG file', btoa('<svg></svg>'), 415],
])('an upload of %s is refused', async (_description, body, expectedStatus) => {
  const theo = await signUpUser(server, 'Theo');

  expect((await uploadReceipt(theo, body)).status).toBe(expectedStatus);
});

test('after expiry, the image of an entry saved before it is accepted', async () => {
  const theo = await signUpUser(server, 'Theo');
  await theo.saveChanges(buildNewEntry({ receiptId: 'receipt-1' }));
  server.clock.setTime(AFTER_TRIAL);

  expect((await uploadReceipt(theo)).status).toBe(204);
});

test('after expiry, an image that no entry refers to is refused', async () => {
  const theo = await signUpUser(server, 'Theo');
  server.clock.setTime(AFTER_TRIAL);

  expect((await uploadReceipt(theo)).data.code).toBe('subscription_expired');
});

test('after 30 days, only the images that an entry refers to remain', async () => {
  const theo = await signUpUser(server, 'Theo');
  const dana = await signUpUser(server, 'Dana');
  await Promise.all([uploadReceipt(theo), uploadReceipt(dana)]);
  await theo.saveChanges(buildNewEntry({ receiptId: 'receipt-1' }));

  server.clock.setTime(AFTER_TRIAL);
  await deleteUnreferencedReceipts(server.context);

  expect((await downloadReceipt(theo)).status).toBe(200);
  expect((await downloadReceipt(dana)).status).toBe(404);
});
