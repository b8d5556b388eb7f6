import type {
  LocationResult,
  LocationService,
} from '../../services/device/LocationService';
import {
  createChoiceControl,
  type ChoiceControl,
  type ControllableFake,
} from './FakeControl';

const DOWNTOWN_NASHVILLE = { lat: 36.16272, lng: -86.78161 };

export interface FakeLocation extends LocationService, ControllableFake {
  status: ChoiceControl<LocationResult['status']>;
}

export function createFakeLocation(): FakeLocation {
  const status = createChoiceControl('Location', [
    'granted',
    'denied',
    'unavailable',
  ]);
  return {
    status,
    controls: [status],
    async requestPosition() {
      const value = status.getValue();
      return value === 'granted'
        ? { status: value, coordinates: DOWNTOWN_NASHVILLE }
        : { status: value };
    },
  };
}
