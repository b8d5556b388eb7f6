import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keychain } from '../services/device/Keychain';

function getServiceName(secretName: string): string {
  return `com.gigtill.app.${secretName}`;
}

export const phoneKeychain: Keychain = {
  async readSecret(name) {
    const credentials = await getGenericPassword({
      service: getServiceName(name),
    });
    return credentials ? credentials.password : null;
  },

  async writeSecret(name, value) {
    const result = await setGenericPassword(name, value, {
      service: getServiceName(name),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(
        `setGenericPassword returned false for the secret "${name}"`,
      );
    }
  },

  async deleteSecret(name) {
    await resetGenericPassword({ service: getServiceName(name) });
  },
};
