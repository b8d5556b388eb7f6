import { isSubscriptionExpired } from '../../model/account/subscription';
import { HttpError } from '../http/HttpError';
import type { ServerContext } from '../ServerContext';
import { readSubscription } from './subscriptions';

/** Throws a 403 `subscription_expired` unless `userId` has an unexpired trial or subscription. */
export async function requireActiveSubscription(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const subscription = await readSubscription(context.database, userId);
  if (isSubscriptionExpired(subscription, context.getNow())) {
    throw new HttpError(
      403,
      'subscription_expired',
      'Subscribe to keep adding and editing.',
    );
  }
}
