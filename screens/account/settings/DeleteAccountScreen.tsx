import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { StatusMessage } from '../../../components/feedback/StatusMessage';
import { PasswordField } from '../../../components/inputs/PasswordField';
import { TextField } from '../../../components/inputs/TextField';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Body } from '../../../components/text';
import { useAccount, useRecord } from '../../../contexts/AccountContext';
import { useSession } from '../../../contexts/AppContext';
import { useDraft } from '../../../contexts/editing/useDraft';
import { useAsyncAction } from '../../../contexts/useAsyncAction';
import {
  accountDeletionSchema,
  DELETION_CONSEQUENCES,
  DELETION_PHRASE,
  STORE_CANCELLATION_NOTICE,
} from '../../../model/account/accountDeletion';
import { AccountFormScreen } from '../AccountFormScreen';
import { ExportDataButton } from './ExportDataButton';

export function DeleteAccountScreen(): ReactElement {
  const subscription = useRecord('subscription', useAccount().userId);
  const { deleteAccount } = useSession();
  const draft = useDraft({ phrase: '', password: '' });
  const { runAction, errorMessage } = useAsyncAction();

  const submitDeletion = async (): Promise<void> => {
    const deletion = draft.parseValues(accountDeletionSchema);
    if (deletion) {
      await runAction(() => deleteAccount(deletion));
    }
  };

  return (
    <AccountFormScreen
      title="Delete Account"
      errorMessage={
        draft.hasErrors ? 'Check the fields marked in red.' : errorMessage
      }
      footer={
        <ActionBar>
          <Button
            label="Delete for good"
            variant="destructive"
            onPress={submitDeletion}
          />
        </ActionBar>
      }
    >
      {subscription?.plan && (
        <StatusMessage
          tone="warning"
          title="Cancel your subscription too"
          detail={STORE_CANCELLATION_NOTICE}
        />
      )}
      {DELETION_CONSEQUENCES.map(text => (
        <Body key={text}>{text}</Body>
      ))}
      <ExportDataButton />
      <TextField
        label={`Type “${DELETION_PHRASE}”`}
        autoCapitalize="none"
        autoCorrect={false}
        {...draft.bindField('phrase')}
      />
      <PasswordField
        label="Password"
        autoComplete="current-password"
        {...draft.bindField('password')}
      />
    </AccountFormScreen>
  );
}
