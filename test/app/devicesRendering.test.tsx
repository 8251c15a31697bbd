import { useDevices } from '../../src/hooks/useDevices';
import { useCues } from '../../src/hooks/useCues';
import {
  showNoteText,
  startSessionWithLectern,
} from '../support/deviceScreens';
import { advanceTime } from '../support/fakeTime';

// Each call of a hook is one render of its caller.
jest.mock('../../src/hooks/useDevices', () => ({
  useDevices: jest.fn(
    jest.requireActual('../../src/hooks/useDevices').useDevices,
  ),
}));
jest.mock('../../src/hooks/useCues', () => ({
  useCues: jest.fn(jest.requireActual('../../src/hooks/useCues').useCues),
}));

/** Skips the first seconds, in which the clock offset settles. */
const countRenders = async hook => {
  await advanceTime(10_000, 1000);
  expect(hook).toHaveBeenCalled();
  hook.mockClear();
  await advanceTime(40_000, 1000);
  return hook.mock.calls.length;
};

test('heartbeats render no chip, receipt or device list', async () => {
  const { host } = await startSessionWithLectern();
  await showNoteText(host, 'Wrap up');
  await host.press('Manage devices');
  expect(await countRenders(useDevices)).toBe(0);
});

test('waiting for cues renders neither the Controller nor the stage', async () => {
  const { host } = await startSessionWithLectern();
  await host.press('Start');
  expect(await countRenders(useCues)).toBe(0);
});
