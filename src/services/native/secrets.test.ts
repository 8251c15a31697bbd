import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { secrets } from './secrets';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no-authentication' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => {
  const entries = new Map();
  getGenericPassword.mockImplementation(
    async ({ service }) => entries.get(service) ?? false,
  );
  setGenericPassword.mockImplementation(
    async (username, password, { service }) => {
      entries.set(service, { username, password });
      return { service };
    },
  );
});

test('has no secret on a fresh install', async () => {
  expect(await secrets.getDeviceSecret()).toBeNull();
});

test('reads back the stored secret', async () => {
  await secrets.setDeviceSecret('secret');

  expect(await secrets.getDeviceSecret()).toBe('secret');
});

test('stores the secret for this device only, with no biometric prompt', async () => {
  await secrets.setDeviceSecret('secret');

  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'this-device-only',
    storage: 'no-authentication',
  });
});

test('rejects when the keychain refuses the write', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(secrets.setDeviceSecret('secret')).rejects.toThrow(
    'did not store',
  );
});
