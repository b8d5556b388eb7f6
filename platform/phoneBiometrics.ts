import ReactNativeBiometrics from 'react-native-biometrics';
import type { Biometrics } from '../services/device/Biometrics';

const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: false });

export const phoneBiometrics: Biometrics = {
  getBiometryType: () =>
    sensor.isSensorAvailable().then(
      ({ biometryType }) => biometryType ?? null,
      () => null,
    ),

  // The library resolves without `success` only on cancel. A mismatch or a lockout rejects.
  requestAuthentication: promptMessage =>
    sensor.simplePrompt({ promptMessage }).then(
      ({ success }) => (success ? 'recognized' : 'cancelled'),
      () => 'failed',
    ),
};
