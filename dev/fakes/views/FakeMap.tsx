import { useState, type ReactElement } from 'react';
import type { GestureResponderEvent } from 'react-native';
import styled from 'styled-components/native';
import { Touchable } from '../../../components/buttons/Touchable';
import { Icon } from '../../../components/Icon';
import { Fill } from '../../../components/layout/containers';
import { getBoundingBox } from '../../../model/common/coordinates';
import type { MapProps } from '../../../services/device/MapProps';
import { FakeMapArtwork } from './FakeMapArtwork';

const PIN_SIZE = 44;

const Pin = styled(Touchable)<{ $x: number; $y: number }>`
  position: absolute;
  left: ${({ $x }) => Math.round($x - PIN_SIZE / 2)}px;
  top: ${({ $y }) => Math.round($y - PIN_SIZE)}px;
`;

/** A map that neither pans nor zooms. Its pins and presses are to scale, and its streets are fictional. */
export function FakeMap({
  initialRegion,
  pins,
  onPressPosition,
  onPressPin,
}: MapProps): ReactElement {
  const [{ center, radiusKm }] = useState(initialRegion);
  const [{ width, height }, setSize] = useState({ width: 300, height: 300 });
  const { south, north, west, east } = getBoundingBox(center, radiusKm);
  const latPerPoint = (north - south) / Math.min(width, height);
  const lngPerPoint = (east - west) / Math.min(width, height);

  const handlePress = ({ nativeEvent }: GestureResponderEvent): void =>
    onPressPosition?.({
      lat: center.lat - (nativeEvent.locationY - height / 2) * latPerPoint,
      lng: center.lng + (nativeEvent.locationX - width / 2) * lngPerPoint,
    });

  return (
    <Fill
      aria-label="Map"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handlePress}
    >
      <FakeMapArtwork />
      {pins.map(({ id, label, position }) => (
        <Pin
          key={id}
          label={`Pin: ${label}`}
          onPress={() => onPressPin?.(id)}
          $x={width / 2 + (position.lng - center.lng) / lngPerPoint}
          $y={height / 2 - (position.lat - center.lat) / latPerPoint}
        >
          <Icon name="map-marker" size={PIN_SIZE} />
        </Pin>
      ))}
    </Fill>
  );
}
