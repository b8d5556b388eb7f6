import { SAMPLE_CSV_FILES } from '../../../dev/fakes/sampleCsvFiles';
import { parseCsvTable } from '../../../model/import/csvTable';
import {
  guessMapping,
  validateMapping,
} from '../../../model/import/importMapping';
import {
  buildSheet,
  listImportedRows,
  listSkipReasons,
  previewCsv,
} from '../../support/csvImport';

function listQuestions(text: string) {
  return Object.keys(validateMapping(guessMapping(parseCsvTable(text))));
}

test('a musician’s own sheet is read and categorized', async () => {
  expect(await listImportedRows(SAMPLE_CSV_FILES['gig-book.csv'])).toEqual([
    ['2026-10-02', 32_500, 'show', 'Friday night trio'],
    ['2026-10-02', 4_100, 'tips', 'tip jar'],
    ['2026-10-05', -1_800, 'gear', 'guitar strings'],
    ['2026-10-06', 5_000, 'lessons', 'lesson'],
    ['2026-10-06', 5_000, 'lessons', 'lesson'],
    ['2026-10-09', -1_250, 'travel', 'parking downtown'],
    ['2026-10-10', 115_000, 'show', 'Alvarez wedding'],
  ]);
});

test.each([
  [
    'commas',
    'Date,Note,Amount\n2026-03-04,gig,1200.50\n2026-03-14,strings,-18',
  ],
  [
    'semicolons and decimal commas',
    'Date;Note;Amount\n2026-03-04;gig;1.200,50\n2026-03-14;strings;-18,00',
  ],
  [
    'tabs',
    'Date\tNote\tAmount\n2026-03-04\tgig\t1,200.50\n2026-03-14\tstrings\t-18',
  ],
  [
    'title rows',
    'Gigs, 2026\nby Sam\nDate,Note,Amount\n2026-03-04,gig,1200.50\n2026-03-14,strings,-18',
  ],
  [
    'empty rows',
    '\n,,\nDate,Note,Amount\n\n2026-03-04,gig,1200.50\n,,\n2026-03-14,strings,-18\n\n',
  ],
  [
    'a byte-order mark and CRLF',
    '\ufeffDate,Note,Amount\r\n2026-03-04,gig,1200.50\r\n2026-03-14,strings,-18\r\n',
  ],
  [
    'month names',
    'Date,Note,Amount\n"March 4, 2026",gig,1200.50\n14-Mar-26,strings,-18',
  ],
  [
    'day-first dates',
    'Date,Note,Amount\n04.03.2026,gig,1200.50\n14.03.2026,strings,-18',
  ],
  ['no header row', '2026-03-04,gig,1200.50\n2026-03-14,strings,-18'],
  [
    'other headings in another order',
    'Amount ($),What,When\n1200.50,gig,2026-03-04\n-18,strings,2026-03-14',
  ],
  [
    'In, Out and Balance columns',
    'Date,Note,In,Out,Balance\n2026-03-04,gig,1200.50,,1200.50\n2026-03-14,strings,,18,1182.50',
  ],
  [
    'a Type column',
    'Date,Note,Type,Amount\n2026-03-04,gig,Income,1200.50\n2026-03-14,strings,Expense,18',
  ],
])('a sheet with %s gives the same entries', async (_description, text) => {
  expect(await listImportedRows(text)).toEqual([
    ['2026-03-04', 120_050, 'show', 'gig'],
    ['2026-03-14', -1_800, 'gear', 'strings'],
  ]);
});

test('a gig log’s Pay, Tips and Merch columns each become an entry, and its Total does not', async () => {
  const text =
    'Date,Venue,Pay,Tips,Merch,Total\n2026-03-04,Blue Room,300,41,20,361';

  expect(
    await listImportedRows(text, { answers: { positiveKind: 'income' } }),
  ).toEqual([
    ['2026-03-04', 30_000, 'show', ''],
    ['2026-03-04', 4_100, 'tips', ''],
    ['2026-03-04', 2_000, 'merch', ''],
  ]);
});

test('the sheet’s own category takes precedence over the note', async () => {
  const text = 'Date,Note,Category,Amount\n2026-03-04,strings,Supplies,-18';

  expect(await listImportedRows(text)).toEqual([
    ['2026-03-04', -1_800, 'supplies', 'strings'],
  ]);
});

test.each([
  'Transfer from savings',
  'PAYPAL TRANSFER 1042',
  'March total',
  'Opening balance',
])('a row with the note %p is not income', async note => {
  const text = buildSheet(`2026-03-31,${note},500`, '2026-03-14,strings,-18');

  expect(await listImportedRows(text)).toEqual([
    ['2026-03-14', -1_800, 'gear', 'strings'],
  ]);
});

test('dates that fit more than one order are a question', () => {
  expect(
    listQuestions(buildSheet('3/4/2026,gig,300', '5/6/2026,strings,-18')),
  ).toEqual(['dateOrder']);
});

test('a Venmo statement whose dates a spreadsheet rewrote is a question', () => {
  const text =
    'Datetime,Type,From,To,Amount (total)\n01/06/2026 01:39,Payment,Lou,Sam,25';

  expect(listQuestions(text)).toEqual(['dateOrder']);
});

test('amounts with no minus and no type are a question', () => {
  expect(listQuestions(buildSheet('2026-03-04,strings,18'))).toEqual([
    'positiveKind',
  ]);
});

test('the answer "by category" splits unsigned amounts into income and expenses', async () => {
  const text =
    'Date,Category,Amount\n2026-03-04,Gig,300\n2026-03-14,Equipment,18';

  expect(
    await listImportedRows(text, { answers: { positiveKind: 'byCategory' } }),
  ).toEqual([
    ['2026-03-04', 30_000, 'show', ''],
    ['2026-03-14', -1_800, 'gear', ''],
  ]);
});

test.each([
  [',gig,300', 'It has no date.'],
  [
    '2026-02-30,gig,300',
    '“2026-02-30” isn’t a real date with a year. Write it like 2026-03-31.',
  ],
  ['2026-03-04,benefit,0', 'It has no amount.'],
  [
    '2026-03-04,gig,TBD',
    '“TBD” isn’t a clear amount in US dollars and cents. Write it like 1234.50.',
  ],
  ['2026-03-04,gig,1000000.01', '“1000000.01”: Enter $1,000,000 or less.'],
  [',Total,282', 'It’s a total or a balance.'],
  ['Date,Note,Amount', 'It repeats the column headings.'],
])('the row %p is skipped with %p', async (row, expectedReason) => {
  expect(
    await listSkipReasons(buildSheet('2026-03-14,strings,-18', row)),
  ).toEqual([`Row 3: ${expectedReason}`]);
});

test('a second table with other columns is refused', async () => {
  const text = buildSheet(
    '2026-03-14,strings,-18',
    'Date,Item,Cost',
    '2026-03-15,capo,20',
  );

  await expect(previewCsv(text)).rejects.toThrow('Row 3 starts a second table');
});

test('a row whose whole Pay column is unreadable is skipped, not imported as tips alone', async () => {
  const text = 'Date,Pay,Tips\n2026-03-14,300 cash,42';

  expect(await listSkipReasons(text)).toEqual([
    'Row 2: “300 cash” isn’t a clear amount in US dollars and cents. Write it like 1234.50.',
  ]);
});

test.each(['yes', 'check 1042', '3/14'])(
  'a Paid column that says %p is not an amount',
  cell => {
    const text = `Date,Income,Paid\n2026-03-14,300,${cell}`;

    expect(guessMapping(parseCsvTable(text)).columns.amount).toBeUndefined();
  },
);
