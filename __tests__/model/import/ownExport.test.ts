import fc from 'fast-check';
import { buildEntriesCsv } from '../../../documents/entriesCsv';
import {
  CATEGORIES_BY_KIND,
  moneyEntryFieldsSchema,
  TRAVEL_TYPES,
  type MoneyEntryFields,
} from '../../../model/money/moneyEntry';
import { buildImportChanges } from '../../support/csvImport';
import { createLocalRecords } from '../../support/localRecords';

/** Exports `entries`, imports the file into an empty account, and returns that account's entries. */
async function exportAndImport(...entries: Partial<MoneyEntryFields>[]) {
  const text = buildEntriesCsv(
    entries.map(fields =>
      moneyEntryFieldsSchema.parse({
        kind: 'expense',
        category: 'gear',
        amountCents: 1_800,
        date: '2026-03-04',
        ...fields,
      }),
    ),
  );
  const { records, saveChanges } = createLocalRecords();
  saveChanges(...(await buildImportChanges(text)));
  return records.listAll('moneyEntry');
}

test('every amount keeps its kind, category and date, so every total is the same', async () => {
  const entryArbitrary = fc.constantFrom('income', 'expense').chain(kind =>
    fc.record({
      kind: fc.constant(kind),
      category: fc.constantFrom(...CATEGORIES_BY_KIND[kind]),
      amountCents: fc.oneof(
        fc.constant(5_000),
        fc.integer({ min: 1, max: 100_000_000 }),
      ),
      date: fc.constant('2026-12-31'),
      note: fc.string().map(text => text.trim()),
    }),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.array(entryArbitrary, { minLength: 1 }),
      async entries => {
        expect(await exportAndImport(...entries)).toMatchObject(entries);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  'Café Señor',
  '=SUM(A1)',
  '<b>',
  "'Round Midnight",
  '-5 dB pad',
  '12" speaker, used; "as is"',
  'line one\nline two',
  'two  spaces',
  'Transfer to savings',
  'Total',
])('the text %p stays intact', async text => {
  const fields = { note: text, venueName: text, payeeName: text };

  expect(await exportAndImport(fields)).toMatchObject([fields]);
});

test.each(TRAVEL_TYPES)('the travel type %p stays intact', async travelType => {
  expect(
    await exportAndImport({ category: 'travel', travelType }),
  ).toMatchObject([{ travelType }]);
});

test('miles stay intact', async () => {
  expect(
    await exportAndImport({ category: 'travel', miles: 42.5 }),
  ).toMatchObject([{ travelType: 'mileage', miles: 42.5 }]);
});
