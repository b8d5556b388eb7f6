import { Linking } from 'react-native';
import { phoneLinks } from '../../platform/phoneLinks';

const PAYMENT_URL = 'https://cash.app/$danabass/250.00';

test('a link goes to the system unchanged', async () => {
  await phoneLinks.openUrl(PAYMENT_URL);

  expect(Linking.openURL).toHaveBeenCalledWith(PAYMENT_URL);
});

test('a link that the system cannot open rejects', async () => {
  jest
    .mocked(Linking.openURL)
    .mockRejectedValueOnce(new Error(`Unable to open URL: ${PAYMENT_URL}`));

  await expect(phoneLinks.openUrl(PAYMENT_URL)).rejects.toThrow(
    'Unable to open URL',
  );
});
