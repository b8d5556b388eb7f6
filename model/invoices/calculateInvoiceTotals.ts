import { compareStrings } from '../common/comparison';
import { sumAmounts } from '../money/amounts';
import type { MoneyEntry } from '../money/moneyEntry';
import { listRecordedShowIncome } from '../settlement/generatedEntries';
import type { InvoiceFields } from './invoice';

export interface InvoiceTotals {
  totalCents: number;
  /** The show income that the owner recorded and has received, earliest first. */
  deposits: MoneyEntry[];
  /** The payment that settled the invoice, or 0 while it is unpaid. */
  finalPaymentCents: number;
  /** The deposits and the final payment. */
  receivedCents: number;
  balanceCents: number;
}

/** `showEntries` are the entries linked to the invoice's show. */
export function calculateInvoiceTotals(
  invoice: InvoiceFields,
  showEntries: readonly MoneyEntry[],
  ownerId: string,
): InvoiceTotals {
  const totalCents = sumAmounts(invoice.lines);
  const deposits = listRecordedShowIncome(showEntries, ownerId)
    .filter(entry => !entry.isAwaitingPayment)
    .sort((left, right) => compareStrings(left.date, right.date));
  const depositCents = sumAmounts(deposits);
  const remainingCents = Math.max(0, totalCents - depositCents);
  const finalPaymentCents = invoice.status === 'paid' ? remainingCents : 0;
  return {
    totalCents,
    deposits,
    finalPaymentCents,
    receivedCents: depositCents + finalPaymentCents,
    balanceCents: remainingCents - finalPaymentCents,
  };
}
