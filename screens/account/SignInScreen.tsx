import type { ReactElement } from 'react';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { Button } from '../../components/inputs/Button';
import { PasswordField } from '../../components/inputs/PasswordField';
import {
  EMAIL_INPUT_PROPS,
  TextField,
} from '../../components/inputs/TextField';
import { ActionBar } from '../../components/layout/ActionBar';
import { PaddedStack, ScrollContent } from '../../components/layout/containers';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { useSession } from '../../contexts/AppContext';
import { useDraft } from '../../contexts/editing/useDraft';
import { useAsyncAction } from '../../contexts/useAsyncAction';
import { loginSchema, signupSchema } from '../../model/account/credentials';
import type { ScreenProps } from '../../navigation/routes';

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
    passwordHint: 'At least 8 characters.',
  },
} as const;

export function SignInScreen({ route }: ScreenProps<'SignIn'>): ReactElement {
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
    <Screen>
      <HeaderPanel title={form.title} />
      <ScrollContent>
        <PaddedStack>
          {errorMessage && <StatusMessage tone="error" title={errorMessage} />}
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
        </PaddedStack>
      </ScrollContent>
      <ActionBar>
        <Button
          label={form.title}
          variant="primary"
          disabled={isRunning}
          onPress={submitCredentials}
        />
      </ActionBar>
    </Screen>
  );
}
