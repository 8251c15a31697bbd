import { fireEvent } from '@testing-library/react-native';
import { setDuration, startTimer } from '../../src/domain/changes/timerChanges';
import type { TestDevice } from './testDevice';

export const getTimerDigits = (device: TestDevice) =>
  device.view.getByTestId('controller-timer', { includeHiddenElements: true });

export const getButton = (device: TestDevice, name: string) =>
  device.view.getByRole('button', { name });

export const pickValue = (device: TestDevice, label: string, value: number) =>
  fireEvent(device.view.getByLabelText(label), 'valueChange', value);

export const pressInOrder = async (device: TestDevice, ...names: string[]) => {
  for (const name of names) await device.press(name);
};

/** Arranges a running countdown. About 100 ms of it have passed on return. */
export const runCountdown = async (device: TestDevice, durationMs: number) => {
  await device.applyChange(setDuration(durationMs));
  await device.applyChange(startTimer());
};
