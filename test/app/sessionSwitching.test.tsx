import { pressInOrder } from '../support/controllerSteps';
import { advanceTime } from '../support/fakeTime';
import { formatPinLink, receiveLink } from '../support/linkSteps';
import { startSession } from '../support/testNetwork';

test('a link to another session closes an open sheet and its dialog', async () => {
  const { host, launchDevice } = await startSession();
  const otherHost = await launchDevice();
  const otherCredentials = await otherHost.createSession('Concert');
  await pressInOrder(host, 'Edit', '12:00');
  await receiveLink(host, formatPinLink(otherCredentials));
  await pressInOrder(host, 'Leave', 'Join');
  expect(host.view.getByTestId('stage-timer')).toHaveTextContent('5:00');
});

test('switching between two recent sessions keeps each one’s page', async () => {
  const { host } = await startSession();
  await pressInOrder(host, 'Next', 'Leave session', 'Leave');
  await host.createSession('Concert');
  await pressInOrder(host, 'Back', 'Sunday service', 'Leave');
  expect(host.view.getByTestId('controller-page')).toHaveTextContent('2');
  await pressInOrder(host, 'Back', 'Concert', 'Leave');
  expect(host.view.getByTestId('controller-page')).toHaveTextContent('1');
});

test('a controller that was a display in between has the current page', async () => {
  const { host, credentials, addDevice } = await startSession();
  const device = await addDevice('Controller');
  await pressInOrder(device, 'Leave session', 'Leave');
  await device.joinSession(credentials, 'Display');
  await host.press('Next');
  await device.kill();
  await device.launch();
  await device.joinSession(credentials, 'Controller');
  await device.press('Next');
  expect(host.state.page.current).toBe(3);
});

test('Back during a join leaves the slot free', async () => {
  const { credentials, launchDevice, addDevice } = await startSession();
  const device = await launchDevice();
  device.link.setFaults({ downlink: { delayMs: 300 } });
  await receiveLink(device, formatPinLink(credentials));
  await pressInOrder(device, 'Join', 'Back');
  await advanceTime(1500);
  const display = await addDevice('Display');
  expect(display.view.getByTestId('stage')).toBeVisible();
});
