import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, {
  Marker,
  type MapPressEvent,
  type PoiClickEvent,
  type Region,
} from 'react-native-maps';
import { getBoundingBox } from '../../model/common/coordinates';
import type { MapRegion } from '../../model/common/mapRegion';
import type { MapProps } from '../../services/device/MapProps';
import type { NativeViews } from '../../services/device/NativeViews';

function convertRegion({ center, radiusKm }: MapRegion): Region {
  const { south, north, west, east } = getBoundingBox(center, radiusKm);
  return {
    latitude: center.lat,
    longitude: center.lng,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function PhoneMap({
  initialRegion,
  colorScheme,
  pins,
  pinColor,
  onPressPosition,
  onPressPin,
}: MapProps): ReactElement {
  const handlePress = ({
    nativeEvent,
  }: MapPressEvent | PoiClickEvent): void => {
    // A press on a marker bubbles to the map.
    if (!('action' in nativeEvent && nativeEvent.action === 'marker-press')) {
      const { latitude, longitude } = nativeEvent.coordinate;
      onPressPosition?.({ lat: latitude, lng: longitude });
    }
  };

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      initialRegion={convertRegion(initialRegion)}
      userInterfaceStyle={colorScheme}
      toolbarEnabled={false}
      onPress={handlePress}
      // Google Maps reports a press on a named place, such as a venue, only here.
      onPoiClick={handlePress}
    >
      {pins.map(({ id, label, position }) => (
        <Marker
          key={id}
          title={label}
          coordinate={{ latitude: position.lat, longitude: position.lng }}
          pinColor={pinColor}
          stopPropagation
          onPress={() => onPressPin?.(id)}
        />
      ))}
    </MapView>
  );
}

/** iOS uses Apple Maps, which needs no key. On Android, Google Maps cannot load without one. */
export function selectPhoneMap(hasMapsKey: boolean): NativeViews['Map'] {
  return Platform.OS === 'ios' || hasMapsKey ? PhoneMap : null;
}
