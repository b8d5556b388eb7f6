import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { PaddedStack } from '../../components/layout/containers';
import { useRecord } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/AppContext';
import { useAsyncAction } from '../../contexts/useAsyncAction';
import { buildPosition } from '../../model/common/coordinates';
import { buildDirectionsUrl } from '../../model/directory/buildDirectionsUrl';
import type { Show } from '../../model/shows/show';
import { MapPreview } from './MapPanel';

/** The venue's map and directions. A linked member receives the address and no pin, so they get no map. */
export function VenueMapSection({ show }: { show: Show }): ReactElement | null {
  const { links } = useServices();
  const { runAction, errorMessage } = useAsyncAction();
  const venue = useRecord('venue', show.venueId);
  const position = venue ? buildPosition(venue.lat, venue.lng) : null;
  const directionsUrl = buildDirectionsUrl(show.venueAddress, position);
  if (directionsUrl === null) {
    return null;
  }
  return (
    <PaddedStack>
      {venue && position && (
        <MapPreview label={venue.name} position={position} />
      )}
      <Button
        label="Directions"
        icon="directions"
        onPress={() => runAction(() => links.openUrl(directionsUrl))}
      />
      {errorMessage && <StatusMessage tone="error" title={errorMessage} />}
    </PaddedStack>
  );
}
