import { useMemo, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SyncStatusIndicator } from '../../components/feedback/SyncStatusIndicator';
import { ActionBar } from '../../components/layout/ActionBar';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { SummaryPanel } from '../../components/layout/SummaryPanel';
import { VirtualList } from '../../components/lists/VirtualList';
import { useAccount, useTables } from '../../contexts/AccountContext';
import { useNow } from '../../contexts/useNow';
import {
  getInboxSection,
  listInboxRequests,
  type InboxSection,
} from '../../model/fill/fillLists';
import type { ScreenProps } from '../../navigation/routes';
import { IncompleteProfileRow, LookingForWorkSwitch } from './LookingForWork';
import { ReceivedRequestRow } from './ReceivedRequestRow';
import { SentRequestRow } from './SentRequestRow';

const SECTION_TITLES: Record<InboxSection, string> = {
  unanswered: 'Needs your answer',
  sent: 'You asked',
  closed: 'Earlier',
};

export function FillInboxScreen({
  navigation,
  route,
}: ScreenProps<'FillInbox'>): ReactElement {
  const { userId } = useAccount();
  const now = useNow();
  const tables = useTables('fillRequest', 'block');
  const requests = useMemo(
    () => listInboxRequests(tables, userId, now),
    [tables, userId, now],
  );
  const linkedId = route.params?.fillRequestId;
  const expandedId =
    linkedId ??
    requests.find(request => getInboxSection(request, now) === 'unanswered')
      ?.id;

  return (
    <Screen>
      <HeaderPanel title="Fill Requests" />
      <VirtualList
        key={linkedId}
        items={requests}
        getSectionTitle={request =>
          SECTION_TITLES[getInboxSection(request, now)]
        }
        renderItem={request =>
          request.role === 'sender' ? (
            <SentRequestRow request={request} now={now} />
          ) : (
            <ReceivedRequestRow
              request={request}
              now={now}
              isInitiallyExpanded={request.id === expandedId}
            />
          )
        }
        header={
          <>
            <SummaryPanel>
              <LookingForWorkSwitch />
            </SummaryPanel>
            <IncompleteProfileRow />
          </>
        }
        empty={
          <EmptyState
            icon="bullhorn-outline"
            title="No fill requests"
            message="While you’re looking for work, nearby leaders’ calls for a sub appear here."
          />
        }
      />
      <SyncStatusIndicator />
      <ActionBar>
        <Button
          label="Find a sub"
          icon="bullhorn-outline"
          onPress={() => navigation.navigate('FillRequestCreate', {})}
        />
      </ActionBar>
    </Screen>
  );
}
