/** Single-use codes that prove access to an account's mailbox. A user has one per purpose. */
import { randomInt } from 'node:crypto';
import type { AccountDetails } from '../../model/account/credentials';
import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
} from '../../model/account/emailCode';
import { MINUTE_MS } from '../../model/common/isoDate';
import { hashPassword, verifyPassword } from '../auth/passwords';
import { HttpError } from '../http/HttpError';
import type { RateLimit } from '../http/rateLimiter';
import type { ServerContext } from '../ServerContext';
import { requireMailer, sendRequestedMail } from './sendRequestedMail';

const MAX_ATTEMPT_COUNT = 5;

const SEND_LIMITS: RateLimit[] = [
  { name: 'email-code-hour', maxCount: 5, windowSeconds: 3_600 },
  { name: 'email-code-day', maxCount: 15, windowSeconds: 86_400 },
];

export interface EmailCodePurpose {
  /** The key under which the code is stored and rate-limited. */
  name: string;
  /** Completes the mail's sentence "Enter this code in Gigtill to …". */
  action: string;
}

/** Counts a request for a code. Throws a 503 if mail is not configured, and a 429 past the limits. */
export async function authorizeEmailCode(
  context: ServerContext,
  email: string,
  purpose: EmailCodePurpose,
): Promise<void> {
  requireMailer(context);
  for (const limit of SEND_LIMITS) {
    await context.rateLimiter.countUse(limit, `${purpose.name} ${email}`);
  }
}

/** Mails a new code to `account`, which replaces the earlier one for `purpose`. Call `authorizeEmailCode` first. */
export async function sendEmailCode(
  context: ServerContext,
  account: Pick<AccountDetails, 'id' | 'email'>,
  purpose: EmailCodePurpose,
): Promise<void> {
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(
    EMAIL_CODE_LENGTH,
    '0',
  );
  const expiresAt = context.getNow() + EMAIL_CODE_LIFETIME_MINUTES * MINUTE_MS;
  const values = {
    // A fast hash of so few digits could be reversed before the code expires.
    codeHash: await hashPassword(code),
    attemptCount: 0,
    expiresAt: new Date(expiresAt).toISOString(),
  };
  await context.database
    .insertInto('emailCodes')
    .values({ userId: account.id, purpose: purpose.name, ...values })
    .onConflict(conflict =>
      conflict.columns(['userId', 'purpose']).doUpdateSet(values),
    )
    .execute();
  await sendRequestedMail(context, {
    to: account.email,
    subject: 'Your Gigtill code',
    text: [
      `Enter this code in Gigtill to ${purpose.action}:`,
      code,
      `It works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, ignore this email.`,
    ].join('\n\n'),
  });
}

/**
 * Deletes the stored code if it equals `code`, and returns `userId`. Otherwise counts the attempt
 * and throws a 400. A null `userId` fails in the same way and time.
 */
export async function consumeEmailCode(
  { database, getNow }: ServerContext,
  userId: string | null,
  purpose: EmailCodePurpose,
  code: string,
): Promise<string> {
  // Counting before comparing keeps concurrent guesses within the limit.
  const row = await database
    .updateTable('emailCodes')
    .set(expression => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('userId', '=', userId)
    .where('purpose', '=', purpose.name)
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('expiresAt', '>', new Date(getNow()).toISOString())
    .returning(['userId', 'codeHash'])
    .executeTakeFirst();
  const isMatch = await verifyPassword(row?.codeHash, code);
  if (row && isMatch) {
    const { numDeletedRows } = await database
      .deleteFrom('emailCodes')
      .where('userId', '=', userId)
      .where('codeHash', '=', row.codeHash)
      .executeTakeFirstOrThrow();
    if (numDeletedRows > 0) {
      return row.userId;
    }
  }
  throw new HttpError(
    400,
    'invalid_code',
    'That code is wrong or no longer works. Check it, or send a new one.',
  );
}
