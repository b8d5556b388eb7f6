// SKELETON
import { Stack } from '../Stack';

export type PayoutRoutes = {
  Payouts: { showId: string };
  OwedToYou: undefined;
  YouOwe: undefined;
};

export const PAYOUT_SCREENS = <Stack.Group>{null}</Stack.Group>;
