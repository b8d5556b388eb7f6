import { seedDatabase } from '../../dev/seed/seedDatabase';
import { setUpTestServer } from '../support/testServer';

// The sample schedule is anchored to the current week, so each weekday is a different case.
const START_TIMES = [
  '2026-12-27T00:10:00Z',
  '2026-12-28T23:50:00Z',
  '2026-12-29T12:00:00Z',
  '2026-12-30T23:50:00Z',
  '2026-12-31T23:50:00Z',
  '2027-01-01T00:10:00Z',
  '2027-01-02T23:50:00Z',
];

describe.each(START_TIMES)('at %s', startTime => {
  const server = setUpTestServer();

  test('the server accepts all of the seed data', async () => {
    server.clock.setTime(startTime);

    await expect(seedDatabase(server.context)).resolves.toBeUndefined();
  });
});
