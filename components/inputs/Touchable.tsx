import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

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
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => {
        onPress();
      }}
      style={({ pressed }) => [style, (pressed || disabled) && styles.dimmed]}
      {...props}
    />
  );
}
