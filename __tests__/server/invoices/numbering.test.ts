import { createFakeSyncServices } from '../../../dev/fakes/createFakeSyncServices';
import { createMemoryStorageOpener } from '../../../dev/fakes/memoryStorage';
import { buildDelete, buildUpsert } from '../../../model/sync/change';
import { createApiClient } from '../../../services/api/ApiClient';
import { allocateInvoiceNumber } from '../../../services/invoices/allocateInvoiceNumber';
import { createMemoryStorage } from '../../../services/storage/memoryStorage';
import { buildNewInvoice, buildNewShow } from '../../support/changes';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser, type TestUser } from '../../support/testUser';

const server = setUpTestServer();

async function reserveNumber(
  user: TestUser,
  invoiceId: string,
  minSequence = 1001,
) {
  const { data } = await user.http.post('/invoices/numbers', {
    invoiceId,
    minSequence,
  });
  return data.number;
}

async function createNumberedInvoice(number: string) {
  const theo = await signUpUser(server, 'Theo');
  const show = buildNewShow();
  const invoice = buildNewInvoice(show.recordId, { number });
  await theo.saveChanges(show, invoice);
  return { theo, showId: show.recordId, invoiceId: invoice.recordId };
}

function createOfflineApi() {
  const { httpClient, isOnline } = createFakeSyncServices({
    serverUrl: server.url,
    openStorage: createMemoryStorageOpener(),
    clock: server.clock,
  });
  isOnline.setValue(false);
  return createApiClient(httpClient);
}

test('concurrent reservations get consecutive numbers', async () => {
  const theo = await signUpUser(server, 'Theo');

  const numbers = await Promise.all(
    ['a', 'b', 'c'].map(id => reserveNumber(theo, id)),
  );

  expect(numbers.sort()).toEqual(['1001', '1002', '1003']);
});

test('a repeated reservation returns the same number', async () => {
  const theo = await signUpUser(server, 'Theo');
  await reserveNumber(theo, 'a');

  expect(await reserveNumber(theo, 'a')).toBe('1001');
});

test('each user has their own sequence', async () => {
  await createNumberedInvoice('1001');

  expect(await reserveNumber(await signUpUser(server, 'Dana'), 'a')).toBe(
    '1001',
  );
});

test('a start below the latest number is ignored', async () => {
  const { theo } = await createNumberedInvoice('1001');

  expect(await reserveNumber(theo, 'a', 1)).toBe('1002');
});

test('the sequence continues after a number issued offline', async () => {
  const { theo } = await createNumberedInvoice('1004-7F3A');

  expect(await reserveNumber(theo, 'a')).toBe('1005');
});

test('the number of a deleted invoice is not reused', async () => {
  const { theo, invoiceId } = await createNumberedInvoice('1001');
  await theo.saveChanges(buildDelete('invoice', invoiceId));

  expect(await reserveNumber(theo, 'a')).toBe('1002');
});

test.each(['1002', null])('a number cannot change to %p', async number => {
  const { theo, invoiceId } = await createNumberedInvoice('1001');

  expect(
    await theo.pushChanges(buildUpsert('invoice', invoiceId, { number })),
  ).toMatchObject([
    {
      message: 'This invoice already has the number 1001, which can’t change.',
    },
  ]);
});

test('a second invoice cannot take a used number', async () => {
  const { theo, showId } = await createNumberedInvoice('1001');

  expect(
    await theo.pushChanges(buildNewInvoice(showId, { number: '1001' })),
  ).toMatchObject([{ message: 'The number 1001 belongs to another invoice.' }]);
});

test('an offline device counts up under one suffix', async () => {
  const api = createOfflineApi();
  const storage = createMemoryStorage();

  const firstNumber = await allocateInvoiceNumber(api, storage, {
    invoiceId: 'a',
    minSequence: 1001,
  });
  const secondNumber = await allocateInvoiceNumber(api, storage, {
    invoiceId: 'b',
    minSequence: 1001,
  });

  expect(`${firstNumber} ${secondNumber}`).toMatch(
    /^1001-([0-9A-F]{4}) 1002-\1$/,
  );
});
