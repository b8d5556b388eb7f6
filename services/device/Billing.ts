import type {
  StoreName,
  SubscriptionPlan,
} from '../../model/subscription/purchase';

export interface StorePurchase {
  id: string;
  /** The proof that the server verifies. */
  token: string;
}

/** What the phone's store account has paid for. Only the server decides whether that gives access. */
export interface BillingState {
  purchases: StorePurchase[];
}

/** A `pending` purchase awaits a parent's approval or a cash payment. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** Each plan's price as the store formats it, such as `$4.99`. */
export type PlanPrices = Record<SubscriptionPlan, string>;

/** The phone's store. A function rejects if the store refuses or cannot be reached. */
export interface Billing {
  store: StoreName;
  getPrices(): Promise<PlanPrices>;
  getState(): Promise<BillingState>;
  /** Opens the payment sheet. The store records `accountId`, a UUID, with the purchase. */
  purchase(plan: SubscriptionPlan, accountId: string): Promise<PurchaseOutcome>;
  /** Like `getState`, after a refresh that may ask for the store's password. */
  restore(): Promise<BillingState>;
  /** Tells the store that the server has handled the purchase `purchaseId`. */
  finishPurchase(purchaseId: string): Promise<void>;
  /** Calls `listener` when a purchase changes outside `purchase`, until the returned function is called. */
  addChangeListener(listener: () => void): () => void;
}
