import { createHash, randomInt } from 'node:crypto';

const DEVICE_NAMESPACE = '526372aa95874a358e8506518430c944';
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

/** Returns the v5 UUID of deviceSecret, independently of the app's own code. */
export const deriveDeviceId = (deviceSecret: string): string => {
  const digest = createHash('sha1')
    .update(DEVICE_NAMESPACE, 'hex')
    .update(deviceSecret)
    .digest();
  digest.writeUInt8((digest.readUInt8(6) & 0x0f) | 0x50, 6);
  digest.writeUInt8((digest.readUInt8(8) & 0x3f) | 0x80, 8);
  return digest
    .toString('hex', 0, 16)
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
};

export const generateSessionCode = (): string =>
  Array.from({ length: 6 }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
