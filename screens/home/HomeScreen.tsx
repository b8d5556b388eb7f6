import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { SyncStatusIndicator } from '../../components/feedback/SyncStatusIndicator';
import { ActionBar } from '../../components/layout/ActionBar';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SummaryPanel } from '../../components/layout/SummaryPanel';
import { AssistantButton } from '../assistant/AssistantButton';
import { UnreadMessagesRow } from '../chats/UnreadMessagesRow';
import { NotificationsButton } from '../notifications/NotificationsButton';
import { OwedTotals } from '../payouts/OwedTotals';
import { SmartAddField } from '../smartAdd/SmartAddField';
import { SubscriptionNotice } from '../subscription/SubscriptionNotice';
import { NextShows } from './NextShows';

const MIN_WIDTH_FOR_ICONS = 360;

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const hasRoomForIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  return (
    <Screen>
      <HeaderPanel
        title="Gigtill"
        left={<NotificationsButton />}
        right={<AssistantButton />}
      />
      <ScrollContent>
        <SummaryPanel>
          <SmartAddField />
          <OwedTotals />
        </SummaryPanel>
        <SubscriptionNotice />
        <UnreadMessagesRow />
        <NextShows />
      </ScrollContent>
      <SyncStatusIndicator />
      <ActionBar>
        <Button
          label="Add Show"
          icon={hasRoomForIcons ? 'calendar-plus' : undefined}
          variant="primary"
          onPress={() => navigation.navigate('ShowEdit', {})}
        />
        <Button
          label="Add Money"
          icon={hasRoomForIcons ? 'cash-plus' : undefined}
          onPress={() => navigation.navigate('EntryEdit', {})}
        />
      </ActionBar>
    </Screen>
  );
}
