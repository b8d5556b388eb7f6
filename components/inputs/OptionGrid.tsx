import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { SPACING } from '../../theme/metrics';
import { ButtonLabel, ButtonOutline } from '../buttons/Button';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

/** The gap as a share of the narrowest grid, which is 288 wide. */
const GAP_PERCENT = 2.8;

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${SPACING.small}px;
`;

// A cell is as wide as its label needs, so no label wraps or clips. Short labels get equal cells.
const Cell = styled(ButtonOutline)<{ $minWidthPercent: number }>`
  min-width: ${({ $minWidthPercent }) => $minWidthPercent}%;
  max-width: 100%;
  padding: ${SPACING.tiny}px 1px;
`;

export interface Option<Value> {
  value: Value;
  label: string;
}

/** Returns an option for each of `values`. */
export function buildOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Option<Value>[] {
  return values.map(value => ({ value, label: labels[value] }));
}

interface GridProps<Value> {
  options: readonly Option<Value>[];
  /** The most cells in a row. */
  columnCount?: number;
}

interface CellsProps<Value> extends GridProps<Value> {
  role: 'radio' | 'checkbox';
  selectedValues: readonly (Value | null)[];
  onPress(value: Value): void;
}

function OptionCells<Value>({
  options,
  columnCount = 3,
  role,
  selectedValues,
  onPress,
}: CellsProps<Value>): ReactElement {
  const cellCount = Math.min(columnCount, options.length);
  const minWidthPercent = (100 - GAP_PERCENT * (cellCount - 1)) / cellCount;
  return (
    <Grid role={role === 'radio' ? 'radiogroup' : undefined}>
      {options.map(({ value, label }) => {
        const isSelected = selectedValues.includes(value);
        return (
          <Cell
            key={String(value)}
            role={role}
            label={label}
            aria-checked={isSelected}
            onPress={() => onPress(value)}
            $variant={isSelected ? 'primary' : 'muted'}
            $minWidthPercent={minWidthPercent}
          >
            <ButtonLabel $color={isSelected ? 'textPrimary' : 'textSecondary'}>
              {label}
            </ButtonLabel>
          </Cell>
        );
      })}
    </Grid>
  );
}

interface SingleProps<Value> extends GridProps<Value> {
  value: Value | null;
  onChange(value: Value): void;
}

/** A grid in which one option is chosen. */
export function OptionGrid<Value>({
  value,
  onChange,
  ...grid
}: SingleProps<Value>): ReactElement {
  return (
    <OptionCells
      {...grid}
      role="radio"
      selectedValues={[value]}
      onPress={onChange}
    />
  );
}

/** An OptionGrid with a label, for a form. */
export function OptionField<Value>({
  label,
  hint,
  error,
  ...grid
}: SingleProps<Value> & FieldFrameProps): ReactElement {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <OptionGrid {...grid} />
    </FieldFrame>
  );
}

interface MultipleProps<Value> extends GridProps<Value> {
  value: Value[];
  onChange(value: Value[]): void;
}

/** A grid in which any number of options are chosen. */
export function MultiOptionGrid<Value>({
  value,
  onChange,
  options,
  columnCount,
}: MultipleProps<Value>): ReactElement {
  const toggleOption = (option: Value): void =>
    onChange(
      value.includes(option)
        ? value.filter(item => item !== option)
        : [...value, option],
    );
  return (
    <OptionCells
      options={options}
      columnCount={columnCount}
      role="checkbox"
      selectedValues={value}
      onPress={toggleOption}
    />
  );
}
