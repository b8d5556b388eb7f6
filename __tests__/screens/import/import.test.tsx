import { buildNewEntry } from '../../support/changes';
import { buildSheet } from '../../support/csvImport';
import { renderSignedInApp, type RenderedApp } from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser, type TestUser } from '../../support/testUser';
import { waitUntil } from '../../support/waitUntil';

const server = setUpTestServer();
const TWO_ROW_SHEET = buildSheet(
  '2027-01-02,wedding,300',
  '2027-01-04,capo,($18.00)',
);

async function openImportScreen(theo: TestUser) {
  const app = await renderSignedInApp(server, theo);
  await app.pressControl('More tab');
  await app.pressControl('Import money');
  return app;
}

async function chooseFile(app: RenderedApp, text: string) {
  app.services.filePicker.setText(text);
  await app.pressControl('Choose a CSV file');
}

async function importTwoRows(app: RenderedApp) {
  await chooseFile(app, TWO_ROW_SHEET);
  await app.pressControl('Preview');
  await app.pressControl('Import 2 entries');
  await app.findByText('Imported 2 entries');
}

test('imported rows reach the server with their categories', async () => {
  const theo = await signUpUser(server, 'Theo');

  await importTwoRows(await openImportScreen(theo));
  await waitUntil(
    async () => (await theo.pullRecords('moneyEntry')).length > 0,
  );

  expect(await theo.pullRecords('moneyEntry')).toMatchObject([
    { kind: 'income', amountCents: 30_000, category: 'show' },
    { kind: 'expense', amountCents: 1_800, category: 'gear' },
  ]);
});

test('an unchecked row is left out', async () => {
  const app = await openImportScreen(await signUpUser(server, 'Theo'));
  await chooseFile(app, TWO_ROW_SHEET);
  await app.pressControl('Preview');

  await app.pressControl(/^capo/);
  await app.pressControl('Import 1 entry');

  expect(await app.findByText('Imported 1 entry')).toBeVisible();
});

test('the preview counts the rows that it will not import', async () => {
  const app = await openImportScreen(await signUpUser(server, 'Theo'));

  await chooseFile(
    app,
    `${TWO_ROW_SHEET}\n2027-01-05,transfer to savings,-90\n2027-01-06,door split,TBD`,
  );
  await app.pressControl('Preview');

  expect(await app.findByText('1 row left out · 1 row skipped')).toBeVisible();
});

test('a row that matches an entry names it and starts unchecked', async () => {
  const theo = await signUpUser(server, 'Theo');
  await theo.saveChanges(
    buildNewEntry({ amountCents: 1_800, date: '2027-01-03', note: 'new capo' }),
  );
  const app = await openImportScreen(theo);

  await chooseFile(app, TWO_ROW_SHEET);
  await app.pressControl('Preview');

  expect(
    await app.findByLabelText(/Matches “new capo” on Jan 3, 2027/),
  ).not.toBeChecked();
});

test('an ambiguous date order is asked, and the answer is used', async () => {
  const app = await openImportScreen(await signUpUser(server, 'Theo'));
  await chooseFile(app, buildSheet('3/4/2026,capo,-18'));

  await app.pressControl('Preview');
  await app.findByText(
    'These dates can be read more than one way. Choose one.',
  );
  await app.pressControl('Day');
  await app.pressControl('Preview');

  expect(await app.findByLabelText(/^capo, Apr 3, 2026/)).toBeVisible();
});

test('a guessed column can be corrected', async () => {
  const app = await openImportScreen(await signUpUser(server, 'Theo'));
  await chooseFile(
    app,
    'Date,Note,Amount,My share\n2027-01-04,van rental,-90,-30',
  );

  await app.pressControl(/^Amount: /);
  await app.pressControl(/^My share/);
  await app.pressControl('Preview');

  expect(await app.findByLabelText(/^van rental.*−\$30\.00/)).toBeVisible();
});

test('undo deletes the imported entries and no others', async () => {
  const theo = await signUpUser(server, 'Theo');
  await theo.saveChanges(buildNewEntry({ note: 'typed in' }));
  const app = await openImportScreen(theo);
  await importTwoRows(app);
  await waitUntil(
    async () => (await theo.pullRecords('moneyEntry')).length === 3,
  );

  await app.pressControl('Undo the import of 2 entries');
  await app.answerDialog('Undo import');
  await app.findByText('Bring in your books');
  await waitUntil(
    async () => (await theo.pullRecords('moneyEntry')).length < 3,
  );

  expect(await theo.pullRecords('moneyEntry')).toMatchObject([
    { note: 'typed in' },
  ]);
});

test('a file over 10 MB is refused before it is read', async () => {
  const app = await openImportScreen(await signUpUser(server, 'Theo'));
  const readText = jest.fn();
  app.services.filePicker.setFile({
    name: 'all-years.csv',
    sizeBytes: 11_000_000,
    readText,
  });

  await app.pressControl('Choose a CSV file');
  await app.findByText(/This file is over 10 MB/);

  expect(readText).not.toHaveBeenCalled();
});

test('a failed storage write is reported and keeps the preview', async () => {
  const theo = await signUpUser(server, 'Theo');
  const app = await openImportScreen(theo);
  await chooseFile(app, TWO_ROW_SHEET);
  await app.pressControl('Preview');
  jest
    .spyOn(app.services.openStorage(`account-${theo.userId}`), 'setMany')
    .mockRejectedValue(new Error('SQLITE_FULL'));

  await app.pressControl('Import 2 entries');
  await app.findByText(/Your phone couldn’t store this change/);
  await app.answerDialog('OK');

  expect(await app.findByLabelText('Import 2 entries')).toBeEnabled();
});
