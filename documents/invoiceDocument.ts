import { formatFullDate, formatMediumDate } from '../formatters/dates';
import { html, type SafeHtml } from '../formatters/html';
import {
  formatInvoiceTitle,
  formatPaymentOptions,
} from '../formatters/invoices';
import { formatCents } from '../formatters/money';
import type { User } from '../model/account/user';
import { listDistinct } from '../model/common/collections';
import type { InvoiceTotals } from '../model/invoices/calculateInvoiceTotals';
import type { InvoiceFields } from '../model/invoices/invoice';
import type { InvoiceSettingsFields } from '../model/invoices/invoiceSettings';
import { getShowName, type Show } from '../model/shows/show';
import { renderPrintDocument } from './printLayout';

export interface InvoiceDocumentData {
  invoice: InvoiceFields;
  totals: InvoiceTotals;
  show: Show;
  user: Pick<User, 'name' | 'payHandles'>;
  settings: InvoiceSettingsFields;
}

const INVOICE_STYLES = html`<style>
  .columns {
    display: flex;
    gap: 36pt;
    margin-bottom: 18pt;
  }
  .columns > :first-child {
    flex: 3;
  }
  .columns > :last-child {
    flex: 2;
  }
  .sender {
    margin-top: 6pt;
    font-size: 15pt;
    font-weight: bold;
  }
  .facts td {
    padding-top: 1pt;
    padding-bottom: 1pt;
    border: 0;
  }
  section,
  tfoot {
    break-inside: avoid;
  }
</style>`;

function renderRow(label: string, value: string, className = ''): SafeHtml {
  return html`<tr class="${className}">
    <td>${label}</td>
    <td class="amount">${value}</td>
  </tr>`;
}

/** Returns a heading over the non-empty `lines`, or null if there is none. */
function renderSection(heading: string, lines: string[]): SafeHtml | null {
  const text = lines.filter(Boolean).join('\n');
  return text === ''
    ? null
    : html`<section>
        <h3>${heading}</h3>
        <p class="multiline">${text}</p>
      </section>`;
}

function renderLetterhead({
  invoice,
  totals,
  user,
  settings,
}: InvoiceDocumentData): SafeHtml {
  const { number, issueDate, dueDate } = invoice;
  return html`<header class="columns">
    <div>
      <p class="sender">${settings.businessName || user.name}</p>
      <p class="multiline muted">${settings.businessAddress}</p>
    </div>
    <div>
      <h1>${invoice.status === 'paid' ? 'Invoice · Paid' : 'Invoice'}</h1>
      <table class="facts">
        ${number && renderRow('Invoice number', number)}
        ${issueDate && renderRow('Date', formatMediumDate(issueDate))}
        ${renderRow('Due date', formatMediumDate(dueDate))}
        ${renderRow('Balance due', formatCents(totals.balanceCents))}
      </table>
    </div>
  </header>`;
}

function renderAmounts({
  invoice,
  totals,
  show,
}: InvoiceDocumentData): SafeHtml {
  const lineRows = invoice.lines.map(({ label, amountCents }) =>
    renderRow(label, formatCents(amountCents)),
  );
  const paymentRows = totals.deposits.map(({ date, amountCents }) =>
    renderRow(
      `Deposit received ${formatMediumDate(date)}`,
      formatCents(-amountCents),
    ),
  );
  if (totals.finalPaymentCents > 0) {
    const paidDate = formatMediumDate(invoice.paidDate ?? show.date);
    paymentRows.push(
      renderRow(
        `Payment received ${paidDate}`,
        formatCents(-totals.finalPaymentCents),
      ),
    );
  }
  return html`<table>
    <thead>
      <tr>
        <th>Description</th>
        <th class="amount">Amount</th>
      </tr>
    </thead>
    <tbody>
      ${lineRows}
    </tbody>
    <tfoot>
      ${paymentRows.length > 0 && renderRow('Total', formatCents(totals.totalCents), 'total')}
      ${paymentRows}
      ${renderRow('Balance due', formatCents(totals.balanceCents), 'total')}
    </tfoot>
  </table>`;
}

/** Returns the HTML page of an invoice's PDF. */
export function renderInvoiceDocument(data: InvoiceDocumentData): string {
  const { invoice, totals, show, user, settings } = data;
  const billToLines = [invoice.billToName, invoice.billToDetails];
  const showLines = listDistinct([
    getShowName(show),
    show.venueName,
    formatFullDate(show.date),
  ]);
  const paymentOptions = formatPaymentOptions(
    user.payHandles,
    settings.paymentInstructions,
  );
  return renderPrintDocument(
    formatInvoiceTitle(invoice),
    html`${INVOICE_STYLES} ${renderLetterhead(data)}
      <div class="columns">
        <div>${renderSection('Bill to', billToLines)}</div>
        <div>${renderSection('Performance', showLines)}</div>
      </div>
      ${renderAmounts(data)}
      ${totals.balanceCents > 0 && renderSection('How to pay', [paymentOptions])}
      ${renderSection('Note', [invoice.note])}`,
  );
}
