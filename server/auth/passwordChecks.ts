/** Every check of a password, with the limits on guessing it. */
import type { Credentials } from '../../model/account/credentials';
import { HttpError } from '../http/HttpError';
import type { RateLimit } from '../http/rateLimiter';
import type { ServerContext } from '../ServerContext';
import { verifyPassword } from './passwords';

// A mobile carrier puts many users behind one IP address, so the limit per address is high.
const LOGINS_PER_IP: RateLimit = {
  name: 'login-ip',
  maxCount: 300,
  windowSeconds: 900,
};
const LOGINS_PER_EMAIL: RateLimit = {
  name: 'login-email',
  maxCount: 100,
  windowSeconds: 3_600,
};
const LOGINS_PER_EMAIL_AND_IP: RateLimit = {
  name: 'login-email-ip',
  maxCount: 10,
  windowSeconds: 900,
};
const CHECKS_PER_USER: RateLimit = {
  name: 'password-check',
  maxCount: 10,
  windowSeconds: 900,
};

/** Returns the user id that `credentials` belong to, or throws a 401. */
export async function authenticateCredentials(
  { database, rateLimiter }: ServerContext,
  { email, password }: Credentials,
  ip: string,
): Promise<string> {
  await rateLimiter.countUse(LOGINS_PER_EMAIL_AND_IP, `${email} ${ip}`);
  await rateLimiter.countUse(LOGINS_PER_IP, ip);
  await rateLimiter.countUse(LOGINS_PER_EMAIL, email);
  const account = await database
    .selectFrom('accounts')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  const isMatch = await verifyPassword(account?.passwordHash, password);
  if (!account || !isMatch) {
    throw new HttpError(
      401,
      'invalid_credentials',
      'That email and password don’t match.',
    );
  }
  await rateLimiter.resetCount(LOGINS_PER_EMAIL_AND_IP, `${email} ${ip}`);
  return account.id;
}

/** Lets a user whose wrong guesses reached a limit sign in with their new password. */
export async function resetLoginLimits(
  { rateLimiter }: ServerContext,
  email: string,
  ip: string,
): Promise<void> {
  await rateLimiter.resetCount(LOGINS_PER_EMAIL_AND_IP, `${email} ${ip}`);
  await rateLimiter.resetCount(LOGINS_PER_EMAIL, email);
}

/** Throws a 403 unless `password` is that of the signed-in `userId`. */
export async function requireCurrentPassword(
  { database, rateLimiter }: ServerContext,
  userId: string,
  password: string,
): Promise<void> {
  await rateLimiter.countUse(CHECKS_PER_USER, userId);
  const account = await database
    .selectFrom('accounts')
    .select('passwordHash')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!(await verifyPassword(account?.passwordHash, password))) {
    throw new HttpError(
      403,
      'wrong_password',
      'That isn’t your current password.',
    );
  }
  await rateLimiter.resetCount(CHECKS_PER_USER, userId);
}
