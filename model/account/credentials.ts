import { z } from 'zod';
import { emailSchema } from '../common/fieldSchemas';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

export const NEW_PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters.`;

const passwordTextSchema = z
  .string('Enter your password.')
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`);

export const currentPasswordSchema = passwordTextSchema.min(
  1,
  'Enter your password.',
);

export const newPasswordSchema = passwordTextSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

export const loginSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export const signupSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
});

export type Credentials = z.output<typeof loginSchema>;

export interface AuthResponse {
  token: string;
  userId: string;
}

/** The sign-in identity, as synced to its own user. Its id is the user's id. */
export interface AccountDetails {
  id: string;
  email: string;
  isEmailVerified: boolean;
}
