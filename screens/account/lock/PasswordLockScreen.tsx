import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { LinkButton } from '../../../components/buttons/LinkButton';
import { StatusMessage } from '../../../components/feedback/StatusMessage';
import { PasswordField } from '../../../components/inputs/PasswordField';
import { ActionBar } from '../../../components/layout/ActionBar';
import { PaddedStack } from '../../../components/layout/containers';
import { HeaderPanel } from '../../../components/layout/HeaderPanel';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Body, Caption } from '../../../components/text';
import { useDraft } from '../../../contexts/editing/useDraft';
import { useLock } from '../../../contexts/LockContext';
import { useAsyncAction } from '../../../contexts/useAsyncAction';
import { loginSchema } from '../../../model/account/credentials';
import { useSignOutConfirmation } from '../useSignOutConfirmation';

const unlockSchema = loginSchema.pick({ password: true });

export function PasswordLockScreen(): ReactElement {
  const { unlockWithPassword } = useLock();
  const confirmSignOut = useSignOutConfirmation();
  const draft = useDraft({ password: '' });
  const { runAction, isRunning, errorMessage } = useAsyncAction();

  const submitPassword = async (): Promise<void> => {
    const values = draft.parseValues(unlockSchema);
    if (values && !isRunning) {
      await runAction(() => unlockWithPassword(values.password));
    }
  };

  return (
    <Screen>
      <HeaderPanel title="Locked" left={null} />
      <ScrollContent>
        <PaddedStack>
          <Body>Enter your Gigtill password. It works with no signal.</Body>
          <PasswordField
            label="Password"
            autoFocus
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={submitPassword}
            {...draft.bindField('password')}
          />
          {errorMessage && <StatusMessage tone="error" title={errorMessage} />}
          <Caption>
            Forgot it? Sign out, then reset it by email. Changes that haven’t
            been sent stay on this phone.
          </Caption>
          <LinkButton label="Sign out" onPress={confirmSignOut} />
        </PaddedStack>
      </ScrollContent>
      <ActionBar>
        <Button
          label="Unlock"
          variant="primary"
          disabled={isRunning}
          onPress={submitPassword}
        />
      </ActionBar>
    </Screen>
  );
}
