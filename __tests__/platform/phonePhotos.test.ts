import { launchImageLibrary } from 'react-native-image-picker';
import { phonePhotos } from '../../platform/phonePhotos';
import { files } from '../support/mockFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../support/mockFileSystem'),
);
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const directory = phonePhotos.openDirectory('documents', 'receipts');

beforeEach(() => files.clear());

test('a library photo is requested at 2,000 pixels or less and returned as base64', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [{ uri: 'file:///tmp/picked.jpg', base64: '/9j/AAAA' }],
  });

  expect(await phonePhotos.pickFromLibrary()).toBe('/9j/AAAA');
  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({ maxWidth: 2_000, maxHeight: 2_000 }),
  );
});

test('a cancelled pick resolves to null', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await phonePhotos.pickFromLibrary()).toBeNull();
});

test('a picker error, which the library resolves, rejects', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others' });

  await expect(phonePhotos.pickFromLibrary()).rejects.toThrow(
    'That photo couldn’t be opened.',
  );
});

test('a directory that was never written is empty', async () => {
  expect(await directory.listIds()).toEqual([]);
  expect(await directory.readPhoto('a')).toBeNull();
});

test('writing a photo again replaces it', async () => {
  await directory.writePhoto('a', 'AAAA');

  await directory.writePhoto('a', 'BBBB');

  expect(await directory.readPhoto('a')).toBe('BBBB');
});

test('the file of an interrupted write is not listed', async () => {
  await directory.writePhoto('a', 'AAAA');
  files.set('/documents/receipts/b.photo.tmp', 'BB');

  expect(await directory.listIds()).toEqual(['a']);
});
