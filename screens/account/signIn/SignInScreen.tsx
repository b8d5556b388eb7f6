import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { LinkButton } from '../../../components/buttons/LinkButton';
import { PasswordField } from '../../../components/inputs/PasswordField';
import {
  EMAIL_INPUT_PROPS,
  TextField,
} from '../../../components/inputs/TextField';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Caption } from '../../../components/text';
import { useSession } from '../../../contexts/AppContext';
import { useDraft } from '../../../contexts/editing/useDraft';
import { useAsyncAction } from '../../../contexts/useAsyncAction';
import {
  loginSchema,
  NEW_PASSWORD_HINT,
  signupSchema,
} from '../../../model/account/credentials';
import type { ScreenProps } from '../../../navigation/routes';
import { AccountFormScreen } from '../AccountFormScreen';
import { LegalLinks } from '../LegalLinks';

const FORMS = {
  signIn: {
    title: 'Sign in',
    schema: loginSchema,
    autoComplete: 'current-password',
    passwordHint: undefined,
  },
  signUp: {
    title: 'Create account',
    schema: signupSchema,
    autoComplete: 'new-password',
    passwordHint: NEW_PASSWORD_HINT,
  },
} as const;

export function SignInScreen({
  navigation,
  route,
}: ScreenProps<'SignIn'>): ReactElement {
  const { mode } = route.params;
  const form = FORMS[mode];
  const { signIn, signUp } = useSession();
  const draft = useDraft({ email: '', password: '' });
  const { runAction, isRunning, errorMessage } = useAsyncAction();

  const submitCredentials = async (): Promise<void> => {
    const credentials = draft.parseValues(form.schema);
    if (credentials && !isRunning) {
      await runAction(() =>
        mode === 'signUp' ? signUp(credentials) : signIn(credentials),
      );
    }
  };

  return (
    <AccountFormScreen
      title={form.title}
      errorMessage={errorMessage}
      footer={
        <ActionBar>
          <Button
            label={form.title}
            variant="primary"
            disabled={isRunning}
            onPress={submitCredentials}
          />
        </ActionBar>
      }
    >
      <TextField
        label="Email"
        {...EMAIL_INPUT_PROPS}
        {...draft.bindField('email')}
      />
      <PasswordField
        label="Password"
        hint={form.passwordHint}
        autoComplete={form.autoComplete}
        enterKeyHint="go"
        onSubmitEditing={submitCredentials}
        {...draft.bindField('password')}
      />
      {mode === 'signIn' ? (
        <LinkButton
          label="Forgot your password?"
          onPress={() =>
            navigation.navigate('PasswordReset', { email: draft.values.email })
          }
        />
      ) : (
        <View>
          <Caption>
            By creating an account you accept the terms of use and the privacy
            policy.
          </Caption>
          <LegalLinks />
        </View>
      )}
    </AccountFormScreen>
  );
}
