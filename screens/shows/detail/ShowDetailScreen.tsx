import type { ReactElement } from 'react';
import { IconButton } from '../../../components/buttons/IconButton';
import { MissingRecordScreen } from '../../../components/feedback/MissingRecordScreen';
import { HeaderPanel } from '../../../components/layout/HeaderPanel';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { SummaryPanel } from '../../../components/layout/SummaryPanel';
import { ShowSchedule } from '../../../components/shows/ShowSchedule';
import { useAccount, useRecord } from '../../../contexts/AccountContext';
import { getShowName } from '../../../model/shows/show';
import type { ScreenProps } from '../../../navigation/routes';
import { ItinerarySection } from '../../itinerary/ItinerarySection';
import { LineupSection } from '../../lineup/LineupSection';
import { OwnSlotPanel } from '../../lineup/OwnSlotPanel';
import { VenueMapSection } from '../../map/VenueMapSection';
import { SetlistSection } from '../../songs/SetlistSection';
import { ShowActionBar } from './ShowActionBar';
import { ShowFacts } from './ShowFacts';
import { ShowFigures } from './ShowFigures';
import { ShowMoneySection } from './ShowMoneySection';
import { ShowOwnerActions } from './ShowOwnerActions';

export function ShowDetailScreen({
  navigation,
  route,
}: ScreenProps<'ShowDetail'>): ReactElement {
  const { showId } = route.params;
  const { userId } = useAccount();
  const show = useRecord('show', showId);
  if (!show) {
    return <MissingRecordScreen title="Show" />;
  }
  const isOwner = show.ownerId === userId;

  return (
    <Screen>
      <HeaderPanel
        title={getShowName(show)}
        right={
          isOwner && (
            <IconButton
              icon="pencil-outline"
              label="Edit show"
              onPress={() => navigation.navigate('ShowEdit', { showId })}
            />
          )
        }
      />
      <ScrollContent>
        <SummaryPanel>
          <ShowSchedule show={show} />
          <ShowFigures show={show} />
        </SummaryPanel>
        {!isOwner && <OwnSlotPanel show={show} />}
        <ItinerarySection show={show} />
        <LineupSection show={show} />
        <SetlistSection show={show} />
        <ShowFacts show={show} />
        <VenueMapSection show={show} />
        <ShowMoneySection show={show} />
        {isOwner && <ShowOwnerActions show={show} />}
      </ScrollContent>
      <ShowActionBar show={show} />
    </Screen>
  );
}
