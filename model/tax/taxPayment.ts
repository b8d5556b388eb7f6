import { z } from 'zod';
import {
  amountCentsSchema,
  isoDateSchema,
  shortTextSchema,
} from '../common/fieldSchemas';
import type { OwnedRecord } from '../common/ownedRecord';

const YEAR_MESSAGE = 'Choose a year between 1950 and 2100.';

export const taxPaymentFieldsSchema = z.object({
  /** The year that the payment counts toward. The fourth payment's `date` is in the next year. */
  taxYear: z.int(YEAR_MESSAGE).min(1950, YEAR_MESSAGE).max(2100, YEAR_MESSAGE),
  date: isoDateSchema,
  amountCents: amountCentsSchema,
  note: shortTextSchema,
});

/** An estimated tax payment to the IRS. It is not a business expense. */
export type TaxPayment = OwnedRecord & z.output<typeof taxPaymentFieldsSchema>;
