import type { IsoDate } from '../../common/isoDate';
import { UserFacingError } from '../../common/UserFacingError';
import {
  moneyEntryFieldsSchema,
  type MoneyEntryFields,
} from '../../money/moneyEntry';
import { parseSignedCents } from '../cells/amountCell';
import { parseCategory, parseTravelType } from '../cells/labelCell';
import type { ColumnRole } from '../columnRoles';
import { getCell, type CsvRow } from '../csvTable';
import { GIGTILL_LAYOUT, type CellGetter } from '../knownLayouts';
import type { RowAmount } from './readAmounts';
import type { RowContext } from './RowContext';

const MAX_QUOTED_LENGTH = 40;

export function createCellGetter(row: CsvRow, context: RowContext): CellGetter {
  return heading => getCell(row, context.normalizedHeadings.indexOf(heading));
}

/** Applies the rules of the entry form. Throws a UserFacingError that quotes the invalid value. */
export function validateEntryFields(
  fields: Partial<MoneyEntryFields>,
): MoneyEntryFields {
  const result = moneyEntryFieldsSchema.safeParse(fields);
  if (result.success) {
    return result.data;
  }
  const [{ path, message }] = result.error.issues;
  const fieldName = path[0] as keyof MoneyEntryFields;
  const value =
    fieldName === 'amountCents'
      ? Number(fields.amountCents) / 100
      : fields[fieldName];
  throw new UserFacingError(
    `“${String(value).slice(0, MAX_QUOTED_LENGTH)}”: ${message}`,
  );
}

function readText(row: CsvRow, role: ColumnRole, context: RowContext): string {
  const text = getCell(row, context.columns[role]);
  // Our export puts one apostrophe before text that a spreadsheet would evaluate. Banks pad with spaces.
  return context.layout === GIGTILL_LAYOUT
    ? text.replace(/^'/, '')
    : text.replace(/[ \u00a0]+/g, ' ');
}

function readMiles(text: string, context: RowContext): number | null {
  const miles =
    Number(text) || parseSignedCents(text, context.decimalMark) / 100;
  if (Number.isNaN(miles)) {
    throw new UserFacingError(`“${text}” isn’t a number of miles.`);
  }
  return miles || null;
}

export function buildEntryFields(
  row: CsvRow,
  date: IsoDate,
  amount: RowAmount,
  context: RowContext,
): MoneyEntryFields {
  const { layout, columns } = context;
  const { kind, amountCents } = amount;
  const getNamedCell = createCellGetter(row, context);
  const isOwnExport = layout === GIGTILL_LAYOUT;
  const description =
    readText(row, 'note', context) || layout?.getDefaultNote?.(getNamedCell);
  const name =
    readText(row, 'name', context) || layout?.getName?.(getNamedCell);
  const note = (isOwnExport ? [description] : [description, name])
    .filter(Boolean)
    .join(' · ');
  const venueName = readText(row, 'venue', context) || null;

  const statedCategory =
    amount.category ?? parseCategory(getCell(row, columns.category), kind);
  const category =
    statedCategory ??
    context.suggestCategory({ kind, note, isLinkedToShow: venueName !== null });
  const hasPayee = isOwnExport || category === 'band_pay';
  // A gig log's "Miles" beside a gas receipt does not make that expense a mileage deduction.
  const travelType =
    category === 'travel'
      ? parseTravelType(getCell(row, columns.travelType))
      : null;

  return validateEntryFields({
    kind,
    amountCents,
    date,
    category,
    autoCategorized: statedCategory === null,
    note,
    venueName,
    payeeName: (hasPayee && name) || null,
    travelType,
    miles: travelType && readMiles(getCell(row, columns.miles), context),
  });
}
