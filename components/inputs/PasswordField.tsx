import { useState, type ReactElement } from 'react';
import { OutlinedIconButton } from '../buttons/IconButton';
import { Fill, Row } from '../layout/containers';
import { FieldFrame } from './FieldFrame';
import { TextBox } from './TextBox';
import type { TextFieldProps } from './TextField';

export function PasswordField({
  hint,
  ...props
}: TextFieldProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FieldFrame label={props.label} hint={hint} error={props.error}>
      <Row>
        <Fill>
          <TextBox
            {...props}
            secureTextEntry={!isVisible}
            // While the password is visible, the default iOS keyboard would type ’ for an apostrophe.
            keyboardType="ascii-capable"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Fill>
        <OutlinedIconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={`${isVisible ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          variant="muted"
          onPress={() => setIsVisible(!isVisible)}
        />
      </Row>
    </FieldFrame>
  );
}
