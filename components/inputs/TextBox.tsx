import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ComponentRef,
  type ReactElement,
  type Ref,
} from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { useWalkthroughControl } from '../../contexts/learn/WalkthroughContext';
import { isStepText } from '../../model/learn/walkthrough';
import { FONT_SIZES } from '../../theme/metrics';
import { getTargetStyle } from '../learn/getTargetStyle';
import { useScrollIntoView } from '../learn/useScrollIntoView';
import { inputBoxStyle } from './FieldFrame';

const StyledInput = styled.TextInput<{ $hasError?: boolean }>`
  ${inputBoxStyle}
  color: ${({ theme }) => theme.colors.textPrimary};
  font-size: ${FONT_SIZES.body}px;
`;

type Input = ComponentRef<typeof TextInput>;

export interface TextBoxProps extends Omit<
  TextInputProps,
  'onChange' | 'onChangeText'
> {
  /** What a screen reader announces. */
  label: string;
  value: string;
  onChange(value: string): void;
  error?: string;
  ref?: Ref<Input>;
}

/** The base of every text input. It displays no label: forms use TextField. */
export function TextBox({
  label,
  onChange,
  error,
  style,
  ref,
  ...props
}: TextBoxProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const inputRef = useRef<Input>(null);
  useImperativeHandle(ref, () => inputRef.current as Input, []);
  const { run, step, isInert } = useWalkthroughControl(label);
  useScrollIntoView(inputRef, step !== undefined);

  const handleChange = (text: string): void => {
    onChange(text);
    if (step && isStepText(step, text)) {
      run?.completeStep();
    }
  };
  useEffect(() => {
    if (step?.text && run?.isAutofillRequested) {
      handleChange(step.text);
    }
  });

  return (
    <StyledInput
      ref={inputRef}
      aria-label={label}
      readOnly={isInert}
      style={[style, step && getTargetStyle(colors)]}
      onChangeText={handleChange}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      keyboardAppearance={colorScheme}
      $hasError={Boolean(error)}
      {...props}
    />
  );
}
