import { buildDelete, buildUpsert } from '../../../model/sync/change';
import { createBookedShow } from '../../support/bookedShow';
import { buildIncome } from '../../support/changes';
import { setUpTestServer } from '../../support/testServer';
import {
  createHttpClient,
  signUpUser,
  type TestUser,
} from '../../support/testUser';

const server = setUpTestServer();

async function askQuestion(user: TestUser, question: string) {
  return (await user.http.post('/assistant', { question })).data;
}

test('a question without a session gets 401', async () => {
  const response = await createHttpClient(server).post('/assistant', {
    question: 'income',
  });

  expect(response.status).toBe(401);
});

test('another user’s income is not counted', async () => {
  const theo = await signUpUser(server, 'Theo');
  await theo.saveChanges(buildIncome(500_00, '2027-01-02'));

  expect(
    await askQuestion(await signUpUser(server, 'Dana'), 'income'),
  ).toMatchObject({ figure: '$0.00', links: [] });
});

test('another user’s venue is neither known nor suggested', async () => {
  const theo = await signUpUser(server, 'Theo');
  await theo.saveChanges(
    buildIncome(500_00, '2027-01-02', { venueName: 'Velvet Cellar' }),
  );

  expect(
    await askQuestion(
      await signUpUser(server, 'Dana'),
      'income at Velvet Cellar',
    ),
  ).toEqual({
    status: 'refused',
    title: 'I don’t know a venue called “Velvet Cellar”',
    detail: 'I only know the names in your shows, money and contacts.',
  });
});

test('a side player’s answers hold their own pay, and neither the leader’s fee nor another’s pay', async () => {
  const { priya, dana, showId } = await createBookedShow(server);
  await priya.saveChanges(buildUpsert('show', showId, { status: 'completed' }));
  const questions = [
    'income with Priya',
    'expenses',
    'net',
    'what am I owed',
    'what is Marcus owed',
    'how many shows',
    'next show',
    'list my shows',
    'average fee',
    'average fee with Marcus',
    'best venue',
    'best month',
    'tax',
    'mileage',
  ];

  const replies = await Promise.all(
    questions.map(question => askQuestion(dana, question)),
  );

  expect(
    new Set(JSON.stringify(replies).match(/\$[\d,]+\.\d\d|Cents":\d+/g)),
  ).toEqual(new Set(['$0.00', '$150.00', 'Cents":0', 'Cents":15000']));
});

test('pay from a leader leaves out the tips of the same show', async () => {
  const { priya, dana, showId, danaPayoutId } = await createBookedShow(server);
  await priya.saveChanges(buildUpsert('show', showId, { status: 'completed' }));
  await priya.saveChanges(
    buildUpsert('payout', danaPayoutId, { status: 'paid' }),
  );
  await dana.saveChanges(
    buildIncome(40_00, '2027-01-15', { category: 'tips', showId }),
  );

  expect(await askQuestion(dana, 'how much has Priya paid me')).toMatchObject({
    title: 'Show pay from Priya, all time',
    figure: '+$150.00',
  });
});

test('a deleted entry is not counted', async () => {
  const theo = await signUpUser(server, 'Theo');
  const entry = buildIncome(500_00, '2027-01-02');
  await theo.saveChanges(entry);

  await theo.saveChanges(buildDelete('moneyEntry', entry.recordId));

  expect((await askQuestion(theo, 'income')).figure).toBe('$0.00');
});

test('the figure counts the records past the 200 that are linked', async () => {
  const theo = await signUpUser(server, 'Theo');
  await theo.saveChanges(
    ...Array.from({ length: 205 }, () => buildIncome(1_00, '2027-01-02')),
  );

  expect(await askQuestion(theo, 'income')).toMatchObject({
    figure: '+$205.00',
    omittedLinkCount: 5,
  });
});

test('a question is answered after the subscription has expired', async () => {
  const theo = await signUpUser(server, 'Theo');
  server.clock.setTime('2027-02-10T12:00:00-06:00');

  expect((await askQuestion(theo, 'income')).status).toBe('answered');
});

test('a question past 2,000 characters is refused', async () => {
  const theo = await signUpUser(server, 'Theo');

  expect((await askQuestion(theo, 'income'.padEnd(2_001))).title).toBe(
    'That question is too long',
  );
});

test.each([
  {},
  { question: 7 },
  { question: 'income', timeZone: 'Mars/Olympus' },
])('the body %j gets 400', async body => {
  const theo = await signUpUser(server, 'Theo');

  expect((await theo.http.post('/assistant', body)).status).toBe(400);
});

test('the 61st question in a minute is rate limited', async () => {
  const theo = await signUpUser(server, 'Theo');
  await Promise.all(
    Array.from({ length: 60 }, () => askQuestion(theo, 'income')),
  );

  expect((await askQuestion(theo, 'income')).code).toBe('rate_limited');
});
