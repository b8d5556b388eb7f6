import { findNearestArea, searchAreas } from '../../../server/areas/areaLookup';

test.each([
  ['37206', 'Nashville, TN'],
  [' 02139-4307 ', 'Cambridge, MA'],
  ['nashville', 'Nashville, TN'],
  ['Portland, Maine', 'Portland, ME'],
  ['st. louis mo', 'Saint Louis, MO'],
  ['NYC', 'New York, NY'],
  ['minneap', 'Minneapolis, MN'],
])('%p finds %p first', (query, name) => {
  expect(searchAreas(query)[0].name).toBe(name);
});

test('an unknown town finds nothing', () => {
  expect(searchAreas('Qwertyville')).toEqual([]);
});

test('a position is named after the nearest town and rounded', () => {
  expect(findNearestArea({ lat: 36.16272, lng: -86.78161 })).toEqual({
    name: 'Nashville, TN',
    lat: 36.16,
    lng: -86.78,
  });
});

test('a position beside a company’s own ZIP code is named after the town', () => {
  expect(findNearestArea({ lat: 36.16, lng: -86.78 })?.name).toBe(
    'Nashville, TN',
  );
});

test('a position outside the US has no area', () => {
  expect(findNearestArea({ lat: 51.5, lng: -0.12 })).toBeNull();
});
