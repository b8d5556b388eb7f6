import { z } from 'zod';

export const cashTagSchema = z
  .string()
  .regex(/^(?=.*[A-Za-z])\w{1,20}$/, 'Enter a $cashtag, like $danabass.');

export const payPalNameSchema = z
  .string()
  .regex(/^[A-Za-z0-9]{1,20}$/, 'Enter a PayPal.Me name, like danabass.');

/** Handles as stored: the bare name, with no `$`, `@` or link around it. */
export const payHandlesSchema = z.object({
  cash: cashTagSchema.optional(),
  paypal: payPalNameSchema.optional(),
});

export type PayHandles = z.output<typeof payHandlesSchema>;
