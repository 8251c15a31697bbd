import { createHash } from 'node:crypto';
import {
  deriveDeviceId,
  generateDeviceSecret,
  hashPin,
} from './joinCredentials';

// The expected ids come from Python's uuid.uuid5.
test.each([
  [
    '401f17b5-25b6-4ab8-bcac-32c29c90d45c',
    'f534b323-d7a6-5b56-86a1-a62cfcc5ff97',
  ],
  [
    'beed5641-75e2-469d-9735-127867797af5',
    '51941f46-0bbf-54aa-bd35-9fdd9fb58f8a',
  ],
])('the device id of %s is its v5 UUID', (deviceSecret, deviceId) => {
  expect(deriveDeviceId(deviceSecret)).toBe(deviceId);
});

test('a device secret is a v4 UUID of the given bytes', () => {
  const getRandomBytes = byteCount => new Uint8Array(byteCount).fill(0xff);

  expect(generateDeviceSecret(getRandomBytes)).toBe(
    'ffffffff-ffff-4fff-bfff-ffffffffffff',
  );
});

test('a PIN hash is the SHA-256 of CODE:PIN', () => {
  expect(hashPin('K7M4QX', '0042')).toBe(
    createHash('sha256').update('K7M4QX:0042').digest('hex'),
  );
});
