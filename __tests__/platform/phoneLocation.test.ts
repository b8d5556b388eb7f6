import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { phoneLocation } from '../../platform/phoneLocation';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const ERROR_CODES = {
  PERMISSION_DENIED: 1,
  POSITION_UNAVAILABLE: 2,
  TIMEOUT: 3,
};

function mockAndroidPermission(result: string) {
  jest.replaceProperty(Platform, 'OS', 'android');
  return jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);
}

beforeEach(() => {
  jest.mocked(Geolocation.getCurrentPosition).mockImplementation(onSuccess =>
    onSuccess({
      coords: { latitude: 36.16, longitude: -86.78, accuracy: 2_000 },
      timestamp: 0,
    }),
  );
});

afterEach(() => jest.restoreAllMocks());

test('a position becomes coordinates', async () => {
  expect(await phoneLocation.requestPosition()).toEqual({
    status: 'granted',
    coordinates: { lat: 36.16, lng: -86.78 },
  });
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'unavailable'],
])('the error code %i is %p', async (code, expectedStatus) => {
  jest
    .mocked(Geolocation.getCurrentPosition)
    .mockImplementation((_onSuccess, onError) =>
      onError({ code, message: '', ...ERROR_CODES }),
    );

  expect(await phoneLocation.requestPosition()).toEqual({
    status: expectedStatus,
  });
});

test('Android is asked for approximate location only', async () => {
  const request = mockAndroidPermission('granted');

  await phoneLocation.requestPosition();

  expect(request.mock.calls).toEqual([
    ['android.permission.ACCESS_COARSE_LOCATION'],
  ]);
});

test.each(['denied', 'never_ask_again'])(
  'the Android permission %p is a denial',
  async result => {
    mockAndroidPermission(result);

    expect(await phoneLocation.requestPosition()).toEqual({ status: 'denied' });
  },
);
