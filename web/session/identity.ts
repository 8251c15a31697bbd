import * as v from 'valibot';
import { generateDeviceSecret } from '../../src/domain/session/joinCredentials';
import { defineDocument } from '../storage/documents';
import type { Membership } from '../storage/memberships';
import { browserRuntime } from './runtime';

const UUID_V4_PATTERN =
  /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;

const storedSecret = defineDocument(
  'localStorage',
  'deviceSecret',
  v.pipe(v.string(), v.regex(UUID_V4_PATTERN)),
);

export const generateSecret = () =>
  generateDeviceSecret(browserRuntime.getRandomBytes);

export const loadDeviceSecret = ({ tabSecret }: Membership) => {
  if (tabSecret !== null) return tabSecret;
  const secret = storedSecret.read() ?? generateSecret();
  storedSecret.write(secret);
  return secret;
};

/** Differs between browsers, so that the operator can tell them apart. */
export const getDeviceName = (deviceId: string) =>
  `Browser ${deviceId.slice(0, 4).toUpperCase()}`;
