import type { Entitlement } from '../../model/subscription/deriveSubscription';
import {
  PRODUCT_IDS,
  SUBSCRIPTION_PLANS,
  type StoreName,
  type SubscriptionPlan,
} from '../../model/subscription/purchase';

/** The iOS bundle id and the Android package name. */
export const APP_ID = 'com.gigtill.app';
export const STORE_TIMEOUT_MS = 10_000;

/** A purchase as its store reports it now. */
export interface VerifiedPurchase extends Entitlement {
  /** It stays the same across renewals. */
  id: string;
  /** The user id that the app gave the store. Null for a purchase made outside the app. */
  accountId: string | null;
  /** The earlier purchase that this one ends. */
  replacedId: string | null;
  /** Present while the store awaits confirmation that access was granted. */
  acknowledgePurchase?(): Promise<void>;
}

/** One store's server API. Any error but an InvalidPurchaseError means that the store gave no answer. */
export interface PurchaseVerifier {
  /** Returns the purchase for a `token` that a client sent. */
  verifyToken(token: string): Promise<VerifiedPurchase>;
  /** Returns the purchase for the `id` of an earlier result. */
  fetchPurchase(id: string): Promise<VerifiedPurchase>;
}

/** A store that is not configured has no verifier. */
export type PurchaseVerifiers = Partial<Record<StoreName, PurchaseVerifier>>;

/** The token is not a purchase of one of this app's plans. */
export class InvalidPurchaseError extends Error {}

export function getProductPlan(productId: string): SubscriptionPlan {
  const plan = SUBSCRIPTION_PLANS.find(name => PRODUCT_IDS[name] === productId);
  if (!plan) {
    throw new InvalidPurchaseError(`Unknown productId ${productId}`);
  }
  return plan;
}
