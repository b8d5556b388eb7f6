import type { Coordinates } from '../../../model/common/coordinates';
import { buildNearbyUserCondition } from '../../../server/areas/nearbyUsers';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

const NASHVILLE = { lat: 36.16, lng: -86.78 };

async function isWithin25Km(home: Coordinates, center: Coordinates) {
  const { userId } = await signUpUser(server, 'Dana', {
    homeLat: home.lat,
    homeLng: home.lng,
  });
  const users = await server.context.database
    .selectFrom('users')
    .select('id')
    .where(buildNearbyUserCondition(center, 25))
    .execute();
  return users.some(user => user.id === userId);
}

test.each([
  ['at the center', NASHVILLE, true],
  ['24.5 km north', { lat: 36.38, lng: -86.78 }, true],
  ['25.6 km north', { lat: 36.39, lng: -86.78 }, false],
  ['24.2 km east', { lat: 36.16, lng: -86.51 }, true],
  ['25.1 km east', { lat: 36.16, lng: -86.5 }, false],
  ['in a corner of the bounding box', { lat: 36.37, lng: -86.52 }, false],
])('a 25 km search measures a home %s', async (_name, home, expected) => {
  expect(await isWithin25Km(home, NASHVILLE)).toBe(expected);
});

test('a search crosses the antimeridian', async () => {
  expect(
    await isWithin25Km({ lat: 51.5, lng: 179.9 }, { lat: 51.5, lng: -179.9 }),
  ).toBe(true);
});
