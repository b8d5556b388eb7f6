import type { ReactElement } from 'react';
import { MissingRecordScreen } from '../../components/feedback/MissingRecordScreen';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ShowSchedule } from '../../components/shows/ShowSchedule';
import { useAccount, useRecord } from '../../contexts/AccountContext';
import type { ScreenProps } from '../../navigation/routes';
import { ItineraryEditor } from './ItineraryEditor';
import { ItinerarySection } from './ItinerarySection';

export function ItineraryScreen({
  route,
}: ScreenProps<'Itinerary'>): ReactElement {
  const { userId } = useAccount();
  const show = useRecord('show', route.params.showId);
  if (!show) {
    return <MissingRecordScreen title="Itinerary" />;
  }
  return (
    <Screen>
      <HeaderPanel title="Itinerary">
        <ShowSchedule show={show} />
      </HeaderPanel>
      {show.ownerId === userId ? (
        <ItineraryEditor show={show} />
      ) : (
        <ScrollContent>
          <ItinerarySection show={show} />
        </ScrollContent>
      )}
    </Screen>
  );
}
