import {
  goOffline,
  reconnect,
  startSessionWithLectern,
} from '../support/deviceScreens';
import { advanceTime } from '../support/fakeTime';
import { startSession } from '../support/testNetwork';

const openDevices = async () => {
  const session = await startSessionWithLectern();
  await session.host.press('Manage devices');
  return session;
};

const disconnectDevice = async (host, name) => {
  await host.press(new RegExp(`^${name},`));
  await host.press('Disconnect');
  await host.press('Disconnect');
};

test('with no display it leads to Share', async () => {
  const { host } = await startSession();
  await host.press('Manage devices');
  await host.press('Add a display');
  expect(host.view.getByText('Share session')).toBeOnTheScreen();
});

test('it shows the slots in use', async () => {
  const { host } = await openDevices();
  expect(host.view.getByText(/^1 of 1 displays/)).toBeOnTheScreen();
});

test('a disconnected display is told, and frees its slot', async () => {
  const { host, lectern, addDevice } = await openDevices();
  await disconnectDevice(host, 'Lectern');
  expect(lectern.view.getByText('Disconnected by the host')).toBeOnTheScreen();
  const band = await addDevice('Display', 'Band');
  expect(band.view.getByTestId('stage-timer')).toBeOnTheScreen();
});

test('a second controller can be disconnected', async () => {
  const { host, addDevice } = await openDevices();
  const backup = await addDevice('Controller', 'Sound desk');
  await disconnectDevice(host, 'Sound desk');
  expect(backup.view.getByText('You were disconnected')).toBeOnTheScreen();
});

test('the owner cannot be disconnected', async () => {
  const { addDevice } = await startSession();
  const backup = await addDevice('Controller', 'Sound desk');
  await backup.press('Manage devices');
  expect(backup.view.getByLabelText(/Host/)).toBeOnTheScreen();
  expect(backup.view.queryByRole('button', { name: /Host/ })).toBeNull();
});

test('an offline display can be removed from the list', async () => {
  const { host, lectern } = await openDevices();
  await goOffline(lectern);
  await advanceTime(45_000, 5000);
  await host.press(/^Lectern,/);
  await host.press('Remove from the list');
  expect(host.view.getByText('No display yet')).toBeOnTheScreen();
});

test('a lock refuses new devices until it is released', async () => {
  const { host, addDevice } = await openDevices();
  await host.press('Lock joining', 'switch');
  const backup = await addDevice('Controller');
  expect(backup.view.getByText('Joining is locked')).toBeOnTheScreen();
  await host.press('Lock joining', 'switch');
  await backup.press('Join');
  await advanceTime(1500);
  expect(backup.view.getByRole('button', { name: 'Start' })).toBeEnabled();
});

test('a device that has joined reconnects under the lock', async () => {
  const { host, lectern } = await openDevices();
  await host.press('Lock joining', 'switch');
  await goOffline(lectern);
  await reconnect(lectern);
  expect(lectern.view.queryByTestId('connection-tag')).toBeNull();
});

test('offline, it shows the banner and disables what needs the server', async () => {
  const { host } = await openDevices();
  await goOffline(host);
  expect(host.view.getByText('Offline. Reconnecting…')).toBeOnTheScreen();
  expect(host.view.getByLabelText('Lock joining')).toBeDisabled();
  expect(host.view.getByLabelText('New code')).toBeDisabled();
});
