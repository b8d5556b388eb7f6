import { formatMediumDate, formatMonth } from '../../formatters/dates';
import { html, type SafeHtml } from '../../formatters/html';
import { formatCents } from '../../formatters/money';
import { formatQuarter } from '../../formatters/tax';
import {
  calculateBreakdown,
  type BreakdownRow,
  type Totals,
} from '../../model/money/totals';
import type { TaxYearSummary } from '../../model/tax/summarizeTaxYear';
import { buildAmountColumns, renderTable } from './reportTable';

const TOTALS_COLUMNS = buildAmountColumns('Income', 'Expenses', 'Net');

function formatTotals({
  incomeCents,
  expenseCents,
  netCents,
}: Totals): string[] {
  return [incomeCents, expenseCents, netCents].map(formatCents);
}

export function renderPeriods({ periods, estimate }: TaxYearSummary): SafeHtml {
  const table = renderTable(
    [
      { title: 'Period', className: 'nowrap' },
      { title: 'Due', className: 'nowrap' },
      ...TOTALS_COLUMNS,
      ...buildAmountColumns('Estimate'),
    ],
    [
      ...periods.map(period => ({
        cells: [
          formatQuarter(period),
          formatMediumDate(period.dueDate),
          ...formatTotals(period.totals),
          formatCents(period.estimateCents),
        ],
      })),
      {
        cells: [
          'Whole year',
          '',
          ...formatTotals(estimate.profit),
          formatCents(estimate.totalCents),
        ],
        isTotal: true,
      },
    ],
  );
  return html`<h2>Totals by IRS payment period</h2>
    <p class="muted">
      Each estimate is the tax on the year to date less the earlier estimates,
      and never below zero. After a loss they can add up to more than the
      year’s.
    </p>
    ${table}`;
}

function renderBreakdown(
  title: string,
  rows: BreakdownRow[],
  formatKey: (key: string) => string,
  yearTotals: Totals,
): SafeHtml {
  const table = renderTable(
    [{ title }, ...TOTALS_COLUMNS],
    [
      ...rows.map(row => ({
        cells: [formatKey(row.key), ...formatTotals(row)],
      })),
      { cells: ['Total', ...formatTotals(yearTotals)], isTotal: true },
    ],
  );
  return html`<h2>Totals by ${title.toLowerCase()}</h2>
    ${table}`;
}

export function renderMonths({ entries, estimate }: TaxYearSummary): SafeHtml {
  const rows = calculateBreakdown(entries, 'month').reverse();
  return renderBreakdown('Month', rows, formatMonth, estimate.profit);
}

export function renderVenues({ entries, estimate }: TaxYearSummary): SafeHtml {
  const rows = calculateBreakdown(entries, 'venue');
  return renderBreakdown(
    'Venue',
    rows,
    name => name || 'No venue',
    estimate.profit,
  );
}
