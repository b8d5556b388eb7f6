import { StyleSheet } from 'react-native';
import { THEMES } from '../../theme/themes';

/** Marks the control that a walkthrough step asks for. An outline does not change the layout. */
export const { targetStyle } = StyleSheet.create({
  targetStyle: {
    outlineColor: THEMES.dark.colors.highlight,
    outlineStyle: 'solid',
    outlineWidth: 4,
    outlineOffset: -4,
  },
});
