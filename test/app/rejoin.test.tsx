import { getButton, pressInOrder } from '../support/controllerSteps';
import { advanceTime } from '../support/fakeTime';
import { formatPinLink, receiveLink } from '../support/linkSteps';
import { startSession } from '../support/testNetwork';

const leaveController = device =>
  pressInOrder(device, 'Leave session', 'Leave');

test('an owner that opens its own link rejoins as a controller', async () => {
  const { host, credentials } = await startSession();
  await leaveController(host);
  await receiveLink(host, formatPinLink(credentials));
  await host.press('Join');
  await advanceTime(1500);
  expect(getButton(host, 'Start')).toBeEnabled();
});

test('an owner that mistypes the PIN is denied', async () => {
  const { host, credentials, addDevice } = await startSession();
  await addDevice('Controller');
  await leaveController(host);
  const pin = credentials.pin === '0000' ? '1111' : '0000';
  await host.joinSession({ ...credentials, pin }, 'Controller');
  expect(host.view.getByText('Wrong PIN')).toBeVisible();
});

test('an owner that has used the display-only link can resume alone with the PIN', async () => {
  const { host, credentials, addDevice } = await startSession();
  const secondOperator = await addDevice('Controller');
  const { code, displayKey } = host.state.session;
  await leaveController(host);
  await receiveLink(host, `wingcue://join?c=${code}&k=${displayKey}`);
  await host.press('Join');
  await secondOperator.kill();
  await host.kill();

  await host.launch();
  await host.joinSession(credentials, 'Controller');
  expect(getButton(host, 'Start')).toBeEnabled();
});

test('a controller with a damaged stored session gets the state from a peer', async () => {
  const { host, credentials, addDevice } = await startSession();
  const secondOperator = await addDevice('Controller');
  await host.press('Next');
  await secondOperator.kill();
  const key = `wingcue/sessions/${credentials.code}/controller`;
  const { items } = secondOperator.services.storage;
  items.set(key, items.get(key).slice(0, 100));

  await secondOperator.launch();
  await secondOperator.press('Sunday service');
  await advanceTime(1500);
  expect(secondOperator.view.getByTestId('controller-page')).toHaveTextContent(
    '2',
  );
});

test('Rejoin keeps the changes that could not be stored', async () => {
  const { host, createDevice } = await startSession();
  host.services.storage.setItem = () => Promise.reject(new Error('Disk full.'));
  await host.press('Next');
  const copy = createDevice();
  copy.services.secrets = host.services.secrets;
  copy.services.storage = host.services.storage;
  await copy.launch();
  await copy.press('Sunday service');

  await host.press('Rejoin');
  expect(host.view.getByTestId('controller-page')).toHaveTextContent('2');
});
