import type { Invoice } from '../../model/invoices/invoice';
import { requireOwnShow } from '../shows/showAccess';
import type { RecordHandler } from '../sync/RecordHandler';

export const invoiceHandler: RecordHandler<Invoice> = {
  async authorizeUpsert(upsert) {
    requireOwnShow(upsert);
    return upsert.next;
  },
};
