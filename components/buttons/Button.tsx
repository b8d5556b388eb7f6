import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';
import { Icon, type IconName } from '../Icon';
import { RowTitle } from '../text';
import { Touchable } from './Touchable';

export type ButtonVariant =
  'primary' | 'secondary' | 'muted' | 'warning' | 'destructive';

const BORDER_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'accent',
  secondary: 'accent',
  muted: 'border',
  warning: 'warning',
  destructive: 'danger',
};

export const ButtonOutline = styled(Touchable)<{ $variant: ButtonVariant }>`
  flex-direction: row;
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: ${SPACING.small}px;
  min-width: ${MIN_TOUCH_SIZE}px;
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: ${SPACING.tiny}px ${SPACING.small}px;
  border: 2px solid
    ${({ theme, $variant }) => theme.colors[BORDER_COLORS[$variant]]};
  border-radius: 4px;
  background-color: ${({ theme, $variant }) => ($variant === 'primary' ? theme.colors.accentTint : 'transparent')};
`;

export const ButtonLabel = styled(RowTitle)`
  flex-shrink: 1;
  text-align: center;
`;

interface Props {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress(): unknown;
  icon?: IconName;
  variant?: ButtonVariant;
  disabled?: boolean;
  /** Replaces `label` for a screen reader, where several buttons have the same text. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'secondary',
  disabled,
  accessibilityLabel,
}: Props): ReactElement {
  const { colors } = useTheme();
  const [isBusy, setIsBusy] = useState(false);
  const isBusyRef = useRef(false);

  const handlePress = async (): Promise<void> => {
    const result = isBusyRef.current ? undefined : onPress();
    if (result instanceof Promise) {
      isBusyRef.current = true;
      setIsBusy(true);
      await result.finally(() => {
        isBusyRef.current = false;
        setIsBusy(false);
      });
    }
  };

  return (
    <ButtonOutline
      label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={handlePress}
      $variant={variant}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.textPrimary} />
      ) : (
        icon && <Icon name={icon} color="textPrimary" />
      )}
      <ButtonLabel numberOfLines={3}>{label}</ButtonLabel>
    </ButtonOutline>
  );
}
