import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseShowSentence } from '../../../model/smartAdd/parseShowSentence';

const FRIDAY = new Date('2027-01-08T12:00');

const MODEL_LABELLED_CASES = readFileSync(
  path.join(__dirname, 'modelLabelledSentences.jsonl'),
  'utf8',
)
  .trim()
  .split('\n')
  .map(line => JSON.parse(line));

function parseOnFriday(text) {
  return parseShowSentence(text, FRIDAY);
}

test.each([
  ['fri', '2027-01-15'],
  ['this friday', '2027-01-08'],
  ['tonight', '2027-01-08'],
  ['sat', '2027-01-09'],
  ['next sat', '2027-01-16'],
  ['last sat', '2027-01-02'],
  ['last night', '2027-01-07'],
  ['1/7', '2028-01-07'],
  ['the 7th', '2027-02-07'],
  ['feb 29', '2028-02-29'],
  ['in nine days', '2027-01-17'],
  ['eight weeks from saturday', '2027-03-06'],
  ['a couple weeks from today', '2027-01-22'],
  ['at 8 day after tomorrow', '2027-01-10'],
  ['fifth monday of the month', '2027-03-29'],
  ['easter', '2027-03-28'],
  ['last saturday in june', '2027-06-26'],
  ['the friday after thanksgiving', '2027-11-26'],
  ['fri 7-10 6:30 load in', '2027-01-15'],
  ['2/30', null],
  ['1/1/2999', null],
])('the date of "%s" on Friday 2027-01-08 is %s', (text, expectedDate) => {
  expect(parseOnFriday(text).date).toBe(expectedDate);
});

test.each([
  ['sat at 11', '23:00'],
  ['sat brunch at 11', '11:00'],
  ['sat 10-2pm', '10:00'],
  ['sat 10-2', '22:00'],
  ['sat 25:00', null],
])('the set of "%s" starts at %s', (text, expectedTime) => {
  expect(parseOnFriday(text).setStart).toBe(expectedTime);
});

test.each([
  'load in 5 soundcheck 6 doors 7 set 8 load out 1',
  '5 load-in 6 sound check 7 doors 8 set 1 load-out',
])('the labeled times of "%s" become itinerary items', text => {
  expect(parseOnFriday(text).itineraryItems).toEqual([
    { label: 'Load-in', time: '17:00' },
    { label: 'Soundcheck', time: '18:00' },
    { label: 'Doors', time: '19:00' },
    { label: 'Load-out', time: '01:00' },
  ]);
});

test('a load-in without am or pm comes before the set', () => {
  expect(parseOnFriday('sat 1-4, load in 11').itineraryItems).toEqual([
    { label: 'Load-in', time: '11:00' },
  ]);
});

test.each([
  '$10 cover',
  'tickets $25',
  '$500 deposit',
  '$75/hr',
  'Dana gets $100',
  '£200',
  '$1,000,001',
])('"%s" is left unparsed and is not the fee', phrase => {
  expect(parseOnFriday(`sat 8pm at Pier 17, ${phrase}`)).toMatchObject({
    feeCents: null,
    unparsedParts: [phrase],
  });
});

test('pay per player is not the fee when players are named', () => {
  expect(parseOnFriday('sat 8pm w/ Dana, $150 each')).toMatchObject({
    feeCents: null,
    playerPayCents: 15_000,
  });
});

test('an instrument is kept apart from its player’s name', () => {
  expect(parseOnFriday('w/ Dana (bass) and drummer Marcus').musicians).toEqual([
    { name: 'Dana', instrument: 'bass' },
    { name: 'Marcus', instrument: 'drummer' },
  ]);
});

test('joining words and punctuation are not unparsed parts', () => {
  expect(
    parseOnFriday('Gig on Friday, from 8 to 11, at Pier 17 for $300!')
      .unparsedParts,
  ).toEqual([]);
});

test('a weekday that contradicts the date is an unparsed part', () => {
  expect(parseOnFriday('Fri 3/13 at Pier 17').unparsedParts).toEqual(['Fri']);
});

test.each(MODEL_LABELLED_CASES.filter(({ isKnownFailure }) => !isKnownFailure))(
  'model-labelled: $text',
  ({ text, now, expected }) => {
    expect(parseShowSentence(text, new Date(now))).toMatchObject(expected);
  },
);

test.failing.each(
  MODEL_LABELLED_CASES.filter(({ isKnownFailure }) => isKnownFailure),
)('known failure: $text', ({ text, now, expected }) => {
  expect(parseShowSentence(text, new Date(now))).toMatchObject(expected);
});
