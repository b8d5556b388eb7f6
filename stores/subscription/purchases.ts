import { UserFacingError } from '../../model/common/UserFacingError';
import {
  PURCHASES_UNAVAILABLE_MESSAGE,
  type SubscriptionPlan,
} from '../../model/subscription/purchase';
import {
  requestPurchaseClaim,
  requestStoreNames,
} from '../../services/api/subscriptionApi';
import { createTaskQueue } from '../../services/createTaskQueue';
import type {
  PlanPrices,
  PurchaseOutcome,
  StorePurchase,
} from '../../services/device/Billing';
import type { Services } from '../../services/Services';
import type { AccountConnection, AccountResource } from '../accountConnection';

/** Takes purchases from the phone's store to the server, which publishes the resulting subscription. */
export interface Purchases extends AccountResource {
  loadPrices(): Promise<PlanPrices>;
  purchasePlan(plan: SubscriptionPlan): Promise<PurchaseOutcome>;
  /** Resolves to whether the store has an active subscription for this account. */
  restorePurchases(): Promise<boolean>;
}

function throwStoreUnreachable(): never {
  throw new UserFacingError(
    'The store isn’t answering. Check your signal and try again.',
  );
}

function throwPurchaseRefused(): never {
  throw new UserFacingError(
    'The store didn’t complete the purchase. Check your payment method and try again.',
  );
}

export function startPurchases(
  { billing, isForeground, isOnline }: Services,
  { api, userId, requestSync }: AccountConnection,
): Purchases {
  const { store } = billing;
  const finishedIds = new Set<string>();
  const enqueueTask = createTaskQueue();

  // Nobody may pay for a purchase that the server cannot verify.
  const assertStoreSupported = async (): Promise<void> => {
    if (!(await requestStoreNames(api)).includes(store)) {
      throw new UserFacingError(PURCHASES_UNAVAILABLE_MESSAGE);
    }
  };

  /** Resolves to whether one of `purchases` is active. */
  const claimPurchases = async (
    purchases: StorePurchase[],
  ): Promise<boolean> => {
    let hasActivePurchase = false;
    for (const { id, token } of purchases) {
      if (await requestPurchaseClaim(api, { store, token })) {
        hasActivePurchase = true;
        await requestSync();
      }
      await billing.finishPurchase(id);
      finishedIds.add(id);
    }
    return hasActivePurchase;
  };

  const listPurchases = async (): Promise<StorePurchase[]> => {
    const { purchases } = await billing.getState().catch(throwStoreUnreachable);
    return purchases;
  };

  // Covers an approved pending purchase, and one whose claim was interrupted. The next event retries a failure.
  const claimInBackground = (): void => {
    enqueueTask(async () => {
      const purchases = await listPurchases();
      await claimPurchases(purchases.filter(({ id }) => !finishedIds.has(id)));
    }).catch(() => undefined);
  };

  const removeListeners = [
    billing.addChangeListener(claimInBackground),
    isForeground.subscribe(value => value && claimInBackground()),
    isOnline.subscribe(value => value && claimInBackground()),
  ];
  claimInBackground();

  return {
    async loadPrices() {
      await assertStoreSupported();
      return billing.getPrices().catch(throwStoreUnreachable);
    },
    async purchasePlan(plan) {
      await assertStoreSupported();
      // A retry after a payment that the server never received must not charge again.
      if (await claimPurchases(await listPurchases())) {
        return 'purchased';
      }
      const outcome = await billing
        .purchase(plan, userId)
        .catch(throwPurchaseRefused);
      if (outcome !== 'purchased') {
        return outcome;
      }
      return (await claimPurchases(await listPurchases()))
        ? 'purchased'
        : 'pending';
    },
    async restorePurchases() {
      const { purchases } = await billing
        .restore()
        .catch(throwStoreUnreachable);
      return claimPurchases(purchases);
    },
    close: async () =>
      removeListeners.forEach(removeListener => removeListener()),
    clearSyncedData: async () => undefined,
  };
}
