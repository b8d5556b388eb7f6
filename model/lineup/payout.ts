import { z } from 'zod';
import {
  allowNull,
  amountCentsSchema,
  idSchema,
  isoDateSchema,
  isoDateTimeSchema,
} from '../common/fieldSchemas';
import type { IsoDate } from '../common/isoDate';
import type { OwnedRecord } from '../common/ownedRecord';

export const PAYOUT_METHODS = ['cashapp', 'paypal', 'cash', 'other'] as const;
export type PayoutMethod = (typeof PAYOUT_METHODS)[number];

export const payoutFieldsSchema = z.object({
  showId: idSchema,
  payeeMemberId: idSchema,
  amountCents: amountCentsSchema,
  method: allowNull(z.enum(PAYOUT_METHODS)),
  status: z.enum(['owed', 'pending', 'paid']),
  paidAt: allowNull(isoDateTimeSchema),
  /** The date in both parties' books. It defaults to the date of `paidAt` at the venue. */
  paidDate: allowNull(isoDateSchema),
});

export type PayoutFields = z.output<typeof payoutFieldsSchema>;

export type PayoutStatus = PayoutFields['status'];

export interface Payout extends OwnedRecord, PayoutFields {
  /** The paying user, or null when the payer is a contact. */
  payerId: string | null;
  /** The payer's lineup slot, or null when the show's owner pays. */
  payerMemberId: string | null;
  payerName: string;
  payeeUserId: string | null;
  payeeName: string;
  showName: string;
  showDate: IsoDate;
  /** The amount of the payee's entry when it was last generated, or 0 if there is none. */
  bookedIncomeCents: number;
  /** The amount of the payer's entry when it was last generated, or 0 if there is none. */
  bookedExpenseCents: number;
}
