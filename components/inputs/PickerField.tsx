import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import styled from 'styled-components/native';
import { SPACING } from '../../theme/metrics';
import { Touchable } from '../buttons/Touchable';
import { Icon, type IconName } from '../Icon';
import { Body } from '../text';
import { FieldFrame, inputBoxStyle, type FieldFrameProps } from './FieldFrame';

const Box = styled(Touchable)<{ $hasError?: boolean }>`
  ${inputBoxStyle}
  flex-direction: row;
  align-items: center;
  gap: ${SPACING.tiny}px;
`;

const ValueText = styled(Body)`
  flex: 1;
  font-weight: 400;
`;

interface Props extends FieldFrameProps {
  /** The chosen value as text, or null to display `placeholder`. */
  valueText: string | null;
  placeholder: string;
  icon?: IconName;
  onPress(): void;
}

/** A field that displays a value and opens a picker for it. */
export function PickerField({
  valueText,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...frame
}: Props): ReactElement {
  const text = valueText ?? placeholder;
  const handlePress = (): void => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <FieldFrame {...frame}>
      <Box
        label={`${frame.label}: ${text}`}
        onPress={handlePress}
        $hasError={Boolean(frame.error)}
      >
        <ValueText
          $color={valueText === null ? 'textSecondary' : 'textPrimary'}
        >
          {text}
        </ValueText>
        <Icon name={icon} size={22} />
      </Box>
    </FieldFrame>
  );
}
