import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { Appearance, AppState, Platform } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import Orientation from 'react-native-orientation-locker';
import { createScreenService } from './screen';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-navigation-bar', () => ({
  NavigationBar: { setHidden: jest.fn() },
}));
jest.mock('react-native-device-info', () => ({ isTablet: jest.fn() }));
jest.mock('react-native-orientation-locker', () => ({
  lockToPortrait: jest.fn(),
  unlockAllOrientations: jest.fn(),
}));

let orientation;

beforeEach(() => {
  jest.resetAllMocks();
  orientation = 'any';
  Orientation.lockToPortrait.mockImplementation(
    () => (orientation = 'portrait'),
  );
  Orientation.unlockAllOrientations.mockImplementation(
    () => (orientation = 'any'),
  );
});

test('the screen stays awake until every holder has released it', () => {
  const activeTags = new Set();
  activateKeepAwakeAsync.mockImplementation(async tag => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async tag => activeTags.delete(tag));
  const service = createScreenService();
  const releaseFirst = service.keepAwake();
  const releaseSecond = service.keepAwake();

  releaseFirst();
  expect(activeTags.size).toBe(1);

  releaseSecond();
  expect(activeTags.size).toBe(0);
});

test('a phone rotates only in stage mode', () => {
  const service = createScreenService();
  expect(orientation).toBe('portrait');

  const exitStageMode = service.enterStageMode();
  expect(orientation).toBe('any');

  exitStageMode();
  expect(orientation).toBe('portrait');
});

test('a new Android activity is locked to portrait', () => {
  createScreenService();
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  orientation = 'any';

  emitState('active');

  expect(orientation).toBe('portrait');
});

test('a stage still rotates after a return to the foreground', () => {
  createScreenService().enterStageMode();
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  emitState('active');

  expect(orientation).toBe('any');
});

test('a tablet is never locked', () => {
  DeviceInfo.isTablet.mockReturnValue(true);

  createScreenService().enterStageMode()();

  expect(Orientation.lockToPortrait).not.toHaveBeenCalled();
});

test('stage mode continues while another stage view holds it', () => {
  const service = createScreenService();
  const exitFirst = service.enterStageMode();
  service.enterStageMode();

  exitFirst();

  expect(orientation).toBe('any');
});

test.each([
  ['android', [[true], [false]]],
  ['ios', []],
])(
  'on %s, entering and exiting stage mode calls setHidden with %j',
  (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);

    createScreenService().enterStageMode()();

    expect(NavigationBar.setHidden.mock.calls).toEqual(expected);
  },
);

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the appearance %s sets the color scheme %s', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createScreenService().setAppearance(appearance);

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});
