import { SAMPLE_CSV_FILES } from '../../../dev/fakes/sampleCsvFiles';
import { listImportedRows, listSkipReasons } from '../../support/csvImport';

test('a PayPal statement gives gross income and a separate fee', async () => {
  expect(await listImportedRows(SAMPLE_CSV_FILES['paypal.csv'])).toEqual([
    ['2026-10-01', 123_400, 'show', 'wedding balance · Nora Quist'],
    ['2026-10-01', -3_690, 'fees', 'PayPal fee'],
    ['2026-10-05', -8_999, 'gear', 'Mic stand · Sweetwater'],
  ]);
});

test('a PayPal withdrawal, foreign payment and denied payment are skipped with their reasons', async () => {
  expect(await listSkipReasons(SAMPLE_CSV_FILES['paypal.csv'])).toEqual([
    'Row 3: “General Withdrawal” isn’t income or an expense.',
    'Row 5: It’s in “EUR”, not US dollars.',
    'Row 6: Its status is “Denied”.',
  ]);
});

test.each([
  'Bank Deposit to PP Account',
  'General Credit Card Deposit',
  'Reversal of General Account Hold',
])('the PayPal type %p is not income', async type => {
  const statement = `Date,Name,Type,Status,Currency,Gross,Fee,Net
10/01/2026,,${type},Completed,USD,80.00,0.00,80.00`;

  expect(await listImportedRows(statement)).toEqual([]);
});

test('a Cash App statement keeps the fee of a withdrawal, and not the withdrawal', async () => {
  expect(await listImportedRows(SAMPLE_CSV_FILES['cash-app.csv'])).toEqual([
    ['2026-10-06', 10_000, 'lessons', 'two lessons · Ivy Marsh'],
    ['2026-10-06', -290, 'fees', 'Cash App fee'],
    ['2026-10-07', -140, 'fees', 'Cash App fee'],
  ]);
});

test('a Cash App statement with the id first is read without its "Cash in"', async () => {
  const statement = `Transaction ID,Date,Transaction Type,Currency,Amount,Fee,Net Amount,Status,Notes,Name of sender/receiver
k1,2026-10-06 18:22:05 EDT,Received P2P,USD,$20,$0,$20,PAYMENT DEPOSITED,tip,Lou Park
k2,2026-10-07 10:00:00 EDT,Cash in,USD,$75,$0,$75,TRANSFER SENT,,`;

  expect(await listImportedRows(statement)).toEqual([
    ['2026-10-06', 2_000, 'tips', 'tip · Lou Park'],
  ]);
});

test('a Venmo statement is read without its titles, balances and transfer', async () => {
  expect(await listImportedRows(SAMPLE_CSV_FILES['venmo.csv'])).toEqual([
    ['2026-06-01', 2_500, 'tips', 'tip! · Lou Park'],
    ['2026-06-02', 18_000, 'lessons', 'June lessons · Ivy Marsh'],
    ['2026-06-03', -15_000, 'band_pay', 'sub pay · Dana Cole'],
    ['2026-06-04', -350, 'fees', 'Venmo fee'],
  ]);
});

test('a Chase statement is read without its transfer and card payment', async () => {
  expect(await listImportedRows(SAMPLE_CSV_FILES['chase.csv'])).toEqual([
    ['2026-10-02', -575, 'food', 'STARBUCKS STORE 1189 NASHVILLE TN'],
    ['2026-10-05', 42_750, 'show', 'GIGSALAD INC PPD 7781'],
  ]);
});

test('a Bank of America statement is read without its summary, opening balance and Venmo cash-out', async () => {
  expect(
    await listImportedRows(SAMPLE_CSV_FILES['bank-of-america.csv']),
  ).toEqual([
    ['2026-10-02', -420_000, 'gear', 'GUITAR CENTER #612'],
    [
      '2026-10-09',
      6_000,
      'lessons',
      'Zelle payment from IVY MARSH for "lesson"; Conf# k2x9',
    ],
  ]);
});
