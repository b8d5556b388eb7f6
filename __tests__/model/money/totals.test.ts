import { searchEntries } from '../../../model/money/entryFilter';
import {
  calculateBreakdown,
  calculateTotals,
} from '../../../model/money/totals';

const ENTRIES = [
  {
    kind: 'income',
    amountCents: 60_000,
    date: '2026-12-31',
    venueName: 'Café Señor',
    note: '',
  },
  {
    kind: 'expense',
    amountCents: 4_000,
    date: '2027-01-01',
    venueName: null,
    note: 'strings',
  },
  {
    kind: 'income',
    amountCents: 15_000,
    date: '2027-01-02',
    venueName: 'Blue Room',
    note: 'tips',
  },
  {
    kind: 'income',
    amountCents: 90_000,
    date: '2027-02-01',
    venueName: 'Pier 17',
    note: '',
    isAwaitingPayment: true,
  },
];

test('income that is awaiting payment is in no total', () => {
  expect(calculateTotals(ENTRIES)).toEqual({
    incomeCents: 75_000,
    expenseCents: 4_000,
    netCents: 71_000,
  });
});

test.each([
  [
    'year',
    [
      ['2027', 11_000],
      ['2026', 60_000],
    ],
  ],
  [
    'month',
    [
      ['2027-01', 11_000],
      ['2026-12', 60_000],
    ],
  ],
  [
    'venue',
    [
      ['Café Señor', 60_000],
      ['Blue Room', 15_000],
      ['', -4_000],
    ],
  ],
])('the breakdown by %s nets each group', (dimension, expectedRows) => {
  expect(
    calculateBreakdown(ENTRIES, dimension).map(row => [row.key, row.netCents]),
  ).toEqual(expectedRows);
});

test('search ignores case and accents', () => {
  expect(searchEntries(ENTRIES, 'CAFE senor')).toEqual([ENTRIES[0]]);
});

test('search finds an amount', () => {
  expect(searchEntries(ENTRIES, '$40')).toEqual([ENTRIES[1]]);
});
