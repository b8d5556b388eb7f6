/** The app hands AsyncStorage in unwrapped, so these run our storage functions on the real library. */
import { NativeModules } from 'react-native';
import {
  readJson,
  readJsonValues,
  writeJson,
} from '../../services/storage/jsonStorage';

// The library reads its native module on import, so the import follows this assignment.
const nativeModule = { getValues: jest.fn(), setValues: jest.fn() };
NativeModules.RNAsyncStorage = nativeModule;
const {
  createAsyncStorage,
} = require('@react-native-async-storage/async-storage');
const storage = createAsyncStorage('account-1');

afterEach(() => jest.resetAllMocks());

test('a stored value is parsed', async () => {
  nativeModule.getValues.mockResolvedValue([
    { key: 'colorScheme', value: '"light"' },
  ]);

  expect(await readJson(storage, 'colorScheme')).toBe('light');
});

test('a missing value is null', async () => {
  nativeModule.getValues.mockResolvedValue([
    { key: 'colorScheme', value: null },
  ]);

  expect(await readJson(storage, 'colorScheme')).toBeNull();
});

test('a read of 1,000 keys is split to stay under SQLite’s variable limit', async () => {
  nativeModule.getValues.mockResolvedValue([]);

  await readJsonValues(storage, Array(1_000).fill('key'));

  expect(
    nativeModule.getValues.mock.calls.map(([, keys]) => keys.length),
  ).toEqual([800, 200]);
});

test('several values reach the named database in one native call', async () => {
  await storage.setMany({ first: '1', second: '2' });

  expect(nativeModule.setValues.mock.calls).toEqual([
    [
      'account-1',
      [
        { key: 'first', value: '1' },
        { key: 'second', value: '2' },
      ],
    ],
  ]);
});

test('a full disk rejects the write', async () => {
  nativeModule.setValues.mockRejectedValue(
    new Error('database or disk is full'),
  );

  await expect(writeJson(storage, 'colorScheme', 'light')).rejects.toThrow(
    'disk is full',
  );
});
