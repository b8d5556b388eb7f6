import { UserFacingError } from '../../common/UserFacingError';
import type { Category, EntryKind } from '../../money/moneyEntry';
import { parseSignedCents } from '../cells/amountCell';
import { parseCategoryKind, parseKind } from '../cells/labelCell';
import { AMOUNT_ROLES, type AmountRole } from '../columnRoles';
import { getCell, type CsvRow } from '../csvTable';
import type { RowContext } from './RowContext';

export interface RowAmount {
  kind: EntryKind;
  amountCents: number;
  /** Set where the column decides the category. */
  category?: Category;
  warning?: string;
}

export function readSignedCents(text: string, context: RowContext): number {
  const signedCents = parseSignedCents(text, context.decimalMark);
  if (Number.isNaN(signedCents)) {
    throw new UserFacingError(
      `“${text}” isn’t a clear amount in US dollars and cents. Write it like 1234.50.`,
    );
  }
  return signedCents;
}

/** Returns the kind that a column states regardless of the amount's sign, or null. */
function findStatedKind(
  row: CsvRow,
  role: AmountRole,
  context: RowContext,
): EntryKind | null {
  const { columns, positiveKind } = context;
  if (role !== 'amount') {
    return role === 'expense' ? 'expense' : 'income';
  }
  if (columns.kind !== undefined) {
    return parseKind(getCell(row, columns.kind));
  }
  return positiveKind === 'byCategory'
    ? parseCategoryKind(getCell(row, columns.category))
    : null;
}

function readKindFromSign(
  row: CsvRow,
  signedCents: number,
  context: RowContext,
): EntryKind {
  const { columns, positiveKind, expenseSign } = context;
  if (signedCents < 0) {
    return positiveKind === 'expense' ? 'income' : 'expense';
  }
  const hasPositiveExpenses = columns.kind !== undefined && expenseSign > 0;
  if (
    positiveKind === null ||
    positiveKind === 'byCategory' ||
    hasPositiveExpenses
  ) {
    const label =
      getCell(row, columns.kind ?? columns.category) ||
      getCell(row, columns.amount);
    throw new UserFacingError(
      `“${label}” could be income or an expense. Give the row the type Income or Expense.`,
    );
  }
  return positiveKind;
}

function readAmount(
  row: CsvRow,
  role: AmountRole,
  context: RowContext,
): RowAmount | null {
  const text = getCell(row, context.columns[role]);
  const signedCents = text === '' ? 0 : readSignedCents(text, context);
  if (signedCents === 0) {
    return null;
  }
  const statedKind = findStatedKind(row, role, context);
  if (statedKind === 'income' && signedCents < 0) {
    throw new UserFacingError(
      `“${text}” is negative but listed as income. List money that you paid back as an expense.`,
    );
  }
  const isPossibleRefund =
    statedKind === 'expense' && signedCents * context.expenseSign < 0;
  return {
    kind: statedKind ?? readKindFromSign(row, signedCents, context),
    amountCents: Math.abs(signedCents),
    category: role === 'tips' || role === 'merch' ? role : undefined,
    warning: isPossibleRefund
      ? `“${text}” has a different sign from your other expenses. Leave it out if it’s a refund.`
      : undefined,
  };
}

/** Returns the non-zero amounts of `row`. Throws a UserFacingError for an unreadable or ambiguous one. */
export function readAmounts(row: CsvRow, context: RowContext): RowAmount[] {
  return AMOUNT_ROLES.flatMap(role => readAmount(row, role, context) ?? []);
}
