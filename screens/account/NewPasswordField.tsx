import type { ReactElement } from 'react';
import { PasswordField } from '../../components/inputs/PasswordField';
import type { FieldBinding } from '../../contexts/editing/useDraft';
import { NEW_PASSWORD_HINT } from '../../model/account/credentials';

export function NewPasswordField(field: FieldBinding<string>): ReactElement {
  return (
    <PasswordField
      label="New password"
      hint={`${NEW_PASSWORD_HINT} Your other devices are signed out.`}
      autoComplete="new-password"
      {...field}
    />
  );
}
