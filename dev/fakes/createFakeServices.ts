import type { Services } from '../../services/Services';
import { createFakeDialogs, type FakeDialogs } from './fakeDialogs';
import { createFakeKeychain } from './fakeKeychain';
import { createFakeLinks, type FakeLinks } from './fakeLinks';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import {
  createFakeSyncServices,
  type DeviceOptions,
  type FakeSyncServices,
} from './createFakeSyncServices';
import { FakeDateTimePicker } from './views/FakeDateTimePicker';
import { FakeSkeletonList } from './views/FakeSkeletonList';

export type FakeServices = Services &
  FakeSyncServices & {
    dialogs: FakeDialogs;
    links: FakeLinks;
    location: FakeLocation;
  };

/** Returns one fake phone that talks to the real server at `options.serverUrl`. */
export function createFakeServices(options: DeviceOptions): FakeServices {
  return {
    ...createFakeSyncServices(options),
    keychain: createFakeKeychain(options.openStorage('fake-keychain')),
    dialogs: createFakeDialogs(),
    links: createFakeLinks(),
    location: createFakeLocation(),
    views: {
      DateTimePicker: FakeDateTimePicker,
      SkeletonList: FakeSkeletonList,
    },
    hideLaunchScreen: () => undefined,
  };
}
