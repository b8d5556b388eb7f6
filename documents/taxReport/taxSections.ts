import { formatMediumDate } from '../../formatters/dates';
import { html, type SafeHtml } from '../../formatters/html';
import { formatCents } from '../../formatters/money';
import { listProfitSteps, listTaxSteps } from '../../formatters/tax';
import type { EntryKind } from '../../model/money/moneyEntry';
import { calculateScheduleCTotals } from '../../model/tax/reportTotals';
import type { ScheduleCLine } from '../../model/tax/scheduleC';
import type { TaxYearSummary } from '../../model/tax/summarizeTaxYear';
import { buildAmountColumns, renderTable, type TableRow } from './reportTable';

const LINE_LABELS: Record<ScheduleCLine, string> = {
  '1': 'Gross receipts: shows, tips, merch, lessons, sessions',
  '6': 'Other income',
  '9': 'Car and truck expenses, with parking and tolls',
  '10': 'Commissions and fees',
  '11': 'Contract labor: band pay',
  '13': 'Depreciation and section 179: gear over $2,500, at full cost',
  '22': 'Supplies',
  '24a': 'Travel',
  '24b': 'Meals, 50% deductible',
  'Part V': 'Other expenses, with gear up to $2,500',
};

export function renderScheduleC(summary: TaxYearSummary): SafeHtml {
  const { incomeCents, expenseCents, netCents, taxableCents } =
    summary.estimate.profit;
  const totals = calculateScheduleCTotals(summary);
  const buildLineRows = (kind: EntryKind): TableRow[] =>
    totals
      .filter(total => total.kind === kind)
      .map(({ line, recordedCents, reportedCents }) => ({
        cells: [
          line,
          LINE_LABELS[line],
          formatCents(recordedCents),
          formatCents(reportedCents),
        ],
      }));
  const buildTotalRow = (
    label: string,
    ...amountsCents: number[]
  ): TableRow => ({
    cells: ['', label, ...amountsCents.map(formatCents)],
    isTotal: true,
  });

  const table = renderTable(
    [
      { title: 'Line', className: 'nowrap' },
      { title: 'Description' },
      ...buildAmountColumns('Recorded', 'For Schedule C'),
    ],
    [
      ...buildLineRows('income'),
      buildTotalRow('Total income', incomeCents, incomeCents),
      ...buildLineRows('expense'),
      buildTotalRow('Total expenses', expenseCents, incomeCents - taxableCents),
      buildTotalRow('Net profit or loss', netCents, taxableCents),
    ],
  );
  return html`<h2>Totals by Schedule C line</h2>
    ${table}`;
}

export function renderCalculation(summary: TaxYearSummary): SafeHtml {
  const steps = [
    ...listProfitSteps(summary.estimate.profit),
    ...listTaxSteps(summary),
  ];
  const table = renderTable(
    [
      { title: 'Step', className: 'nowrap' },
      { title: 'Basis' },
      ...buildAmountColumns('Amount'),
    ],
    steps.map(({ label, detail, value, isResult }) => ({
      cells: [label, html`<span class="muted">${detail}</span>`, value],
      isTotal: isResult,
    })),
  );
  return html`<h2>Estimated federal tax</h2>
    ${table}`;
}

export function renderPayments({
  year,
  payments,
  paidCents,
  remainingCents,
  overpaidCents,
}: TaxYearSummary): SafeHtml {
  const balance =
    overpaidCents > 0
      ? `Payments exceed the estimate for ${year} by ${formatCents(overpaidCents)}.`
      : `${formatCents(remainingCents)} of the estimate for ${year} is left to pay.`;
  const table = renderTable(
    [
      { title: 'Date paid', className: 'nowrap' },
      { title: 'Note' },
      ...buildAmountColumns('Amount'),
    ],
    [
      ...payments.map(({ date, note, amountCents }) => ({
        cells: [formatMediumDate(date), note, formatCents(amountCents)],
      })),
      { cells: ['Total paid', '', formatCents(paidCents)], isTotal: true },
    ],
  );
  return html`<h2>Estimated tax payments</h2>
    <p class="muted">${balance}</p>
    ${payments.length > 0 ? table : html`<p>No payments are recorded.</p>`}`;
}
