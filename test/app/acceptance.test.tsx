import { act } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import {
  getButton,
  getTimerDigits,
  pickValue,
  pressInOrder,
} from '../support/controllerSteps';
import { advanceTime } from '../support/fakeTime';
import { createTestNetwork, startSession } from '../support/testNetwork';

const OVERRUN_COLOR = '#F87171';

const startWithDisplay = async () => {
  const session = await startSession();
  return { ...session, display: await session.addDevice('Display') };
};

const getStageTimer = display => display.view.getByTestId('stage-timer');

/** Parses the m:ss text in `element`. */
const readSeconds = element => {
  const [text] = element.findAll(node => node.type === 'Text');
  const [minutes, seconds] = text.props.children.split(':').map(Number);
  return minutes * 60 + seconds;
};

test('1. Create a session', async () => {
  const host = await createTestNetwork().launchDevice();
  await pressInOrder(host, 'Create session', 'Create');

  expect(getButton(host, 'Start')).toBeEnabled();
  expect(host.view.getByText(/^[A-HJ-NP-Z2-9]{6} · PIN \d{4}$/)).toBeVisible();
  const code = host.view.getByText(/^[A-HJ-NP-Z2-9]{6}$/).props.children;

  await host.press('Back');
  expect(host.view.getByText(`${code} · Controller · Live now`)).toBeVisible();
});

test('2. Join by QR', async () => {
  const { host, launchDevice } = await startSession();
  await host.press('Share');
  const qrText = host.view.UNSAFE_getByType(QRCode).props.value;
  const display = await launchDevice();
  await display.press('Join session');

  const scannedAt = Date.now();
  act(() => display.services.camera.scan(qrText));
  await display.press('Display', 'radio');
  await display.press('Join');
  await advanceTime(scannedAt + 2000 - Date.now());

  expect(display.view.getByTestId('stage-page')).toHaveTextContent('1');
  expect(getStageTimer(display)).toHaveTextContent('5:00');
});

test('3. Confirm duration change', async () => {
  const { host, display } = await startWithDisplay();
  await host.press('Edit');
  pickValue(host, 'Minutes', 12);
  await host.press('Set timer');
  expect(host.view.getByText('Set countdown to 12:00?')).toBeVisible();
  await host.press('Cancel');
  expect(getStageTimer(display)).toHaveTextContent('5:00');

  await pressInOrder(host, 'Set timer', 'Set');
  expect(getStageTimer(display)).toHaveTextContent('12:00');
});

test('4. Start syncs', async () => {
  const { host, credentials, launchDevice } = await startSession();
  const clockErrorMs = 47_300;
  const display = await launchDevice(clockErrorMs);
  display.link.setFaults({
    uplink: { delayMs: 40 },
    downlink: { delayMs: 40 },
  });
  await display.joinSession(credentials, 'Display');
  await host.press('Start');

  for (let elapsedSeconds = 1; elapsedSeconds <= 60; elapsedSeconds++) {
    await advanceTime(1000, 1000);
    expect([
      readSeconds(getTimerDigits(host)),
      readSeconds(getStageTimer(display)),
    ]).toEqual([300 - elapsedSeconds, 300 - elapsedSeconds]);
  }
});

test('5. Overtime display', async () => {
  const { host, display } = await startWithDisplay();
  await host.press('Edit');
  pickValue(host, 'Minutes', 0);
  pickValue(host, 'Seconds', 10);
  await pressInOrder(host, 'Set timer', 'Set', 'Start');
  await advanceTime(15_000, 1000);

  expect(display.view.getByText('+0:05')).toHaveStyle({ color: OVERRUN_COLOR });
});

test('6. Auto-hide notes', async () => {
  const { host, display } = await startWithDisplay();
  await host.press('Auto-hide: Off');
  pickValue(host, 'Hide after', 10);
  await host.press('Done');
  host.typeText('Note', 'Two minutes left');
  await host.press('Show');

  for (let secondsLeft = 10; secondsLeft > 0; secondsLeft--) {
    expect(getButton(host, `Hide (${secondsLeft})`)).toBeEnabled();
    expect(display.view.getByText('Two minutes left')).toBeVisible();
    await advanceTime(1000, 1000);
  }
  expect(getButton(host, 'Hide')).toBeDisabled();
  expect(display.view.queryByText('Two minutes left')).toBeNull();
});

test('7. Blank mode', async () => {
  const { host, display } = await startWithDisplay();
  await pressInOrder(host, 'Start', 'Blank');
  await advanceTime(20_000, 1000);
  expect(display.view.getByTestId('stage')).toHaveStyle({
    backgroundColor: '#000000',
  });
  expect(display.view.queryAllByText(/./)).toEqual([]);

  await host.press('Stage is blank');
  expect(getStageTimer(display)).toHaveTextContent('4:40');
});

test('8. Wrong PIN', async () => {
  const { host, credentials, launchDevice } = await startSession();
  const device = await launchDevice();
  const pin = credentials.pin === '0000' ? '0001' : '0000';
  await device.joinSession({ ...credentials, pin }, 'Display');

  expect(device.view.getByText('Wrong PIN')).toBeVisible();
  expect(device.view.queryByTestId('stage')).toBeNull();
  expect(getButton(host, 'Add display')).toBeVisible();
});

test('9. Free-tier limit', async () => {
  const { display, addDevice } = await startWithDisplay();
  const secondDisplay = await addDevice('Display');

  expect(
    secondDisplay.view.getByText('Session full — host needs Pro'),
  ).toBeVisible();
  expect(secondDisplay.view.queryByTestId('stage')).toBeNull();
  expect(getStageTimer(display)).toBeVisible();
});

test('10. Reconnect', async () => {
  const { host, display } = await startWithDisplay();
  await host.press('Start');
  display.link.goOffline();
  await host.press('Next');

  for (let elapsedSeconds = 1; elapsedSeconds <= 20; elapsedSeconds++) {
    await advanceTime(1000, 1000);
    expect(readSeconds(getStageTimer(display))).toBe(300 - elapsedSeconds);
  }
  expect(display.view.getByText('Reconnecting')).toBeVisible();
  expect(display.view.getByTestId('stage-page')).toHaveTextContent('1');

  display.link.restore();
  act(() => display.services.lifecycle.changeNetwork());
  await advanceTime(2000);
  expect(display.view.queryByText('Reconnecting')).toBeNull();
  expect(display.view.getByTestId('stage-page')).toHaveTextContent('2');
  expect(getStageTimer(display)).toHaveTextContent('4:38');
});

test('11. Camera denied', async () => {
  const device = await createTestNetwork().launchDevice();
  device.services.camera.setPermission('denied');
  await device.press('Join session');
  await device.press('QR code', 'tab');
  expect(device.view.getByText(/uses the camera only to scan/)).toBeVisible();

  await device.press('Enter code manually');
  expect(device.view.getByLabelText('Code')).toBeVisible();
  expect(device.view.getByLabelText('PIN')).toBeVisible();
});

test('12. Legal entry', async () => {
  const device = await createTestNetwork().launchDevice();
  await pressInOrder(device, 'Settings', 'Legal');

  const buttonNames = device.view
    .getAllByRole('button')
    .map(button => button.props.accessibilityLabel);
  expect(buttonNames).toEqual(['Back', 'Terms', 'Privacy', 'Licences']);
});
