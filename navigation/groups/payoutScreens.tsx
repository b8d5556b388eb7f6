import { OwedToYouScreen } from '../../screens/payouts/OwedToYouScreen';
import { PayoutsScreen } from '../../screens/payouts/PayoutsScreen';
import { YouOweScreen } from '../../screens/payouts/YouOweScreen';
import { Stack } from '../Stack';

export type PayoutRoutes = {
  Payouts: { showId: string };
  OwedToYou: undefined;
  YouOwe: undefined;
};

export const PAYOUT_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Payouts" component={PayoutsScreen} />
    <Stack.Screen name="OwedToYou" component={OwedToYouScreen} />
    <Stack.Screen name="YouOwe" component={YouOweScreen} />
  </Stack.Group>
);
