import { screen } from '@testing-library/react-native';
import { createProblemResponse } from '../relay/httpApi';
import { pressInOrder } from '../support/controllerSteps';
import { startSessionWithLectern } from '../support/deviceScreens';
import { advanceTime } from '../support/fakeTime';
import { formatPinLink, receiveLink } from '../support/linkSteps';
import { startSession } from '../support/testNetwork';

const requestNewCode = device =>
  pressInOrder(device, 'Manage devices', 'New code', 'Get new code');

test('the session gets a new code and has no devices', async () => {
  const { host, credentials } = await startSessionWithLectern();
  await requestNewCode(host);
  expect(host.state.session.code).not.toBe(credentials.code);
  expect(host.view.getByText(host.state.session.code)).toBeVisible();
  expect(host.view.getByText('No display yet')).toBeVisible();
});

test('a display is told that it was disconnected', async () => {
  const { host, lectern } = await startSessionWithLectern();
  await requestNewCode(host);
  expect(lectern.view.getByText('Disconnected by the host')).toBeVisible();
});

test('a second controller is told that it was disconnected', async () => {
  const { host, addDevice } = await startSession();
  const secondOperator = await addDevice('Controller');
  await requestNewCode(host);
  expect(secondOperator.view.getByText('You were disconnected')).toBeVisible();
});

test('a disconnected display joins by the new link with no confirmation', async () => {
  const { host, lectern } = await startSessionWithLectern();
  await host.press('Next');
  await requestNewCode(host);
  const { membership } = host.store.getState().session;
  await receiveLink(lectern, formatPinLink(membership));
  await lectern.press('Join');
  expect(lectern.view.getByTestId('stage-page')).toHaveTextContent('2');
});

test('the old PIN admits no device while the previous owner is connected', async () => {
  const { addDevice } = await startSession();
  await requestNewCode(await addDevice('Controller'));
  const display = await addDevice('Display');
  expect(display.view.getByText('Joining is locked')).toBeVisible();
});

test('the typed note is kept', async () => {
  const { host } = await startSession();
  host.typeText('Note', 'Two minutes');
  await requestNewCode(host);
  await host.press('Back');
  expect(host.view.getByLabelText('Note')).toHaveDisplayValue('Two minutes');
});

test('Cancel during the request keeps the code', async () => {
  const { host, credentials } = await startSession();
  host.link.goSilent();
  await requestNewCode(host);
  await host.press('Cancel');
  host.link.restore();
  await advanceTime(1000);
  expect(host.state.session.code).toBe(credentials.code);
});

test('a failed request says so and keeps the code', async () => {
  const { host, relay, credentials } = await startSession();
  relay.addRoute('POST', '/v1/sessions', () =>
    createProblemResponse(429, 'rate_limited'),
  );
  await requestNewCode(host);
  expect(screen.getByText(/^Too many requests/)).toBeOnTheScreen();
  expect(host.state.session.code).toBe(credentials.code);
});
