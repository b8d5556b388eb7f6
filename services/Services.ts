import type { AxiosInstance } from 'axios';
import type { Clock } from './device/Clock';
import type { Dialogs } from './device/Dialogs';
import type { Keychain } from './device/Keychain';
import type { KeyValueStorage } from './device/KeyValueStorage';
import type { Links } from './device/Links';
import type { LocationService } from './device/LocationService';
import type { NativeViews } from './device/NativeViews';
import type { ObservableFlag } from './device/ObservableFlag';

/** The services that sync needs. */
export interface SyncServices {
  serverUrl: string;
  /** An axios instance whose `baseURL` is `serverUrl`. */
  httpClient: AxiosInstance;
  openStorage(name: string): KeyValueStorage;
  clock: Clock;
  /** True unless the device reports that it has no network. */
  isOnline: ObservableFlag;
  /** True while the app is on the screen. */
  isForeground: ObservableFlag;
}

/** Everything that the app needs from its surroundings. An entry point creates it. */
export interface Services extends SyncServices {
  keychain: Keychain;
  dialogs: Dialogs;
  links: Links;
  location: LocationService;
  views: NativeViews;
  hideLaunchScreen(): void;
}
