import { buildAvailabilityChange } from '../../../model/calendar/calendarDays';
import { buildUpsert } from '../../../model/sync/change';
import { buildInvitation, buildNewShow } from '../../support/changes';
import { createFillFixture } from '../../support/fillRequests';
import { buildBlock } from '../../support/network';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

function editProfile(user, fields) {
  return user.saveChanges(buildUpsert('user', user.userId, fields));
}

async function answerInvitation(leader, showId, player, status) {
  const slot = buildInvitation(showId, player.userId);
  await leader.saveChanges(slot);
  await player.saveChanges(
    buildUpsert('lineupMember', slot.recordId, { status }),
  );
}

test('a free bassist within the radius is notified', async () => {
  const { signUpBassist, sendRequest } = await createFillFixture(server);
  const dana = await signUpBassist('Dana', { homeLat: 36.35 });

  await sendRequest();

  expect(await dana.pullRecords('notification')).toMatchObject([
    {
      title: 'Priya needs a sub on bass',
      body: '$200.00 · Blue Room · Jan 15, 8:00 – 11:00 PM',
    },
  ]);
});

test.each([
  [
    'plays another instrument',
    ({ theo }) => editProfile(theo, { instruments: ['bassoon'] }),
  ],
  [
    'is outside the sender’s radius',
    ({ theo }) => editProfile(theo, { homeLat: 36.37, radiusKm: 500 }),
  ],
  [
    'is not looking for work',
    ({ theo }) => editProfile(theo, { lookingForWork: false }),
  ],
  [
    'marked the day busy',
    ({ theo }) =>
      theo.saveChanges(
        buildAvailabilityChange(theo.userId, '2027-01-15', 'busy'),
      ),
  ],
  ['has a show that day', ({ theo }) => theo.saveChanges(buildNewShow())],
  [
    'blocked the sender',
    ({ theo, priya }) => theo.saveChanges(buildBlock(theo, priya)),
  ],
  [
    'is blocked by the sender',
    ({ theo, priya }) => priya.saveChanges(buildBlock(priya, theo)),
  ],
  [
    'is invited to the show',
    ({ theo, priya, showId }) =>
      priya.saveChanges(buildInvitation(showId, theo.userId)),
  ],
  [
    'declined the show',
    ({ theo, priya, showId }) =>
      answerInvitation(priya, showId, theo, 'declined'),
  ],
])('a musician who %s is not asked', async (_name, makeIneligible) => {
  const fixture = await createFillFixture(server);
  await fixture.signUpBassist('Dana');
  const theo = await fixture.signUpBassist('Theo');
  await makeIneligible({ ...fixture, theo });

  const { data } = await fixture.sendRequest();

  expect(data.recipientCount).toBe(1);
  expect(JSON.stringify(await theo.pullItems())).not.toContain(
    fixture.requestId,
  );
});

test('the sender is not asked', async () => {
  const { priya, signUpBassist, sendRequest } = await createFillFixture(server);
  await signUpBassist('Dana');
  await editProfile(priya, { instruments: ['bass'], lookingForWork: true });
  await priya.saveChanges(
    buildAvailabilityChange(priya.userId, '2027-01-15', 'available'),
  );

  const { data } = await sendRequest();

  expect(data.recipientCount).toBe(1);
});

test('a request that matches nobody is refused with the radius', async () => {
  const { sendRequest } = await createFillFixture(server);

  expect(await sendRequest()).toMatchObject({
    status: 409,
    data: { code: 'no_matches', message: expect.stringContaining('40 km') },
  });
});

test('a wider radius reaches a musician farther away', async () => {
  const { priya, signUpBassist, sendRequest } = await createFillFixture(server);
  await signUpBassist('Dana', { homeLat: 36.5 });
  await editProfile(priya, { radiusKm: 60 });

  const { data } = await sendRequest();

  expect(data.recipientCount).toBe(1);
});

test('a sender with no home area is asked to set one', async () => {
  const { priya, sendRequest } = await createFillFixture(server);
  await editProfile(priya, { homeLat: null, homeLng: null });

  expect((await sendRequest()).data.code).toBe('no_home_area');
});
