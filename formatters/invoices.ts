import type { PayHandles } from '../model/account/payHandles';
import type { InvoiceFields, InvoiceState } from '../model/invoices/invoice';
import { formatMediumDate } from './dates';

export const INVOICE_STATE_LABELS: Record<InvoiceState, string> = {
  draft: 'Draft',
  sent: 'Sent',
  overdue: 'Overdue',
  paid: 'Paid',
};

/** Returns `Invoice 1004`, or `Invoice` before it has a number. */
export function formatInvoiceTitle({ number }: InvoiceFields): string {
  return number === null ? 'Invoice' : `Invoice ${number}`;
}

/** Returns `Due Jan 29, 2027`, or `Received Jan 26, 2027` once it is paid. */
export function formatPaymentDate({
  status,
  dueDate,
  paidDate,
}: InvoiceFields): string {
  return status === 'paid' && paidDate !== null
    ? `Received ${formatMediumDate(paidDate)}`
    : `Due ${formatMediumDate(dueDate)}`;
}

/** Returns the ways to pay, one a line, or an empty string if there is none. */
export function formatPaymentOptions(
  { cash, paypal }: PayHandles,
  paymentInstructions: string,
): string {
  return [
    paymentInstructions,
    cash && `Cash App: $${cash}`,
    paypal && `PayPal: paypal.me/${paypal}`,
  ]
    .filter(Boolean)
    .join('\n');
}
