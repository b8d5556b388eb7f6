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
import { PhoneDateTimePicker } from './views/PhoneDateTimePicker';
import { PhoneSkeletonList } from './views/PhoneSkeletonList';

export function createPhoneServices(serverUrl: string): Services {
  const isForeground = createForegroundFlag();
  return {
    serverUrl,
    httpClient: axios.create({ baseURL: serverUrl }),
    openStorage: createAsyncStorage,
    keychain: phoneKeychain,
    clock: createPhoneClock(isForeground),
    isOnline: createOnlineFlag(isForeground),
    isForeground,
    dialogs: phoneDialogs,
    links: phoneLinks,
    location: phoneLocation,
    views: {
      DateTimePicker: PhoneDateTimePicker,
      SkeletonList: PhoneSkeletonList,
    },
    hideLaunchScreen: () => BootSplash.hide({ fade: true }),
  };
}
