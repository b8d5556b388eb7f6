import {
  getInvoiceSettingsId,
  type InvoiceSettings,
} from '../../model/invoices/invoiceSettings';
import {
  assertAllowed,
  type RecordHandler,
  type Upsert,
} from '../sync/RecordHandler';

function hasOwnSettingsId({ next, userId }: Upsert<InvoiceSettings>): boolean {
  return next.id === getInvoiceSettingsId(userId);
}

export const invoiceSettingsHandler: RecordHandler<InvoiceSettings> = {
  isValidDerivedId: hasOwnSettingsId,
  async authorizeUpsert(upsert) {
    assertAllowed(
      hasOwnSettingsId(upsert),
      'The recordId must be invoice-settings:<userId>.',
    );
    return upsert.next;
  },
};
