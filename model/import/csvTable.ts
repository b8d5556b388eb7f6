import Papa from 'papaparse';
import { UserFacingError } from '../common/UserFacingError';
import { isAmountText } from './cells/amountCell';
import { isDateText } from './cells/dateCell';
import { normalizeLabel } from './cells/labelCell';
import { hasRequiredHeadings } from './columnRoles';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const MAX_ROW_COUNT = 50_000;
const SAMPLE_ROW_COUNT = 100;
const SAMPLE_TEXT_LENGTH = 20_000;
const DELIMITERS = [',', ';', '\t', '|'];

export interface CsvRow {
  /** The row's number in a spreadsheet, where title rows and empty rows count. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  /** The heading of each column as written. All are empty in a file without a header row. */
  headings: string[];
  rows: CsvRow[];
}

export function assertFileSizeAllowed(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new UserFacingError(
      'This file is over 10 MB. Split it by year and import each part.',
    );
  }
}

/** Decoding bytes that are not UTF-8 leaves U+FFFD or NUL. After a UTF-8 byte-order mark they are content. */
function assertUtf8(text: string): void {
  if (/[\ufffd\0]/.test(text) && !text.startsWith(Papa.BYTE_ORDER_MARK)) {
    throw new UserFacingError(
      'This file isn’t UTF-8 text. In your spreadsheet, save it as “CSV UTF-8” and try again.',
    );
  }
}

function assertRowCountAllowed(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new UserFacingError(
      'This file has over 50,000 rows. Split it by year and import each part.',
    );
  }
}

export function getCell(row: CsvRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
}

/** Returns the non-empty cells of one column. */
export function listColumnCells(
  rows: readonly CsvRow[],
  columnIndex: number | undefined,
): string[] {
  return columnIndex === undefined
    ? []
    : rows.map(row => row.cells[columnIndex]).filter(Boolean);
}

export function isHeaderRow({ cells }: CsvRow): boolean {
  return (
    !cells.some(cell => isAmountText(cell) || isDateText(cell)) &&
    hasRequiredHeadings(cells.map(normalizeLabel))
  );
}

function isDataRow({ cells }: CsvRow): boolean {
  return cells.some(isDateText) && cells.some(isAmountText);
}

// Papa Parse guesses by cell counts, which title rows and decimal commas mislead.
function detectDelimiter(text: string): string {
  const sampleText = text.slice(0, SAMPLE_TEXT_LENGTH);
  const readableRowCounts = DELIMITERS.map(
    delimiter =>
      Papa.parse<string[]>(sampleText, { delimiter })
        .data.map((cells, index) => buildRow(cells, index + 1))
        .filter(row => isDataRow(row) || isHeaderRow(row)).length,
  );
  return DELIMITERS[readableRowCounts.indexOf(Math.max(...readableRowCounts))];
}

function buildRow(cells: string[], rowNumber: number): CsvRow {
  return { rowNumber, cells: cells.map(cell => cell.trim()) };
}

function parseNonEmptyRows(text: string): CsvRow[] {
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: detectDelimiter(text),
    newline: '\n',
    step({ data: cells, errors }) {
      rowNumber += 1;
      // Banks leave quotes unescaped within a description, which is harmless unless rows merge.
      if (errors.length > 0 && cells.some(cell => cell.includes('\n'))) {
        throw new UserFacingError(
          `Row ${rowNumber} opens a quotation mark (") that isn’t closed. Fix it and try again.`,
        );
      }
      const row = buildRow(cells, rowNumber);
      if (row.cells.some(Boolean)) {
        rows.push(row);
        assertRowCountAllowed(rows.length - SAMPLE_ROW_COUNT);
      }
    },
  });
  return rows;
}

/** Returns the row with known headings, or else the row that labels the first data row's date and amount. */
function findHeaderRow(rows: readonly CsvRow[]): CsvRow | undefined {
  const knownHeaderRow = rows.find(isHeaderRow);
  const dataIndex = rows.findIndex(isDataRow);
  if (knownHeaderRow || dataIndex < 1) {
    return knownHeaderRow;
  }
  const previousRow = rows[dataIndex - 1];
  const labelsEveryValue = rows[dataIndex].cells.every(
    (cell, index) =>
      !(isDateText(cell) || isAmountText(cell)) ||
      /^\D+$/.test(getCell(previousRow, index)),
  );
  return labelsEveryValue ? previousRow : undefined;
}

/** Parses CSV text, without its title rows and empty rows. Throws a UserFacingError if it holds no table. */
export function parseCsvTable(text: string): CsvTable {
  assertFileSizeAllowed(text.length);
  assertUtf8(text);
  const allRows = parseNonEmptyRows(text.replace(/\r+\n?/g, '\n'));
  const sampleRows = allRows.slice(0, SAMPLE_ROW_COUNT);
  const headerRow = findHeaderRow(sampleRows);
  const rows = headerRow
    ? allRows.filter(
        row => row.rowNumber > headerRow.rowNumber || isDataRow(row),
      )
    : allRows;
  assertRowCountAllowed(rows.length);
  if (rows.length === 0 || !(headerRow || sampleRows.some(isDataRow))) {
    throw new UserFacingError(
      'No row in this file has a date and an amount. In your spreadsheet, save it as “CSV UTF-8” and try again.',
    );
  }
  const columnCount = Math.max(...sampleRows.map(row => row.cells.length));
  return { headings: headerRow?.cells ?? Array(columnCount).fill(''), rows };
}
