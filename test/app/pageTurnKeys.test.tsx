import { act, fireEvent, screen } from '@testing-library/react-native';
import { setPage } from '../../src/domain/changes/pageChanges';
import {
  goOffline,
  reconnect,
  startSessionWithLectern,
} from '../support/deviceScreens';
import { advanceTime, flushPendingWork } from '../support/fakeTime';

const startAtPageTen = async () => {
  const session = await startSessionWithLectern();
  await session.host.applyChange(setPage({ current: 10, total: null }));
  const expectPage = text =>
    expect(session.lectern.view.getByTestId('stage-page')).toHaveTextContent(
      text,
    );
  return { ...session, expectPage };
};

const pressKey = async (device, key = 'PageDown') => {
  act(() => device.services.hardwareKeys.pressKey(key));
  await flushPendingWork();
};

const emitKeyDown = async device => {
  const event = { key: 'PageDown', action: 'down' };
  act(() => device.services.hardwareKeys.emitKeyEvent(event));
  await flushPendingWork();
};

test.each([
  ['PageDown', '11'],
  ['ArrowRight', '11'],
  ['ArrowDown', '11'],
  ['PageUp', '9'],
  ['ArrowLeft', '9'],
  ['ArrowUp', '9'],
  ['Space', '10'],
])('%s goes from page 10 to %s', async (key, expectedPage) => {
  const { host, expectPage } = await startAtPageTen();
  await pressKey(host, key);
  expectPage(expectedPage);
});

test('two quick presses turn two pages', async () => {
  const { host, expectPage } = await startAtPageTen();
  await pressKey(host);
  await pressKey(host);
  expectPage('12');
});

test('a held key turns one page', async () => {
  const { host, expectPage } = await startAtPageTen();
  for (let count = 0; count < 50; count += 1) await emitKeyDown(host);
  expectPage('11');
});

test('a lost key-up does not block the next press', async () => {
  const { host, expectPage } = await startAtPageTen();
  await emitKeyDown(host);
  await advanceTime(2000);
  await pressKey(host);
  expectPage('12');
});

test('keys do nothing while a text field has focus', async () => {
  const { host, expectPage } = await startAtPageTen();
  fireEvent(host.view.getByLabelText('Note'), 'focus');
  await pressKey(host);
  expectPage('10');
});

test('keys work again after editing', async () => {
  const { host, expectPage } = await startAtPageTen();
  fireEvent(host.view.getByLabelText('Note'), 'focus');
  fireEvent(host.view.getByLabelText('Note'), 'blur');
  await advanceTime(250);
  await pressKey(host);
  expectPage('11');
});

test('keys work again after a focused field is removed', async () => {
  const { host, expectPage } = await startAtPageTen();
  await host.press('Go to page');
  fireEvent(host.view.getByLabelText('Page'), 'focus');
  await host.press('Set page');
  await advanceTime(250);
  await pressKey(host);
  expectPage('11');
});

test('moving between two fields does not take the key focus', async () => {
  const { host } = await startAtPageTen();
  await host.press('Go to page');
  fireEvent(host.view.getByLabelText('Page'), 'focus');
  const subscribe = jest.spyOn(host.services.hardwareKeys, 'subscribe');
  fireEvent(host.view.getByLabelText('Page'), 'blur');
  fireEvent(host.view.getByLabelText('Total pages (optional)'), 'focus');
  await advanceTime(1000);
  expect(subscribe).not.toHaveBeenCalled();
});

test('a press while offline is visibly refused and never replayed', async () => {
  const { host, expectPage } = await startAtPageTen();
  await goOffline(host);
  await pressKey(host);
  expect(screen.getByText(/^Not sent/)).toBeOnTheScreen();
  await reconnect(host);
  expectPage('10');
});

test('a press turns one page when screens are stacked', async () => {
  const { host, expectPage } = await startAtPageTen();
  await host.press('Full screen');
  await advanceTime(250);
  await pressKey(host);
  expectPage('11');
});

test('a press turns the page while a sheet is open', async () => {
  const { host, expectPage } = await startAtPageTen();
  await host.press('Lectern online');
  await pressKey(host);
  expectPage('11');
});

test('a display’s keys change nothing', async () => {
  const { lectern, expectPage } = await startAtPageTen();
  await pressKey(lectern);
  expectPage('10');
});
