import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { EXAMPLE_QUESTIONS } from '../../../model/assistant/exampleQuestions';
import { interpretQuestion } from '../../../model/assistant/interpretQuestion';
import { parseAssistantQuestion } from '../../../model/assistant/parseAssistantQuestion';

const CONTEXT = {
  today: '2027-01-08',
  venueNames: [
    'Blue Room',
    'The Lantern',
    'Pier 17',
    'Oak Street Tavern',
    'Café Señor',
    'Rusty’s',
    'The Tip Top',
    'March Hall',
    'Gear House',
  ],
  musicianNames: [
    'Dana',
    'Marcus',
    'Priya',
    'Theo',
    'April Jones',
    'Miles Okafor',
    'José Núñez',
    'Will Chen',
  ],
};
const NO_FILTERS = {
  from: null,
  to: null,
  category: null,
  venueName: null,
  musicianName: null,
};

/** Model-labelled. The rules were tuned on these, so they detect regressions and do not measure accuracy. */
const LABELLED_QUESTIONS = readFileSync(
  path.join(__dirname, 'modelLabelledQuestions.jsonl'),
  'utf8',
)
  .trim()
  .split('\n')
  .map(line => JSON.parse(line));

test.each(LABELLED_QUESTIONS)(
  '"$question" is $metric',
  ({ question, ...expected }) => {
    expect(parseAssistantQuestion(question, CONTEXT)).toStrictEqual({
      ...NO_FILTERS,
      ...expected,
    });
  },
);

test.each(EXAMPLE_QUESTIONS)('the example "%s" is supported', question => {
  expect(parseAssistantQuestion(question, CONTEXT).metric).not.toBe(
    'unsupported',
  );
});

test.each([
  ['tips at the Red Room', 'unknownVenue', 'Red Room'],
  ['tips at blue note last year', 'unknownVenue', 'blue note'],
  ['tips at Pier 39', 'unknownVenue', 'Pier 39'],
  ['how much did I make at The Studio', 'unknownVenue', 'The Studio'],
  ['how much do i owe mike', 'unknownPerson', 'mike'],
  ['how many gigs with marc', 'unknownPerson', 'marc'],
  ['how many gigs with June', 'unknownPerson', 'June'],
  ['how many gigs with may', 'unknownPerson', 'may'],
  ['what do I owe Diana', 'unknownPerson', 'Diana'],
  ['does Zed owe me', 'unknownName', 'Zed'],
  ['income from weddings', 'unknownWords', 'weddings'],
  ['expenses over $2020', 'unknownWords', '$2020'],
  ['how many cancelled shows', 'unknownWords', 'cancelled'],
  ['income on 2/30/2026', 'unknownWords', '2/30/2026'],
])('"%s" is refused as %s "%s"', (question, reason, text) => {
  expect(interpretQuestion(question, CONTEXT)).toEqual({ reason, text });
});

test('a first name that two musicians share is ambiguous', () => {
  const musicianNames = ['Dana Lee', 'Dana Whitfield'];

  expect(
    interpretQuestion('what do I owe Dana', { ...CONTEXT, musicianNames }),
  ).toEqual({
    reason: 'ambiguousName',
    text: 'Dana',
    candidates: musicianNames,
  });
});

test.each([
  ['2027-03-31', 'income last month', '2027-02-01', '2027-02-28'],
  ['2028-03-01', 'income in february', '2028-02-01', '2028-02-29'],
  ['2027-01-08', 'tips on Thanksgiving', '2026-11-26', '2026-11-26'],
  ['2027-01-08', 'am I playing Mother’s Day', '2027-05-09', '2027-05-09'],
  ['2027-01-10', 'gigs this weekend', '2027-01-08', '2027-01-10'],
  ['2027-12-20', 'what gigs do I have in january', '2028-01-01', '2028-01-31'],
])('on %s, "%s" runs from %s to %s', (today, question, from, to) => {
  expect(parseAssistantQuestion(question, { ...CONTEXT, today })).toMatchObject(
    { from, to },
  );
});

test('a question of 2,000 characters is read', () => {
  expect(parseAssistantQuestion('income'.padEnd(2_000), CONTEXT).metric).toBe(
    'income',
  );
});

test('a question of 2,001 characters is refused by the result', () => {
  expect(parseAssistantQuestion('income'.padEnd(2_001), CONTEXT)).toEqual({
    metric: 'unsupported',
    ...NO_FILTERS,
  });
});

test('no string makes the parser throw, as a question or as a name', () => {
  const text = fc.string({ unit: 'binary' });

  fc.assert(
    fc.property(text, fc.array(text), (question, names) => {
      expect(() =>
        parseAssistantQuestion(question, {
          ...CONTEXT,
          venueNames: names,
          musicianNames: names,
        }),
      ).not.toThrow();
    }),
    { seed: 7, numRuns: 1_000 },
  );
});

test('no sequence of question words makes the parser throw or gives a reversed range', () => {
  const word = fc.constantFrom(
    ...LABELLED_QUESTIONS.flatMap(({ question }) => question.split(' ')),
  );
  const numeral = fc.stringMatching(/^\d{1,4}([/-]\d{1,4}){0,2}$/);

  fc.assert(
    fc.property(
      fc.array(fc.oneof(word, word, numeral), { maxLength: 8 }),
      words => {
        const { from, to } = parseAssistantQuestion(words.join(' '), CONTEXT);

        expect(from === null || to === null || from <= to).toBe(true);
      },
    ),
    { seed: 7, numRuns: 2_000 },
  );
});
