import fc from 'fast-check';
import { z } from 'zod';
import {
  amountCentsSchema,
  clockTimeSchema,
  isoDateSchema,
} from '../../../model/common/fieldSchemas';
import { parseShowSentence } from '../../../model/smartAdd/parseShowSentence';

const NOW = new Date('2027-01-08T12:00');

const SEED = 20270108;

const fragment = fc.constantFrom(
  ...`at @ with w/ and & , . - – ( ) : / ' $ # 🎷 İ the on for next in of to til fri sun may feb nye
    tomorrow week days hours 0 1 8 12 24 31 99 730 2027 31st 8:30 2/30 pm a k hundred noon quarter
    doors set load-in pays each cover bass me Dana Blue Room Pier`.split(/\s+/),
  '\n',
);
const phrase = fc
  .array(fc.tuple(fragment, fc.constantFrom(' ', ' ', '')), {
    minLength: 1,
    maxLength: 12,
  })
  .map(pairs => pairs.flat().join(''));

const resultSchema = z.object({
  date: isoDateSchema.nullable(),
  setStart: clockTimeSchema.nullable(),
  setEnd: clockTimeSchema.nullable(),
  itineraryItems: z.array(z.object({ time: clockTimeSchema })),
  venueName: z.string().min(1).nullable(),
  musicianNames: z.array(z.string().min(1)),
  feeCents: amountCentsSchema.nullable(),
  unparsedParts: z.array(z.string().min(1)),
  error: z.null(),
});

test.each([
  [
    'any string',
    fc.string({ unit: 'binary', maxLength: 1_000, size: 'max' }),
    300,
  ],
  ['any mix of booking words', phrase, 3_000],
  [
    'a phrase repeated to 2,000 characters',
    phrase.map(text => ''.padEnd(2_000, text)),
    200,
  ],
])('%s gives valid fields', (_name, arbitrary, numRuns) => {
  fc.assert(
    fc.property(arbitrary, text => {
      expect(
        resultSchema.safeParse(parseShowSentence(text, NOW)).error,
      ).toBeUndefined();
    }),
    { seed: SEED, numRuns },
  );
});

test.each([2_001, 10_000_000])(
  'text of %d characters is refused unread',
  length => {
    expect(parseShowSentence('fri 8pm'.padEnd(length), NOW)).toMatchObject({
      error: 'tooLong',
      date: null,
      setStart: null,
    });
  },
);
