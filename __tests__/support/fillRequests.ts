import { randomUUID } from 'node:crypto';
import type { UserFields } from '../../model/account/user';
import { buildNewShow, buildNewVenue } from './changes';
import type { TestServer } from './testServer';
import { signUpUser, type TestUser } from './testUser';

// The tests of a file share a database, so each fixture is two degrees east of the previous one.
let nextLongitude = -170;

/** Priya's show on January 15, in an area where no other test has users. */
export async function createFillFixture(server: TestServer) {
  const home = { homeLat: 36, homeLng: (nextLongitude += 2) };
  const priya = await signUpUser(server, 'Priya', home);
  const venue = buildNewVenue('Blue Room');
  const show = buildNewShow({
    title: 'Alvarez wedding',
    venueId: venue.recordId,
    feeCents: 98_765,
    notes: 'Private notes',
  });
  await priya.saveChanges(venue, show);
  const showId = show.recordId;
  const requestId = randomUUID();

  return {
    priya,
    showId,
    requestId,
    /** Signs up a nearby bassist who is looking for work. */
    signUpBassist: (name: string, profile: Partial<UserFields> = {}) =>
      signUpUser(server, name, {
        ...home,
        instruments: ['bass'],
        lookingForWork: true,
        ...profile,
      }),
    /** Asks for a bassist at $200. */
    sendRequest: (fields = {}, sender = priya) =>
      sender.http.post('/fill-requests', {
        id: requestId,
        showId,
        instrument: 'bass',
        payCents: 20_000,
        message: 'Charts provided',
        ...fields,
      }),
    sendAnswer: (user: TestUser, answer: string) =>
      user.http.post(`/fill-requests/${requestId}/responses`, { answer }),
    cancelRequest: (user = priya) =>
      user.http.post(`/fill-requests/${requestId}/cancel`),
  };
}

/** Like `createFillFixture`, with the request sent to the bassists Dana and Theo. */
export async function createOpenRequest(server: TestServer) {
  const fixture = await createFillFixture(server);
  const dana = await fixture.signUpBassist('Dana');
  const theo = await fixture.signUpBassist('Theo');
  await fixture.sendRequest();
  return { ...fixture, dana, theo };
}
