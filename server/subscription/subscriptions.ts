import {
  TRIAL_DURATION_MS,
  type Subscription,
} from '../../model/account/subscription';
import type { Database } from '../database/tables';
import type { RecordTransaction } from '../sync/RecordTransaction';

export function readSubscription(
  database: Database,
  userId: string,
): Promise<Subscription> {
  return database
    .selectFrom('subscriptions')
    .select(['userId as id', 'state', 'plan', 'expiresAt'])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
}

export async function startTrial(
  transaction: RecordTransaction,
  userId: string,
): Promise<void> {
  const expiresAt = new Date(transaction.now + TRIAL_DURATION_MS).toISOString();
  const trial = { state: 'trial', plan: null, expiresAt } as const;
  await transaction.database
    .insertInto('subscriptions')
    .values({ userId, ...trial })
    .execute();
  transaction.publishRecord({
    userId,
    type: 'subscription',
    id: userId,
    data: { id: userId, ...trial },
  });
}
