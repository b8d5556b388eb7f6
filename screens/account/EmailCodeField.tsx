import type { ReactElement } from 'react';
import { TextField } from '../../components/inputs/TextField';
import type { FieldBinding } from '../../contexts/editing/useDraft';
import { EMAIL_CODE_LIFETIME_MINUTES } from '../../model/account/emailCode';

export function EmailCodeField(field: FieldBinding<string>): ReactElement {
  return (
    <TextField
      label="Code"
      hint={`It works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Check your spam folder too.`}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...field}
    />
  );
}
