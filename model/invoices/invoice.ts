import { z } from 'zod';
import { compareStrings } from '../common/comparison';
import {
  allowNull,
  amountCentsSchema,
  createNameSchema,
  createTextSchema,
  idSchema,
  isoDateSchema,
  MAX_AMOUNT_CENTS,
  notesSchema,
  shortTextSchema,
} from '../common/fieldSchemas';
import type { IsoDate } from '../common/isoDate';
import type { OwnedRecord } from '../common/ownedRecord';
import { sumAmounts } from '../money/amounts';

export const MAX_LINE_COUNT = 50;

export const invoiceLineSchema = z.object({
  label: createNameSchema('Describe this line.'),
  amountCents: amountCentsSchema,
});

export const invoiceFieldsSchema = z.object({
  showId: idSchema,
  /** Null until the invoice is first shared, and fixed from then on. */
  number: allowNull(createTextSchema(40).min(1)),
  billToName: shortTextSchema,
  billToDetails: createTextSchema(1_000).default(''),
  lines: z
    .array(invoiceLineSchema)
    .min(1, 'Add at least one line.')
    .max(MAX_LINE_COUNT, `Use ${MAX_LINE_COUNT} lines or fewer.`)
    .refine(
      lines => sumAmounts(lines) <= MAX_AMOUNT_CENTS,
      'Keep the total at $1,000,000 or less.',
    ),
  note: notesSchema,
  /** The date on which it was sent. */
  issueDate: allowNull(isoDateSchema),
  dueDate: isoDateSchema,
  status: z.enum(['draft', 'sent', 'paid']).default('draft'),
  paidDate: allowNull(isoDateSchema),
  /** The show's fee when `lines` was saved. A later raise is owed on top of the invoice. */
  showFeeCents: allowNull(amountCentsSchema),
});

export type InvoiceLine = z.output<typeof invoiceLineSchema>;
export type InvoiceFields = z.output<typeof invoiceFieldsSchema>;
export type Invoice = OwnedRecord & InvoiceFields;
export type InvoiceState = InvoiceFields['status'] | 'overdue';

export function getInvoiceState(
  { status, dueDate }: InvoiceFields,
  today: IsoDate,
): InvoiceState {
  return status === 'sent' && dueDate < today ? 'overdue' : status;
}

/**
 * Returns the invoice that decides what a show pays: the latest paid one, else the latest sent one.
 * A show has several only when two offline devices each issued one.
 */
export function selectIssuedInvoice(
  invoices: readonly Invoice[],
): Invoice | undefined {
  const latestFirst = [...invoices].sort(
    (left, right) =>
      right.updatedAt - left.updatedAt || compareStrings(left.id, right.id),
  );
  return (
    latestFirst.find(invoice => invoice.status === 'paid') ??
    latestFirst.find(invoice => invoice.status === 'sent')
  );
}
