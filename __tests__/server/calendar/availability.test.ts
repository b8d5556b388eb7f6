import {
  buildAvailabilityChange,
  type DayState,
} from '../../../model/calendar/calendarDays';
import { buildDelete, buildUpsert } from '../../../model/sync/change';
import { buildInvitation, buildNewShow } from '../../support/changes';
import { buildRequest, connectUsers } from '../../support/network';
import { setUpTestServer } from '../../support/testServer';
import {
  createHttpClient,
  signUpUser,
  type TestUser,
} from '../../support/testUser';

const DATE = '2027-01-15';

const server = setUpTestServer();
let priya: TestUser;
let dana: TestUser;

beforeEach(async () => {
  priya = await signUpUser(server, 'Priya');
  dana = await signUpUser(server, 'Dana');
  await connectUsers(priya, dana);
});

function markDay(user: TestUser, state: DayState, date = DATE) {
  return user.saveChanges(buildAvailabilityChange(user.userId, date, state));
}

async function fetchDays(viewer: TestUser) {
  return (await viewer.http.get(`/availability?date=${DATE}`)).data.days;
}

function fetchJanuary(viewer: TestUser, user: TestUser) {
  return viewer.http.get(`/availability/${user.userId}?month=2027-01`);
}

test('a connection’s booked show reads as busy, with no reason', async () => {
  await priya.saveChanges(buildNewShow({ date: DATE }));

  expect(await fetchDays(dana)).toEqual([
    { userId: priya.userId, date: DATE, state: 'busy' },
  ]);
});

test('a lineup slot makes the day busy only once it is confirmed', async () => {
  const show = buildNewShow({ date: DATE });
  const slot = buildInvitation(show.recordId, dana.userId);
  await priya.saveChanges(show, slot);
  expect(await fetchDays(priya)).toEqual([]);

  await dana.saveChanges(
    buildUpsert('lineupMember', slot.recordId, { status: 'confirmed' }),
  );

  expect(await fetchDays(priya)).toMatchObject([{ state: 'busy' }]);
});

test('an available mark overrides a booked show', async () => {
  await dana.saveChanges(buildNewShow({ date: DATE }));
  await markDay(dana, 'available');

  expect(await fetchDays(priya)).toMatchObject([{ state: 'available' }]);
});

test('draft, cancelled and deleted shows leave the day unset', async () => {
  const deletedShow = buildNewShow({ date: DATE });
  await dana.saveChanges(
    buildNewShow({ date: DATE, status: 'draft' }),
    buildNewShow({ date: DATE, status: 'cancelled' }),
    deletedShow,
    buildDelete('show', deletedShow.recordId),
  );

  expect(await fetchDays(priya)).toEqual([]);
});

test('a mark that was unset is not shared', async () => {
  await markDay(dana, 'busy');
  await markDay(dana, 'unset');

  expect(await fetchDays(priya)).toEqual([]);
});

test('a month runs from its first day to its last', async () => {
  for (const date of ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01']) {
    await markDay(dana, 'busy', date);
  }

  expect((await fetchJanuary(priya, dana)).data.days).toMatchObject([
    { date: '2027-01-01' },
    { date: '2027-01-31' },
  ]);
});

test('a musician whose request is pending sees nothing', async () => {
  const theo = await signUpUser(server, 'Theo');
  await theo.saveChanges(buildRequest(dana));
  await markDay(dana, 'busy');

  expect(await fetchDays(theo)).toEqual([]);
  expect((await fetchJanuary(theo, dana)).status).toBe(403);
});

test('a request without a session is refused', async () => {
  const response = await createHttpClient(server).get(
    `/availability?date=${DATE}`,
  );

  expect(response.status).toBe(401);
});

test.each([
  '?date=2027-02-30',
  '/someone?month=2027-13',
  '/some%00one?month=2027-01',
])('/availability%s is refused as invalid', async suffix => {
  expect((await priya.http.get(`/availability${suffix}`)).status).toBe(400);
});
