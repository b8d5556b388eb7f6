import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../services/device/Clipboard';

export const phoneClipboard: Clipboard = {
  copyText: text => NativeClipboard.setString(text),
};
