import { useState, type ReactElement } from 'react';
import { LinkButton } from '../../components/buttons/LinkButton';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import type { Choice } from '../../components/inputs/ChoiceModal';
import { Caption } from '../../components/text';
import { joinDetails } from '../../formatters/text';
import { listDistinct } from '../../model/common/collections';
import { COLUMN_ROLES, type ColumnRole } from '../../model/import/columnRoles';
import { listColumnCells, type CsvTable } from '../../model/import/csvTable';
import {
  assignColumn,
  type ImportMapping,
  type MappingErrors,
} from '../../model/import/importMapping';

const EXAMPLE_ROW_COUNT = 50;
const EXAMPLE_COUNT = 2;
const MAX_EXAMPLE_LENGTH = 40;
const REQUIRED_ROLES: ColumnRole[] = ['date', 'amount'];

const ROLE_LABELS: Record<ColumnRole, string> = {
  date: 'Date',
  amount: 'Amount',
  income: 'Money in',
  expense: 'Money out',
  tips: 'Tips',
  merch: 'Merch sales',
  kind: 'Income or expense',
  note: 'Note',
  category: 'Category',
  name: 'Paid to or by',
  venue: 'Venue',
  travelType: 'Travel type',
  miles: 'Miles',
};

export interface MappingFieldProps {
  table: CsvTable;
  mapping: ImportMapping;
  errors: MappingErrors;
  onChange(mapping: ImportMapping): void;
}

function buildColumnChoice(
  { headings, rows }: CsvTable,
  columnIndex: number,
): Choice {
  const examples = listDistinct(
    listColumnCells(rows.slice(0, EXAMPLE_ROW_COUNT), columnIndex),
  )
    .slice(0, EXAMPLE_COUNT)
    .map(cell => cell.slice(0, MAX_EXAMPLE_LENGTH));
  return {
    id: String(columnIndex),
    title: headings[columnIndex] || `Column ${columnIndex + 1}`,
    subtitle: joinDetails(...examples),
  };
}

/** A column picker for each role in use, and on request for every role. */
export function ColumnFields({
  table,
  mapping,
  errors,
  onChange,
}: MappingFieldProps): ReactElement {
  const [visibleRoles, setVisibleRoles] = useState(() =>
    COLUMN_ROLES.filter(
      role =>
        REQUIRED_ROLES.includes(role) || mapping.columns[role] !== undefined,
    ),
  );
  const choices = table.headings.map((_, index) =>
    buildColumnChoice(table, index),
  );
  const assignedIndexes = Object.values(mapping.columns);
  const unassignedTitles = choices
    .filter(
      (choice, index) => choice.subtitle && !assignedIndexes.includes(index),
    )
    .map(choice => choice.title);

  const renderField = (role: ColumnRole): ReactElement => {
    const choice = choices.find((_, index) => index === mapping.columns[role]);
    return (
      <ChoiceField
        key={role}
        label={ROLE_LABELS[role]}
        hint={choice?.subtitle}
        error={errors[role]}
        value={choice?.id ?? null}
        valueText={choice?.title ?? null}
        noneLabel="No column"
        listChoices={() => choices}
        onChange={id =>
          onChange(
            assignColumn(
              table,
              mapping,
              role,
              id === null ? undefined : Number(id),
            ),
          )
        }
      />
    );
  };

  return (
    <>
      {visibleRoles.map(renderField)}
      {unassignedTitles.length > 0 && (
        <Caption>{`Other columns: ${unassignedTitles.join(', ')}`}</Caption>
      )}
      {visibleRoles.length < COLUMN_ROLES.length && (
        <LinkButton
          label="Use more columns"
          onPress={() => setVisibleRoles(COLUMN_ROLES)}
        />
      )}
    </>
  );
}
