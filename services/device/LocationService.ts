import type { Coordinates } from '../../model/common/coordinates';

export type LocationResult =
  | { status: 'granted'; coordinates: Coordinates }
  | { status: 'denied' | 'unavailable' };

export interface LocationService {
  /** Asks for permission on first use, and returns the device's approximate position. */
  requestPosition(): Promise<LocationResult>;
}
