import { useMemo, type ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { SyncStatusIndicator } from '../../../components/feedback/SyncStatusIndicator';
import { ActionBar } from '../../../components/layout/ActionBar';
import { HeaderPanel } from '../../../components/layout/HeaderPanel';
import { Screen } from '../../../components/layout/Screen';
import { VirtualList } from '../../../components/lists/VirtualList';
import { useAccount, useTable } from '../../../contexts/AccountContext';
import {
  getJoinRequestGroup,
  sortJoinRequests,
} from '../../../model/lineup/joinRequest';
import type { ScreenProps } from '../../../navigation/routes';
import { AnsweredRequestRow } from './AnsweredRequestRow';
import { IncomingRequestRow } from './IncomingRequestRow';
import { OutgoingRequestRow } from './OutgoingRequestRow';

const SECTIONS = {
  incoming: { title: 'Needs your answer', RequestRow: IncomingRequestRow },
  outgoing: { title: 'Waiting for a leader', RequestRow: OutgoingRequestRow },
  answered: { title: 'Answered', RequestRow: AnsweredRequestRow },
};

export function JoinRequestsScreen({
  navigation,
}: ScreenProps<'JoinRequests'>): ReactElement {
  const { userId } = useAccount();
  const table = useTable('joinRequest');
  const requests = useMemo(
    () => sortJoinRequests(table.listAll(), userId),
    [table, userId],
  );

  return (
    <Screen>
      <HeaderPanel title="Join Requests" />
      <VirtualList
        items={requests}
        getSectionTitle={request =>
          SECTIONS[getJoinRequestGroup(request, userId)].title
        }
        renderItem={request => {
          const { RequestRow } = SECTIONS[getJoinRequestGroup(request, userId)];
          return <RequestRow request={request} />;
        }}
        empty={
          <EmptyState
            icon="account-question-outline"
            title="No requests yet"
            message="Playing someone else’s show? Ask its leader to confirm you. Requests to join your shows arrive here too."
          />
        }
      />
      <SyncStatusIndicator />
      <ActionBar>
        <Button
          label="Ask to join a show"
          variant="primary"
          onPress={() => navigation.navigate('JoinRequestCreate')}
        />
      </ActionBar>
    </Screen>
  );
}
