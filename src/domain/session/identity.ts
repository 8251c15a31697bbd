import { sha1 } from '@noble/hashes/legacy.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import uuid from 'react-native-uuid';
import { PIN_LENGTH } from '../limits';

/** Must draw from a cryptographically secure source. */
type GetRandomBytes = (byteCount: number) => Uint8Array;

const DEVICE_NAMESPACE = '526372aa-9587-4a35-8e85-06518430c944';
const UUID_BYTE_COUNT = 16;
const DISPLAY_KEY_BYTE_COUNT = 16;
/** The largest multiple of 10 that a byte can hold. */
const UNBIASED_BYTE_LIMIT = 250;

export const generateUuid = (getRandomBytes: GetRandomBytes): string =>
  uuid.v4({ random: Array.from(getRandomBytes(UUID_BYTE_COUNT)) });

/**
 * The v5 UUID of `deviceSecret`. react-native-uuid's own v5 treats the hex
 * digest as bytes, so its result matches no other implementation.
 */
export const deriveDeviceId = (deviceSecret: string): string => {
  const namespace = Uint8Array.from(uuid.parse(DEVICE_NAMESPACE));
  const digest = sha1(concatBytes(namespace, utf8ToBytes(deviceSecret)));
  const bytes = Array.from(
    digest.subarray(0, UUID_BYTE_COUNT),
    (byte, index) => {
      if (index === 6) return (byte & 0x0f) | 0x50; // The version.
      if (index === 8) return (byte & 0x3f) | 0x80; // The variant.
      return byte;
    },
  );
  return uuid.unparse(bytes);
};

export const generatePin = (getRandomBytes: GetRandomBytes): string => {
  let pin = '';
  while (pin.length < PIN_LENGTH) {
    for (const byte of getRandomBytes(PIN_LENGTH - pin.length)) {
      if (byte < UNBIASED_BYTE_LIMIT) pin += byte % 10;
    }
  }
  return pin;
};

export const generateDisplayKey = (getRandomBytes: GetRandomBytes): string =>
  bytesToHex(getRandomBytes(DISPLAY_KEY_BYTE_COUNT));

export const hashPin = (code: string, pin: string): string =>
  bytesToHex(sha256(utf8ToBytes(`${code}:${pin}`)));
