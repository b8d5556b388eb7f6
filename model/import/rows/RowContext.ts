import type { CategoryQuery } from '../../money/categorizeEntry';
import { createCategorySuggester } from '../../money/categorySuggester';
import type { Category, MoneyEntry } from '../../money/moneyEntry';
import {
  detectDecimalMark,
  parseSignedCents,
  type DecimalMark,
} from '../cells/amountCell';
import { normalizeLabel, parseKind } from '../cells/labelCell';
import { AMOUNT_ROLES, type ColumnIndexes } from '../columnRoles';
import {
  getCell,
  listColumnCells,
  type CsvRow,
  type CsvTable,
} from '../csvTable';
import type { ImportMapping } from '../importMapping';
import { findKnownLayout, type KnownLayout } from '../knownLayouts';

const SIGN_SAMPLE_ROW_COUNT = 1_000;

/** What reading one row needs to know about the whole file. */
export interface RowContext extends ImportMapping {
  layout: KnownLayout | undefined;
  normalizedHeadings: string[];
  decimalMark: DecimalMark;
  /** The sign of most amounts that a type column or an expense column marks as expenses, or 0 on a tie. */
  expenseSign: number;
  suggestCategory(query: CategoryQuery): Category;
}

function detectExpenseSign(
  rows: readonly CsvRow[],
  columns: ColumnIndexes,
): number {
  const expenseRows = rows.filter(
    row => parseKind(getCell(row, columns.kind)) === 'expense',
  );
  const signs = [
    ...listColumnCells(expenseRows, columns.amount),
    ...listColumnCells(rows, columns.expense),
  ].map(cell => Math.sign(parseSignedCents(cell)) || 0);
  return Math.sign(signs.reduce((sum, sign) => sum + sign, 0));
}

export function createRowContext(
  { headings, rows }: CsvTable,
  mapping: ImportMapping,
  existingEntries: readonly MoneyEntry[],
): RowContext {
  const { columns } = mapping;
  return {
    ...mapping,
    layout: findKnownLayout(headings),
    normalizedHeadings: headings.map(normalizeLabel),
    decimalMark: detectDecimalMark(
      AMOUNT_ROLES.flatMap(role => listColumnCells(rows, columns[role])),
    ),
    expenseSign: detectExpenseSign(
      rows.slice(0, SIGN_SAMPLE_ROW_COUNT),
      columns,
    ),
    suggestCategory: createCategorySuggester(existingEntries),
  };
}
