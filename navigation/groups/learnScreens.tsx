import type { ComponentType, ReactElement } from 'react';
import { LearnScreen } from '../../screens/learn/LearnScreen';
import { WalkthroughScreen } from '../../screens/learn/WalkthroughScreen';
import { Stack } from '../Stack';

export type LearnRoutes = {
  Learn: undefined;
  Walkthrough: { walkthroughIndex: number };
};

/** A walkthrough runs in a second instance of `Navigator`, the one that holds these screens. */
export function renderLearnScreens(Navigator: ComponentType): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Learn" component={LearnScreen} />
      <Stack.Screen name="Walkthrough">
        {props => (
          <WalkthroughScreen {...props}>
            <Navigator />
          </WalkthroughScreen>
        )}
      </Stack.Screen>
    </Stack.Group>
  );
}
