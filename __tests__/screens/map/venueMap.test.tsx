import { fireEvent, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import type { VenueFields } from '../../../model/directory/venue';
import { buildUpsert } from '../../../model/sync/change';
import { buildNewShow } from '../../support/changes';
import { NASHVILLE_HOME } from '../../support/gearBoard';
import { createTestServices, renderSignedInApp } from '../../support/renderApp';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

const PIN = { lat: 36.15, lng: -86.77 };
const VENUE_ROW_LABEL = 'Blue Room, 5th & Main';
const MAP_CENTER_PRESS = { nativeEvent: { locationX: 150, locationY: 150 } };

async function openShow(
  fields: Partial<VenueFields> = {},
  services = createTestServices(server),
) {
  const priya = await signUpUser(server, 'Priya', NASHVILLE_HOME);
  const venue = buildUpsert('venue', randomUUID(), {
    name: 'Blue Room',
    address: '5th & Main',
    ...fields,
  });
  await priya.saveChanges(
    venue,
    buildNewShow({ title: 'Late set', venueId: venue.recordId }),
  );
  const app = await renderSignedInApp(server, priya, services);
  await app.pressControl(/^Late set/);
  return { app, priya };
}

test('a show at a pinned venue has a map', async () => {
  const { app } = await openShow(PIN);

  expect(await app.findByLabelText('Map of Blue Room')).toBeOnTheScreen();
});

test('a build with no map displays the address alone', async () => {
  const services = createTestServices(server);
  services.views.Map = null;

  const { app } = await openShow(PIN, services);

  expect(await app.findByText('5th & Main')).toBeOnTheScreen();
  expect(app.queryByLabelText('Map of Blue Room')).toBeNull();
});

test.each([
  ['its address', PIN, '5th%20%26%20Main'],
  ['its pin when it has no address', { ...PIN, address: '' }, '36.15%2C-86.77'],
])('directions to a venue use %s', async (_source, fields, destination) => {
  const { app } = await openShow(fields);

  await app.pressControl('Directions');

  expect(app.services.links.openedUrls).toEqual([
    `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
  ]);
});

test('a venue takes its coordinates from the current location', async () => {
  const { app, priya } = await openShow();
  await app.pressControl(VENUE_ROW_LABEL);

  await app.pressControl('My location');
  await app.findByLabelText('Remove pin');
  await app.pressControl('Save');

  await waitFor(async () =>
    expect(await priya.pullRecords('venue')).toMatchObject([
      { lat: 36.16272, lng: -86.78161 },
    ]),
  );
});

test('with location denied, a venue takes its coordinates from a dropped pin', async () => {
  const { app, priya } = await openShow();
  app.services.location.status.setValue('denied');
  await app.pressControl(VENUE_ROW_LABEL);
  await app.pressControl('My location');
  await app.findByText('Drop a pin instead.');

  await app.pressControl('Drop a pin');
  fireEvent(
    await app.findByLabelText('Map'),
    'responderRelease',
    MAP_CENTER_PRESS,
  );
  await app.pressControl('Use this spot');
  await app.pressControl('Save');

  await waitFor(async () =>
    expect(await priya.pullRecords('venue')).toMatchObject([
      { lat: 36.16, lng: -86.78 },
    ]),
  );
});
