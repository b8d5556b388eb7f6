import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';
import BootSplash from 'react-native-bootsplash';
import type { Services } from '../services/Services';
import { createForegroundFlag, createOnlineFlag } from './deviceFlags';
import { createPhoneClock } from './phoneClock';
import { phoneDialogs } from './phoneDialogs';
import { phoneKeychain } from './phoneKeychain';
import { phoneLinks } from './phoneLinks';
import { phoneLocation } from './phoneLocation';
import { phonePasswordHasher } from './phonePasswordHasher';
import { PhoneDateTimePicker } from './views/PhoneDateTimePicker';
import { PhoneSkeletonList } from './views/PhoneSkeletonList';
import { phoneSharing } from './phoneSharing';
import { phoneAddressBook } from './phoneAddressBook';
import { createPhoneIncomingLinks } from './phoneIncomingLinks';
import { phoneClipboard } from './phoneClipboard';
import { phoneCalendars } from './phoneCalendars';
import { phoneLocalNotifications } from './phoneLocalNotifications';
import { phonePhotos } from './phonePhotos';
import { phoneFilePicker } from './phoneFilePicker';
import { PhoneCamera } from './views/PhoneCamera';
import { createPhonePush } from './phonePush';
import { phoneBiometrics } from './phoneBiometrics';
import { phoneBilling } from './phoneBilling';
import { selectPhoneMap } from './views/PhoneMap';

export function createPhoneServices(
  serverUrl: string,
  hasMapsKey: boolean,
): Services {
  const isForeground = createForegroundFlag();
  const isOnline = createOnlineFlag(isForeground);
  return {
    serverUrl,
    httpClient: axios.create({ baseURL: serverUrl }),
    openStorage: createAsyncStorage,
    keychain: phoneKeychain,
    passwordHasher: phonePasswordHasher,
    clock: createPhoneClock(isForeground),
    isOnline,
    isForeground,
    dialogs: phoneDialogs,
    links: phoneLinks,
    location: phoneLocation,
    sharing: phoneSharing,
    addressBook: phoneAddressBook,
    incomingLinks: createPhoneIncomingLinks(),
    clipboard: phoneClipboard,
    calendars: phoneCalendars,
    localNotifications: phoneLocalNotifications,
    photos: phonePhotos,
    filePicker: phoneFilePicker,
    push: createPhonePush({ serverUrl, isOnline, isForeground }),
    biometrics: phoneBiometrics,
    billing: phoneBilling,
    views: {
      DateTimePicker: PhoneDateTimePicker,
      Camera: PhoneCamera,
      Map: selectPhoneMap(hasMapsKey),
      SkeletonList: PhoneSkeletonList,
    },
    hideLaunchScreen: () => BootSplash.hide({ fade: true }),
  };
}
