import { z } from 'zod';
import { currentPasswordSchema } from './credentials';

export const DELETION_PHRASE = 'delete my account';

const WRONG_PHRASE_MESSAGE = `Type “${DELETION_PHRASE}” to confirm.`;

export const accountDeletionSchema = z.object({
  phrase: z
    .string(WRONG_PHRASE_MESSAGE)
    .refine(
      text => text.trim().toLowerCase() === DELETION_PHRASE,
      WRONG_PHRASE_MESSAGE,
    ),
  password: currentPasswordSchema,
});

export type AccountDeletion = z.output<typeof accountDeletionSchema>;

/** What the app and the web page tell the user before they confirm. */
export const DELETION_CONSEQUENCES = [
  'Your profile, shows, money, receipts, contacts and messages are erased for good.',
  'Your bandmates see your shows as cancelled, and keep their own record of what was paid.',
];

export const STORE_CANCELLATION_NOTICE =
  'Deleting your account doesn’t stop a subscription. Cancel it in the App Store or Google Play.';
