import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { useServices } from '../../contexts/AppContext';
import type { Coordinates } from '../../model/common/coordinates';
import {
  getStreetRegion,
  type MapPin,
  type MapRegion,
} from '../../model/common/mapRegion';

const Frame = styled.View`
  flex: 1;
  overflow: hidden;
`;

// Ignoring touches lets the screen around the map scroll.
const PreviewFrame = styled.View`
  height: 160px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  pointer-events: none;
`;

interface Props {
  region: MapRegion;
  pins: readonly MapPin[];
  onPressPosition?(position: Coordinates): void;
  onPressPin?(pinId: string): void;
}

/** A map that fills its parent and returns to `region` when that changes. A build with no map renders nothing. */
export function MapPanel({ region, ...props }: Props): ReactElement | null {
  const { Map: NativeMap } = useServices().views;
  const { colorScheme, colors } = useTheme();
  return (
    NativeMap && (
      <Frame>
        <NativeMap
          key={JSON.stringify([region, colorScheme])}
          {...props}
          initialRegion={region}
          colorScheme={colorScheme}
          pinColor={colors.accent}
        />
      </Frame>
    )
  );
}

/** A small, fixed map around one pin. */
export function MapPreview(pin: Omit<MapPin, 'id'>): ReactElement | null {
  const { views } = useServices();
  return (
    views.Map && (
      <PreviewFrame accessible role="img" aria-label={`Map of ${pin.label}`}>
        <MapPanel
          region={getStreetRegion(pin.position)}
          pins={[{ ...pin, id: 'preview' }]}
        />
      </PreviewFrame>
    )
  );
}
