import { act } from '@testing-library/react-native';
import { lightColors } from '../../src/constants/themeColors';
import { MINUTE_MS } from '../../src/domain/time';
import {
  getButton,
  getTimerDigits,
  pressInOrder,
  runCountdown,
} from '../support/controllerSteps';
import { advanceTime } from '../support/fakeTime';
import { startSession } from '../support/testNetwork';

describe('running', () => {
  test('Start holds 5:00 for a whole second, then reads 4:59', async () => {
    const { host } = await startSession();
    await host.press('Start');
    await advanceTime(host.state.timer.endAt - 299_000 - Date.now() - 10);
    expect(getTimerDigits(host)).toHaveTextContent('5:00');
    await advanceTime(20);
    expect(getTimerDigits(host)).toHaveTextContent('4:59');
  });

  test('a running timer says when it ends', async () => {
    const { host } = await startSession();
    await host.press('Start');
    expect(host.view.getByText(/^Ends at 10:05/)).toBeVisible();
  });

  test('the digits take the warning colour at the threshold', async () => {
    const { host } = await startSession();
    await runCountdown(host, 62_000);
    await advanceTime(1000);
    expect(getTimerDigits(host)).toHaveStyle({ color: lightColors.text });
    await advanceTime(1000);
    expect(getTimerDigits(host)).toHaveStyle({ color: lightColors.warning });
  });

  test('past zero the card shows overtime in words and in colour', async () => {
    const { host } = await startSession();
    await runCountdown(host, 5000);
    await advanceTime(7000);
    expect(getTimerDigits(host)).toHaveTextContent('+0:02');
    expect(getTimerDigits(host)).toHaveStyle({ color: lightColors.error });
    expect(host.view.getByText('Overtime')).toBeVisible();
  });

  test('20 runs of 1 s, with pauses between, leave 4:40', async () => {
    const { host } = await startSession();
    for (let runIndex = 0; runIndex < 20; runIndex++) {
      await host.press('Start');
      await advanceTime(900);
      await host.press('Pause');
    }
    expect(getTimerDigits(host)).toHaveTextContent('4:40');
    expect(host.view.getByText('Paused')).toBeVisible();
  });

  test('the first frame after 10 minutes of suspension reads 5:00 of 15:00', async () => {
    const { host } = await startSession();
    await runCountdown(host, 15 * MINUTE_MS);
    act(() => host.services.lifecycle.setForeground(false));
    jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
    act(() => host.services.lifecycle.setForeground(true));
    expect(getTimerDigits(host)).toHaveTextContent('5:00');
  });

  test('a timer left running past +9:59:59 offers Start again', async () => {
    const { host } = await startSession();
    await host.press('Start');
    await host.applyChange(({ timer }, now) => ({
      timer: { ...timer, endAt: now - 600 * MINUTE_MS + 2000 },
    }));
    await advanceTime(2000);
    expect(getTimerDigits(host)).toHaveTextContent('5:00');
    expect(getButton(host, 'Start')).toBeEnabled();
  });
});

describe('adjusting', () => {
  test.each([
    ['−1 min', 'Remove', '+1:30', 'Overtime'],
    ['+1 min', 'Add', '0:30', 'Running'],
  ])(
    'at +0:30, %s and %s give %s',
    async (button, confirmation, time, status) => {
      const { host } = await startSession();
      await runCountdown(host, 5000);
      await advanceTime(35_000, 1000);
      await pressInOrder(host, button, confirmation);
      expect(getTimerDigits(host)).toHaveTextContent(time);
      expect(host.view.getByText(status)).toBeVisible();
    },
  );

  test('−1 min at 9:50, confirmed 5 s later, gives 8:45', async () => {
    const { host } = await startSession();
    await runCountdown(host, 590_000);
    await host.press('−1 min');
    await advanceTime(5000);
    await host.press('Remove');
    expect(getTimerDigits(host)).toHaveTextContent('8:45');
  });

  test('+3 min takes one confirmation', async () => {
    const { host } = await startSession();
    await pressInOrder(
      host,
      '+1 min',
      'Increase minutes',
      'Increase minutes',
      'Add',
    );
    expect(getTimerDigits(host)).toHaveTextContent('8:00');
  });

  test('the stepper passes from +1 to −1', async () => {
    const { host } = await startSession();
    await pressInOrder(host, '+1 min', 'Decrease minutes');
    expect(host.view.getByText('Remove 1 min?')).toBeVisible();
  });

  test('an idle timer stops at 0:05, as the dialog says', async () => {
    const { host } = await startSession();
    await pressInOrder(host, '−1 min', ...Array(5).fill('Decrease minutes'));
    expect(host.view.getByText('The timer will read 0:05.')).toBeVisible();
    await host.press('Remove');
    expect(host.state.timer).toMatchObject({
      durationMs: 5000,
      status: 'idle',
    });
  });

  test('Cancel changes nothing', async () => {
    const { host } = await startSession();
    await pressInOrder(host, '+1 min', 'Cancel');
    expect(host.state.revision).toBe(1);
  });
});

test.each([
  ['running', ['Start']],
  ['paused', ['Start', 'Pause']],
])('Reset of a %s timer needs a confirmation', async (status, presses) => {
  const { host } = await startSession();
  await pressInOrder(host, ...presses, 'Reset');
  expect(host.state.timer.status).toBe(status);
  await host.press('Reset');
  expect(host.state.timer.status).toBe('idle');
});
