import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { PasswordField } from '../../../components/inputs/PasswordField';
import { ActionBar } from '../../../components/layout/ActionBar';
import { useChangePassword } from '../../../contexts/account/useChangePassword';
import { useServices } from '../../../contexts/AppContext';
import { useDraft } from '../../../contexts/editing/useDraft';
import { useAsyncAction } from '../../../contexts/useAsyncAction';
import { passwordChangeSchema } from '../../../model/account/passwordForms';
import type { ScreenProps } from '../../../navigation/routes';
import { AccountFormScreen } from '../AccountFormScreen';
import { NewPasswordField } from '../NewPasswordField';

export function PasswordChangeScreen({
  navigation,
}: ScreenProps<'PasswordChange'>): ReactElement {
  const { dialogs } = useServices();
  const changePassword = useChangePassword();
  const draft = useDraft({ currentPassword: '', newPassword: '' });
  const { runAction, errorMessage } = useAsyncAction();

  const submitChange = async (): Promise<void> => {
    const change = draft.parseValues(passwordChangeSchema);
    if (change && (await runAction(() => changePassword(change)))) {
      navigation.goBack();
      dialogs.showAlert({
        title: 'Password changed',
        message: 'Sign in with the new one on your other devices.',
      });
    }
  };

  return (
    <AccountFormScreen
      title="Password"
      errorMessage={errorMessage}
      footer={
        <ActionBar>
          <Button
            label="Change password"
            variant="primary"
            onPress={submitChange}
          />
        </ActionBar>
      }
    >
      <PasswordField
        label="Current password"
        hint="Forgot it? Sign out, and reset it from Sign in."
        autoComplete="current-password"
        {...draft.bindField('currentPassword')}
      />
      <NewPasswordField {...draft.bindField('newPassword')} />
    </AccountFormScreen>
  );
}
