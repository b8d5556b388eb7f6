import { useMemo, type ReactElement } from 'react';
import { LinkButton } from '../../../components/buttons/LinkButton';
import { FigureRow } from '../../../components/feedback/LabeledValue';
import { Fill, Row } from '../../../components/layout/containers';
import { Caption } from '../../../components/text';
import { CATEGORY_LABELS, KIND_LABELS } from '../../../formatters/categories';
import { formatMonth } from '../../../formatters/dates';
import { formatCents, formatSignedCents } from '../../../formatters/money';
import { joinDetails } from '../../../formatters/text';
import type { EntryFilter } from '../../../model/money/entryFilter';
import { calculateTotals } from '../../../model/money/totals';
import type { EntryQuery } from './useEntryQuery';

function isMonth(period: string): boolean {
  return period.includes('-');
}

function describeFilter({
  period,
  kind,
  category,
  venueName,
}: EntryFilter): string {
  return joinDetails(
    period !== null && isMonth(period)
      ? formatMonth(period)
      : (period ?? 'All years'),
    kind && KIND_LABELS[kind],
    category && CATEGORY_LABELS[category],
    venueName === '' ? 'No venue' : venueName,
  );
}

/** The totals of the listed entries, and the filter that they are limited to. */
export function MoneyTotals({ query }: { query: EntryQuery }): ReactElement {
  const { entries, filter } = query;
  const totals = useMemo(() => calculateTotals(entries), [entries]);
  const incomeLabel =
    filter.period === null || isMonth(filter.period)
      ? 'Income'
      : `${filter.period} income`;
  return (
    <>
      <FigureRow
        figures={[
          {
            label: incomeLabel,
            value: formatSignedCents('income', totals.incomeCents),
            color: 'income',
          },
          {
            label: 'Expenses',
            value: formatSignedCents('expense', totals.expenseCents),
            color: 'expense',
          },
          { label: 'Net', value: formatCents(totals.netCents) },
        ]}
      />
      {query.hasChosenFilter && (
        <Row>
          <Fill>
            <Caption $color="textPrimary">{describeFilter(filter)}</Caption>
          </Fill>
          <LinkButton
            label="Clear"
            accessibilityLabel="Clear filter"
            onPress={query.resetFilter}
          />
        </Row>
      )}
    </>
  );
}
