import {
  getButton,
  getTimerDigits,
  pickValue,
  pressInOrder,
  runCountdown,
} from '../support/controllerSteps';
import { advanceTime } from '../support/fakeTime';
import { startSession } from '../support/testNetwork';

/** Each test starts at 10:00, local time. */
const openMode = async mode => {
  const { host } = await startSession();
  await host.press('Edit');
  await host.press(mode, 'tab');
  return host;
};

const pickTarget = async (hour, minute) => {
  const host = await openMode('Until');
  pickValue(host, 'Hour', hour);
  pickValue(host, 'Minute', minute);
  return host;
};

test('a time of day starts a countdown to it, once confirmed', async () => {
  const host = await pickTarget(10, 45);
  await host.press('Set timer');
  expect(host.view.getByText(/^Count down to 10:45/)).toBeVisible();
  expect(host.state.timer.status).toBe('idle');
  await host.press('Set and start');
  expect(host.state.timer.endAt).toBe(new Date(2027, 0, 10, 10, 45).getTime());
});

test('a time under 2 hours ago shows overtime, as the dialog says', async () => {
  const host = await pickTarget(9, 30);
  await host.press('Set timer');
  expect(host.view.getByText(/^That time has passed/)).toBeVisible();
  await host.press('Set and start');
  expect(getTimerDigits(host)).toHaveTextContent(/^\+30:0\d$/);
});

test('a time more than 9:59:59 away is refused with the limit', async () => {
  const host = await pickTarget(21, 0);
  expect(host.view.getByText(/more than 9:59:59 away/)).toBeVisible();
  expect(getButton(host, 'Set timer')).toBeDisabled();
});

test('the sheet reopens on the running target', async () => {
  const host = await pickTarget(10, 40);
  await pressInOrder(host, 'Set timer', 'Set and start', 'Edit', 'Set timer');
  expect(host.view.getByText(/^Count down to 10:40/)).toBeVisible();
});

test('count up runs from 0:00', async () => {
  const host = await openMode('Count up');
  await pressInOrder(host, 'Set timer', 'Set and start');
  await advanceTime(3000);
  expect(getTimerDigits(host)).toHaveTextContent('0:03');
});

test('count up has no minutes to add', async () => {
  const host = await openMode('Count up');
  await pressInOrder(host, 'Set timer', 'Set');
  expect(getButton(host, '+1 min')).toBeDisabled();
});

test('the clock shows the time of day and cannot be started', async () => {
  const host = await openMode('Clock');
  await pressInOrder(host, 'Set timer', 'Show clock');
  expect(getTimerDigits(host)).toHaveTextContent(/^10:00:0\d$/);
  expect(getButton(host, 'Start')).toBeDisabled();
});

test('a duration returns from the clock to a countdown', async () => {
  const host = await openMode('Clock');
  await pressInOrder(host, 'Set timer', 'Show clock', 'Edit');
  await host.press('Duration', 'tab');
  await pressInOrder(host, '3:00', 'Set');
  expect(getTimerDigits(host)).toHaveTextContent('3:00');
});

test('stop at zero holds 0:00', async () => {
  const host = await openMode('Duration');
  await host.press('Stop at zero', 'switch');
  await pressInOrder(host, 'Set', 'Close');
  await runCountdown(host, 5000);
  await advanceTime(8000);
  expect(getTimerDigits(host)).toHaveTextContent('0:00');
  expect(host.view.getByText('Time is up')).toBeVisible();
});

test('a warning threshold applies only once it is confirmed', async () => {
  const host = await openMode('Duration');
  await host.press('Warning');
  await host.press('2 min', 'radio');
  expect(host.state.timer.warnAtMs).toBe(60_000);
  await host.press('Set');
  expect(host.state.timer.warnAtMs).toBe(120_000);
});
