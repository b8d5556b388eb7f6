import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { LoadingList } from '../../components/feedback/LoadingList';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { ActionBar } from '../../components/layout/ActionBar';
import { PaddedStack } from '../../components/layout/containers';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Caption } from '../../components/text';
import { useAccount, useRecordState } from '../../contexts/AccountContext';
import { useSession } from '../../contexts/AppContext';

/** Stands in for the app until the first pull ends, so an incomplete total is never displayed. */
export function FirstDownloadScreen(): ReactElement {
  const { signOut } = useSession();
  const { retrySync } = useAccount();
  const status = useRecordState(state => state.connectionStatus);

  if (status === 'connecting' || status === 'connected') {
    return (
      <Screen>
        <HeaderPanel title="Gigtill" left={null}>
          <Caption $color="warning" $align="center">
            Getting your records…
          </Caption>
        </HeaderPanel>
        <LoadingList />
      </Screen>
    );
  }
  return (
    <Screen>
      <HeaderPanel title="Gigtill" left={null} />
      <ScrollContent>
        <PaddedStack>
          <StatusMessage
            tone="error"
            title="Couldn’t get your records"
            detail="The first download needs a connection. After that, Gigtill works without one."
          />
        </PaddedStack>
      </ScrollContent>
      <ActionBar>
        <Button label="Sign out" onPress={signOut} />
        <Button label="Retry" variant="primary" onPress={retrySync} />
      </ActionBar>
    </Screen>
  );
}
