import { useMemo, type ReactElement } from 'react';
import { buildOptions, OptionField } from '../../components/inputs/OptionGrid';
import {
  DATE_ORDERS,
  requiresDateOrder,
  type DateOrder,
} from '../../model/import/cells/dateCell';
import { getCell } from '../../model/import/csvTable';
import {
  requiresPositiveKind,
  type PositiveKind,
} from '../../model/import/importMapping';
import type { MappingFieldProps } from './ColumnFields';

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  monthFirst: 'Month',
  dayFirst: 'Day',
  yearFirst: 'Year',
};

const POSITIVE_KIND_LABELS: Record<PositiveKind, string> = {
  income: 'Income',
  expense: 'Expenses',
  byCategory: 'Both, by category',
};

/** The choices that a file's cells may leave open. */
export function MappingQuestions({
  table,
  mapping,
  errors,
  onChange,
}: MappingFieldProps): ReactElement {
  const dateIndex = mapping.columns.date;
  const numericDateRow = useMemo(
    () => table.rows.find(row => requiresDateOrder(getCell(row, dateIndex))),
    [table, dateIndex],
  );
  const positiveKinds: PositiveKind[] =
    mapping.columns.category === undefined
      ? ['income', 'expense']
      : ['income', 'expense', 'byCategory'];

  return (
    <>
      {numericDateRow && (
        <OptionField
          label="Dates start with the"
          hint={`Row ${numericDateRow.rowNumber} has “${getCell(numericDateRow, dateIndex)}”.`}
          error={errors.dateOrder}
          options={buildOptions(DATE_ORDERS, DATE_ORDER_LABELS)}
          value={mapping.dateOrder}
          onChange={dateOrder => onChange({ ...mapping, dateOrder })}
        />
      )}
      {requiresPositiveKind(mapping) && (
        <OptionField
          label="Amounts with no minus are"
          error={errors.positiveKind}
          options={buildOptions(positiveKinds, POSITIVE_KIND_LABELS)}
          columnCount={2}
          value={mapping.positiveKind}
          onChange={positiveKind => onChange({ ...mapping, positiveKind })}
        />
      )}
    </>
  );
}
