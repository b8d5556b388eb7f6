import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { PasswordChangeScreen } from '../../screens/account/PasswordChangeScreen';
import { Stack } from '../Stack';

export type AccountRoutes = {
  PasswordChange: undefined;
  DeleteAccount: undefined;
};

export const ACCOUNT_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="PasswordChange" component={PasswordChangeScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
