import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { AccountContext } from '../contexts/AccountContext';
import { useServices, useSession } from '../contexts/AppContext';
import { LockContext } from '../contexts/LockContext';
import { SubscriptionGuard } from '../contexts/subscription/SubscriptionGuard';
import { LockGate } from '../screens/account/lock/LockGate';
import { StartupScreen } from '../screens/account/StartupScreen';
import type { Theme } from '../theme/themes';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

function buildNavigationTheme({ colorScheme, colors }: Theme): NavigationTheme {
  return {
    dark: colorScheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.surface,
      notification: colors.highlight,
    },
  };
}

export function RootNavigator(): ReactElement {
  const { session } = useSession();
  const { hideLaunchScreen } = useServices();
  const navigationTheme = buildNavigationTheme(useTheme());
  const isLoading = session.status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      hideLaunchScreen();
    }
  }, [isLoading, hideLaunchScreen]);

  if (session.status === 'signedIn') {
    return (
      <AccountContext value={session.account}>
        <LockContext value={session.lockStore}>
          <LockGate>
            <NavigationContainer theme={navigationTheme}>
              <SubscriptionGuard>
                <SignedInNavigator />
              </SubscriptionGuard>
            </NavigationContainer>
          </LockGate>
        </LockContext>
      </AccountContext>
    );
  }
  if (session.status === 'signedOut') {
    return (
      <NavigationContainer theme={navigationTheme}>
        <SignedOutNavigator />
      </NavigationContainer>
    );
  }
  return <StartupScreen />;
}
