import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { StatusMessage } from '../../../components/feedback/StatusMessage';
import {
  EMAIL_INPUT_PROPS,
  TextField,
} from '../../../components/inputs/TextField';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Body } from '../../../components/text';
import { usePasswordReset } from '../../../contexts/account/usePasswordReset';
import { useSession } from '../../../contexts/AppContext';
import { useDraft } from '../../../contexts/editing/useDraft';
import { useAsyncAction } from '../../../contexts/useAsyncAction';
import {
  passwordResetSchema,
  resetRequestSchema,
} from '../../../model/account/passwordForms';
import type { ScreenProps } from '../../../navigation/routes';
import { AccountFormScreen } from '../AccountFormScreen';
import { EmailCodeField } from '../EmailCodeField';
import { NewPasswordField } from '../NewPasswordField';

export function PasswordResetScreen({
  route,
}: ScreenProps<'PasswordReset'>): ReactElement {
  const { signIn } = useSession();
  const { requestCode, resetPassword } = usePasswordReset();
  const draft = useDraft({
    email: route.params.email,
    code: '',
    newPassword: '',
  });
  const { runAction, errorMessage } = useAsyncAction();
  const [step, setStep] = useState<'request' | 'confirm' | 'signIn'>('request');
  const { email, newPassword } = draft.values;

  const submitEmail = async (): Promise<void> => {
    const values = draft.parseValues(resetRequestSchema);
    if (values && (await runAction(() => requestCode(values.email)))) {
      draft.setFields({ code: '' });
      setStep('confirm');
    }
  };

  const submitSignIn = (): Promise<boolean> =>
    runAction(() => signIn({ email, password: newPassword }));

  // The code works once, so a sign-in that fails is retried without it.
  const submitReset = async (): Promise<void> => {
    const reset = draft.parseValues(passwordResetSchema);
    if (reset && (await runAction(() => resetPassword(reset)))) {
      setStep('signIn');
      await submitSignIn();
    }
  };

  return (
    <AccountFormScreen
      title="New Password"
      errorMessage={errorMessage}
      footer={
        <ActionBar>
          {step === 'request' && (
            <Button label="Send code" variant="primary" onPress={submitEmail} />
          )}
          {step === 'confirm' && (
            <Button label="New code" onPress={() => setStep('request')} />
          )}
          {step === 'confirm' && (
            <Button label="Save" variant="primary" onPress={submitReset} />
          )}
          {step === 'signIn' && errorMessage && (
            <Button label="Sign in" variant="primary" onPress={submitSignIn} />
          )}
        </ActionBar>
      }
    >
      {step === 'request' && (
        <>
          <Body>We’ll email you a code to choose a new password.</Body>
          <TextField
            label="Email"
            {...EMAIL_INPUT_PROPS}
            {...draft.bindField('email')}
          />
        </>
      )}
      {step === 'confirm' && (
        <>
          <Body>If {email.trim()} has an account, a code is on its way.</Body>
          <EmailCodeField {...draft.bindField('code')} />
          <NewPasswordField {...draft.bindField('newPassword')} />
        </>
      )}
      {step === 'signIn' && (
        <StatusMessage tone="success" title="Password changed" />
      )}
    </AccountFormScreen>
  );
}
