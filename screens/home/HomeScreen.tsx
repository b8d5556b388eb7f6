import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SyncStatusIndicator } from '../../components/feedback/SyncStatusIndicator';
import { Button } from '../../components/inputs/Button';
import { ActionBar } from '../../components/layout/ActionBar';
import { ScrollContent } from '../../components/layout/containers';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { AssistantButton } from '../assistant/AssistantButton';
import { UnreadMessagesRow } from '../chats/UnreadMessagesRow';
import { NotificationsButton } from '../notifications/NotificationsButton';
import { OwedTotals } from '../payouts/OwedTotals';
import { SmartAddField } from '../smartAdd/SmartAddField';
import { SubscriptionNotice } from '../subscription/SubscriptionNotice';
import { NextShows } from './NextShows';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <HeaderPanel
        title="Gigtill"
        left={<NotificationsButton />}
        right={<AssistantButton />}
      >
        <SmartAddField />
        <OwedTotals />
      </HeaderPanel>
      <ScrollContent>
        <SubscriptionNotice />
        <UnreadMessagesRow />
        <NextShows />
      </ScrollContent>
      <SyncStatusIndicator />
      <ActionBar>
        <Button
          label="Add Show"
          icon="calendar-plus"
          variant="primary"
          onPress={() => navigation.navigate('ShowEdit', {})}
        />
        <Button
          label="Add Money"
          icon="cash-plus"
          onPress={() => navigation.navigate('EntryEdit', {})}
        />
      </ActionBar>
    </Screen>
  );
}
