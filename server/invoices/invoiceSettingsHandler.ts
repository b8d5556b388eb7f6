// SKELETON
import type { InvoiceSettings } from '../../model/invoices/invoiceSettings';
import type { RecordHandler } from '../sync/RecordHandler';

export const invoiceSettingsHandler: RecordHandler<InvoiceSettings> = {};
