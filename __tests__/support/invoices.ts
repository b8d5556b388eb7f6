import { randomUUID } from 'node:crypto';
import type { InvoiceFields } from '../../model/invoices/invoice';
import { buildUpsert } from '../../model/sync/change';

/** Returns the change that creates a $600 draft invoice for `showId`. */
export function buildNewInvoice(
  showId: string,
  fields: Partial<InvoiceFields> = {},
) {
  return buildUpsert('invoice', randomUUID(), {
    showId,
    lines: [{ label: 'Performance fee', amountCents: 60_000 }],
    showFeeCents: 60_000,
    dueDate: '2027-01-29',
    ...fields,
  });
}
