import type {
  Billing,
  BillingState,
  StorePurchase,
} from '../../services/device/Billing';
import type { DeviceOptions } from './createFakeSyncServices';
import {
  createChoiceControl,
  type ChoiceControl,
  type ControllableFake,
} from './FakeControl';
import { buildFakeToken } from './fakePurchaseVerifier';

const OUTCOMES = [
  'purchased',
  'pending',
  'cancelled',
  'refused',
  'unreachable',
] as const;

export interface FakeBilling extends Billing, ControllableFake {
  outcome: ChoiceControl<(typeof OUTCOMES)[number]>;
  /** What the store account has paid for. */
  purchases: StorePurchase[];
  approvePendingPurchases(): void;
}

export function createFakeBilling({ clock }: DeviceOptions): FakeBilling {
  const outcome = createChoiceControl('Store', OUTCOMES);
  const purchases: StorePurchase[] = [];
  const pendingPurchases: StorePurchase[] = [];
  const listeners = new Set<() => void>();

  const assertReachable = (): void => {
    if (outcome.getValue() === 'unreachable') {
      throw new Error('The fake store is set to unreachable');
    }
  };
  const getState = async (): Promise<BillingState> => {
    assertReachable();
    return { purchases: [...purchases] };
  };
  const approvePendingPurchases = (): void => {
    purchases.push(...pendingPurchases.splice(0));
    listeners.forEach(listener => listener());
  };

  return {
    outcome,
    purchases,
    approvePendingPurchases,
    controls: [
      outcome,
      {
        kind: 'action',
        label: 'Approve pending purchase',
        runAction: approvePendingPurchases,
      },
    ],
    store: 'appStore',
    async getPrices() {
      assertReachable();
      return { monthly: '$6.99', annual: '$59.99' };
    },
    getState,
    restore: getState,
    async purchase(plan, accountId) {
      const result = outcome.getValue();
      if (result === 'refused' || result === 'unreachable') {
        throw new Error(`The fake store is set to ${result}`);
      }
      const token = buildFakeToken(plan, accountId, clock.getNow());
      if (result === 'purchased') {
        purchases.push({ id: token, token });
      } else if (result === 'pending') {
        pendingPurchases.push({ id: token, token });
      }
      return result;
    },
    finishPurchase: async () => undefined,
    addChangeListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
