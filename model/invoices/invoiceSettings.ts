// SKELETON
import { z } from 'zod';
import type { OwnedRecord } from '../common/ownedRecord';

export const invoiceSettingsFieldsSchema = z.object({ name: z.string() });

export type InvoiceSettings = OwnedRecord &
  z.output<typeof invoiceSettingsFieldsSchema>;
