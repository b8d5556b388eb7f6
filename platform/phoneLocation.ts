import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type {
  LocationResult,
  LocationService,
} from '../services/device/LocationService';
import { requestAndroidPermission } from './requestAndroidPermission';

const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 20_000,
  maximumAge: 60_000,
};

function readPosition(): Promise<LocationResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'granted',
          coordinates: { lat: coords.latitude, lng: coords.longitude },
        }),
      error =>
        resolve({
          status:
            error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable',
        }),
      POSITION_OPTIONS,
    );
  });
}

export const phoneLocation: LocationService = {
  async requestPosition() {
    // On Android the library would ask for precise location too, so the app asks for itself.
    const isAndroid = Platform.OS === 'android';
    Geolocation.setRNConfiguration({
      skipPermissionRequests: isAndroid,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    });
    if (
      isAndroid &&
      !(await requestAndroidPermission('ACCESS_COARSE_LOCATION'))
    ) {
      return { status: 'denied' };
    }
    return readPosition();
  },
};
