import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';
import { Icon, type IconName } from '../Icon';
import { ButtonOutline, type ButtonVariant } from './Button';
import { Touchable } from './Touchable';

const TouchArea = styled(Touchable)`
  width: ${MIN_TOUCH_SIZE}px;
  height: ${MIN_TOUCH_SIZE}px;
  align-items: center;
  justify-content: center;
`;

const SquareOutline = styled(ButtonOutline)`
  flex-grow: 0;
`;

interface Props {
  icon: IconName;
  label: string;
  onPress(): unknown;
  disabled?: boolean;
}

/** A bare icon, for a header's corners and the end of a row. */
export function IconButton({
  icon,
  color,
  ...props
}: Props & { color?: ColorName }): ReactElement {
  return (
    <TouchArea {...props}>
      <Icon name={icon} color={color} size={30} />
    </TouchArea>
  );
}

/** An icon in a square outline, for a toolbar. */
export function OutlinedIconButton({
  icon,
  variant = 'secondary',
  ...props
}: Props & { variant?: ButtonVariant }): ReactElement {
  return (
    <SquareOutline {...props} $variant={variant}>
      <Icon name={icon} color="textPrimary" />
    </SquareOutline>
  );
}
