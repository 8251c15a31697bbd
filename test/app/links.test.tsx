import { act, screen } from '@testing-library/react-native';
import { updateSettings } from '../../src/redux/slices/settingsSlice';
import { formatPinLink, receiveLink } from '../support/linkSteps';
import { advanceTime } from '../support/fakeTime';
import { createTestNetwork, startSession } from '../support/testNetwork';

const LINK = 'https://wingcue.test/join?c=K7M4QX&p=0042';

const launchInBrowserMode = async () => {
  const device = await createTestNetwork().launchDevice();
  act(
    () => void device.store.dispatch(updateSettings({ linkMode: 'browser' })),
  );
  return device;
};

test('a link opens Join filled in from a cold start', async () => {
  const device = createTestNetwork().createDevice();
  device.services.links.setInitialUrl(LINK);
  await device.launch();
  expect(device.view.getByLabelText('PIN')).toHaveDisplayValue('0042');
});

test('a second link replaces the first on Join', async () => {
  const device = await createTestNetwork().launchDevice();
  await receiveLink(device, LINK);
  await receiveLink(device, 'wingcue://join?c=T9HW3B&p=1111');
  expect(device.view.getByLabelText('Code')).toHaveDisplayValue('T9HW3B');
});

test('a link with another host joins through the app’s own server', async () => {
  const { credentials, launchDevice } = await startSession();
  const device = await launchDevice();
  await receiveLink(
    device,
    `https://other.test/join?c=${credentials.code}&p=${credentials.pin}`,
  );
  await device.press('Join');
  await advanceTime(1500);
  expect(device.state.session.code).toBe(credentials.code);
});

test('a link without a valid code says so', async () => {
  const device = await createTestNetwork().launchDevice();
  await receiveLink(device, 'https://wingcue.test/join?c=K7M');
  expect(screen.getByText(/link is incomplete/)).toBeOnTheScreen();
});

describe('during a live session', () => {
  test('Stay keeps the session', async () => {
    const { host } = await startSession();
    await receiveLink(host, LINK);
    await host.press('Stay');
    expect(host.view.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  test('Leave opens Join filled in', async () => {
    const { host } = await startSession();
    await receiveLink(host, LINK);
    await host.press('Leave');
    expect(host.view.getByLabelText('Code')).toHaveDisplayValue('K7M4QX');
  });

  test('Stay keeps an unsaved style', async () => {
    const { host } = await startSession();
    await host.press('Style');
    await host.press('Split', 'radio');
    await receiveLink(host, LINK);
    await host.press('Stay');
    expect(host.view.getByRole('radio', { name: 'Split' })).toBeChecked();
  });

  test('Leave over an unsaved style opens Join', async () => {
    const { host } = await startSession();
    await host.press('Style');
    await host.press('Split', 'radio');
    await receiveLink(host, LINK);
    await host.press('Leave');
    expect(host.view.getByLabelText('Code')).toHaveDisplayValue('K7M4QX');
  });

  test('its own link asks before it discards an unsaved style', async () => {
    const { host, credentials } = await startSession();
    await host.press('Style');
    await host.press('Split', 'radio');
    await receiveLink(host, formatPinLink(credentials));
    expect(host.view.getByText('Discard your changes?')).toBeVisible();
  });

  test('its own link does not remount a stage', async () => {
    const { credentials, addDevice } = await startSession();
    const display = await addDevice('Display');
    const stage = display.view.getByTestId('stage');
    await receiveLink(display, formatPinLink(credentials));
    expect(display.view.getByTestId('stage') === stage).toBe(true);
  });

  test('its own link returns to it without a question', async () => {
    const { host, credentials } = await startSession();
    await host.press('Back');
    await receiveLink(host, formatPinLink(credentials));
    expect(host.view.getByRole('button', { name: 'Start' })).toBeEnabled();
  });
});

describe('with links set to open in the browser', () => {
  test('a web link opens a page that the app does not claim', async () => {
    const device = await launchInBrowserMode();
    await receiveLink(device, 'https://other.test/join?c=K7M4QX&p=0042');
    expect(device.services.links.openedUrls).toEqual([
      'https://wingcue.test/display?c=K7M4QX&p=0042',
    ]);
  });

  test('the page’s "Open in app" stays in the app', async () => {
    const device = await launchInBrowserMode();
    await receiveLink(device, 'wingcue://join?c=K7M4QX&p=0042');
    expect(device.view.getByLabelText('Code')).toHaveDisplayValue('K7M4QX');
  });
});
