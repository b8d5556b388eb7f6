// SKELETON
import { z } from 'zod';
import type { OwnedRecord } from '../common/ownedRecord';

export const taxPaymentFieldsSchema = z.object({ name: z.string() });

export type TaxPayment = OwnedRecord & z.output<typeof taxPaymentFieldsSchema>;
