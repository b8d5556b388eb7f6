import type { Services } from '../../services/Services';
import {
  createFakeSyncServices,
  type DeviceOptions,
  type FakeSyncServices,
} from './createFakeSyncServices';
import { createFakeAddressBook, type FakeAddressBook } from './fakeAddressBook';
import { createFakeBackButton, type FakeBackButton } from './fakeBackButton';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeBiometrics, type FakeBiometrics } from './fakeBiometrics';
import { createFakeCalendars, type FakeCalendars } from './fakeCalendars';
import { createFakeClipboard, type FakeClipboard } from './fakeClipboard';
import { createFakeDialogs, type FakeDialogs } from './fakeDialogs';
import { createFakeFilePicker, type FakeFilePicker } from './fakeFilePicker';
import {
  createFakeIncomingLinks,
  type FakeIncomingLinks,
} from './fakeIncomingLinks';
import { createFakeKeychain } from './fakeKeychain';
import { createFakeLinks, type FakeLinks } from './fakeLinks';
import {
  createFakeLocalNotifications,
  type FakeLocalNotifications,
} from './fakeLocalNotifications';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { fakePasswordHasher } from './fakePasswordHasher';
import { createFakePhotos, type FakePhotos } from './fakePhotos';
import { createFakePush, type FakePush } from './fakePush';
import { createFakeSharing, type FakeSharing } from './fakeSharing';
import { FakeCamera } from './views/FakeCamera';
import { FakeDateTimePicker } from './views/FakeDateTimePicker';
import { FakeMap } from './views/FakeMap';
import { FakeSkeletonList } from './views/FakeSkeletonList';

export type FakeServices = Services &
  FakeSyncServices & {
    dialogs: FakeDialogs;
    links: FakeLinks;
    location: FakeLocation;
    billing: FakeBilling;
    biometrics: FakeBiometrics;
    push: FakePush;
    filePicker: FakeFilePicker;
    photos: FakePhotos;
    localNotifications: FakeLocalNotifications;
    calendars: FakeCalendars;
    clipboard: FakeClipboard;
    incomingLinks: FakeIncomingLinks;
    addressBook: FakeAddressBook;
    sharing: FakeSharing;
    backButton: FakeBackButton;
  };

/** Returns one fake phone that talks to the real server at `options.serverUrl`. */
export function createFakeServices(options: DeviceOptions): FakeServices {
  const syncServices = createFakeSyncServices(options);
  return {
    ...syncServices,
    keychain: createFakeKeychain(options.openStorage('fake-keychain')),
    dialogs: createFakeDialogs(),
    links: createFakeLinks(),
    location: createFakeLocation(),
    sharing: createFakeSharing(),
    addressBook: createFakeAddressBook(),
    incomingLinks: createFakeIncomingLinks(),
    clipboard: createFakeClipboard(),
    calendars: createFakeCalendars(options),
    localNotifications: createFakeLocalNotifications(),
    photos: createFakePhotos(options),
    filePicker: createFakeFilePicker(),
    push: createFakePush(syncServices),
    biometrics: createFakeBiometrics(options.openStorage('fake-biometrics')),
    passwordHasher: fakePasswordHasher,
    billing: createFakeBilling(options),
    backButton: createFakeBackButton(),
    views: {
      DateTimePicker: FakeDateTimePicker,
      Camera: FakeCamera,
      Map: FakeMap,
      SkeletonList: FakeSkeletonList,
    },
    hideLaunchScreen: () => undefined,
    setNativeColorScheme: () => undefined,
  };
}
