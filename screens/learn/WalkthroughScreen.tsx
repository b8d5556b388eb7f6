import {
  NavigationContainer,
  NavigationIndependentTree,
  useTheme as useNavigationTheme,
} from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccountContext } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/AppContext';
import { usePracticeAccount } from '../../contexts/learn/usePracticeAccount';
import { useWalkthroughRun } from '../../contexts/learn/useWalkthroughRun';
import { WalkthroughContext } from '../../contexts/learn/WalkthroughContext';
import { WALKTHROUGHS } from '../../model/learn/walkthroughs';
import type { ScreenProps } from '../../navigation/routes';

interface Props extends ScreenProps<'Walkthrough'> {
  /** The app's own navigator. */
  children: ReactNode;
}

/** Runs a walkthrough on the real screens, with a practice account in place of the user's. */
export function WalkthroughScreen({
  navigation,
  route,
  children,
}: Props): ReactElement | null {
  const { backButton } = useServices();
  const practiceAccount = usePracticeAccount();
  const navigationTheme = useNavigationTheme();
  const run = useWalkthroughRun(WALKTHROUGHS[route.params.walkthroughIndex], {
    restart: () => navigation.replace('Walkthrough', route.params),
    exit: () => navigation.goBack(),
  });

  // Back leaves the walkthrough. To take precedence, this subscribes after the inner container mounts.
  useEffect(
    () =>
      practiceAccount
        ? backButton.interceptPresses(navigation.goBack)
        : undefined,
    [backButton, navigation, practiceAccount],
  );

  return (
    practiceAccount && (
      <AccountContext value={practiceAccount}>
        <WalkthroughContext value={run}>
          <NavigationIndependentTree>
            <NavigationContainer theme={navigationTheme}>
              {children}
            </NavigationContainer>
          </NavigationIndependentTree>
        </WalkthroughContext>
      </AccountContext>
    )
  );
}
