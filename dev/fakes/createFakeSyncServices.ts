import type { MutableFlag } from '../../services/device/ObservableFlag';
import type { SyncServices } from '../../services/Services';
import { createFakeFlag, createInterruptibleHttpClient } from './fakeNetwork';

export type DeviceOptions = Pick<
  SyncServices,
  'serverUrl' | 'openStorage' | 'clock'
>;

export interface FakeSyncServices extends SyncServices {
  isOnline: MutableFlag;
  isForeground: MutableFlag;
}

/** Returns the services that sync needs. They import no React Native, so they also run in plain Node. */
export function createFakeSyncServices(
  options: DeviceOptions,
): FakeSyncServices {
  const isOnline = createFakeFlag('Network', 'online', 'offline');
  return {
    ...options,
    isOnline,
    isForeground: createFakeFlag('App state', 'foreground', 'background'),
    httpClient: createInterruptibleHttpClient(options.serverUrl, isOnline),
  };
}
