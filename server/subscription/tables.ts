import type { Subscription } from '../../model/account/subscription';
import type { Entitlement } from '../../model/subscription/deriveSubscription';

export interface PurchaseRow extends Entitlement {
  id: string;
  userId: string;
  replacedId: string | null;
  /** When to ask the store again, in epoch milliseconds. Null means never. */
  nextRefreshAt: number | null;
}

export interface SubscriptionTables {
  /** Every column but `trialEndsAt` is derived from it and from the user's purchases. */
  subscriptions: Omit<Subscription, 'id'> & {
    userId: string;
    trialEndsAt: string;
  };
  purchases: PurchaseRow;
}
