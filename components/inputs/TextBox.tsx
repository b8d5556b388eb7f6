import type { ComponentRef, ReactElement, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { FONT_SIZES } from '../../theme/metrics';
import { inputBoxStyle } from './FieldFrame';

const StyledInput = styled.TextInput<{ $hasError?: boolean }>`
  ${inputBoxStyle}
  color: ${({ theme }) => theme.colors.textPrimary};
  font-size: ${FONT_SIZES.body}px;
`;

export interface TextBoxProps extends Omit<
  TextInputProps,
  'onChange' | 'onChangeText'
> {
  /** What a screen reader announces. */
  label: string;
  value: string;
  onChange(value: string): void;
  error?: string;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

/** The base of every text input. It displays no label: forms use TextField. */
export function TextBox({
  label,
  onChange,
  error,
  ...props
}: TextBoxProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  return (
    <StyledInput
      aria-label={label}
      onChangeText={onChange}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      keyboardAppearance={colorScheme}
      $hasError={Boolean(error)}
      {...props}
    />
  );
}
