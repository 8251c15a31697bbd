import { bytesToHex } from '@noble/hashes/utils.js';
import uuid from 'react-native-uuid';
import { PIN_LENGTH } from '../limits';
import type { GetRandomBytes } from './joinCredentials';

const RANDOM_ID_BYTE_COUNT = 16;
/** The largest multiple of 10 that a byte can hold. */
const UNBIASED_BYTE_LIMIT = 250;

export const generateUuid = (getRandomBytes: GetRandomBytes): string =>
  uuid.v4({ random: Array.from(getRandomBytes(RANDOM_ID_BYTE_COUNT)) });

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
  bytesToHex(getRandomBytes(RANDOM_ID_BYTE_COUNT));
