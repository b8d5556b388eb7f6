import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { OutlinedIconButton } from '../../../components/buttons/IconButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { LoadingList } from '../../../components/feedback/LoadingList';
import { StatusMessage } from '../../../components/feedback/StatusMessage';
import { TextBox } from '../../../components/inputs/TextBox';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Fill, PaddedStack, Row } from '../../../components/layout/containers';
import { ModalScreen } from '../../../components/layout/ModalScreen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { ListRow } from '../../../components/lists/ListRow';
import { useServices } from '../../../contexts/AppContext';
import { useAreaApi } from '../../../contexts/useAreaApi';
import { useAsyncAction } from '../../../contexts/useAsyncAction';
import type { Area } from '../../../model/account/user';
import { UserFacingError } from '../../../model/common/UserFacingError';

const LOCATION_FAILURE_MESSAGES = {
  denied: 'Location is off for Gigtill. Type your ZIP code or city instead.',
  unavailable:
    'Couldn’t tell where you are. Type your ZIP code or city instead.',
};

interface Props {
  areaName: string;
  onSelect(area: Area | null): void;
  onClose(): void;
}

export function HomeAreaModal({
  areaName,
  onSelect,
  onClose,
}: Props): ReactElement {
  const { location } = useServices();
  const areaApi = useAreaApi();
  const { runAction, isRunning, errorMessage } = useAsyncAction();
  const [query, setQuery] = useState('');
  const [areas, setAreas] = useState<Area[]>([]);

  const searchAreas = (): Promise<boolean> =>
    runAction(async () => {
      setAreas([]);
      const matches = await areaApi.searchAreas(query);
      if (matches.length === 0) {
        throw new UserFacingError(
          'No US town matches. Try a ZIP code, or a city like Austin, TX.',
        );
      }
      setAreas(matches);
    });

  const selectCurrentArea = (): Promise<boolean> =>
    runAction(async () => {
      const result = await location.requestPosition();
      if (result.status !== 'granted') {
        throw new UserFacingError(LOCATION_FAILURE_MESSAGES[result.status]);
      }
      const area = await areaApi.findNearestArea(result.coordinates);
      if (!area) {
        throw new UserFacingError(
          'You’re not near a US town. Type your ZIP code or city instead.',
        );
      }
      onSelect(area);
    });

  const toolbar = (
    <Row>
      <Fill>
        <TextBox
          label="ZIP code or city"
          placeholder="ZIP code or city"
          autoComplete="postal-code"
          enterKeyHint="search"
          maxLength={100}
          value={query}
          onChange={setQuery}
          onSubmitEditing={searchAreas}
        />
      </Fill>
      <OutlinedIconButton
        icon="magnify"
        label="Look up"
        variant="primary"
        onPress={searchAreas}
      />
    </Row>
  );

  return (
    <ModalScreen title="Home area" toolbar={toolbar} onClose={onClose}>
      <ScrollContent>
        {isRunning && <LoadingList rowCount={2} />}
        {errorMessage && (
          <PaddedStack>
            <StatusMessage tone="warning" title={errorMessage} />
          </PaddedStack>
        )}
        {areas.map(area => (
          <ListRow
            key={area.name}
            icon="map-marker-outline"
            title={area.name}
            onPress={() => onSelect(area)}
          />
        ))}
        {!isRunning && !errorMessage && areas.length === 0 && (
          <EmptyState
            icon="map-search-outline"
            title="Where do you play?"
            message="Look up your town to get fill requests and gear posts from musicians nearby."
          />
        )}
        {areaName !== '' && (
          <ListRow
            icon="map-marker-off-outline"
            title={`Remove ${areaName}`}
            onPress={() => onSelect(null)}
          />
        )}
      </ScrollContent>
      <ActionBar>
        <Button
          label="Use my location"
          icon="crosshairs-gps"
          onPress={selectCurrentArea}
        />
      </ActionBar>
    </ModalScreen>
  );
}
