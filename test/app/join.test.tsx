import { act } from '@testing-library/react-native';
import { setJoinLocked } from '../../src/domain/changes/sessionChanges';
import { advanceTime, flushPendingWork } from '../support/fakeTime';
import { createTestNetwork, startSession } from '../support/testNetwork';

const getWrongPin = pin => (pin === '0000' ? '0001' : '0000');

const openJoin = async (tab = 'QR code') => {
  const device = await createTestNetwork().launchDevice();
  await device.press('Join session');
  await device.press(tab, 'tab');
  return device;
};

const failPinFiveTimes = async () => {
  const { credentials, launchDevice } = await startSession();
  const device = await launchDevice();
  await device.joinSession(
    { ...credentials, pin: getWrongPin(credentials.pin) },
    'Display',
  );
  for (let attempt = 2; attempt <= 5; attempt++) await device.press('Join');
  return { device, credentials };
};

describe('typed input', () => {
  test('a code is normalised as it is typed', async () => {
    const device = await openJoin('Manual');
    device.typeText('Code', ' k7m-4qx ');
    expect(device.view.getByLabelText('Code')).toHaveDisplayValue('K7M4QX');
  });

  test('a link pasted into the code field fills in the code and PIN', async () => {
    const device = await openJoin('Manual');
    device.typeText('Code', 'https://wingcue.test/join?c=K7M4QX&p=0042');
    expect(device.view.getByLabelText('Code')).toHaveDisplayValue('K7M4QX');
    expect(device.view.getByLabelText('PIN')).toHaveDisplayValue('0042');
  });

  test('a code with a zero says that codes never hold one', async () => {
    const device = await openJoin('Manual');
    device.typeText('Code', 'K7M4Q0');
    expect(
      device.view.getByText(/never contain O, I, 0 or 1/),
    ).toBeOnTheScreen();
  });

  test('an incomplete form opens no socket', async () => {
    const device = await openJoin('Manual');
    device.typeText('Code', 'K7M4QX');
    await device.press('Join');
    expect(device.view.getByText('Enter the 4-digit PIN.')).toBeOnTheScreen();
    expect(device.link.frames.uplink).toEqual([]);
  });
});

describe('the camera', () => {
  test('another QR code is named, opens nothing, and scanning goes on', async () => {
    const { view, services } = await openJoin();
    act(() => services.camera.scan('https://example.test/menu'));
    expect(view.getByText('That isn’t a Wingcue code')).toBeOnTheScreen();
    expect(services.links.openedUrls).toEqual([]);
    expect(services.camera.isScanning()).toBe(true);
  });

  test('scanning starts when the user returns with access granted', async () => {
    const device = await createTestNetwork().launchDevice();
    const { camera, lifecycle } = device.services;
    camera.setPermission('denied');
    await device.press('Join session');
    await device.press('Open settings');

    camera.setPermission('granted');
    act(() => lifecycle.setForeground(true));
    await flushPendingWork();
    expect(camera.isScanning()).toBe(true);
  });
});

describe('after 5 wrong PINs', () => {
  test('the device waits 60 s before it can join', async () => {
    const { device, credentials } = await failPinFiveTimes();
    expect(
      device.view.getByRole('button', { name: 'Try again in 60 s' }),
    ).toBeDisabled();

    await advanceTime(60_000, 1000);
    device.typeText('PIN', credentials.pin);
    await device.press('Join');
    expect(device.state.session.code).toBe(credentials.code);
  });

  test('the wait survives a restart', async () => {
    const { device } = await failPinFiveTimes();
    await device.kill();
    await device.launch();
    await device.press('Join session');
    await device.press('Manual', 'tab');
    expect(
      device.view.getByRole('button', { name: /Try again in/ }),
    ).toBeDisabled();
  });
});

test('a locked session says so', async () => {
  const { host, addDevice } = await startSession();
  await host.applyChange(setJoinLocked(true));
  const device = await addDevice('Display');
  expect(device.view.getByText('Joining is locked')).toBeOnTheScreen();
});

test('a join waits while the host is away, and completes on its return', async () => {
  const { host, credentials, addDevice } = await startSession();
  host.link.goOffline();
  const device = await addDevice('Display');
  await advanceTime(5000);
  expect(device.view.getByText('Waiting for the host')).toBeOnTheScreen();

  host.link.restore();
  await advanceTime(8000);
  expect(device.state.session.code).toBe(credentials.code);
});

test.each(['Cancel', 'Back'])('%s stops a waiting join', async buttonName => {
  const device = await createTestNetwork().launchDevice();
  await device.joinSession({ code: 'K7M4QX', pin: '0042' }, 'Display');
  await advanceTime(5000);
  await device.press(buttonName);

  const frameCount = device.link.frames.uplink.length;
  await advanceTime(15_000, 1000);
  expect(device.link.frames.uplink).toHaveLength(frameCount);
});

test('an unreachable server is named as the cause', async () => {
  const device = await createTestNetwork().launchDevice();
  device.link.goOffline();
  await device.joinSession({ code: 'K7M4QX', pin: '0042' }, 'Display');
  expect(device.view.getByText('Can’t reach Wingcue')).toBeOnTheScreen();
});
