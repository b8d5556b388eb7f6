import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Touchable } from '../components/buttons/Touchable';

/** Renders a tab as a Touchable, so that it has our press feedback and a walkthrough can target it. */
export function renderTabButton(props: BottomTabBarButtonProps): ReactElement {
  return (
    <Touchable
      label={props['aria-label'] ?? ''}
      role={props.role}
      aria-selected={props['aria-selected']}
      style={props.style}
      onPress={props.onPress as () => void}
    >
      {props.children}
    </Touchable>
  );
}
