import { Linking } from 'react-native';
import { createPhoneIncomingLinks } from '../../platform/phoneIncomingLinks';

const URL = 'gigtill://invitations/code';

async function launchApp(launchUrl: string | null) {
  const initialUrl = Promise.resolve(launchUrl);
  jest.mocked(Linking.getInitialURL).mockReturnValue(initialUrl);
  const incomingLinks = createPhoneIncomingLinks();
  await initialUrl;
  return incomingLinks;
}

test('the launch URL reaches only the first listener', async () => {
  const incomingLinks = await launchApp(URL);
  const listener = jest.fn();

  const unsubscribe = incomingLinks.subscribe(listener);
  unsubscribe();
  incomingLinks.subscribe(listener);

  expect(listener.mock.calls).toEqual([[URL]]);
});

test('a URL that arrives while the app runs reaches the listener', async () => {
  const listener = jest.fn();
  (await launchApp(null)).subscribe(listener);

  const [, handleUrlEvent] = jest.mocked(Linking.addEventListener).mock
    .lastCall!;
  handleUrlEvent({ url: URL });

  expect(listener.mock.calls).toEqual([[URL]]);
});
