import { z } from 'zod';
import { lineupMemberFieldsSchema } from './lineupMember';

const { shape } = lineupMemberFieldsSchema;

/** The instrument and pay of a lineup slot, a band member or a confirmed join request. */
export const termsSchema = z.object({
  instrument: shape.instrument,
  paymentRole: shape.paymentRole,
  agreedPayCents: shape.agreedPayCents,
});

export type Terms = z.output<typeof termsSchema>;

export const DEFAULT_TERMS: Terms = termsSchema.parse({});

/** Returns the terms within `source`. The `unpaid` role has no agreed pay. */
export function pickTerms(source: Terms): Terms {
  const { instrument, paymentRole, agreedPayCents } = source;
  return {
    instrument,
    paymentRole,
    agreedPayCents: paymentRole === 'unpaid' ? null : agreedPayCents,
  };
}

/** Returns why `terms` cannot be saved beside the invited and confirmed `otherMembers`, if they cannot. */
export function describePayerConflict(
  terms: Terms,
  otherMembers: readonly (Terms & { name: string })[],
): string | undefined {
  const payer = otherMembers.find(member => member.paymentRole === 'payer');
  return payer && terms.paymentRole === 'payer'
    ? `${payer.name} is already the payer, and there can be only one.`
    : undefined;
}
