import NativeClipboard from '@react-native-clipboard/clipboard';
import { phoneClipboard } from '../../platform/phoneClipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

test('copied text goes to the system clipboard', () => {
  phoneClipboard.copyText('$danabass');

  expect(NativeClipboard.setString).toHaveBeenCalledWith('$danabass');
});
