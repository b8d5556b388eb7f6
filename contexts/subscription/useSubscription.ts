import {
  getSubscriptionState,
  type Subscription,
} from '../../model/account/subscription';
import { useAccount, useRecord } from '../AccountContext';
import { useNow } from '../useNow';

/** Returns the signed-in user's subscription with its current `state`. It needs no connection. */
export function useSubscription(): Subscription | undefined {
  const { userId, getServerTime } = useAccount();
  const subscription = useRecord('subscription', userId);
  // Renders again as time passes. The value is unused, because the device's clock may be wrong.
  useNow();
  return (
    subscription && {
      ...subscription,
      state: getSubscriptionState(subscription, getServerTime()),
    }
  );
}
