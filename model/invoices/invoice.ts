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
} from '../common/fieldSchemas';
import type { OwnedRecord } from '../common/ownedRecord';
import { sumAmounts } from '../money/amounts';

const MAX_LINE_COUNT = 50;

export const invoiceLineSchema = z.object({
  label: createNameSchema('Describe this line.'),
  amountCents: amountCentsSchema,
});

export const invoiceFieldsSchema = z.object({
  showId: idSchema,
  number: allowNull(createTextSchema(40).min(1)),
  lines: z
    .array(invoiceLineSchema)
    .min(1, 'Add at least one line.')
    .max(MAX_LINE_COUNT, `Use ${MAX_LINE_COUNT} lines or fewer.`)
    .refine(
      lines => sumAmounts(lines) <= MAX_AMOUNT_CENTS,
      'Keep the total at $1,000,000 or less.',
    ),
  dueDate: isoDateSchema,
  status: z.enum(['draft', 'sent', 'paid']).default('draft'),
  paidDate: allowNull(isoDateSchema),
  /** The show's fee when `lines` was saved. A later raise is owed on top of the invoice. */
  showFeeCents: allowNull(amountCentsSchema),
});

export type InvoiceFields = z.output<typeof invoiceFieldsSchema>;
export type Invoice = OwnedRecord & InvoiceFields;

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
