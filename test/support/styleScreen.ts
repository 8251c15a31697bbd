import { within } from '@testing-library/react-native';
import { extendPro } from '../../src/domain/changes/sessionChanges';
import { DAY_MS } from '../../src/domain/time';
import type { TestDevice } from './testDevice';
import { startSession } from './testNetwork';

/** A host on the Style screen of a new session. */
export const openStyleScreen = async (tier: 'free' | 'pro') => {
  const session = await startSession();
  if (tier === 'pro') {
    await session.host.applyChange(extendPro(Date.now() + DAY_MS));
  }
  await session.host.press('Style');
  return session;
};

export const withinPreview = (device: TestDevice) =>
  within(device.view.getByTestId('stage-preview'));
