import { randomUUID } from 'node:crypto';
import { formatCents } from '../../../formatters/money';
import { sumMiles } from '../../../model/mileage/mileage';
import { filterEntries } from '../../../model/money/entryFilter';
import {
  calculateBreakdown,
  calculateTotals,
} from '../../../model/money/totals';
import { sumOwedByUser } from '../../../model/payouts/payables';
import { sumOwedToUser } from '../../../model/payouts/receivables';
import { searchShows } from '../../../model/shows/searchShows';
import {
  listUpcomingShows,
  listUserShows,
} from '../../../model/shows/userShows';
import { buildUpsert } from '../../../model/sync/change';
import type { RecordTables } from '../../../model/sync/RecordTable';
import { summarizeTaxYear } from '../../../model/tax/summarizeTaxYear';
import { selectTaxRecords } from '../../../model/tax/taxRecords';
import {
  buildExpense,
  buildIncome,
  buildNewShow,
  buildNewVenue,
} from '../../support/changes';
import { TEST_TIME_ZONE } from '../../support/testClock';
import { openSyncedDevice } from '../../support/testDevice';
import { setUpTestServer } from '../../support/testServer';
import { signUpUser, type TestUser } from '../../support/testUser';

const server = setUpTestServer();
const blueRoom = buildNewVenue('Blue Room');
const pier = buildNewVenue('Pier 17');
const marchShow = buildNewShow({
  date: '2026-03-06',
  venueId: blueRoom.recordId,
  feeCents: 9_000_00,
});
const decemberShow = buildNewShow({
  date: '2026-12-12',
  venueId: pier.recordId,
  feeCents: 700_00,
});
const nextShow = buildNewShow({
  date: '2027-01-15',
  venueId: blueRoom.recordId,
  feeCents: 500_01,
});
const tips = buildIncome(85_50, '2026-03-06', {
  category: 'tips',
  showId: marchShow.recordId,
});
let priya: TestUser;
/** What the screens of Priya's app read. */
let tables: RecordTables;

beforeAll(async () => {
  priya = await signUpUser(server, 'Priya');
  await priya.saveChanges(
    blueRoom,
    pier,
    marchShow,
    decemberShow,
    nextShow,
    tips,
    buildNewShow({ date: '2027-01-09', status: 'cancelled', feeCents: 50_00 }),
    buildUpsert('lineupMember', randomUUID(), {
      showId: decemberShow.recordId,
      name: 'Sam Ortiz',
      status: 'confirmed',
      agreedPayCents: 150_00,
    }),
    buildIncome(20_00, '2027-01-02', {
      category: 'tips',
      venueName: 'Café Señor',
    }),
    buildIncome(300_00, '2026-11-01', {
      category: 'session',
      isAwaitingPayment: true,
    }),
    buildExpense(45_10, '2026-03-05', { category: 'gear' }),
    buildExpense(120_00, '2026-04-05', {
      category: 'band_pay',
      payeeName: 'Sam Ortiz',
    }),
    buildExpense(32_30, '2026-12-12', { category: 'travel', miles: 42.5 }),
  );
  tables = (await openSyncedDevice(server, priya)).getState().tables;
});

async function askQuestion(question: string, timeZone = TEST_TIME_ZONE) {
  return (await priya.http.post('/assistant', { question, timeZone })).data;
}

function listMoneyScreenEntries() {
  return filterEntries(tables.moneyEntry.listAll(), {
    period: '2026',
    kind: null,
    category: null,
    venueName: null,
  });
}

function getTaxSummary() {
  return summarizeTaxYear(2026, selectTaxRecords(tables, priya.userId));
}

test.each([
  [
    'income in 2026',
    '+$9,785.50',
    () => calculateTotals(listMoneyScreenEntries()).incomeCents,
  ],
  [
    'expenses in 2026',
    '−$197.40',
    () => calculateTotals(listMoneyScreenEntries()).expenseCents,
  ],
  [
    'net in 2026',
    '$9,588.10',
    () => calculateTotals(listMoneyScreenEntries()).netCents,
  ],
  ['what am I owed', '$300.00', () => sumOwedToUser(tables, priya.userId)],
  ['what do I owe', '$150.00', () => sumOwedByUser(tables, priya.userId)],
  [
    'best venue in 2026',
    'Blue Room: $9,085.50',
    () => calculateBreakdown(listMoneyScreenEntries(), 'venue')[0].incomeCents,
  ],
  [
    'most profitable month in 2026',
    'March 2026: $9,040.40',
    () => calculateBreakdown(listMoneyScreenEntries(), 'month')[2].netCents,
  ],
  ['tax for 2026', '$2,506.00', () => getTaxSummary().estimate.totalCents],
  [
    'tax for Q1 2026',
    '$2,362.00',
    () => getTaxSummary().periods[0].estimateCents,
  ],
])(
  '"%s" is %s, as on the screens',
  async (question, expected, getScreenCents) => {
    const { figure } = await askQuestion(question);

    expect(figure).toBe(expected);
    expect(figure).toContain(formatCents(getScreenCents()));
  },
);

