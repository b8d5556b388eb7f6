import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { Services } from '../services/Services';
import { createForegroundFlag, createOnlineFlag } from './deviceFlags';
import { phoneAddressBook } from './phoneAddressBook';
import { phoneBackButton } from './phoneBackButton';
import { phoneBilling } from './phoneBilling';
import { phoneBiometrics } from './phoneBiometrics';
import { phoneCalendars } from './phoneCalendars';
import { phoneClipboard } from './phoneClipboard';
import { createPhoneClock } from './phoneClock';
import { phoneDialogs } from './phoneDialogs';
import { phoneFilePicker } from './phoneFilePicker';
import { createPhoneIncomingLinks } from './phoneIncomingLinks';
import { phoneKeychain } from './phoneKeychain';
import { phoneLinks } from './phoneLinks';
import { phoneLocalNotifications } from './phoneLocalNotifications';
import { phoneLocation } from './phoneLocation';
import { phonePasswordHasher } from './phonePasswordHasher';
import { phonePhotos } from './phonePhotos';
import { createPhonePush } from './phonePush';
import { phoneSharing } from './phoneSharing';
import { PhoneCamera } from './views/PhoneCamera';
import { PhoneDateTimePicker } from './views/PhoneDateTimePicker';
import { selectPhoneMap } from './views/PhoneMap';
import { PhoneSkeletonList } from './views/PhoneSkeletonList';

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
    backButton: phoneBackButton,
    views: {
      DateTimePicker: PhoneDateTimePicker,
      Camera: PhoneCamera,
      Map: selectPhoneMap(hasMapsKey),
      SkeletonList: PhoneSkeletonList,
    },
    hideLaunchScreen: () => BootSplash.hide({ fade: true }),
    setNativeColorScheme: Appearance.setColorScheme,
  };
}
