import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { LabeledValue } from '../../../components/feedback/LabeledValue';
import { StatusMessage } from '../../../components/feedback/StatusMessage';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Body } from '../../../components/text';
import { useEmailVerification } from '../../../contexts/account/useEmailVerification';
import { useAccount, useRecord } from '../../../contexts/AccountContext';
import { useDraft } from '../../../contexts/editing/useDraft';
import { useAsyncAction } from '../../../contexts/useAsyncAction';
import { emailCodeFormSchema } from '../../../model/account/emailCode';
import type { ScreenProps } from '../../../navigation/routes';
import { AccountFormScreen } from '../AccountFormScreen';
import { EmailCodeField } from '../EmailCodeField';

export function EmailVerificationScreen({
  navigation,
}: ScreenProps<'EmailVerification'>): ReactElement {
  const account = useRecord('account', useAccount().userId);
  const verification = useEmailVerification();
  const draft = useDraft({ code: '' });
  const { runAction, errorMessage } = useAsyncAction();
  const [sentCount, setSentCount] = useState(0);
  const pendingStep = sentCount === 0 ? 'request' : 'confirm';
  const step = account?.isEmailVerified ? 'verified' : pendingStep;
  const sentText =
    sentCount > 1
      ? 'We sent a new code. The earlier one no longer works.'
      : 'We emailed you a code.';
  useAnnouncement(step === 'confirm' ? sentText : null);

  const requestCode = async (): Promise<void> => {
    if (await runAction(verification.requestCode)) {
      setSentCount(sentCount + 1);
      draft.setFields({ code: '' });
    }
  };

  const confirmCode = async (): Promise<void> => {
    const values = draft.parseValues(emailCodeFormSchema);
    if (values) {
      await runAction(() => verification.confirmCode(values.code));
    }
  };

  return (
    <AccountFormScreen
      title="Email"
      errorMessage={errorMessage}
      footer={
        <ActionBar>
          {step === 'request' && (
            <Button label="Send code" variant="primary" onPress={requestCode} />
          )}
          {step === 'confirm' && (
            <Button label="New code" onPress={requestCode} />
          )}
          {step === 'confirm' && (
            <Button label="Verify" variant="primary" onPress={confirmCode} />
          )}
          {step === 'verified' && (
            <Button
              label="Done"
              variant="primary"
              onPress={navigation.goBack}
            />
          )}
        </ActionBar>
      }
    >
      <LabeledValue label="Your address" value={account?.email ?? ''} />
      {step === 'request' && (
        <Body>
          Verify it, and invitations sent to this address arrive right in the
          app. Musicians who have it in their contacts can find you too.
        </Body>
      )}
      {step === 'confirm' && (
        <>
          <Body>{sentText}</Body>
          <EmailCodeField {...draft.bindField('code')} />
        </>
      )}
      {step === 'verified' && (
        <StatusMessage
          tone="success"
          title="Verified"
          detail="Invitations sent to this address arrive right in the app."
        />
      )}
    </AccountFormScreen>
  );
}
