import { SubscriptionScreen } from '../../screens/subscription/SubscriptionScreen';
import { Stack } from '../Stack';

export type SubscriptionRoutes = { Subscription: undefined };

export const SUBSCRIPTION_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Subscription" component={SubscriptionScreen} />
  </Stack.Group>
);
