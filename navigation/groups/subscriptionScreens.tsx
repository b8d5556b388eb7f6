// SKELETON
import { Stack } from '../Stack';

export type SubscriptionRoutes = { Subscription: undefined };

export const SUBSCRIPTION_SCREENS = <Stack.Group>{null}</Stack.Group>;
