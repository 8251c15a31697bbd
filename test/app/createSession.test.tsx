import { createProblemResponse } from '../relay/httpApi';
import { advanceTime } from '../support/fakeTime';
import { createTestNetwork, startSession } from '../support/testNetwork';

const openCreateSession = async () => {
  const network = createTestNetwork();
  const device = await network.launchDevice();
  await device.press('Create session');
  return { ...network, device };
};

test('the device name defaults to Controller', async () => {
  const { device } = await openCreateSession();
  expect(device.view.getByLabelText('Device name')).toHaveDisplayValue(
    'Controller',
  );
});

test('a session name of 41 characters is refused with the limit', async () => {
  const { device } = await openCreateSession();
  device.typeText('Session name (optional)', 'x'.repeat(41));
  await device.press('Create');
  expect(device.view.getByText(/at most 40 characters/)).toBeOnTheScreen();
});

test('a failed creation keeps the form, and can be retried', async () => {
  const { device } = await openCreateSession();
  device.typeText('Session name (optional)', 'Spring concert');
  device.link.goOffline();
  await device.press('Create');
  expect(device.view.getByText(/Check your connection/)).toBeOnTheScreen();

  device.link.restore();
  await device.press('Create');
  expect(device.state.session.name).toBe('Spring concert');
});

test('Back during the request creates no session', async () => {
  const { device } = await openCreateSession();
  device.link.goSilent();
  await device.press('Create');
  await device.press('Back');
  device.link.restore();
  await advanceTime(1000);
  expect(device.view.getByText('No sessions yet')).toBeVisible();
});

test('a rate limit says to wait', async () => {
  const { device, relay } = await openCreateSession();
  relay.addRoute('POST', '/v1/sessions', () =>
    createProblemResponse(429, 'rate_limited'),
  );
  await device.press('Create');
  expect(device.view.getByText(/Try again in a minute/)).toBeOnTheScreen();
});

test('the PIN is in no frame that the host sends', async () => {
  const { host, credentials, addDevice } = await startSession();
  await addDevice('Display');
  expect(host.link.frames.uplink.join()).not.toMatch(
    new RegExp(`"${credentials.pin}\\\\?"`),
  );
});
