import type { ViewStyle } from 'react-native';
import type { Theme } from '../../theme/themes';

/** Marks the control that a walkthrough step asks for. An outline does not change the layout. */
export function getTargetStyle(colors: Theme['colors']): ViewStyle {
  return {
    outlineColor: colors.warning,
    outlineStyle: 'solid',
    outlineWidth: 4,
    outlineOffset: -4,
  };
}
