import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { setBlank } from '../../src/domain/changes/stageChanges';
import {
  goOffline,
  grantPro,
  reconnect,
  showNoteText,
  startSessionWithLectern,
} from '../support/deviceScreens';
import { advanceTime } from '../support/fakeTime';

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

const openSetup = async () => {
  const session = await startSessionWithLectern();
  await session.host.press('Manage devices');
  await session.host.press(/^Lectern,/);
  return session;
};

const renameDisplay = async (host, name) => {
  await host.press('Rename');
  host.typeText('Display name', name);
  await host.press('Save');
};

const getHeight = (display, testId) =>
  StyleSheet.flatten(display.view.getByTestId(testId).props.style).height;

const isPageFocused = display =>
  getHeight(display, 'stage-page') > getHeight(display, 'stage-timer');

test('Identify shows the name on the display for 3 s', async () => {
  const { host, lectern } = await openSetup();
  await host.press('Identify');
  await advanceTime(2750);
  expect(lectern.view.getByText('Lectern')).toBeOnTheScreen();
  await advanceTime(250);
  expect(lectern.view.queryByText('Lectern')).toBeNull();
});

test('Identify under Blank says why nothing shows', async () => {
  const { host } = await openSetup();
  await host.applyChange(setBlank(true));
  await host.press('Identify');
  expect(screen.getByText(/^Turn Blank off/)).toBeOnTheScreen();
});

test('a new name is used by Identify, the header and the receipt', async () => {
  const { host, lectern } = await openSetup();
  await renameDisplay(host, ' Pulpit ');
  await host.press('Identify');
  expect(lectern.view.getByText('Pulpit')).toBeOnTheScreen();
  await host.press('Close');
  await host.press('Back');
  await showNoteText(host, 'Wrap up');
  expect(host.view.getByLabelText('Pulpit online')).toBeOnTheScreen();
  expect(host.view.getByText('On Pulpit')).toBeOnTheScreen();
});

test('an empty name is refused with its cause', async () => {
  const { host } = await openSetup();
  await renameDisplay(host, '  ');
  expect(host.view.getByText(/^Enter a name/)).toBeOnTheScreen();
});

test('a name typed while offline stays in its field', async () => {
  const { host } = await openSetup();
  await host.press('Rename');
  host.typeText('Display name', 'Pulpit');
  await goOffline(host);
  await host.press('Save');
  expect(host.view.getByLabelText('Display name')).toHaveDisplayValue('Pulpit');
});

test('a layout applies to that display only', async () => {
  const { host, lectern, addDevice } = await openSetup();
  await grantPro(host);
  const band = await addDevice('Display', 'Band');
  await host.press('Page', 'radio');
  expect(isPageFocused(lectern)).toBe(true);
  expect(isPageFocused(band)).toBe(false);
});

test('Default returns a display to the session’s layout', async () => {
  const { host, lectern } = await openSetup();
  await host.press('Page', 'radio');
  await host.press('Default', 'radio');
  expect(isPageFocused(lectern)).toBe(false);
});

test('Mirror flips the display, and survives a reconnect', async () => {
  const { host, lectern } = await openSetup();
  await host.press('Mirror', 'switch');
  await goOffline(lectern);
  await reconnect(lectern);
  expect(lectern.view.getByTestId('stage')).toHaveStyle(MIRRORED_STYLE);
});

test('the set-up is disabled while the controller is offline', async () => {
  const { host } = await openSetup();
  await goOffline(host);
  for (const name of ['Identify', 'Rename', 'Page', 'Mirror', 'Disconnect']) {
    expect(host.view.getByLabelText(name)).toBeDisabled();
  }
});
