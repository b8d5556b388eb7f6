import { buildUpsert } from '../../../model/sync/change';
import { createBookedShow } from '../../support/bookedShow';
import { buildNewEntry, buildNewShow } from '../../support/changes';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser } from '../../support/testUser';

const server = setUpTestServer();

test.each([
  [{ amountCents: 0 }, 'amountCents: Enter an amount above $0.'],
  [{ amountCents: -100 }, 'amountCents: Enter an amount above $0.'],
  [{ amountCents: 10.5 }, 'amountCents: Enter whole cents, like 150.50.'],
  [{ amountCents: 100_000_001 }, 'amountCents: Enter $1,000,000 or less.'],
  [{ date: '2027-02-30' }, 'date: Choose a real date.'],
  [
    { category: 'tips' },
    'category: Choose a category that matches income or expense.',
  ],
  [
    { note: 'a\u0000b' },
    'note: This text has a character that can’t be saved.',
  ],
  [
    { note: 'a\ud83cb' },
    'note: This text has a character that can’t be saved.',
  ],
  [
    { isGenerated: true },
    '"isGenerated" is not an editable field of moneyEntry.',
  ],
])('an entry with %j is rejected', async (fields, message) => {
  const theo = await signUpUser(server, 'Theo');

  expect(await theo.pushChanges(buildNewEntry(fields))).toMatchObject([
    { code: 'invalid', message },
  ]);
});

test('a show with an unknown time zone is rejected', async () => {
  const theo = await signUpUser(server, 'Theo');

  const rejections = await theo.pushChanges(
    buildNewShow({ timeZone: 'Mars/Olympus' }),
  );

  expect(rejections).toMatchObject([
    { message: 'timeZone: Choose a time zone.' },
  ]);
});

test('invalid mutations do not block the rest of a push', async () => {
  const theo = await signUpUser(server, 'Theo');

  await theo.pushChanges(
    buildNewEntry({ note: 'first' }),
    buildNewEntry({ amountCents: 0 }),
    { ...buildNewEntry(), type: 'unknownType' },
    buildNewEntry({ showId: 'a\u0000b' }),
    buildNewEntry({ note: 'last' }),
  );

  expect(await theo.pullRecords('moneyEntry')).toMatchObject([
    { note: 'first' },
    { note: 'last' },
  ]);
});

test('text with quotes, backslashes and emoji is stored unchanged', async () => {
  const theo = await signUpUser(server, 'Theo');
  const note = `Café "Señor" \\u0000 '); DROP TABLE shows; -- 🎸 %s`;

  await theo.saveChanges(buildNewEntry({ note }));

  expect(await theo.pullRecords('moneyEntry')).toMatchObject([{ note }]);
});

test.each([
  ['malformed JSON', '{"mutations": [', 400],
  ['a body without mutations', '{}', 400],
  ['501 mutations', JSON.stringify({ mutations: Array(501).fill({}) }), 400],
  [
    'a body over 2 MB',
    JSON.stringify({ mutations: ['x'.repeat(2_200_000)] }),
    413,
  ],
])('%s is refused', async (_description, body, status) => {
  const theo = await signUpUser(server, 'Theo');

  const response = await theo.http.post('/sync', body, {
    headers: { 'Content-Type': 'application/json' },
    transformRequest: [],
  });

  expect(response.status).toBe(status);
});

test('a malformed cursor is refused', async () => {
  const theo = await signUpUser(server, 'Theo');

  expect((await theo.http.get('/sync?since=yesterday')).status).toBe(400);
});

test('a payment in the year 9999 is rejected', async () => {
  const { priya, showId, danaPayoutId } = await createBookedShow(server);

  const rejections = await priya.pushChanges(
    buildUpsert('payout', danaPayoutId, {
      showId,
      status: 'paid',
      paidAt: '9999-12-31T12:00:00Z',
    }),
  );

  expect(rejections).toMatchObject([
    { message: 'paidAt: Choose a date between 1950 and 2100.' },
  ]);
});