test('mileage is the total of the mileage log', async () => {
  expect((await askQuestion('miles in 2026')).figure).toBe('42.5 miles');
  expect(sumMiles(getTaxSummary().entries)).toBe(42.5);
});

test('the count of shows played is that of the Past list', async () => {
  expect((await askQuestion('how many shows have I played')).figure).toBe(
    '2 shows',
  );
  expect(
    searchShows(
      listUserShows(tables, priya.userId),
      'past',
      '',
      server.clock.getNow(),
    ),
  ).toHaveLength(2);
});

test.each([
  ['when is my next show', 'Fri, Jan 15'],
  ['what shows do I have coming up', '1 show'],
])('"%s" is %s, and links to what Home lists', async (question, figure) => {
  const homeShows = listUpcomingShows(
    tables,
    priya.userId,
    server.clock.getNow(),
  );

  expect(await askQuestion(question)).toMatchObject({
    figure,
    links: homeShows.map(({ id }) => ({ id })),
  });
});

test.each([
  ['tax due in january', 'Tax estimate for Q4 · Sep – Dec 2026'],
  ['tax for Q2 2026', 'Tax estimate for Q2 · Apr – May 2026'],
  ['taxes year to date', 'Tax estimate for 2027'],
  ['tax estimate', 'Tax estimate for 2026'],
])('"%s" is answered as "%s"', async (question, expected) => {
  expect((await askQuestion(question)).title).toBe(expected);
});

test('the average fee is rounded to the cent', async () => {
  expect((await askQuestion('average fee at Blue Room')).figure).toBe(
    '$4,750.01',
  );
});

test('an answer restates the question and links to its records', async () => {
  expect(
    await askQuestion('how much did i get in tips at the blue room last year'),
  ).toMatchObject({
    title: 'Tips at Blue Room in 2026',
    figure: '+$85.50',
    links: [{ type: 'moneyEntry', id: tips.recordId }],
  });
});

test('a venue that only an imported entry names is known', async () => {
  expect(await askQuestion('income at cafe senor')).toMatchObject({
    title: 'Income at Café Señor, all time',
    figure: '+$20.00',
  });
});

test.each([
  [
    'how much have I paid Sam',
    'Expenses paid to Sam Ortiz, all time',
    '−$120.00',
  ],
  [
    'how much did I make with Sam',
    'Income from shows with Sam Ortiz, all time',
    '+$700.00',
  ],
  ['what do I owe Sam', 'Owed by you to Sam Ortiz', '$150.00'],
  ['does Sam owe me', 'Owed to you by Sam Ortiz', '$0.00'],
])('"%s" is limited to that person', async (question, title, figure) => {
  expect(await askQuestion(question)).toMatchObject({ title, figure });
});

test('an answer says that unpaid income is left out', async () => {
  expect((await askQuestion('income in 2026')).notes).toEqual([
    '$300.00 that hasn’t been paid yet is left out.',
  ]);
});

test('an answer says when it covers a whole category and the question named a part', async () => {
  expect((await askQuestion('what did I spend on strings')).notes).toEqual([
    'This is all of Gear. I can’t total “strings” on its own.',
  ]);
});

test('"today" is the date in the time zone of the request', async () => {
  expect((await askQuestion('income today', 'Asia/Tokyo')).title).toBe(
    'Income on Sat, Jan 9, 2027',
  );
});

test('an unknown venue is named, with the closest known one and no figure', async () => {
  expect(await askQuestion('income at Pier 19')).toEqual({
    status: 'refused',
    title: 'I don’t know a venue called “Pier 19”',
    detail: 'Did you mean Pier 17?',
  });
});
