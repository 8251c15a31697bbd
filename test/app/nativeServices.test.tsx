import '../support/nativeLibraries';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import Orientation from 'react-native-orientation-locker';
import { Provider } from 'react-redux';
import { createApp } from '../../src/App';
import { createSession } from '../../src/redux/session/sessionThunks';
import { createNativeServices } from '../../src/services/native';
import { createInMemoryRelay } from '../relay/inMemoryRelay';
import {
  advanceTime,
  flushPendingWork,
  installFakeTime,
} from '../support/fakeTime';

let relay;
let link;

beforeEach(async () => {
  installFakeTime();
  jest.clearAllMocks();
  await AsyncStorage.clear();
  relay = createInMemoryRelay();
  link = relay.createLink();
  global.fetch = link.fetch;
  global.WebSocket = jest.fn(link.openSocket);
});

const launchApp = async () => {
  const App = createApp(createNativeServices(relay.serverUrl));
  render(<App />);
  await flushPendingWork();
  return screen.UNSAFE_getByType(Provider).props.store;
};

const hostSession = async store => {
  act(() => void store.dispatch(createSession('Sunday service', 'Desk')));
  await advanceTime(1500);
};

test('starts in portrait', async () => {
  await launchApp();

  expect(Orientation.lockToPortrait).toHaveBeenCalled();
});

test('a first launch stores a v4 UUID in the keychain', async () => {
  await launchApp();

  const [, secret] = setGenericPassword.mock.lastCall;
  expect(secret).toMatch(/^[0-9a-f]{8}-[0-9a-f]{4}-4/);
});

test('a later launch keeps the stored secret', async () => {
  getGenericPassword.mockResolvedValueOnce({
    password: '0b0e7f4e-5a3c-4d1b-9c2a-6f8d7e5c4b3a',
  });

  await launchApp();

  expect(setGenericPassword).not.toHaveBeenCalled();
});

test("hosts a session over the platform's fetch and WebSocket", async () => {
  const store = await launchApp();

  await hostSession(store);

  expect(link.frames.downlink.join()).toContain('"joined"');
});

test('a session is in the recent list after a restart', async () => {
  await hostSession(await launchApp());
  screen.unmount();
  await flushPendingWork();

  const store = await launchApp();

  expect(store.getState().recentSessions).toMatchObject([
    { name: 'Sunday service' },
  ]);
});
