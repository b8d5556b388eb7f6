import { randomUUID } from 'node:crypto';
import type {
  AccountDetails,
  Credentials,
} from '../../model/account/credentials';
import { userFieldsSchema } from '../../model/account/user';
import { linkContacts } from '../directory/contactLinks';
import { HttpError } from '../http/HttpError';
import type { ServerContext } from '../ServerContext';
import { startTrial } from '../subscription/subscriptions';
import type { RecordTransaction } from '../sync/RecordTransaction';
import { runTransaction } from '../sync/runTransaction';
import { hashPassword } from './passwords';

function publishAccount(
  transaction: RecordTransaction,
  account: AccountDetails,
): void {
  const { id } = account;
  transaction.publishRecord({ userId: id, type: 'account', id, data: account });
}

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
    publishAccount(transaction, account);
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

/** Records that `userId` owns their email address, and links the contacts that have it. */
export function markEmailVerified(
  context: ServerContext,
  userId: string,
): Promise<void> {
  // There is no actor, so the user is notified of the invitations that were waiting for them.
  return runTransaction(context, null, async transaction => {
    const account = await transaction.database
      .updateTable('accounts')
      .set({ isEmailVerified: true })
      .where('id', '=', userId)
      .returning(['id', 'email', 'isEmailVerified'])
      .executeTakeFirstOrThrow();
    publishAccount(transaction, account);
    await linkContacts(transaction, account);
  });
}
