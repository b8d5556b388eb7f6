import { Linking } from 'react-native';
import {
  createLinkBuffer,
  type IncomingLinks,
} from '../services/device/IncomingLinks';

export function createPhoneIncomingLinks(): IncomingLinks {
  const buffer = createLinkBuffer();
  Linking.addEventListener('url', ({ url }) => buffer.deliverUrl(url));
  // If the launch URL is unreadable, the app opens as it does without one.
  Linking.getInitialURL().then(
    url => url && buffer.deliverUrl(url),
    () => undefined,
  );
  return buffer;
}
