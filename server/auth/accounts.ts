import { randomUUID } from 'node:crypto';
import type {
  AccountDetails,
  Credentials,
} from '../../model/account/credentials';
import { userFieldsSchema } from '../../model/account/user';
import { HttpError } from '../http/HttpError';
import type { ServerContext } from '../ServerContext';
import { startTrial } from '../subscription/subscriptions';
import { runTransaction } from '../sync/runTransaction';
import { hashPassword, verifyPassword } from './passwords';

/** Creates an account with an empty profile and a trial, and returns its user id. */
export async function createAccount(
  context: ServerContext,
  { email, password }: Credentials,
): Promise<string> {
  const id = randomUUID();
  const passwordHash = await hashPassword(password);
  await runTransaction(context, id, async transaction => {
    const { database, now } = transaction;
    const account: AccountDetails = { id, email, isEmailVerified: false };
    const insertedRow = await database
      .insertInto('accounts')
      .values({
        ...account,
        passwordHash,
        createdAt: new Date(now).toISOString(),
      })
      .onConflict(conflict => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!insertedRow) {
      throw new HttpError(
        409,
        'email_taken',
        'That email already has an account. Sign in instead.',
      );
    }
    await database
      .insertInto('syncCounters')
      .values({ userId: id, version: 0 })
      .execute();
    transaction.publishRecord({
      userId: id,
      type: 'account',
      id,
      data: account,
    });
    transaction.records.putRecord('user', {
      id,
      ownerId: id,
      updatedAt: now,
      ...userFieldsSchema.parse({}),
    });
    await startTrial(transaction, id);
  });
  return id;
}

/** Returns the user id that `credentials` belong to, or throws a 401. */
export async function authenticateCredentials(
  context: ServerContext,
  credentials: Credentials,
): Promise<string> {
  const account = await context.database
    .selectFrom('accounts')
    .select(['id', 'passwordHash'])
    .where('email', '=', credentials.email)
    .executeTakeFirst();
  if (
    !account ||
    !(await verifyPassword(account.passwordHash, credentials.password))
  ) {
    throw new HttpError(
      401,
      'invalid_credentials',
      'That email and password don’t match.',
    );
  }
  return account.id;
}
