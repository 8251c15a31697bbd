import { act } from '@testing-library/react-native';
import { flushPendingWork } from './fakeTime';
import type { TestDevice } from './testDevice';

export const formatPinLink = ({ code, pin }: { code: string; pin: string }) =>
  `wingcue://join?c=${code}&p=${pin}`;

export const receiveLink = async (device: TestDevice, url: string) => {
  act(() => device.services.links.receiveUrl(url));
  await flushPendingWork();
};
