import { NativeModules } from 'react-native';

// The library reads its native module on import, so the import follows this assignment.
const nativeModule = { isSensorAvailable: jest.fn(), simplePrompt: jest.fn() };
NativeModules.ReactNativeBiometrics = nativeModule;
const { phoneBiometrics } = require('../../platform/phoneBiometrics');

test.each([
  [{ available: true, biometryType: 'FaceID' }, 'FaceID'],
  [{ available: true, biometryType: 'Biometrics' }, 'Biometrics'],
  [{ available: false, error: 'BIOMETRIC_ERROR_NONE_ENROLLED' }, null],
])('the sensor %j has the type %p', async (sensor, expectedType) => {
  nativeModule.isSensorAvailable.mockResolvedValue(sensor);

  expect(await phoneBiometrics.getBiometryType()).toBe(expectedType);
});

test('a sensor that cannot be queried has no type', async () => {
  nativeModule.isSensorAvailable.mockRejectedValue(
    new Error('Error detecting biometrics availability'),
  );

  expect(await phoneBiometrics.getBiometryType()).toBeNull();
});

test.each([
  [{ success: true }, 'recognized'],
  [{ success: false, error: 'User cancellation' }, 'cancelled'],
])('the prompt result %j is %p', async (result, expectedResult) => {
  nativeModule.simplePrompt.mockResolvedValue(result);

  expect(await phoneBiometrics.requestAuthentication('Unlock')).toBe(
    expectedResult,
  );
});

test('a rejected prompt is a failure', async () => {
  nativeModule.simplePrompt.mockRejectedValue(new Error('Too many attempts.'));

  expect(await phoneBiometrics.requestAuthentication('Unlock')).toBe('failed');
});

test('the prompt does not accept the device’s passcode', async () => {
  nativeModule.simplePrompt.mockResolvedValue({ success: true });

  await phoneBiometrics.requestAuthentication('Unlock');

  expect(nativeModule.simplePrompt).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowDeviceCredentials: false }),
  );
});
