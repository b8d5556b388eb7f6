import { parseSignedCents } from './cells/amountCell';
import { detectDateOrder, type DateOrder } from './cells/dateCell';
import {
  AMOUNT_ROLES,
  COLUMN_ROLES,
  type ColumnIndexes,
  type ColumnRole,
} from './columnRoles';
import { listColumnCells, type CsvTable } from './csvTable';
import { guessColumns } from './guessColumns';
import { findKnownLayout } from './knownLayouts';

export type PositiveKind = 'income' | 'expense' | 'byCategory';

/** How a table is read. A null property is a question for the user. */
export interface ImportMapping {
  columns: ColumnIndexes;
  dateOrder: DateOrder | null;
  /** What a positive amount is, where no type column says so. */
  positiveKind: PositiveKind | null;
}

export type MappingErrors = Partial<
  Record<ColumnRole | 'dateOrder' | 'positiveKind', string>
>;

function guessDateOrder(
  table: CsvTable,
  columns: ColumnIndexes,
): DateOrder | null {
  const dateOrder = detectDateOrder(listColumnCells(table.rows, columns.date));
  return dateOrder ?? findKnownLayout(table.headings)?.dateOrder ?? null;
}

function guessPositiveKind(
  table: CsvTable,
  columns: ColumnIndexes,
): PositiveKind | null {
  const amountCells = new Set(listColumnCells(table.rows, columns.amount));
  const isSigned =
    findKnownLayout(table.headings) !== undefined ||
    [...amountCells].some(cell => parseSignedCents(cell) < 0);
  return isSigned ? 'income' : null;
}

export function guessMapping(table: CsvTable): ImportMapping {
  const columns = guessColumns(table);
  return {
    columns,
    dateOrder: guessDateOrder(table, columns),
    positiveKind: guessPositiveKind(table, columns),
  };
}

/** Gives `role` the column `columnIndex`, or none. That column loses any other role, so no amount is read twice. */
export function assignColumn(
  table: CsvTable,
  mapping: ImportMapping,
  role: ColumnRole,
  columnIndex: number | undefined,
): ImportMapping {
  const columns = { ...mapping.columns };
  for (const otherRole of COLUMN_ROLES) {
    if (columns[otherRole] === columnIndex) {
      delete columns[otherRole];
    }
  }
  columns[role] = columnIndex;
  return {
    columns,
    dateOrder:
      role === 'date' ? guessDateOrder(table, columns) : mapping.dateOrder,
    positiveKind:
      role === 'amount'
        ? guessPositiveKind(table, columns)
        : mapping.positiveKind,
  };
}

export function requiresPositiveKind({ columns }: ImportMapping): boolean {
  return columns.amount !== undefined && columns.kind === undefined;
}

export function validateMapping(mapping: ImportMapping): MappingErrors {
  const errors: MappingErrors = {};
  if (mapping.columns.date === undefined) {
    errors.date = 'Choose the column with the dates.';
  }
  if (AMOUNT_ROLES.every(role => mapping.columns[role] === undefined)) {
    errors.amount = 'Choose the column with the amounts.';
  }
  if (mapping.dateOrder === null) {
    errors.dateOrder = 'These dates can be read more than one way. Choose one.';
  }
  if (mapping.positiveKind === null && requiresPositiveKind(mapping)) {
    errors.positiveKind =
      'Choose whether these amounts are income or expenses.';
  }
  return errors;
}
