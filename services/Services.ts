import type { AxiosInstance } from 'axios';
import type { ScheduleFormatter } from '../model/calendar/ScheduleFormatter';
import type { AddressBook } from './device/AddressBook';
import type { BackButton } from './device/BackButton';
import type { Billing } from './device/Billing';
import type { Biometrics } from './device/Biometrics';
import type { Calendars } from './device/Calendars';
import type { Clipboard } from './device/Clipboard';
import type { Clock } from './device/Clock';
import type { Dialogs } from './device/Dialogs';
import type { FilePicker } from './device/FilePicker';
import type { IncomingLinks } from './device/IncomingLinks';
import type { Keychain } from './device/Keychain';
import type { KeyValueStorage } from './device/KeyValueStorage';
import type { Links } from './device/Links';
import type { LocalNotifications } from './device/LocalNotifications';
import type { LocationService } from './device/LocationService';
import type { NativeViews } from './device/NativeViews';
import type { ObservableFlag } from './device/ObservableFlag';
import type { PasswordHasher } from './device/PasswordHasher';
import type { Photos } from './device/Photos';
import type { Push } from './device/Push';
import type { Sharing } from './device/Sharing';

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
  passwordHasher: PasswordHasher;
  dialogs: Dialogs;
  links: Links;
  location: LocationService;
  sharing: Sharing;
  addressBook: AddressBook;
  incomingLinks: IncomingLinks;
  clipboard: Clipboard;
  calendars: Calendars;
  localNotifications: LocalNotifications;
  photos: Photos;
  filePicker: FilePicker;
  push: Push;
  biometrics: Biometrics;
  billing: Billing;
  backButton: BackButton;
  views: NativeViews;
  hideLaunchScreen(): void;
  /** Sets the colors of what the system draws for the app: alerts, menus and share sheets. */
  setNativeColorScheme(colorScheme: 'dark' | 'light'): void;
}

/** An entry point's services, and what `App` adds to them for the stores. */
export interface StoreServices extends Services {
  scheduleFormatter: ScheduleFormatter;
}
