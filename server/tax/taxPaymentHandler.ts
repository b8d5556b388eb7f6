import type { TaxPayment } from '../../model/tax/taxPayment';
import type { RecordHandler } from '../sync/RecordHandler';

/** A payment refers to no other record, so the default owner-only rules are sufficient. */
export const taxPaymentHandler: RecordHandler<TaxPayment> = {};
