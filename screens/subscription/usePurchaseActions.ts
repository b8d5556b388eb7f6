import { useState } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { useAsyncAction } from '../../contexts/useAsyncAction';
import type { SubscriptionPlan } from '../../model/subscription/purchase';

export type PurchaseResult = 'purchased' | 'pending' | 'restored' | 'notFound';

export interface PurchaseActions {
  purchasePlan(plan: SubscriptionPlan): Promise<unknown>;
  restorePurchases(): Promise<unknown>;
  isRunning: boolean;
  /** Null while an action runs, and after it fails or the user cancels. */
  result: PurchaseResult | null;
  errorMessage: string | null;
  hasPurchaseFailed: boolean;
}

export function usePurchaseActions(): PurchaseActions {
  const { purchases } = useAccount();
  const { runAction, isRunning, errorMessage } = useAsyncAction();
  const [result, setResult] = useState<PurchaseResult | null>(null);
  const [lastAction, setLastAction] = useState<'purchase' | 'restore'>();

  return {
    purchasePlan: plan =>
      runAction(async () => {
        setLastAction('purchase');
        setResult(null);
        const outcome = await purchases.purchasePlan(plan);
        setResult(outcome === 'cancelled' ? null : outcome);
      }),
    restorePurchases: () =>
      runAction(async () => {
        setLastAction('restore');
        setResult(null);
        setResult(
          (await purchases.restorePurchases()) ? 'restored' : 'notFound',
        );
      }),
    isRunning,
    result,
    errorMessage,
    hasPurchaseFailed: lastAction === 'purchase' && errorMessage !== null,
  };
}
