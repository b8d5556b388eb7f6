import type { ReactElement } from 'react';
import { PasswordResetScreen } from '../screens/account/signIn/PasswordResetScreen';
import { SignInScreen } from '../screens/account/signIn/SignInScreen';
import { WelcomeScreen } from '../screens/account/signIn/WelcomeScreen';
import { Stack, useStackOptions } from './Stack';

export function SignedOutNavigator(): ReactElement {
  const stackOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
    </Stack.Navigator>
  );
}
