import { z } from 'zod';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 15;

const INVALID_CODE_MESSAGE = `Enter the ${EMAIL_CODE_LENGTH} digits from the email.`;

export const emailCodeFormSchema = z.object({
  code: z
    .string(INVALID_CODE_MESSAGE)
    .overwrite(text => text.replace(/\D/g, ''))
    .length(EMAIL_CODE_LENGTH, INVALID_CODE_MESSAGE),
});
