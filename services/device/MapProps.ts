import type { Coordinates } from '../../model/common/coordinates';
import type { MapPin, MapRegion } from '../../model/common/mapRegion';

/** A map that fills its parent. `initialRegion` and `colorScheme` are read only when it mounts. */
export interface MapProps {
  initialRegion: MapRegion;
  colorScheme: 'dark' | 'light';
  pins: readonly MapPin[];
  pinColor: string;
  onPressPosition?(position: Coordinates): void;
  onPressPin?(pinId: string): void;
}
