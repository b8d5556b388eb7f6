import {
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from 'styled-components/native';
import { useWalkthroughControl } from '../../contexts/learn/WalkthroughContext';
import { getTargetStyle } from '../learn/getTargetStyle';
import { useScrollIntoView } from '../learn/useScrollIntoView';

const styles = StyleSheet.create({ dimmed: { opacity: 0.5 } });

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader announces. */
  label: string;
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every tappable control. It has a role and a label, and dims while pressed or disabled. */
export function Touchable({
  label,
  onPress,
  style,
  disabled,
  ...props
}: Props): ReactElement {
  const { colors } = useTheme();
  const viewRef = useRef<ComponentRef<typeof Pressable>>(null);
  const { run, step, isInert } = useWalkthroughControl(label);
  useScrollIntoView(viewRef, step !== undefined);

  const handlePress = (): void => {
    if (!isInert) {
      onPress();
      run?.completeStep();
    }
  };

  return (
    <Pressable
      ref={viewRef}
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        step && getTargetStyle(colors),
        (pressed || disabled) && styles.dimmed,
      ]}
      {...props}
    />
  );
}
