import type { KeyValueStorage, SecretStorage } from '../../src/services/types';

const DEVICE_SECRET_KEY = 'fake.deviceSecret';

export const createMemoryStorage = () => {
  const items = new Map<string, string>();
  const storage: KeyValueStorage = {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
  };
  return { ...storage, items };
};

export const createFakeSecrets = (
  storage: KeyValueStorage = createMemoryStorage(),
): SecretStorage => ({
  getDeviceSecret: () => storage.getItem(DEVICE_SECRET_KEY),
  setDeviceSecret: secret => storage.setItem(DEVICE_SECRET_KEY, secret),
});
