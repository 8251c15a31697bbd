import { act } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { advanceTime, flushPendingWork } from '../support/fakeTime';
import { startSession } from '../support/testNetwork';

const openShare = async () => {
  const session = await startSession();
  await session.host.press('Share');
  const { code, pin } = session.credentials;
  return {
    ...session,
    joinUrl: `https://wingcue.test/join?c=${code}&p=${pin}`,
  };
};

const copyDisplayOnlyLink = async host => {
  await host.press('Display-only link');
  await host.press('Copy link');
  return host.services.sharing.readClipboardText();
};

test('the QR code encodes the join link', async () => {
  const { host, joinUrl } = await openShare();
  expect(host.view.UNSAFE_getByType(QRCode).props.value).toBe(joinUrl);
});

test('Copy link copies the join link', async () => {
  const { host, joinUrl } = await openShare();
  await host.press('Copy link');
  expect(await host.services.sharing.readClipboardText()).toBe(joinUrl);
});

test('Send hands the join link to the share sheet', async () => {
  const { host, joinUrl } = await openShare();
  await host.press('Send');
  expect(host.services.sharing.sharedTexts).toEqual([joinUrl]);
});

test('the slots in use follow a join', async () => {
  const { host, addDevice } = await openShare();
  await addDevice('Display');
  expect(host.view.getByText(/^1 of 1 displays/)).toBeOnTheScreen();
});

test('the display-only link holds the key in place of the PIN', async () => {
  const { host, credentials } = await openShare();
  expect(await copyDisplayOnlyLink(host)).toBe(
    `https://wingcue.test/join?c=${credentials.code}&k=${host.state.session.displayKey}`,
  );
});

test('the display-only link joins the app as a display, with no choice of role', async () => {
  const { host, launchDevice } = await openShare();
  const url = await copyDisplayOnlyLink(host);
  const device = await launchDevice();
  act(() => device.services.links.receiveUrl(url));
  await flushPendingWork();
  expect(device.view.queryByRole('radio', { name: 'Controller' })).toBeNull();

  await device.press('Join');
  await advanceTime(1500);
  expect(device.store.getState().session).toMatchObject({
    membership: { role: 'display', pin: null },
    status: { phase: 'online' },
  });
});

test('the PIN is not on screen beside the display-only link', async () => {
  const { host, credentials } = await openShare();
  await host.press('Display-only link');
  expect(host.view.queryByText(credentials.pin)).toBeNull();
});

test('a host on Share is told of a refused device, with a way to Upgrade', async () => {
  const { host, addDevice } = await openShare();
  await addDevice('Display');
  await addDevice('Display', 'Foyer');
  expect(host.view.getByText('Foyer couldn’t join')).toBeOnTheScreen();

  await host.press('Upgrade');
  expect(host.view.getByText('Wingcue Pro')).toBeOnTheScreen();
});
