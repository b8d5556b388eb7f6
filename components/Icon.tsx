import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/themes';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. The control or text beside it carries the accessible label. */
export function Icon({
  name,
  color = 'accent',
  size = 26,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      color={colors[color]}
      size={size}
      aria-hidden
    />
  );
}
