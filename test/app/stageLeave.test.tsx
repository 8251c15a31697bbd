import { act, fireEvent } from '@testing-library/react-native';
import { BackHandler, StatusBar } from 'react-native';
import { disconnectDevice } from '../../src/redux/session/clientThunks';
import { sessionSlice } from '../../src/redux/slices/sessionSlice';
import { updateSettings } from '../../src/redux/slices/settingsSlice';
import { advanceTime } from '../support/fakeTime';
import { startSession } from '../support/testNetwork';

const HINT = 'Touch and hold to leave';

const startStage = async () => {
  const session = await startSession();
  return { ...session, display: await session.addDevice('Display') };
};

const fireOnStage = (display, eventName) =>
  fireEvent(display.view.getByTestId('stage-surface'), eventName);

const queryLeaveButton = display =>
  display.view.queryByRole('button', { name: 'Leave' });

test('the stage keeps the screen awake and hides the system bars', async () => {
  const { display } = await startStage();
  expect(display.services.screen.isKeptAwake()).toBe(true);
  expect(display.services.screen.isInStageMode()).toBe(true);
  expect(
    display.view.UNSAFE_getAllByType(StatusBar).some(bar => bar.props.hidden),
  ).toBe(true);
});

test('the keep-awake setting turns the wake lock off', async () => {
  const { display } = await startStage();
  act(() => void display.store.dispatch(updateSettings({ keepAwake: false })));
  expect(display.services.screen.isKeptAwake()).toBe(false);
});

test('a stray tap shows nothing', async () => {
  const { display } = await startStage();
  fireOnStage(display, 'press');
  expect(queryLeaveButton(display)).toBeNull();
});

test.each(['longPress', 'accessibilityAction'])(
  '%s, then Leave, returns Home and releases the screen',
  async eventName => {
    const { display } = await startStage();
    fireOnStage(display, eventName);
    await display.press('Leave');
    expect(
      display.view.getByRole('button', { name: 'Create session' }),
    ).toBeOnTheScreen();
    expect(display.services.screen.isKeptAwake()).toBe(false);
    expect(display.services.screen.isInStageMode()).toBe(false);
  },
);

test('Android Back shows Leave and stays on the stage', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { display } = await startStage();
  const [, handleBack] = addListener.mock.lastCall;
  act(() => expect(handleBack()).toBe(true));
  expect(queryLeaveButton(display)).toBeOnTheScreen();
  expect(display.view.getByTestId('stage-timer')).toBeOnTheScreen();
});

test('the Leave button hides itself', async () => {
  const { display } = await startStage();
  fireOnStage(display, 'longPress');
  await advanceTime(10_000);
  expect(queryLeaveButton(display)).toBeNull();
});

test('the hint appears on the first join only', async () => {
  const { display, credentials } = await startStage();
  expect(display.view.getByText(HINT)).toBeOnTheScreen();
  await advanceTime(5000);
  fireOnStage(display, 'longPress');
  await display.press('Leave');
  await display.joinSession(credentials, 'Display');
  expect(display.view.getByTestId('stage-timer')).toBeOnTheScreen();
  expect(display.view.queryByText(HINT)).toBeNull();
});

test('a display that the host disconnects says so and offers Leave', async () => {
  const { host, display } = await startStage();
  const [{ deviceId }] = host.store.getState().session.peers;
  act(() => host.store.dispatch(disconnectDevice(deviceId)));
  await advanceTime(500);
  expect(display.view.getByText('Disconnected by the host')).toBeOnTheScreen();
  await display.press('Leave');
  expect(
    display.view.getByRole('button', { name: 'Create session' }),
  ).toBeOnTheScreen();
});

test('a replaced display returns to the stage on Try again', async () => {
  const { display } = await startStage();
  const replaced = sessionSlice.actions.statusChanged({ phase: 'replaced' });
  act(() => void display.store.dispatch(replaced));
  expect(display.view.getByText('Opened somewhere else')).toBeOnTheScreen();
  await display.press('Try again');
  await advanceTime(1500);
  expect(display.view.getByTestId('stage-timer')).toHaveTextContent('5:00');
  expect(display.view.queryByTestId('connection-tag')).toBeNull();
});
