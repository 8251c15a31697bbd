import { screen } from '@testing-library/react-native';
import { STORED_SLICE_NAMES } from '../../src/redux/persistence/storedSlices';
import { advanceTime } from '../support/fakeTime';
import { createTestNetwork, startSession } from '../support/testNetwork';

const rejectCall = () => Promise.reject(new Error('Injected storage failure.'));

test.each([
  '{"version":1,"da',
  'null',
  '{"version":1,"data":7}',
  '{"version":99,"data":[]}',
])('the app starts when every document holds %s', async text => {
  const device = createTestNetwork().createDevice();
  for (const name of STORED_SLICE_NAMES)
    device.services.storage.items.set(`wingcue/${name}`, text);
  await device.launch();
  expect(device.view.getByText('No sessions yet')).toBeOnTheScreen();
});

test('a damaged document is copied aside before it is replaced', async () => {
  const device = createTestNetwork().createDevice();
  const { items } = device.services.storage;
  items.set('wingcue/recentSessions', '[truncated');
  await device.launch();
  await device.createSession();
  expect(items.get('wingcue/recentSessions.damaged')).toBe('[truncated');
});

test('a damaged item leaves the rest of its list', async () => {
  const { host } = await startSession();
  await host.kill();
  const { items } = host.services.storage;
  items.set(
    'wingcue/recentSessions',
    items
      .get('wingcue/recentSessions')
      .replace('"data":[', '"data":[{"code":7},'),
  );
  await host.launch();
  expect(
    host.view.getByRole('button', { name: 'Sunday service' }),
  ).toBeOnTheScreen();
});

test('a display with a damaged session rejoins with its PIN', async () => {
  const { credentials, addDevice } = await startSession();
  const display = await addDevice('Display');
  await display.kill();
  display.services.storage.items.set(
    `wingcue/sessions/${credentials.code}/display`,
    '{',
  );
  await display.launch();
  await display.press('Sunday service');
  await advanceTime(1500);
  expect(display.store.getState().session.status.phase).toBe('online');
});

test('a session starts when storage and the keychain cannot be read', async () => {
  const device = createTestNetwork().createDevice();
  device.services.storage.getItem = rejectCall;
  device.services.secrets.getDeviceSecret = rejectCall;
  await device.launch();
  await device.createSession();
  expect(device.store.getState().session.status.phase).toBe('online');
});

test('a failed save shows no message on a stage', async () => {
  const { host, addDevice } = await startSession();
  const display = await addDevice('Display');
  display.services.storage.setItem = rejectCall;
  await host.press('Next');
  expect(screen.queryByText(/Couldn’t save on this device/)).toBeNull();
});

test('a failed save is shown', async () => {
  const device = await createTestNetwork().launchDevice();
  device.services.storage.setItem = rejectCall;
  await device.createSession();
  expect(screen.getByText(/Couldn’t save on this device/)).toBeOnTheScreen();
});
