import { ClientDevice } from '../support/clientDevice';
import { grantPro, startSessionWithLectern } from '../support/deviceScreens';
import { advanceTime, flushPendingWork } from '../support/fakeTime';
import { startSession } from '../support/testNetwork';

const joinWithoutScreens = async (relay, { code, pin }, deviceCount) => {
  for (let index = 0; index < deviceCount; index += 1) {
    const { serverUrl } = relay;
    const network = relay.createLink();
    new ClientDevice({ serverUrl, network }).startDisplay(code, { pin });
  }
  await flushPendingWork();
};

test('a controller that joins is named, with a way to lock joining', async () => {
  const { host, addDevice } = await startSession();
  await addDevice('Controller', 'Sound desk');
  expect(host.view.getByText(/^Sound desk joined/)).toBeOnTheScreen();
  await host.press('Lock joining');
  const display = await addDevice('Display');
  expect(display.view.getByText('Joining is locked')).toBeOnTheScreen();
});

test('an alert can be dismissed', async () => {
  const { host, addDevice } = await startSession();
  await addDevice('Controller', 'Sound desk');
  await host.press('Dismiss');
  expect(host.view.queryByText(/^Sound desk joined/)).toBeNull();
});

test('a refused device is named, with a way to Upgrade', async () => {
  const { host, addDevice } = await startSessionWithLectern();
  await addDevice('Display', 'Band');
  expect(host.view.getByText('Band couldn’t join')).toBeOnTheScreen();
  await host.press('Upgrade');
  expect(host.view.getByRole('button', { name: /Restore/ })).toBeOnTheScreen();
});

test('a full Pro session leads to Devices instead of Upgrade', async () => {
  const { host, relay, credentials } = await startSession();
  await grantPro(host);
  await joinWithoutScreens(relay, credentials, 10);
  await host.press('Devices');
  expect(host.view.getByText('10 of 10 devices')).toBeOnTheScreen();
});

test('the PIN lockout is reported, and Lift admits devices again', async () => {
  const { host, relay, credentials, addDevice } = await startSession();
  const pin = credentials.pin === '0000' ? '1111' : '0000';
  await joinWithoutScreens(relay, { ...credentials, pin }, 10);
  await joinWithoutScreens(relay, { ...credentials, pin }, 10);
  await advanceTime(1000);
  expect(host.view.getByText('Too many wrong PINs')).toBeOnTheScreen();
  await host.press('Lift');
  const display = await addDevice('Display');
  expect(display.view.getByTestId('stage-timer')).toBeOnTheScreen();
});
