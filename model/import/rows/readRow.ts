import { isDeepEqual } from '../../common/comparison';
import type { IsoDate } from '../../common/isoDate';
import { UserFacingError } from '../../common/UserFacingError';
import type { MoneyEntryFields } from '../../money/moneyEntry';
import { parseDateText } from '../cells/dateCell';
import { normalizeLabel } from '../cells/labelCell';
import { getCell, isHeaderRow, type CsvRow } from '../csvTable';
import { GIGTILL_LAYOUT } from '../knownLayouts';
import {
  buildEntryFields,
  createCellGetter,
  validateEntryFields,
} from './buildEntryFields';
import {
  findIgnoredTypeReason,
  findUnsettledReason,
  isTotalLabel,
  isTransferNote,
} from './nonEntryRows';
import { readAmounts, readSignedCents } from './readAmounts';
import type { RowContext } from './RowContext';

export interface RowEntry {
  rowNumber: number;
  fields: MoneyEntryFields;
  /** The note reads like a transfer or a total. That is a guess, so the user can overrule it. */
  isTransferOrTotal: boolean;
  warning?: string;
}

/** A skipped transfer can still have an entry: its fee. */
interface RowResult {
  entries: RowEntry[];
  skipReason: string | null;
}

function describeUndatedRow(row: CsvRow, context: RowContext): string {
  if (isHeaderRow(row)) {
    if (
      !isDeepEqual(row.cells.map(normalizeLabel), context.normalizedHeadings)
    ) {
      throw new UserFacingError(
        `Row ${row.rowNumber} starts a second table with other columns. Save each table as its own file.`,
      );
    }
    return 'It repeats the column headings.';
  }
  if (row.cells.some(isTotalLabel)) {
    return 'It’s a total or a balance.';
  }
  const dateText = getCell(row, context.columns.date);
  return dateText === ''
    ? 'It has no date.'
    : `“${dateText}” isn’t a real date with a year. Write it like 2026-03-31.`;
}

function readFeeEntries(
  row: CsvRow,
  date: IsoDate,
  context: RowContext,
): RowEntry[] {
  const { layout } = context;
  if (!layout?.getFee) {
    return [];
  }
  const signedCents = readSignedCents(
    layout.getFee(createCellGetter(row, context)),
    context,
  );
  if (signedCents === 0) {
    return [];
  }
  const amountCents = Math.abs(signedCents);
  const fields = validateEntryFields(
    signedCents < 0
      ? {
          date,
          amountCents,
          kind: 'expense',
          category: 'fees',
          note: `${layout.name} fee`,
        }
      : {
          date,
          amountCents,
          kind: 'income',
          category: 'other_income',
          note: `${layout.name} fee refund`,
        },
  );
  return [{ rowNumber: row.rowNumber, fields, isTransferOrTotal: false }];
}

function readDatedRow(
  row: CsvRow,
  date: IsoDate,
  context: RowContext,
): RowResult {
  const getNamedCell = createCellGetter(row, context);
  const unsettledReason = findUnsettledReason(getNamedCell);
  if (unsettledReason) {
    return { entries: [], skipReason: unsettledReason };
  }
  const feeEntries = readFeeEntries(row, date, context);
  const ignoredTypeReason = findIgnoredTypeReason(getNamedCell, context.layout);
  if (ignoredTypeReason) {
    return { entries: feeEntries, skipReason: ignoredTypeReason };
  }
  const entries = readAmounts(row, context)
    .map((amount): RowEntry => {
      const fields = buildEntryFields(row, date, amount, context);
      const isTransferOrTotal =
        context.layout !== GIGTILL_LAYOUT &&
        (isTransferNote(fields.note) ||
          isTotalLabel(fields.note || (fields.venueName ?? '')));
      return {
        rowNumber: row.rowNumber,
        fields,
        isTransferOrTotal,
        warning: amount.warning,
      };
    })
    .concat(feeEntries);
  return {
    entries,
    skipReason: entries.length > 0 ? null : 'It has no amount.',
  };
}

/** Returns the entries of `row`, or why it is skipped. Throws a UserFacingError if it starts another table. */
export function readRow(row: CsvRow, context: RowContext): RowResult {
  const { columns, dateOrder } = context;
  const date =
    dateOrder && parseDateText(getCell(row, columns.date), dateOrder);
  if (!date) {
    return { entries: [], skipReason: describeUndatedRow(row, context) };
  }
  try {
    return readDatedRow(row, date, context);
  } catch (error) {
    if (error instanceof UserFacingError) {
      return { entries: [], skipReason: error.message };
    }
    throw error;
  }
}
