import {
  formatCents,
  formatCentsCompact,
  formatSignedCents,
} from '../../../formatters/money';
import { parseAmountCents } from '../../../model/money/amounts';

test.each([
  ['150', 15_000],
  ['150.5', 15_050],
  ['$1,200.00', 120_000],
  ['  $ 1 200.10 ', 120_010],
  ['19.99', 1_999],
  ['.5', 50],
  ['40$', 4_000],
  ['  ', null],
])('%p parses to %p cents', (text, expectedCents) => {
  expect(parseAmountCents(text)).toBe(expectedCents);
});

test.each(['1.005', '-5', '1,20', '150 50', '1e3', '$', '.', 'ten'])(
  '%p is not an amount',
  text => {
    expect(parseAmountCents(text)).toBeNaN();
  },
);

test.each([
  [100_000_000, '$1,000,000.00'],
  [5, '$0.05'],
  [-4_000, '−$40.00'],
])('%p cents are formatted as %p', (cents, expectedText) => {
  expect(formatCents(cents)).toBe(expectedText);
});

test('the compact format never drops cents', () => {
  expect([60_000, 60_050].map(formatCentsCompact)).toEqual(['$600', '$600.50']);
});

test('zero expenses have no minus sign', () => {
  expect(formatSignedCents('expense', 0)).toBe('$0.00');
});
