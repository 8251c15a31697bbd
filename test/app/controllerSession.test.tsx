import { act, fireEvent } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import {
  getButton,
  getTimerDigits,
  pressInOrder,
} from '../support/controllerSteps';
import { advanceTime, flushPendingWork } from '../support/fakeTime';
import { startSession } from '../support/testNetwork';

const rejoinAfter = async (host, delayMs) => {
  await host.kill();
  jest.setSystemTime(Date.now() + delayMs);
  await host.launch();
  await host.press('Sunday service');
  await advanceTime(1500);
};

const startWithTwoOperators = async () => {
  const { host, addDevice } = await startSession();
  return { host, secondOperator: await addDevice('Controller') };
};

test('the header shows the code and the PIN', async () => {
  const { host, credentials } = await startSession();
  expect(
    host.view.getByText(`${credentials.code} · PIN ${credentials.pin}`),
  ).toBeVisible();
});

test('the screen stays awake until Back', async () => {
  const { host } = await startSession();
  expect(host.services.screen.isKeptAwake()).toBe(true);
  await host.press('Back');
  expect(host.services.screen.isKeptAwake()).toBe(false);
});

test('Back goes Home with the session live and one press away', async () => {
  const { host } = await startSession();
  await pressInOrder(host, 'Start', 'Back');
  expect(host.view.getByText(/Live now/)).toBeVisible();
  await host.press('Sunday service');
  expect(getButton(host, 'Pause')).toBeEnabled();
});

test('Leave ends the session on this device', async () => {
  const { host } = await startSession();
  await pressInOrder(host, 'Leave session', 'Leave');
  expect(getButton(host, 'Create session')).toBeVisible();
  expect(host.store.getState().session.membership).toBeNull();
});

test('a simultaneous Start and page turn both reach both operators', async () => {
  const { host, secondOperator } = await startWithTwoOperators();
  fireEvent.press(getButton(host, 'Start'));
  fireEvent.press(getButton(secondOperator, 'Next'));
  await flushPendingWork();
  expect(host.view.getByTestId('controller-page')).toHaveTextContent('2');
  expect(getButton(secondOperator, 'Pause')).toBeEnabled();
});

test('a Reset made while the starter was away stays when it returns', async () => {
  const { host, secondOperator } = await startWithTwoOperators();
  await host.press('Start');
  act(() => host.link.goOffline());
  await pressInOrder(secondOperator, 'Reset', 'Reset');
  host.link.restore();
  await advanceTime(5000);
  expect(getButton(host, 'Start')).toBeEnabled();
  expect(getButton(secondOperator, 'Start')).toBeEnabled();
});

test('a killed app rejoins at 12:00 with the same code and PIN', async () => {
  const { host, credentials } = await startSession();
  await pressInOrder(host, 'Edit', '12:00', 'Set');
  await rejoinAfter(host, MINUTE_MS);
  expect(getTimerDigits(host)).toHaveTextContent('12:00');
  expect(
    host.view.getByText(`${credentials.code} · PIN ${credentials.pin}`),
  ).toBeVisible();
});

test('Next after 20 minutes locked raises the page by exactly 1', async () => {
  const { host, addDevice } = await startSession();
  const display = await addDevice('Display');
  await host.press('Next');
  act(() => host.services.lifecycle.setForeground(false));
  act(() => host.link.goOffline());
  await advanceTime(20 * MINUTE_MS, MINUTE_MS);
  host.link.restore();
  act(() => host.services.lifecycle.setForeground(true));
  await advanceTime(1500);
  await host.press('Next');
  expect(display.state.page.current).toBe(3);
});

describe('Start fresh', () => {
  const leaveShowFor = async hours => {
    const { host } = await startSession();
    await pressInOrder(
      host,
      'Start',
      'Pause',
      'Next',
      'Show “Wrap up”',
      'Blank',
    );
    await rejoinAfter(host, hours * HOUR_MS);
    return host;
  };
  const queryOffer = host =>
    host.view.queryByRole('button', { name: 'Start fresh' });

  test('is not offered after 11 hours', async () => {
    const host = await leaveShowFor(11);
    expect(getButton(host, 'Stage is blank')).toBeEnabled();
    expect(queryOffer(host)).toBeNull();
  });

  test('resets last week’s show, once confirmed', async () => {
    const host = await leaveShowFor(7 * 24);
    await pressInOrder(host, 'Start fresh', 'Start fresh');
    expect(host.state).toMatchObject({
      timer: { status: 'idle' },
      page: { current: 1 },
      notes: { visible: false },
      display: { blank: false },
    });
    expect(queryOffer(host)).toBeNull();
  });

  test('can be dismissed, which keeps the show', async () => {
    const host = await leaveShowFor(13);
    await host.press('Dismiss');
    expect(queryOffer(host)).toBeNull();
    expect(host.state.page.current).toBe(2);
  });
});
