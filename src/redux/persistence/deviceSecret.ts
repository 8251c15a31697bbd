import { generateUuid } from '../../domain/session/identity';
import type { Services } from '../../services/types';

/**
 * If the keychain fails, the device takes a new identity for this launch only,
 * and the stored one is left as it is.
 */
export const loadDeviceSecret = async ({ secrets, runtime }: Services) => {
  const newSecret = generateUuid(runtime.getRandomBytes);
  try {
    const storedSecret = await secrets.getDeviceSecret();
    if (storedSecret !== null) return storedSecret;
    await secrets.setDeviceSecret(newSecret);
  } catch {
    // A show must be able to start without the keychain.
  }
  return newSecret;
};
