import type { ReactElement } from 'react';
import { useRecordState } from '../../contexts/AccountContext';
import { useAsyncAction } from '../../contexts/useAsyncAction';
import { Button } from '../buttons/Button';
import { StatusMessage } from '../feedback/StatusMessage';
import { SyncStatusIndicator } from '../feedback/SyncStatusIndicator';
import { ActionBar } from './ActionBar';
import { FooterMessages } from './FooterMessages';

interface Props {
  label: string;
  onSend(): Promise<void>;
}

/** The footer of a form that sends to the server. A failure is displayed above the button. */
export function SendBar({ label, onSend }: Props): ReactElement {
  const { runAction, errorMessage } = useAsyncAction();
  const isOffline = useRecordState(
    state => state.connectionStatus === 'offline',
  );
  return (
    <>
      {errorMessage && (
        <FooterMessages>
          <StatusMessage tone="error" title="Not sent" detail={errorMessage} />
        </FooterMessages>
      )}
      {isOffline && <SyncStatusIndicator />}
      <ActionBar>
        <Button
          label={label}
          variant="primary"
          onPress={() => runAction(onSend)}
        />
      </ActionBar>
    </>
  );
}
