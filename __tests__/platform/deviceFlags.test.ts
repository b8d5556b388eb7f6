import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import {
  createForegroundFlag,
  createOnlineFlag,
} from '../../platform/deviceFlags';
import { createMutableFlag } from '../../services/device/ObservableFlag';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

test.each([
  [{ type: 'cellular', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'unknown', isConnected: null, isInternetReachable: null }, true],
  [{ type: 'none', isConnected: false, isInternetReachable: false }, false],
])('the network state %j sets isOnline to %p', (state, expectedValue) => {
  const isOnline = createOnlineFlag(createMutableFlag(true));
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  listener(state);

  expect(isOnline.getValue()).toBe(expectedValue);
});

test('NetInfo’s reachability requests are turned off', () => {
  createOnlineFlag(createMutableFlag(true));

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test('returning to the foreground reads the network state again', () => {
  const isForeground = createMutableFlag(false);
  createOnlineFlag(isForeground);

  isForeground.setValue(true);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('the app state %p sets isForeground to %p', (state, expectedValue) => {
  const isForeground = createForegroundFlag();
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;

  listener(state);

  expect(isForeground.getValue()).toBe(expectedValue);
});
