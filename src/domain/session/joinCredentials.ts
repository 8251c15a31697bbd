import { sha1 } from '@noble/hashes/legacy.js';
import { sha256 } from '@noble/hashes/sha2.js';
import {
  bytesToHex,
  concatBytes,
  hexToBytes,
  utf8ToBytes,
} from '@noble/hashes/utils.js';

// react-native-uuid is not used here. Its v5 takes the hex digest for bytes, so
// it matches no other implementation, and it adds 4 kB to the browser display.

/** Must draw from a cryptographically secure source. */
export type GetRandomBytes = (byteCount: number) => Uint8Array;

const DEVICE_NAMESPACE = '526372aa-9587-4a35-8e85-06518430c944';
const UUID_BYTE_COUNT = 16;
const VERSION_INDEX = 6;
const VARIANT_INDEX = 8;

const formatUuid = (source: Uint8Array, version: 4 | 5) => {
  const bytes = source.subarray(0, UUID_BYTE_COUNT).map((byte, index) => {
    if (index === VERSION_INDEX) return (byte & 0x0f) | (version << 4);
    return index === VARIANT_INDEX ? (byte & 0x3f) | 0x80 : byte;
  });
  return bytesToHex(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
};

export const generateDeviceSecret = (getRandomBytes: GetRandomBytes): string =>
  formatUuid(getRandomBytes(UUID_BYTE_COUNT), 4);

export const deriveDeviceId = (deviceSecret: string): string => {
  const namespace = hexToBytes(DEVICE_NAMESPACE.replace(/-/g, ''));
  return formatUuid(sha1(concatBytes(namespace, utf8ToBytes(deviceSecret))), 5);
};

export const hashPin = (code: string, pin: string): string =>
  bytesToHex(sha256(utf8ToBytes(`${code}:${pin}`)));
