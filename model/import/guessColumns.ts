import { isAmountText } from './cells/amountCell';
import { isDateText } from './cells/dateCell';
import { normalizeLabel, parseKind } from './cells/labelCell';
import {
  AMOUNT_ROLES,
  COLUMN_ROLES,
  includesPhrase,
  ROLE_HEADINGS,
  type ColumnIndexes,
  type ColumnRole,
} from './columnRoles';
import { listColumnCells, type CsvTable } from './csvTable';
import { findKnownLayout } from './knownLayouts';

const SAMPLE_ROW_COUNT = 200;
const MAX_GUESSED_COLUMN_COUNT = 100;
const IGNORED_HEADING_PATTERN = /\b(balance|bal|running|ytd|id)\b/;
const SUM_HEADING_PATTERN = /\b(total|net|sum|gross)\b/;

/** Matches `300 cash` and `€300`, but not `check 1042`, `3/14` or `7:00`. */
const AMOUNT_LIKE_PATTERN = /^\W*\d[^:/-]*$/;

interface Column {
  index: number;
  heading: string;
  sampleCells: string[];
}

function listColumns({ headings, rows }: CsvTable): Column[] {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  return headings.slice(0, MAX_GUESSED_COLUMN_COUNT).map((heading, index) => ({
    index,
    heading: normalizeLabel(heading),
    sampleCells: listColumnCells(sampleRows, index),
  }));
}

function isValidCell(cell: string, role: ColumnRole): boolean {
  if (role === 'date') {
    return isDateText(cell);
  }
  if (role === 'kind') {
    return parseKind(cell) !== null;
  }
  return AMOUNT_ROLES.some(amountRole => amountRole === role)
    ? isAmountText(cell)
    : true;
}

function hasMajority(
  column: Column,
  predicate: (cell: string) => boolean,
): boolean {
  return (
    column.sampleCells.filter(predicate).length > column.sampleCells.length / 2
  );
}

/** Returns whether the amount column repeats other amount columns, as "Net" does beside "In" and "Out". */
function isAmountDerived(
  indexes: ColumnIndexes,
  amountHeading: string,
): boolean {
  const otherRoles = AMOUNT_ROLES.filter(
    role => role !== 'amount' && role in indexes,
  );
  return (
    ('income' in indexes && 'expense' in indexes) ||
    (otherRoles.length > 0 && SUM_HEADING_PATTERN.test(amountHeading))
  );
}

/** Guesses each role's column from a known layout, or else from the headings and then from the cells. */
export function guessColumns(table: CsvTable): ColumnIndexes {
  const columns = listColumns(table);
  const indexes: ColumnIndexes = {};
  const assignRole = (
    role: ColumnRole,
    predicate: (column: Column) => boolean,
  ): void => {
    const assignedIndexes = Object.values(indexes);
    const match =
      !(role in indexes) &&
      columns.find(
        column =>
          !assignedIndexes.includes(column.index) &&
          !IGNORED_HEADING_PATTERN.test(column.heading) &&
          predicate(column),
      );
    if (match) {
      indexes[role] = match.index;
    }
  };
  const assignByHeading = (
    matchesPhrase: (heading: string, phrase: string) => boolean,
    roles: readonly ColumnRole[],
  ): void => {
    for (const role of roles) {
      for (const phrase of ROLE_HEADINGS[role]) {
        assignRole(
          role,
          ({ heading, sampleCells }) =>
            matchesPhrase(heading, phrase) &&
            (sampleCells.length === 0 ||
              sampleCells.some(cell => isValidCell(cell, role))),
        );
      }
    }
  };

  const layout = findKnownLayout(table.headings);
  if (layout) {
    for (const role of COLUMN_ROLES) {
      assignRole(role, ({ heading }) => heading === layout.roleHeadings[role]);
    }
    return indexes;
  }

  assignByHeading((heading, phrase) => heading === phrase, COLUMN_ROLES);
  // "Debit amount" is an expense column, so `amount` comes after the other amount roles.
  assignByHeading(includesPhrase, [
    'date',
    'tips',
    'income',
    'expense',
    'amount',
    'category',
    'note',
  ]);
  assignRole('date', column => hasMajority(column, isDateText));
  assignRole('date', ({ heading }) => includesPhrase(heading, 'date'));
  assignRole('kind', column =>
    hasMajority(column, cell => isValidCell(cell, 'kind')),
  );
  // An amount column with no readable cell keeps its role, so its rows are skipped with a reason
  // instead of being imported without that amount.
  for (const role of AMOUNT_ROLES) {
    assignRole(
      role,
      column =>
        ROLE_HEADINGS[role].includes(column.heading) &&
        hasMajority(
          column,
          cell => AMOUNT_LIKE_PATTERN.test(cell) && !isDateText(cell),
        ),
    );
  }
  if (!AMOUNT_ROLES.some(role => role in indexes)) {
    // Row numbers and check numbers are amounts too, so a column with cents or a sign comes first.
    assignRole(
      'amount',
      column =>
        hasMajority(column, isAmountText) &&
        column.sampleCells.some(cell => /\D/.test(cell)),
    );
    assignRole('amount', column => hasMajority(column, isAmountText));
  }
  assignRole('note', column =>
    hasMajority(column, cell => /[a-z]{2}/i.test(cell) && !isDateText(cell)),
  );

  if (
    indexes.amount !== undefined &&
    isAmountDerived(indexes, columns[indexes.amount].heading)
  ) {
    delete indexes.amount;
  }
  return indexes;
}
