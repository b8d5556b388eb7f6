// SKELETON
import type { TaxPayment } from '../../model/tax/taxPayment';
import type { RecordHandler } from '../sync/RecordHandler';

export const taxPaymentHandler: RecordHandler<TaxPayment> = {};
