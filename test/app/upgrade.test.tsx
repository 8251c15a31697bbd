import { act } from '@testing-library/react-native';
import { DAY_MS } from '../../src/domain/time';
import { flushPendingWork } from '../support/fakeTime';
import { createTestNetwork, startSession } from '../support/testNetwork';

const BUY = 'Buy for £9.99';

const openUpgrade = async device => {
  await device.press('Settings');
  await device.press('Wingcue Pro');
};

const launchOnUpgrade = async (billingMode = 'succeeds') => {
  const device = await createTestNetwork().launchDevice();
  device.services.billing.setMode(billingMode);
  await openUpgrade(device);
  return device;
};

const setOwnership = async (device, ownership) => {
  await act(() => device.services.billing.setOwnership(ownership));
  await flushPendingWork();
};

test('Buy is unavailable until the store has given the price', async () => {
  const { view } = await launchOnUpgrade('hangs');
  expect(
    view.getByRole('button', { name: 'Getting the price' }),
  ).toBeDisabled();
});

test.each([
  ['succeeds', 'You have Pro'],
  ['pends', 'Waiting for approval'],
  ['cancels', 'Purchase cancelled'],
  ['fails', 'That didn’t go through'],
  ['unreachable', 'Can’t reach the store'],
])('when the store %s, Buy shows "%s"', async (billingMode, expected) => {
  const device = await launchOnUpgrade();
  device.services.billing.setMode(billingMode);
  await device.press(BUY);
  expect(device.view.getByText(expected)).toBeOnTheScreen();
});

test('a pending purchase turns on Pro when it is approved', async () => {
  const device = await launchOnUpgrade('pends');
  await device.press(BUY);
  await setOwnership(device, 'owned');
  expect(device.view.getByText('You have Pro')).toBeOnTheScreen();
});

test('a refund turns Pro off', async () => {
  const device = await launchOnUpgrade();
  await device.press(BUY);
  await setOwnership(device, 'none');
  expect(device.view.getByRole('button', { name: BUY })).toBeOnTheScreen();
});

test('the price loads on Try again once the store is reachable', async () => {
  const device = await launchOnUpgrade('unreachable');
  device.services.billing.setMode('succeeds');
  await device.press('Try again');
  expect(device.view.getByRole('button', { name: BUY })).toBeEnabled();
});

test.each([
  ['restorable', 'You have Pro'],
  ['none', 'Nothing to restore'],
])('with ownership "%s", Restore shows "%s"', async (ownership, expected) => {
  const device = await launchOnUpgrade();
  await setOwnership(device, ownership);
  await device.press('Restore purchase');
  expect(device.view.getByText(expected)).toBeOnTheScreen();
});

test.each([
  [6.9, true],
  [7.1, false],
])(
  'with the store unreachable after %f days, Pro is %s',
  async (dayCount, expected) => {
    const device = await launchOnUpgrade();
    await device.press(BUY);
    await device.kill();
    jest.setSystemTime(Date.now() + dayCount * DAY_MS);
    device.services.billing.setMode('unreachable');
    await device.launch();
    await openUpgrade(device);
    expect(device.view.queryByText('You have Pro') !== null).toBe(expected);
  },
);

test('a purchase lifts the running session’s limit at once', async () => {
  const { host, addDevice } = await startSession();
  await addDevice('Display');
  const secondDisplay = await addDevice('Display');
  await host.press('Back');
  await openUpgrade(host);
  await host.press(BUY);

  await secondDisplay.press('Join');
  expect(secondDisplay.view.getByTestId('stage')).toBeOnTheScreen();
});

test.each([-30, 30])(
  'a buyer whose clock is off by %i days grants the session 7 days of Pro',
  async dayCount => {
    const host = await createTestNetwork().launchDevice(dayCount * DAY_MS);
    await host.createSession();
    await setOwnership(host, 'owned');
    const remainingMs = host.state.session.proExpiresAt - Date.now();
    expect(remainingMs / DAY_MS).toBeCloseTo(7);
  },
);

test('a refund during a show disconnects no display', async () => {
  const { host, addDevice } = await startSession();
  await setOwnership(host, 'owned');
  await addDevice('Display');
  const secondDisplay = await addDevice('Display');
  await setOwnership(host, 'none');
  await host.press('Next');
  expect(secondDisplay.view.getByTestId('stage-page')).toHaveTextContent('2');
});

test('a second controller’s Pro stays with the session after it has gone', async () => {
  const { addDevice } = await startSession();
  const buyer = await addDevice('Controller');
  await setOwnership(buyer, 'owned');
  await buyer.kill();

  await addDevice('Display');
  const secondDisplay = await addDevice('Display');
  expect(secondDisplay.view.getByTestId('stage')).toBeOnTheScreen();
});
