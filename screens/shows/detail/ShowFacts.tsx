import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PaddedStack } from '../../../components/layout/containers';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { LinkRow, ListRow } from '../../../components/lists/ListRow';
import { Body } from '../../../components/text';
import { useRecord } from '../../../contexts/AccountContext';
import { joinDetails } from '../../../formatters/text';
import type { Show } from '../../../model/shows/show';

/** The venue, client and notes. A venue or client that was deleted keeps its name and loses its link. */
export function ShowFacts({ show }: { show: Show }): ReactElement | null {
  const navigation = useNavigation();
  const venue = useRecord('venue', show.venueId);
  const client = useRecord('contact', show.clientContactId);
  if (!show.venueName && !show.clientName && !show.notes) {
    return null;
  }
  const VenueRow = venue ? LinkRow : ListRow;
  const ClientRow = client ? LinkRow : ListRow;

  return (
    <>
      <SectionHeader title="Details" />
      {show.venueName !== null && (
        <VenueRow
          icon="map-marker-outline"
          title={show.venueName}
          subtitle={show.venueAddress || 'Venue'}
          onPress={
            venue &&
            (() => navigation.navigate('VenueEdit', { venueId: venue.id }))
          }
        />
      )}
      {show.clientName !== null && (
        <ClientRow
          icon="account-tie-outline"
          title={show.clientName}
          subtitle={joinDetails('Client', client?.phone)}
          onPress={
            client &&
            (() => navigation.navigate('ContactEdit', { contactId: client.id }))
          }
        />
      )}
      {show.notes !== '' && (
        <PaddedStack>
          <Body selectable>{show.notes}</Body>
        </PaddedStack>
      )}
    </>
  );
}
