import { act } from '@testing-library/react-native';
import { extendPro } from '../../src/domain/changes/sessionChanges';
import { HOUR_MS } from '../../src/domain/time';
import { advanceTime, flushPendingWork } from './fakeTime';
import type { TestDevice } from './testDevice';
import { startSession } from './testNetwork';

/** A battery poll and the heartbeat after it. */
const BATTERY_REPORT_DELAY_MS = 35_000;

export const startSessionWithLectern = async () => {
  const session = await startSession();
  return { ...session, lectern: await session.addDevice('Display', 'Lectern') };
};

export const grantPro = (host: TestDevice) =>
  host.applyChange(extendPro(Date.now() + HOUR_MS));

export const setForeground = async (device: TestDevice, value: boolean) => {
  act(() => device.services.lifecycle.setForeground(value));
  await flushPendingWork();
};

export const reportBattery = async (
  device: TestDevice,
  percent: number,
  charging = false,
) => {
  device.services.device.setBattery({ percent, charging });
  await advanceTime(BATTERY_REPORT_DELAY_MS, 5000);
};

export const goOffline = async (device: TestDevice) => {
  act(() => device.link.goOffline());
  await flushPendingWork();
};

export const reconnect = async (device: TestDevice) => {
  device.link.restore();
  await advanceTime(3000);
};

export const showNoteText = async (host: TestDevice, text: string) => {
  host.typeText('Note', text);
  await host.press('Show');
};
