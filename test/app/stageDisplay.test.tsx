import { fireEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  flashStage,
  setAutoHide,
  showNote,
} from '../../src/domain/changes/noteChanges';
import { setPage } from '../../src/domain/changes/pageChanges';
import { setBlank, setLogo } from '../../src/domain/changes/stageChanges';
import {
  pauseTimer,
  setDuration,
  startTimer,
} from '../../src/domain/changes/timerChanges';
import { advanceTime } from '../support/fakeTime';
import { startSession } from '../support/testNetwork';

const LOGO_ID = 'a'.repeat(32);

const startStage = async () => {
  const session = await startSession();
  const display = await session.addDevice('Display', 'Lectern');
  return { ...session, display };
};

afterEach(() => jest.restoreAllMocks());

test('the stage follows the page and its total', async () => {
  const { host, display } = await startStage();
  await host.applyChange(setPage({ current: 12, total: 40 }));
  expect(display.view.getByTestId('stage-page')).toHaveTextContent('12 / 40');
});

test('the timer passes through the warning colour into overtime', async () => {
  const { host, display } = await startStage();
  await host.applyChange(setDuration(10_000));
  await host.applyChange(startTimer());
  await advanceTime(2000);
  expect(display.view.getByText('0:08')).toHaveStyle({ color: '#FBBF24' });
  await advanceTime(13_000);
  expect(display.view.getByText('+0:05')).toHaveStyle({ color: '#F87171' });
});

test('a paused timer says so', async () => {
  const { host, display } = await startStage();
  await host.applyChange(startTimer());
  await host.applyChange(pauseTimer());
  expect(display.view.getByText('Paused')).toBeOnTheScreen();
});

test('a display that joins during a note shows it for the rest of its time', async () => {
  const { host, addDevice } = await startSession();
  await host.applyChange(setAutoHide(10));
  await host.applyChange(showNote('Wrap up'));
  await advanceTime(2000);
  const display = await addDevice('Display');
  await advanceTime(host.state.notes.hideAt - Date.now() - 100);
  expect(display.view.getByText('Wrap up')).toBeOnTheScreen();
  await advanceTime(200);
  expect(display.view.queryByText('Wrap up')).toBeNull();
});

test('a Hebrew note runs right to left, and the digits do not', async () => {
  const { host, display } = await startStage();
  await host.applyChange(showNote('בבקשה לסיים'));
  expect(display.view.getByTestId('stage-notes')).toHaveStyle({
    writingDirection: 'rtl',
  });
  expect(display.view.getByText('5:00')).toHaveStyle({
    writingDirection: 'ltr',
  });
});

test('a flash is a steady highlight under Reduce Motion', async () => {
  jest
    .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
    .mockResolvedValue(true);
  const { host, display } = await startStage();
  await host.applyChange(flashStage());
  await advanceTime(500);
  expect(display.view.getByTestId('stage')).toHaveStyle({
    backgroundColor: '#FFFFFF',
  });
});

test('Blank leaves only the dot, also without a connection', async () => {
  const { host, display } = await startStage();
  await host.applyChange(setBlank(true));
  display.link.goOffline();
  await advanceTime(1000);
  expect(display.view.getByTestId('stage-blank-dot')).toBeOnTheScreen();
  expect(display.view.queryAllByText(/./)).toEqual([]);
});

test('the stage keeps counting under a Reconnecting tag', async () => {
  const { host, display } = await startStage();
  await host.applyChange(startTimer());
  display.link.goOffline();
  await advanceTime(20_000);
  expect(display.view.getByTestId('connection-tag')).toHaveTextContent(
    'Reconnecting',
  );
  expect(display.view.getByTestId('stage-timer')).toHaveTextContent('4:40');
});

test('the logo comes from the server', async () => {
  const { host, display, relay } = await startStage();
  await host.applyChange(setLogo({ id: LOGO_ID, visible: true }));
  expect(display.view.getByTestId('stage-logo')).toHaveProp('source', {
    uri: `${relay.serverUrl}/v1/logos/${LOGO_ID}`,
  });
});

test('a missing logo leaves the timer, and is tried again when next shown', async () => {
  const { host, display } = await startStage();
  await host.applyChange(setLogo({ id: LOGO_ID, visible: true }));
  fireEvent(display.view.getByTestId('stage-logo'), 'error');
  expect(display.view.getByTestId('stage-timer')).toHaveTextContent('5:00');
  await host.applyChange(setLogo({ visible: false }));
  await host.applyChange(setLogo({ visible: true }));
  expect(display.view.getByTestId('stage-logo')).toBeOnTheScreen();
});

test('the display reports a revision as soon as it has drawn it', async () => {
  const { host } = await startStage();
  await advanceTime(1000);
  await host.applyChange(showNote('Louder'));
  await advanceTime(250);
  const [peer] = host.store.getState().session.peers;
  expect(peer.version.revision).toBe(host.state.revision);
});
