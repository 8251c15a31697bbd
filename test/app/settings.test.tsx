import { act } from '@testing-library/react-native';
import { darkColors } from '../../src/constants/themeColors';
import { createTestNetwork } from '../support/testNetwork';

const openSettings = async () => {
  const device = await createTestNetwork().launchDevice();
  await device.press('Settings');
  return device;
};

const saveDefaultName = async (device, name) => {
  await device.press('Device name');
  device.typeText('Name', name);
  await device.press('Save');
};

test('the default device name fills in Create session after a restart', async () => {
  const device = await openSettings();
  await saveDefaultName(device, ' Sound  desk ');
  await device.kill();
  await device.launch();
  await device.press('Create session');
  expect(device.view.getByLabelText('Device name')).toHaveDisplayValue(
    'Sound desk',
  );
});

test('a default name of 25 characters is refused with the limit', async () => {
  const device = await openSettings();
  await saveDefaultName(device, 'x'.repeat(25));
  expect(device.view.getByText(/at most 24 characters/)).toBeOnTheScreen();
});

test('with haptics off, a press plays none', async () => {
  const device = await openSettings();
  await device.press('Haptics', 'switch');
  const hapticCount = device.services.feedback.haptics.length;
  await device.press('Legal');
  expect(device.services.feedback.haptics).toHaveLength(hapticCount);
});

test('with keep awake off, the Controller lets the screen sleep', async () => {
  const device = await openSettings();
  await device.press('Keep screen awake', 'switch');
  await device.press('Back');
  await device.createSession();
  expect(device.services.screen.isKeptAwake()).toBe(false);
});

test('the dark appearance applies at once', async () => {
  const device = await openSettings();
  await device.press('Appearance');
  await device.press('Dark', 'radio');
  expect(device.view.getByText('Haptics')).toHaveStyle({
    color: darkColors.text,
  });
});

test('the appearance also applies to native controls', async () => {
  const device = await openSettings();
  await device.press('Appearance');
  await device.press('Dark', 'radio');
  expect(device.services.screen.getAppearance()).toBe('dark');
});

test('links can be set to open in the browser', async () => {
  const device = await openSettings();
  await device.press('Open links in');
  await device.press('Browser', 'radio');
  act(() =>
    device.services.links.receiveUrl(
      'https://wingcue.test/join?c=K7M4QX&p=0042',
    ),
  );
  expect(device.services.links.openedUrls).toHaveLength(1);
});

test('the version is the device service’s', async () => {
  const { view, services } = await openSettings();
  expect(view.getByText(services.device.appVersion)).toBeOnTheScreen();
});

describe('a legal document', () => {
  const openPrivacy = async mode => {
    const device = await openSettings();
    device.services.DocumentView.setMode(mode);
    await device.press('Legal');
    await device.press('Privacy');
    return device;
  };

  test('shows a loading state until it has loaded', async () => {
    const { view, services } = await openPrivacy('hangs');
    expect(view.getByRole('progressbar')).toBeOnTheScreen();
    act(() => services.DocumentView.setMode('loads'));
    expect(view.queryByRole('progressbar')).toBeNull();
  });

  test('that failed loads from the server on Try again', async () => {
    const device = await openPrivacy('fails');
    device.services.DocumentView.setMode('loads');
    await device.press('Try again');
    expect(
      device.view.getByText('https://wingcue.test/legal/privacy'),
    ).toBeOnTheScreen();
  });
});
