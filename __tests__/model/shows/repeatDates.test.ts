import {
  listRepeatDates,
  repeatRuleSchema,
  suggestRepeatRule,
} from '../../../model/shows/repeatDates';

test.each([
  ['once', ['2027-03-05']],
  ['weekly', ['2027-03-05', '2027-03-12', '2027-03-19']],
  ['biweekly', ['2027-03-05', '2027-03-19']],
])(
  'the frequency %s lists its dates through untilDate',
  (frequency, expectedDates) => {
    expect(
      listRepeatDates({
        frequency,
        firstDate: '2027-03-05',
        untilDate: '2027-03-19',
      }),
    ).toEqual(expectedDates);
  },
);

test.each([
  ['2026-12-31', 'Choose a date on or after the first one.'],
  ['2028-01-07', 'Choose an earlier date. You can add up to 53 shows at once.'],
])(
  'a weekly rule from 2027-01-01 until %s is refused',
  (untilDate, message) => {
    const result = repeatRuleSchema.safeParse({
      frequency: 'weekly',
      firstDate: '2027-01-01',
      untilDate,
    });

    expect(result.error.issues).toMatchObject([
      { path: ['untilDate'], message },
    ]);
  },
);

test('the suggestion for a past show starts on its next weekday', () => {
  expect(suggestRepeatRule('once', '2026-11-04', '2027-01-08').firstDate).toBe(
    '2027-01-13',
  );
});
