import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { MissingRecordScreen } from '../../components/feedback/MissingRecordScreen';
import { SyncStatusIndicator } from '../../components/feedback/SyncStatusIndicator';
import { ActionBar } from '../../components/layout/ActionBar';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/lists/VirtualList';
import { Body } from '../../components/text';
import { useRecord, useTable } from '../../contexts/AccountContext';
import { useToday } from '../../contexts/useNow';
import { formatShowDate } from '../../formatters/shows';
import { joinDetails } from '../../formatters/text';
import { isCurrentSlot, sortSlots } from '../../model/lineup/slots';
import { getShowName } from '../../model/shows/show';
import type { ScreenProps } from '../../navigation/routes';
import { ShowFillRequests } from '../fill/ShowFillRequests';
import { FillFromBandButton } from './FillFromBandButton';
import { AddPlayerButton } from './players/AddPlayerButton';
import { ShowJoinRequests } from './requests/ShowJoinRequests';
import { SlotRow } from './SlotRow';

export function LineupScreen({ route }: ScreenProps<'Lineup'>): ReactElement {
  const { showId } = route.params;
  const show = useRecord('show', showId);
  const slots = sortSlots(useTable('lineupMember').listByShow(showId));
  const today = useToday();
  if (!show) {
    return <MissingRecordScreen title="Lineup" />;
  }

  return (
    <Screen>
      <HeaderPanel title="Lineup">
        <Body $align="center" numberOfLines={2}>
          {joinDetails(getShowName(show), formatShowDate(show.date, today))}
        </Body>
      </HeaderPanel>
      <VirtualList
        items={slots}
        renderItem={slot => <SlotRow slot={slot} />}
        getSectionTitle={slot =>
          isCurrentSlot(slot) ? 'Players' : 'Not playing'
        }
        header={
          <>
            <ShowFillRequests show={show} />
            <ShowJoinRequests show={show} />
          </>
        }
        empty={
          <EmptyState
            icon="account-music-outline"
            title="No players yet"
            message="Add them one by one, or fill the lineup from a band."
          />
        }
      />
      <SyncStatusIndicator />
      <ActionBar>
        <AddPlayerButton
          rosterKey={{ memberType: 'lineupMember', parentId: showId }}
        />
        <FillFromBandButton show={show} />
      </ActionBar>
    </Screen>
  );
}
