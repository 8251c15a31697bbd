import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretStorage } from '../types';

const SERVICE = 'app.wingcue.device-secret';

export const secrets: SecretStorage = {
  async getDeviceSecret() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async setDeviceSecret(secret) {
    const result = await setGenericPassword('device', secret, {
      service: SERVICE,
      // A secret restored to a second phone would give both one deviceId.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store service ${SERVICE}.`);
    }
  },
};
