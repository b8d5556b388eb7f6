import { z } from 'zod';

export const SUBSCRIPTION_PLANS = ['monthly', 'annual'] as const;
export const STORE_NAMES = ['appStore', 'googlePlay'] as const;

export type SubscriptionPlan = (typeof SUBSCRIPTION_PLANS)[number];
export type StoreName = (typeof STORE_NAMES)[number];

/** Both stores sell the plans under these ids. */
export const PRODUCT_IDS: Record<SubscriptionPlan, string> = {
  monthly: 'com.gigtill.app.monthly',
  annual: 'com.gigtill.app.annual',
};

export const purchaseClaimSchema = z.object({
  store: z.enum(STORE_NAMES),
  /** StoreKit's `jwsRepresentation`, or Play's `purchaseToken`. */
  token: z
    .string()
    .max(20_000)
    .regex(/^[\w-][\w.-]*$/, 'Expected base64url segments joined by periods.'),
});

export type PurchaseClaim = z.output<typeof purchaseClaimSchema>;

/** Each store's page for changing or cancelling a subscription. */
export const MANAGEMENT_URLS: Record<StoreName, string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: 'https://play.google.com/store/account/subscriptions',
};

export const PURCHASES_UNAVAILABLE_MESSAGE =
  'Purchases are unavailable right now. Please try again later.';
