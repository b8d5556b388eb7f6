import { z } from 'zod';
import { createTextSchema, shortTextSchema } from '../common/fieldSchemas';
import type { OwnedRecord } from '../common/ownedRecord';

export const invoiceSettingsFieldsSchema = z.object({
  startNumber: z
    .int('Enter a whole number, like 1001.')
    .min(1, 'Enter 1 or more.')
    .max(999_999_999, 'Use 9 digits or fewer.')
    .default(1001),
  /** Blank means the user's own name. */
  businessName: shortTextSchema,
  businessAddress: createTextSchema(500).default(''),
  paymentInstructions: createTextSchema(1_000).default(''),
});

export type InvoiceSettingsFields = z.output<
  typeof invoiceSettingsFieldsSchema
>;
export type InvoiceSettings = OwnedRecord & InvoiceSettingsFields;

export const DEFAULT_INVOICE_SETTINGS = invoiceSettingsFieldsSchema.parse({});

export function getInvoiceSettingsId(userId: string): string {
  return `invoice-settings:${userId}`;
}
