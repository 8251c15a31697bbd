import { startTimer } from '../../src/domain/changes/timerChanges';
import {
  getButton,
  getTimerDigits,
  pickValue,
  pressInOrder,
} from '../support/controllerSteps';
import { advanceTime } from '../support/fakeTime';
import { startSession } from '../support/testNetwork';

test('a common duration applies only once it is confirmed', async () => {
  const { host } = await startSession();
  await pressInOrder(host, 'Edit', '12:00');
  expect(host.view.getByText('Set countdown to 12:00?')).toBeVisible();
  expect(getTimerDigits(host)).toHaveTextContent('5:00');
  await host.press('Set');
  expect(getTimerDigits(host)).toHaveTextContent('12:00');
  expect(getButton(host, 'Start')).toBeEnabled();
});

test('three presses put a running 12:00 on a display', async () => {
  const { host, addDevice } = await startSession();
  const display = await addDevice('Display');
  await pressInOrder(host, 'Edit', '12:00', 'Set and start');
  await advanceTime(1000);
  expect(display.view.getByTestId('stage-timer')).toHaveTextContent('11:59');
});

test('the pickers reach 9:59:59', async () => {
  const { host } = await startSession();
  await host.press('Edit');
  pickValue(host, 'Hours', 9);
  pickValue(host, 'Minutes', 59);
  pickValue(host, 'Seconds', 59);
  await pressInOrder(host, 'Set timer', 'Set');
  expect(getTimerDigits(host)).toHaveTextContent('9:59:59');
});

test('under 0:05 is refused with the limit', async () => {
  const { host } = await startSession();
  await host.press('Edit');
  pickValue(host, 'Minutes', 0);
  pickValue(host, 'Seconds', 4);
  expect(host.view.getByText('Pick at least 0:05.')).toBeVisible();
  expect(getButton(host, 'Set timer')).toBeDisabled();
});

test('Cancel returns to the pickers as they were', async () => {
  const { host } = await startSession();
  await host.press('Edit');
  pickValue(host, 'Minutes', 7);
  await pressInOrder(host, 'Set timer', 'Cancel', 'Set timer');
  expect(host.view.getByText('Set countdown to 7:00?')).toBeVisible();
});

test('a timer started under the dialog keeps running, as the dialog then says', async () => {
  const { host } = await startSession();
  await pressInOrder(host, 'Edit', '12:00');
  await host.applyChange(startTimer());
  expect(
    host.view.getByText('The timer keeps running, from 12:00.'),
  ).toBeVisible();
  await host.press('Set');
  await advanceTime(1000);
  expect(getTimerDigits(host)).toHaveTextContent('11:59');
});

test('a paused timer becomes idle at it', async () => {
  const { host } = await startSession();
  await pressInOrder(host, 'Start', 'Pause', 'Edit', '12:00', 'Set');
  expect(getTimerDigits(host)).toHaveTextContent('12:00');
  expect(host.view.getByText('Ready')).toBeVisible();
});

test('the last five are offered again, newest first and once each', async () => {
  const { host } = await startSession();
  for (const minutes of [21, 22, 23, 24, 25, 26, 24]) {
    await host.press('Edit');
    pickValue(host, 'Minutes', minutes);
    await pressInOrder(host, 'Set timer', 'Set');
  }
  await host.press('Edit');
  const labels = host.view
    .getAllByText(/^2[1-9]:00$/)
    .map(text => text.props.children);
  expect(labels).toEqual(['24:00', '26:00', '25:00', '23:00', '22:00']);
});
