import type { ReactElement } from 'react';
import { useRecordState } from '../../contexts/AccountContext';
import { useAsyncAction } from '../../contexts/useAsyncAction';
import { Button } from '../buttons/Button';
import { StatusMessage } from '../feedback/StatusMessage';
import { SyncStatusIndicator } from '../feedback/SyncStatusIndicator';
import { ActionBar } from './ActionBar';
import { Stack } from './containers';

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
    <ActionBar>
      <Stack>
        {errorMessage && (
          <StatusMessage tone="error" title="Not sent" detail={errorMessage} />
        )}
        {isOffline && <SyncStatusIndicator />}
        <Button
          label={label}
          variant="primary"
          onPress={() => runAction(onSend)}
        />
      </Stack>
    </ActionBar>
  );
}
