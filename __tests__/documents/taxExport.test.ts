import Papa from 'papaparse';
import { buildEntriesCsv } from '../../documents/entriesCsv';
import { renderTaxReport } from '../../documents/taxReport/renderTaxReport';
import type { Change } from '../../model/sync/change';
import { buildExpense, buildIncome } from '../support/changes';
import { readReportTable } from '../support/htmlText';
import { summarizeChanges } from '../support/taxYear';

function buildCsv(...changes: Change[]) {
  return buildEntriesCsv(summarizeChanges(2026, ...changes).entries);
}

function readCsvRows(...changes: Change[]) {
  return Papa.parse<Record<string, string>>(buildCsv(...changes), {
    header: true,
  }).data;
}

function renderReport(...changes: Change[]) {
  return renderTaxReport(
    summarizeChanges(2026, ...changes),
    'Priya',
    '2027-01-08',
  );
}

test('the CSV starts with a byte-order mark', () => {
  expect(buildCsv()).toMatch(/^\uFEFFDate,/);
});

test.each(['Café Señor', '<b>', 'a "quoted", two-line\nnote'])(
  'the CSV keeps %j intact',
  note => {
    expect(readCsvRows(buildIncome(1_00, '2026-03-01', { note }))[0].Note).toBe(
      note,
    );
  },
);

test.each(['=SUM(A1)', '+1', '-1', '@home'])(
  'the CSV marks %j as text in every text column',
  text => {
    const entry = buildExpense(1_00, '2026-03-01', {
      category: 'band_pay',
      note: text,
      venueName: text,
      payeeName: text,
    });

    expect(readCsvRows(entry)[0]).toMatchObject({
      Note: `'${text}`,
      Venue: `'${text}`,
      'Paid to': `'${text}`,
    });
  },
);

test('the CSV writes an expense as a plain negative number', () => {
  expect(readCsvRows(buildExpense(1_234_05, '2026-03-01'))[0].Amount).toBe(
    '-1234.05',
  );
});

test('the CSV omits other years and income that is awaiting payment', () => {
  const rows = readCsvRows(
    buildIncome(1_00, '2025-12-31'),
    buildIncome(2_00, '2026-01-01'),
    buildIncome(3_00, '2026-12-31', { isAwaitingPayment: true }),
    buildIncome(4_00, '2027-01-01'),
  );

  expect(rows.map(row => row.Amount)).toEqual(['2.00']);
});

test.each([
  ['Café Señor', 'Café Señor'],
  ['=SUM(A1)', '=SUM(A1)'],
  ['<b>', '&lt;b&gt;'],
])('the report prints the venue %j as the markup %j', (venueName, expected) => {
  const report = renderReport(buildIncome(1_00, '2026-03-01', { venueName }));

  expect(readReportTable(report, 'Totals by venue')[0][0]).toBe(expected);
});

test('no text that a user typed becomes an element of the report', () => {
  const summary = summarizeChanges(
    2026,
    buildExpense(1_00, '2026-03-01', {
      category: 'band_pay',
      payeeName: '<b>',
    }),
    buildExpense(1_00, '2026-03-01', {
      category: 'travel',
      miles: 1,
      note: '<b>',
      venueName: '<b>',
    }),
  );

  expect(renderTaxReport(summary, '<b>', '2027-01-08')).not.toContain('<b>');
});

test('the report totals each Schedule C line as recorded and as deductible', () => {
  const report = renderReport(
    buildIncome(9_000_00, '2026-03-01'),
    buildExpense(300_00, '2026-03-01', { category: 'travel', note: 'mileage' }),
    buildExpense(120_00, '2026-03-01', { category: 'travel', note: 'gas' }),
    buildExpense(2_500_01, '2026-03-01', { category: 'gear' }),
    buildExpense(2_500_00, '2026-03-01', { category: 'gear' }),
    buildExpense(80_00, '2026-03-01', { category: 'food' }),
  );

  expect(
    readReportTable(report, 'Totals by Schedule C line').map(
      ([line, label, ...amounts]) => [line || label, ...amounts],
    ),
  ).toEqual([
    ['1', '$9,000.00', '$9,000.00'],
    ['Total income', '$9,000.00', '$9,000.00'],
    ['9', '$420.00', '$300.00'],
    ['13', '$2,500.01', '$2,500.01'],
    ['24b', '$80.00', '$40.00'],
    ['Part V', '$2,500.00', '$2,500.00'],
    ['Total expenses', '$5,500.01', '$5,340.01'],
    ['Net profit or loss', '$3,499.99', '$3,659.99'],
  ]);
});

test('the report marks band members whose pay reaches the 1099-NEC threshold', () => {
  const buildBandPay = (cents: number, payeeName: string) =>
    buildExpense(cents, '2026-03-01', { category: 'band_pay', payeeName });
  const report = renderReport(
    buildBandPay(1_500_00, 'Dana Lee'),
    buildBandPay(500_00, 'dana lee'),
    buildBandPay(1_999_99, 'Marcus'),
  );

  expect(readReportTable(report, 'Pay per band member')).toEqual([
    ['Dana Lee', 'At or over threshold', '2', '$2,000.00'],
    ['Marcus', '', '1', '$1,999.99'],
    ['Total', '', '', '$3,999.99'],
  ]);
});

test('the mileage log lists each drive with the rate for its date', () => {
  const drive = {
    category: 'travel',
    miles: 100,
    venueName: 'Pier 17',
    note: 'Brunch',
  } as const;
  const report = renderReport(
    buildExpense(76_00, '2026-07-01', drive),
    buildExpense(72_50, '2026-06-30', drive),
  );

  expect(readReportTable(report, 'Mileage log')).toEqual([
    ['Jun 30, 2026', 'Pier 17', 'Brunch', '100', '72.5¢', '$72.50'],
    ['Jul 1, 2026', 'Pier 17', 'Brunch', '100', '76¢', '$76.00'],
    ['Total', '', '', '200', '', '$148.50'],
  ]);
});
