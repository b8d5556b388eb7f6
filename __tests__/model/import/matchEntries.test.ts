import type { Change } from '../../../model/sync/change';
import { buildNewEntry, buildNewShow } from '../../support/changes';
import {
  buildImportChanges,
  buildSheet,
  listImportedRows,
} from '../../support/csvImport';
import { createLocalRecords } from '../../support/localRecords';

const answers = { positiveKind: 'income' } as const;

function buildLesson(date: string) {
  return buildNewEntry({
    kind: 'income',
    amountCents: 5_000,
    date,
    note: 'lesson',
  });
}

/** Returns the dates of the `rows` that are imported by default into books made by `changes`. */
async function listUnmatchedDates(changes: Change[], ...rows: string[]) {
  const { records, saveChanges, setTime } = createLocalRecords();
  saveChanges(...changes);
  setTime('2027-03-01T12:00:00-06:00');
  const importedRows = await listImportedRows(buildSheet(...rows), {
    existingEntries: records.listAll('moneyEntry'),
    answers,
  });
  return importedRows.map(([date]) => date);
}

test.each(['2027-01-02', '2027-01-05', '2027-01-09'])(
  'a row on %s matches an entry of January 5',
  async date => {
    expect(
      await listUnmatchedDates([buildLesson('2027-01-05')], `${date},ZELLE,50`),
    ).toEqual([]);
  },
);

test.each([
  ['four days early', '2027-01-01,ZELLE,50'],
  ['five days late', '2027-01-10,ZELLE,50'],
  ['one cent higher', '2027-01-05,ZELLE,50.01'],
  ['an expense', '2027-01-05,ZELLE,-50'],
])(
  'a row that is %s does not match $50 of income on January 5',
  async (_description, row) => {
    expect(
      await listUnmatchedDates([buildLesson('2027-01-05')], row),
    ).toHaveLength(1);
  },
);

test('an entry matches only the nearest of several rows', async () => {
  const dates = await listUnmatchedDates(
    [buildLesson('2027-01-05')],
    '2027-01-04,ZELLE,50',
    '2027-01-05,ZELLE,50',
    '2027-01-06,ZELLE,50',
  );

  expect(dates).toEqual(['2027-01-04', '2027-01-06']);
});

test('one logged lesson matches one of four equal rows', async () => {
  const rows = Array(4).fill('2027-01-05,lesson,50');

  expect(
    await listUnmatchedDates([buildLesson('2027-01-05')], ...rows),
  ).toHaveLength(3);
});

test('a deposit a week after a show matches its generated fee', async () => {
  const show = buildNewShow({ date: '2027-01-15', feeCents: 40_000 });

  expect(
    await listUnmatchedDates([show], '2027-01-22,CHECK DEPOSIT,400'),
  ).toEqual([]);
});

test('a deposit six weeks late matches income that is awaiting payment', async () => {
  const unpaidFee = buildNewEntry({
    kind: 'income',
    amountCents: 200_000,
    date: '2026-12-12',
    isAwaitingPayment: true,
  });

  expect(
    await listUnmatchedDates([unpaidFee], '2027-01-26,CHECK DEPOSIT,2000'),
  ).toEqual([]);
});

test('the last lesson of January’s statement does not match the first of February’s', async () => {
  const january = await buildImportChanges(buildSheet('2027-01-30,ZELLE,50'), {
    answers,
  });

  expect(await listUnmatchedDates(january, '2027-02-01,ZELLE,50')).toEqual([
    '2027-02-01',
  ]);
});
