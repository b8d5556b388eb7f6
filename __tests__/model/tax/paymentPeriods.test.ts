import {
  getNextPaymentYear,
  listPaymentPeriods,
} from '../../../model/tax/paymentPeriods';

test('the periods last 3, 2, 3 and 4 months', () => {
  expect(
    listPaymentPeriods(2026).map(period => [period.startDate, period.endDate]),
  ).toEqual([
    ['2026-01-01', '2026-03-31'],
    ['2026-04-01', '2026-05-31'],
    ['2026-06-01', '2026-08-31'],
    ['2026-09-01', '2026-12-31'],
  ]);
});

test.each([
  [
    2026,
    'on the 15th',
    ['2026-04-15', '2026-06-15', '2026-09-15', '2027-01-15'],
  ],
  [
    2025,
    'after a Sunday',
    ['2025-04-15', '2025-06-16', '2025-09-15', '2026-01-15'],
  ],
  [
    2027,
    'after Martin Luther King Jr. Day',
    ['2027-04-15', '2027-06-15', '2027-09-15', '2028-01-18'],
  ],
  [
    2022,
    'after Emancipation Day on a Friday',
    ['2022-04-18', '2022-06-15', '2022-09-15', '2023-01-17'],
  ],
  [
    2023,
    'after Emancipation Day on a Monday',
    ['2023-04-18', '2023-06-15', '2023-09-15', '2024-01-16'],
  ],
])('payments for %i are due %s', (year, _description, expected) => {
  expect(listPaymentPeriods(year).map(period => period.dueDate)).toEqual(
    expected,
  );
});

test.each([
  ['2027-01-15', 2026],
  ['2027-01-16', 2027],
  ['2028-01-18', 2027],
])('on %s the next payment is for %i', (today, expected) => {
  expect(getNextPaymentYear(today)).toBe(expected);
});
