import { z } from 'zod';
import { emailSchema } from '../common/fieldSchemas';
import { currentPasswordSchema, newPasswordSchema } from './credentials';
import { emailCodeFormSchema } from './emailCode';

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const resetRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = emailCodeFormSchema.extend({
  email: emailSchema,
  newPassword: newPasswordSchema,
});

export type PasswordChange = z.output<typeof passwordChangeSchema>;
export type PasswordReset = z.output<typeof passwordResetSchema>;
