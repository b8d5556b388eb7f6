import { Linking } from 'react-native';
import type { Links } from '../services/device/Links';

export const phoneLinks: Links = {
  openUrl: url => Linking.openURL(url),
};
