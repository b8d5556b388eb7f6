import { parseSignedCents } from '../../../model/import/cells/amountCell';
import {
  detectDateOrder,
  parseDateText,
} from '../../../model/import/cells/dateCell';

test.each([
  ['($18.00)', -1_800],
  ['−18.00', -1_800],
  [' -45.5 $', -4_550],
  ['18.00-', -1_800],
  ['-$2.90', -290],
  ['+ $25.00', 2_500],
  ['1,234', 123_400],
  ['1.200,50', 120_050],
  ['USD 19.99', 1_999],
  ['$ -', 0],
])('the amount %p is %i cents', (text, expectedCents) => {
  expect(parseSignedCents(text)).toBe(expectedCents);
});

test.each(['TBD', '€18.00', '12.500', '1e3', '150 50', '(18', '10-20'])(
  '%p is not an amount',
  text => {
    expect(parseSignedCents(text)).toBeNaN();
  },
);

test.each([
  '2026-03-04',
  '2026/3/4',
  '20260304',
  '3/4/2026',
  '03-04-26',
  'March 4, 2026',
  'Wed, Mar 4th 2026',
  '4 Mar 2026',
  '04-Mar-26',
  '2026-03-04T23:39:54-08:00',
  '2026-03-04 19:56:39 EDT',
  '3/4/2026 9:15 PM',
])('the date %p is March 4, 2026', text => {
  expect(parseDateText(text, 'monthFirst')).toBe('2026-03-04');
});

test.each(['2/30/2026', '3/4', 'March 2026', 'soon'])(
  '%p is not a date',
  text => {
    expect(parseDateText(text, 'monthFirst')).toBeNull();
  },
);

test.each([
  [['3/4/2026', '3/14/2026'], 'monthFirst'],
  [['3/4/2026', '14/3/2026'], 'dayFirst'],
  [['3/4/2026', '5/6/2026'], null],
  [['3/14/2026', '14/3/2026'], null],
])('the order of the dates %j is %p', (texts, expectedOrder) => {
  expect(detectDateOrder(texts)).toBe(expectedOrder);
});
