import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { phoneKeychain } from '../../platform/phoneKeychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const RESULT = { service: 'com.gigtill.app.session', storage: 'keychain' };

test('a stored secret is read from the password field', async () => {
  jest
    .mocked(getGenericPassword)
    .mockResolvedValue({ ...RESULT, username: 'session', password: 'token' });

  expect(await phoneKeychain.readSecret('session')).toBe('token');
});

test('a missing secret is null', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await phoneKeychain.readSecret('session')).toBeNull();
});

test('a secret is written under its own service, for this device only', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(RESULT);

  await phoneKeychain.writeSecret('session', 'token');

  expect(setGenericPassword).toHaveBeenLastCalledWith('session', 'token', {
    service: 'com.gigtill.app.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('a write that the library refuses rejects', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(phoneKeychain.writeSecret('session', 'token')).rejects.toThrow(
    'setGenericPassword returned false',
  );
});

test('deleting a secret resets only its service', async () => {
  await phoneKeychain.deleteSecret('session');

  expect(resetGenericPassword).toHaveBeenLastCalledWith({
    service: 'com.gigtill.app.session',
  });
});
