import { act, screen } from '@testing-library/react-native';
import { setJoinLocked } from '../../src/domain/changes/sessionChanges';
import {
  disconnectDevice,
  getDeviceId,
} from '../../src/redux/session/clientThunks';
import {
  getButton,
  getTimerDigits,
  pressInOrder,
} from '../support/controllerSteps';
import { advanceTime, flushPendingWork } from '../support/fakeTime';
import { startSession } from '../support/testNetwork';

const OFFLINE_TITLE = 'Offline. Reconnecting…';

const goOffline = async device => {
  act(() => device.link.goOffline());
  await flushPendingWork();
};

describe('offline', () => {
  test('every action is disabled under a banner', async () => {
    const { host } = await startSession();
    host.typeText('Note', 'Wrap up');
    await pressInOrder(host, 'Start', 'Next', 'Show');
    await goOffline(host);
    expect(host.view.getByText(OFFLINE_TITLE)).toBeVisible();
    const enabledNames = [
      'Pause',
      'Edit',
      '−1 min',
      '+1 min',
      'Reset',
      'Prev',
      'Next',
      'Go to page',
      'Auto-hide: Off',
      'Show',
      'Hide',
      'Flash',
      'Show “Louder”',
      'Blank',
    ].filter(name => !getButton(host, name).props.accessibilityState.disabled);
    expect(enabledNames).toEqual([]);
  });

  test('the actions return with the connection', async () => {
    const { host } = await startSession();
    await goOffline(host);
    host.link.restore();
    await advanceTime(5000);
    expect(getButton(host, 'Start')).toBeEnabled();
    expect(host.view.queryByText(OFFLINE_TITLE)).toBeNull();
  });

  test('a silent link shows the banner within 8 s, and the digits keep counting', async () => {
    const { host } = await startSession();
    await host.press('Start');
    host.link.goSilent();
    await advanceTime(8000);
    expect(host.view.getByText(OFFLINE_TITLE)).toBeVisible();
    expect(getTimerDigits(host)).toHaveTextContent('4:52');
  });

  test('a confirmation is refused, and its dialog stays for a retry', async () => {
    const { host } = await startSession();
    await pressInOrder(host, 'Edit', '12:00');
    await goOffline(host);
    await host.press('Set');
    expect(
      screen.getByText('Not sent: this device is offline.'),
    ).toBeOnTheScreen();
    expect(host.view.getByText('Set countdown to 12:00?')).toBeVisible();
  });
});

test('"Not delivered yet" lasts until the relay has the change', async () => {
  const { host } = await startSession();
  host.link.goSilent();
  await host.press('Next');
  await advanceTime(1000);
  expect(host.view.getByText('Not delivered yet')).toBeVisible();
  host.link.restore();
  await flushPendingWork();
  expect(host.view.queryByText('Not delivered yet')).toBeNull();
});

test('a replaced controller can take the session back', async () => {
  const { host, createDevice } = await startSession();
  const copy = createDevice();
  copy.services.secrets = host.services.secrets;
  copy.services.storage = host.services.storage;
  await copy.launch();
  await copy.press('Sunday service');
  expect(host.view.getByText('Opened somewhere else')).toBeVisible();
  await host.press('Rejoin');
  await advanceTime(1500);
  expect(getButton(host, 'Start')).toBeEnabled();
});

describe('a controller that was disconnected', () => {
  const disconnectSecondOperator = async () => {
    const { host, addDevice } = await startSession();
    const secondOperator = await addDevice('Controller');
    const deviceId = secondOperator.store.dispatch(getDeviceId());
    act(() => host.store.dispatch(disconnectDevice(deviceId)));
    await flushPendingWork();
    return { host, secondOperator };
  };

  test('is told, and can leave', async () => {
    const { secondOperator } = await disconnectSecondOperator();
    expect(
      secondOperator.view.getByText('You were disconnected'),
    ).toBeVisible();
    await secondOperator.press('Leave');
    expect(getButton(secondOperator, 'Create session')).toBeVisible();
  });

  test('is told why a rejoin is denied, and can try again', async () => {
    const { host, secondOperator } = await disconnectSecondOperator();
    await host.applyChange(setJoinLocked(true));
    await pressInOrder(secondOperator, 'Leave', 'Sunday service');
    expect(secondOperator.view.getByText('Joining is locked')).toBeVisible();
    await host.applyChange(setJoinLocked(false));
    await secondOperator.press('Try again');
    await advanceTime(1500);
    expect(getButton(secondOperator, 'Start')).toBeEnabled();
  });
});

describe('a stored session whose token is refused', () => {
  const rejoinWithInvalidToken = async () => {
    const { host, credentials } = await startSession();
    await pressInOrder(host, 'Edit', '12:00', 'Set');
    const { sessionToken } = host.store.getState().session.resumeData;
    await host.kill();
    const { items } = host.services.storage;
    items.forEach((text, key) =>
      items.set(key, text.replace(sessionToken, 'expired')),
    );
    await host.launch();
    await host.press('Sunday service');
    await advanceTime(10_000);
    return { host, credentials };
  };

  test('carries on under a new code', async () => {
    const { host, credentials } = await rejoinWithInvalidToken();
    await pressInOrder(host, 'New code', 'Get new code');
    expect(host.state.session.code).not.toBe(credentials.code);
    expect(getTimerDigits(host)).toHaveTextContent('12:00');
    expect(getButton(host, 'Start')).toBeEnabled();
  });

  test('keeps its code if the server cannot be reached', async () => {
    const { host, credentials } = await rejoinWithInvalidToken();
    await host.press('New code');
    act(() => host.link.goOffline());
    await host.press('Get new code');
    expect(screen.getByText(/^Can’t reach Wingcue/)).toBeOnTheScreen();
    expect(host.state.session.code).toBe(credentials.code);
  });
});
