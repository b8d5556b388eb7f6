import { z } from 'zod';

const MAX_PASTED_LENGTH = 500;

// A link may follow a sentence, and may end in an amount and a query string.
const CASH_APP_LINK_PATTERN =
  /(?:^|\s)(?:https?:\/\/)?(?:www\.)?cash\.(?:app|me)\/(?:\$|%24)?(\w+)(?:\/[\d.]+)?\/?(?:[?#]\S*)?$/i;
const PAYPAL_LINK_PATTERN =
  /(?:^|\s)(?:https?:\/\/)?(?:www\.)?paypal\.(?:me|com\/paypalme)\/@?(\w+)(?:\/[\d.]+[a-z]{0,3})?\/?(?:[?#]\S*)?$/i;

const EMAIL_PATTERN = /^[^\s@/]+@[^\s@]+$/;
const PHONE_PATTERN = /^\+?[\d\s().-]{7,}$/;

/** Returns a schema that reduces a link, `@name` or `$name` to the bare name. */
function createHandleSchema(
  linkPattern: RegExp,
  namePattern: RegExp,
  instruction: string,
): z.ZodString {
  return z
    .string(instruction)
    .max(MAX_PASTED_LENGTH, { error: instruction, abort: true })
    .trim()
    .overwrite(
      text => linkPattern.exec(text)?.[1] ?? text.replace(/^[$@]\s*/, ''),
    )
    .refine(
      text => !EMAIL_PATTERN.test(text),
      `A payment link can’t use an email address. ${instruction}`,
    )
    .refine(
      text => !PHONE_PATTERN.test(text),
      `A payment link can’t use a phone number. ${instruction}`,
    )
    .regex(namePattern, instruction);
}

/** Handles as stored: the bare name, with no `$`, `@` or link around it. */
export const payHandlesSchema = z.object({
  cash: createHandleSchema(
    CASH_APP_LINK_PATTERN,
    /^(?=.*[A-Za-z])\w{1,20}$/,
    'Enter a $cashtag, like $danabass.',
  ).optional(),
  paypal: createHandleSchema(
    PAYPAL_LINK_PATTERN,
    /^[A-Za-z0-9]{1,20}$/,
    'Enter a PayPal.Me name, like danabass.',
  ).optional(),
});

export type PayHandles = z.output<typeof payHandlesSchema>;
