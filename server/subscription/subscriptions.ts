import {
  TRIAL_DURATION_MS,
  type Subscription,
} from '../../model/account/subscription';
import { deriveSubscription } from '../../model/subscription/deriveSubscription';
import type { Database } from '../database/tables';
import type { RecordTransaction } from '../sync/RecordTransaction';

export function readSubscription(
  database: Database,
  userId: string,
): Promise<Subscription> {
  return database
    .selectFrom('subscriptions')
    .select(['userId as id', 'state', 'plan', 'store', 'renewsAt', 'expiresAt'])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
}

function publishSubscription(
  transaction: RecordTransaction,
  subscription: Subscription,
): void {
  const { id } = subscription;
  transaction.publishRecord({
    userId: id,
    type: 'subscription',
    id,
    data: subscription,
  });
}

export async function startTrial(
  transaction: RecordTransaction,
  userId: string,
): Promise<void> {
  const { database, now } = transaction;
  const trial = deriveSubscription(now + TRIAL_DURATION_MS, [], now);
  await database
    .insertInto('subscriptions')
    .values({ userId, trialEndsAt: trial.expiresAt, ...trial })
    .execute();
  publishSubscription(transaction, { id: userId, ...trial });
}

/** Derives the subscription of `userId` from their trial and purchases, then stores and publishes it. */
export async function updateSubscription(
  transaction: RecordTransaction,
  userId: string,
): Promise<void> {
  const { database, now } = transaction;
  // The row is locked because another user's transaction can take over a purchase.
  const { trialEndsAt } = await database
    .selectFrom('subscriptions')
    .select('trialEndsAt')
    .where('userId', '=', userId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  const purchases = await database
    .selectFrom('purchases')
    .selectAll()
    .where('userId', '=', userId)
    .execute();
  const subscription = deriveSubscription(
    Date.parse(trialEndsAt),
    purchases,
    now,
  );
  await database
    .updateTable('subscriptions')
    .set(subscription)
    .where('userId', '=', userId)
    .execute();
  publishSubscription(transaction, { id: userId, ...subscription });
}
