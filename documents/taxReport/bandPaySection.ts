import { html, type SafeHtml } from '../../formatters/html';
import { formatCents, formatCentsCompact } from '../../formatters/money';
import { sumAmounts } from '../../model/money/amounts';
import { getForm1099Threshold } from '../../model/tax/annualLimits';
import { calculatePayeeTotals } from '../../model/tax/reportTotals';
import type { TaxYearSummary } from '../../model/tax/summarizeTaxYear';
import { buildAmountColumns, renderTable } from './reportTable';

function describeThreshold(year: number): string {
  const { value, isAssumed } = getForm1099Threshold(year);
  return isAssumed
    ? `Gigtill doesn’t have the Form 1099-NEC threshold for ${year}, so it uses the closest known one, ${formatCentsCompact(value)}.`
    : `The Form 1099-NEC threshold for ${year} is ${formatCentsCompact(value)}.`;
}

export function renderBandPay(summary: TaxYearSummary): SafeHtml | null {
  const payees = calculatePayeeTotals(summary);
  if (payees.length === 0) {
    return null;
  }
  const table = renderTable(
    [
      { title: 'Paid to' },
      { title: '1099-NEC', className: 'nowrap' },
      ...buildAmountColumns('Payments', 'Amount'),
    ],
    [
      ...payees.map(payee => ({
        cells: [
          payee.name || 'No name recorded',
          payee.reachesForm1099Threshold
            ? html`<strong>At or over threshold</strong>`
            : '',
          String(payee.paymentCount),
          formatCents(payee.amountCents),
        ],
      })),
      {
        cells: ['Total', '', '', formatCents(sumAmounts(payees))],
        isTotal: true,
      },
    ],
  );
  return html`<h2>Pay per band member</h2>
    <p class="muted">
      ${describeThreshold(summary.year)} Payments sent as goods and services
      through a payment app are reported on that app’s Form 1099-K instead.
    </p>
    ${table}`;
}
