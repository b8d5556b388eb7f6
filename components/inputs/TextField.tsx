import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { TextBox, type TextBoxProps } from './TextBox';

export type TextFieldProps = FieldFrameProps & TextBoxProps;

export function TextField({ hint, ...props }: TextFieldProps): ReactElement {
  return (
    <FieldFrame label={props.label} hint={hint} error={props.error}>
      <TextBox {...props} />
    </FieldFrame>
  );
}

const TallTextField = styled(TextField)`
  min-height: 96px;
`;

/** It grows with its text. Pass `scrollEnabled` with a `max-height`. */
export function MultilineTextField(props: TextFieldProps): ReactElement {
  // iOS moves a multiline field above the keyboard only if the field does not scroll.
  return (
    <TallTextField
      multiline
      scrollEnabled={false}
      textAlignVertical="top"
      {...props}
    />
  );
}

interface OptionalTextFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange'
> {
  value: string | null;
  onChange(value: string | null): void;
}

/** A TextField for a nullable field. Blank text is null. */
export function OptionalTextField({
  value,
  onChange,
  ...props
}: OptionalTextFieldProps): ReactElement {
  return (
    <TextField
      {...props}
      value={value ?? ''}
      onChange={text => onChange(text.trim() === '' ? null : text)}
    />
  );
}

/** The keyboard and autofill settings of an email address field. */
export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
