import {
  calculateMileageCents,
  getMileageRate,
  parseMiles,
} from '../../../model/mileage/mileage';
import { resolveTravelType } from '../../../model/mileage/travelType';

test.each([
  ['2024-12-31', 67_00],
  ['2025-01-01', 70_00],
  ['2026-06-30', 72_50],
  ['2026-07-01', 76_00],
])('100 miles on %s are %i cents', (date, expected) => {
  expect(calculateMileageCents(100, date)).toBe(expected);
});

test('an exact half cent rounds up', () => {
  expect(calculateMileageCents(1.4, '2026-01-01')).toBe(102);
});

test('a date past the rate table gets the last rate, marked as assumed', () => {
  expect(getMileageRate('2027-01-01')).toEqual({ value: 76, isAssumed: true });
});

test.each([
  ['42.5', 42.5],
  [' 1,200 mi ', 1_200],
  ['', null],
  ['$42', NaN],
  ['-3', NaN],
])('the typed miles %p parse to %p', (text, expected) => {
  expect(parseMiles(text)).toBe(expected);
});

test.each([
  ['Mileage to Austin', 'mileage'],
  ['Gas for the van', 'vehicle'],
  ['Hotel parking', 'parking_tolls'],
  ['Van rental', 'trip'],
  ['', 'trip'],
])('the travel note %p is guessed as %s', (note, expected) => {
  expect(
    resolveTravelType({
      category: 'travel',
      travelType: null,
      miles: null,
      note,
    }),
  ).toBe(expected);
});
