import {
  assertFileSizeAllowed,
  parseCsvTable,
} from '../../../model/import/csvTable';
import { buildSheet } from '../../support/csvImport';

const ROW = '2026-03-04,lesson,50\n';

test('a file of 50,000 rows is read', () => {
  expect(parseCsvTable(buildSheet(ROW.repeat(50_000))).rows).toHaveLength(
    50_000,
  );
});

test('a file of 50,001 rows is refused', () => {
  expect(() => parseCsvTable(buildSheet(ROW.repeat(50_001)))).toThrow(
    'This file has over 50,000 rows.',
  );
});

test('a file of exactly 10 MB is allowed', () => {
  expect(() => assertFileSizeAllowed(10_485_760)).not.toThrow();
});

test('a file one byte over 10 MB is refused', () => {
  expect(() => assertFileSizeAllowed(10_485_761)).toThrow(
    'This file is over 10 MB.',
  );
});

test.each(['latin1', 'utf16le'] as const)(
  'a file saved as %s is refused as not UTF-8',
  encoding => {
    const bytes = Buffer.from(buildSheet('2026-03-04,Café Señor,50'), encoding);

    expect(() => parseCsvTable(bytes.toString('utf8'))).toThrow(
      'This file isn’t UTF-8 text.',
    );
  },
);

test.each(['', 'Date,Note,Amount\n', 'Dear Sam,\nthanks for Friday.'])(
  'the text %p is refused as having no rows',
  text => {
    expect(() => parseCsvTable(text)).toThrow(
      'No row in this file has a date and an amount.',
    );
  },
);

test('an unclosed quotation mark is refused with its row number', () => {
  const text = buildSheet(
    '2026-03-04,lesson,50',
    '2026-03-05,"gig,300',
    '2026-03-06,lesson,50',
  );

  expect(() => parseCsvTable(text)).toThrow('Row 3 opens a quotation mark');
});

test('row numbers count title rows and empty rows', () => {
  const { rows } = parseCsvTable(`My gigs\n\n${buildSheet('', ROW)}`);

  expect(rows[0].rowNumber).toBe(5);
});
