import type { Subscription } from '../../model/account/subscription';

export interface SubscriptionTables {
  subscriptions: Omit<Subscription, 'id'> & { userId: string };
}
