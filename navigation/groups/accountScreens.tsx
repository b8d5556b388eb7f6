import { ProfileScreen } from '../../screens/account/profile/ProfileScreen';
import { DeleteAccountScreen } from '../../screens/account/settings/DeleteAccountScreen';
import { PasswordChangeScreen } from '../../screens/account/settings/PasswordChangeScreen';
import { SettingsScreen } from '../../screens/account/settings/SettingsScreen';
import { SubscriptionScreen } from '../../screens/subscription/SubscriptionScreen';
import { Stack } from '../Stack';

export type AccountRoutes = {
  Settings: undefined;
  Profile: undefined;
  PasswordChange: undefined;
  DeleteAccount: undefined;
  Subscription: undefined;
};

export const ACCOUNT_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="PasswordChange" component={PasswordChangeScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="Subscription" component={SubscriptionScreen} />
  </Stack.Group>
);
