import * as v from 'valibot';
import {
  addPinFailure,
  getPinWaitSeconds,
  NO_PIN_ATTEMPTS,
} from '../../src/domain/session/pinAttempts';
import { defineDocument } from './documents';

const storedAttempts = defineDocument(
  'localStorage',
  'pinAttempts',
  v.object({ failureCount: v.number(), blockedUntil: v.number() }),
);

const readAttempts = () => storedAttempts.read() ?? NO_PIN_ATTEMPTS;

export const readPinWaitSeconds = () =>
  getPinWaitSeconds(readAttempts(), Date.now());

export const recordPinFailure = () =>
  storedAttempts.write(addPinFailure(readAttempts(), Date.now()));

export const clearPinFailures = () => storedAttempts.write(null);
