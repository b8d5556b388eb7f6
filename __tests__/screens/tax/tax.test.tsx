import { waitFor } from '@testing-library/react-native';
import Papa from 'papaparse';
import type { Change } from '../../../model/sync/change';
import { buildExpense, buildIncome } from '../../support/changes';
import { readReportTable } from '../../support/htmlText';
import { renderSignedInApp, type RenderedApp } from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser, type TestUser } from '../../support/testUser';

const server = setUpTestServer();

async function signUpWithRecords(...changes: Change[]) {
  const theo = await signUpUser(server, 'Theo');
  await theo.saveChanges(...changes);
  return theo;
}

async function openTax(user: TestUser) {
  const app = await renderSignedInApp(server, user);
  await app.pressControl('Money tab');
  await app.pressControl('Tax');
  return app;
}

/** Opens Tax on an estimate of $2,613, all of it in the fourth period of 2026. */
async function openTaxWithProfit() {
  return openTax(await signUpWithRecords(buildIncome(10_000_00, '2026-11-01')));
}

async function exportDocuments(app: RenderedApp) {
  const { sharedDocuments } = app.services.sharing;
  await app.pressControl('Export PDF and CSV');
  await waitFor(() => expect(sharedDocuments).not.toHaveLength(0));
  return sharedDocuments;
}

test('an account without entries is told what to do', async () => {
  const app = await openTax(await signUpUser(server, 'Theo'));

  expect(await app.findByText('No money recorded in 2027')).toBeVisible();
});

test('in early January the screen leads with the previous year’s fourth payment', async () => {
  const app = await openTaxWithProfit();

  expect(await app.findByText('$2,613 due Jan 15, 2027')).toBeVisible();
});

test('a recorded payment reduces what is left to pay', async () => {
  const app = await openTaxWithProfit();

  await app.pressControl('Add a tax payment');
  await app.typeText('Amount', '2,000');
  await app.pressControl('Save');

  expect(await app.findByLabelText('Left to pay: $613')).toBeVisible();
});

test('an edited income tax rate changes the estimate', async () => {
  const app = await openTaxWithProfit();

  await app.pressControl('Tax rates');
  await app.typeText('Income tax rate', '22');
  await app.pressControl('Save');

  expect(await app.findByLabelText('Estimate: $3,613')).toBeVisible();
});

test.each(['', '150', 'abc'])('the rate %j is refused', async text => {
  const app = await openTaxWithProfit();

  await app.pressControl('Tax rates');
  await app.typeText('Income tax rate', text);
  await app.pressControl('Save');

  expect(
    await app.findByText('Enter a percentage from 0 to 100, like 12 or 15.3.'),
  ).toBeVisible();
});

test('the screen says why earnings under $400 owe no self-employment tax', async () => {
  const app = await openTax(
    await signUpWithRecords(buildIncome(300_00, '2026-11-01')),
  );

  expect(
    await app.findByText(/net earnings for the year are under \$400/),
  ).toBeVisible();
});

test('the screen, the CSV and every table of the PDF give the same net', async () => {
  const theo = await signUpWithRecords(
    buildIncome(1_234_57, '2026-01-01', { venueName: 'Blue Room' }),
    buildIncome(10, '2026-06-15', { category: 'tips' }),
    buildIncome(900_00, '2026-12-12', { isAwaitingPayment: true }),
    buildIncome(77_00, '2027-01-01'),
    buildExpense(33_33, '2026-05-31', { category: 'food' }),
    buildExpense(20, '2026-12-31', { category: 'travel', note: 'gas' }),
  );
  const app = await openTax(theo);
  await app.pressControl('How it’s calculated');

  const [report, csv] = await exportDocuments(app);

  const csvRows = Papa.parse<{ Amount: string }>(csv.content, {
    header: true,
  }).data;
  expect(app.getByLabelText('Net: $1,201.14')).toBeVisible();
  expect(
    csvRows.reduce(
      (cents, row) => cents + Number(row.Amount.replace('.', '')),
      0,
    ),
  ).toBe(1_201_14);
  for (const dimension of [
    'Schedule C line',
    'IRS payment period',
    'month',
    'venue',
  ]) {
    expect(
      readReportTable(report.content, `Totals by ${dimension}`).at(-1),
    ).toContain('$1,201.14');
  }
});

test('export works offline', async () => {
  const app = await openTaxWithProfit();
  app.services.isOnline.setValue(false);

  expect(await exportDocuments(app)).toMatchObject([
    { name: 'Theo 2026 tax report', format: 'pdf' },
    { name: 'Theo 2026 entries', format: 'csv' },
  ]);
});

test('export works after the subscription has expired', async () => {
  const theo = await signUpWithRecords(buildIncome(150_00, '2027-01-02'));
  server.clock.setTime('2027-02-10T12:00:00-06:00');
  const app = await openTax(theo);

  const [, csv] = await exportDocuments(app);

  expect(csv.content).toContain('2027-01-02,Income,Show,150.00');
});

test('a share sheet that fails is reported', async () => {
  const app = await openTaxWithProfit();
  app.services.sharing.outcome.setValue('fails');

  await app.pressControl('Export PDF and CSV');

  expect(await app.findByText('Couldn’t export')).toBeVisible();
});

test('periods that exceed the year’s estimate after a later loss are explained', async () => {
  const app = await openTax(
    await signUpWithRecords(
      buildIncome(10_000_00, '2026-02-01'),
      buildExpense(4_000_00, '2026-11-01'),
    ),
  );

  expect(await app.findByText(/^Your profit fell later/)).toBeVisible();
});
