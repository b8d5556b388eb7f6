import { useMemo, type ReactElement } from 'react';
import { FigureRow } from '../../../components/feedback/LabeledValue';
import { SummaryPanel } from '../../../components/layout/SummaryPanel';
import { formatCents, formatSignedCents } from '../../../formatters/money';
import { isMonthPeriod } from '../../../model/money/entryFilter';
import { calculateTotals } from '../../../model/money/totals';
import type { EntryQuery } from './useEntryQuery';

/** The totals of the listed entries. */
export function MoneyTotals({ query }: { query: EntryQuery }): ReactElement {
  const { entries, filter } = query;
  const totals = useMemo(() => calculateTotals(entries), [entries]);
  const incomeLabel =
    filter.period === null || isMonthPeriod(filter.period)
      ? 'Income'
      : `${filter.period} income`;
  return (
    <SummaryPanel>
      <FigureRow
        figures={[
          {
            label: incomeLabel,
            value: formatSignedCents('income', totals.incomeCents),
            color: totals.incomeCents > 0 ? 'income' : undefined,
          },
          {
            label: 'Expenses',
            value: formatSignedCents('expense', totals.expenseCents),
            color: totals.expenseCents > 0 ? 'expense' : undefined,
          },
          { label: 'Net', value: formatCents(totals.netCents) },
        ]}
      />
    </SummaryPanel>
  );
}
