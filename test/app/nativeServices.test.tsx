import '../support/nativeLibraries';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { act, fireEvent } from '@testing-library/react-native';
import { requireNativeModule } from 'expo';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import Orientation from 'react-native-orientation-locker';
import { storeBilling } from '../../modules/store-billing';
import { createNativeServices } from '../../src/services/native';
import { pressInOrder } from '../support/controllerSteps';
import { advanceTime } from '../support/fakeTime';
import { createTestNetwork, startSession } from '../support/testNetwork';

const IOS_PAGE_DOWN_CODE = '78';

const keyEvents = requireNativeModule('ExpoKeyEvent');

beforeEach(async () => {
  jest.clearAllMocks();
  keyEvents.removeAllListeners();
  await AsyncStorage.clear();
});

/** A device on which a native service replaces every fake. */
const launchPhone = async ({ relay, createDevice } = createTestNetwork()) => {
  const phone = createDevice();
  global.fetch = phone.link.fetch;
  global.WebSocket = jest.fn(phone.link.openSocket);
  Object.assign(phone.services, createNativeServices(relay.serverUrl));
  await phone.launch();
  return phone;
};

const joinByCamera = async () => {
  const session = await startSession();
  const { code, pin } = session.credentials;
  const phone = await launchPhone(session);
  await phone.press('Join session');
  fireEvent(phone.view.UNSAFE_getByType('Camera'), 'readCode', {
    nativeEvent: {
      codeStringValue: `https://wingcue.test/join?c=${code}&p=${pin}`,
    },
  });
  await phone.press('Display', 'radio');
  await phone.press('Join');
  await advanceTime(1500);
  return phone;
};

describe('start-up', () => {
  test('locks the screen to portrait', async () => {
    await launchPhone();

    expect(Orientation.lockToPortrait).toHaveBeenCalled();
  });

  test('stores a v4 UUID in the keychain on a first launch', async () => {
    await launchPhone();

    const [, secret] = setGenericPassword.mock.lastCall;
    expect(secret).toMatch(/^[0-9a-f]{8}-[0-9a-f]{4}-4/);
  });

  test('keeps the stored secret on a later launch', async () => {
    getGenericPassword.mockResolvedValueOnce({
      password: '0b0e7f4e-5a3c-4d1b-9c2a-6f8d7e5c4b3a',
    });

    await launchPhone();

    expect(setGenericPassword).not.toHaveBeenCalled();
  });
});

describe('as the host', () => {
  test("runs a display over the platform's fetch and WebSocket", async () => {
    const network = createTestNetwork();
    const phone = await launchPhone(network);
    const display = await network.launchDevice();
    await display.joinSession(await phone.createSession(), 'Display');

    await phone.press('Next');

    expect(display.view.getByTestId('stage-page')).toHaveTextContent('2');
  });

  test('lists the session from AsyncStorage after a restart', async () => {
    const phone = await launchPhone();
    await phone.createSession('Sunday service');
    await phone.kill();

    await phone.launch();

    expect(phone.view.getByText('Sunday service')).toBeVisible();
  });

  test('Copy link writes the join link to the clipboard', async () => {
    const phone = await launchPhone();
    const { code, pin } = await phone.createSession();

    await pressInOrder(phone, 'Share', 'Copy link');

    expect(Clipboard.setString).toHaveBeenCalledWith(
      `https://wingcue.test/join?c=${code}&p=${pin}`,
    );
  });

  test('a pedal press turns the page', async () => {
    const phone = await launchPhone();
    await phone.createSession();
    await advanceTime(500);

    act(() => {
      keyEvents.emit('onKeyPress', { key: IOS_PAGE_DOWN_CODE });
      keyEvents.emit('onKeyRelease', { key: IOS_PAGE_DOWN_CODE });
    });

    expect(phone.view.getByTestId('controller-page')).toHaveTextContent('2');
  });
});

describe('as a display', () => {
  test('joins from a code that the camera reads', async () => {
    const phone = await joinByCamera();

    expect(phone.view.getByTestId('stage-timer')).toHaveTextContent('5:00');
  });

  test('the stage unlocks rotation and keeps the screen awake', async () => {
    await joinByCamera();

    expect(Orientation.unlockAllOrientations).toHaveBeenCalled();
    expect(activateKeepAwakeAsync).toHaveBeenCalled();
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
  });

  test('Leave restores portrait and releases every keep-awake tag', async () => {
    const phone = await joinByCamera();
    Orientation.lockToPortrait.mockClear();

    fireEvent(phone.view.getByTestId('stage-surface'), 'longPress');
    await phone.press('Leave');

    expect(Orientation.lockToPortrait).toHaveBeenCalled();
    expect(deactivateKeepAwake.mock.calls).toEqual(
      activateKeepAwakeAsync.mock.calls,
    );
  });
});

describe('Settings', () => {
  test('a purchase in the store module turns on Pro', async () => {
    const phone = await launchPhone();
    await pressInOrder(phone, 'Settings', 'Wingcue Pro');
    storeBilling.purchase.mockResolvedValueOnce('purchased');
    storeBilling.isOwned.mockResolvedValueOnce(true);

    await phone.press('Buy for £9.99');

    expect(storeBilling.purchase).toHaveBeenCalledWith('wingcue_pro');
    expect(phone.view.getByText('You have Pro')).toBeVisible();
  });

  test('a legal document loads in the web view', async () => {
    const phone = await launchPhone();
    await pressInOrder(phone, 'Settings', 'Legal', 'Privacy');
    const webView = phone.view.UNSAFE_getByType('WebView');

    fireEvent(webView, 'load');

    expect(webView).toHaveProp('source', {
      uri: 'https://wingcue.test/legal/privacy',
    });
    expect(phone.view.queryByRole('progressbar')).toBeNull();
  });
});
