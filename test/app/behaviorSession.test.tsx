import { act } from '@testing-library/react-native';
import { turnPage } from '../../src/domain/changes/pageChanges';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import {
  getTimerDigits,
  pressInOrder,
  runCountdown,
} from '../support/controllerSteps';
import { advanceTime, flushPendingWork } from '../support/fakeTime';
import { openRundown } from '../support/rundownScreens';
import { editStyle } from '../support/stageScene';
import { startSession } from '../support/testNetwork';

const skipTime = durationMs => jest.setSystemTime(Date.now() + durationMs);

const rejoinFromRecent = async device => {
  await device.launch();
  await device.press('Sunday service');
  await advanceTime(1500);
};

const getStageTimer = display => display.view.getByTestId('stage-timer');

test.each([
  ['−1 min', 'Remove', '+1:32'],
  ['+1 min', 'Add', '0:28'],
])(
  'at +0:30, %s is confirmed with %s, and 2 s later the stage reads %s',
  async (buttonName, confirmLabel, expected) => {
    const { host, addDevice } = await startSession();
    const display = await addDevice('Display');
    await runCountdown(host, 5000);
    await advanceTime(35_000, 5000);
    await pressInOrder(host, buttonName, confirmLabel);
    await advanceTime(2000);
    expect(getStageTimer(display)).toHaveTextContent(expected);
  },
);

test('a timer left running past +9:59:59 reads as idle on every device', async () => {
  const { host, addDevice } = await startSession();
  const display = await addDevice('Display');
  await host.press('Start');
  await host.kill();
  await display.kill();
  skipTime(11 * HOUR_MS);
  await rejoinFromRecent(display);
  await rejoinFromRecent(host);

  expect(getTimerDigits(host)).toHaveTextContent('5:00');
  expect(getStageTimer(display)).toHaveTextContent('5:00');
});

describe('last week’s session, reopened with nobody there', () => {
  const reopenSession = async () => {
    const session = await openRundown();
    const { host } = session;
    await host.applyChange(editStyle({ layout: 'split' }));
    await pressInOrder(host, 'Next segment', 'Load and start');
    await host.kill();
    skipTime(7 * DAY_MS);
    await rejoinFromRecent(host);
    return session;
  };

  test('has its style and rundown', async () => {
    const { host } = await reopenSession();
    expect(host.view.getByText('1 of 3 · Welcome')).toBeVisible();
    await host.press('Style');
    expect(host.view.getByRole('radio', { name: 'Split' })).toBeChecked();
  });

  test('admits a device with the old link', async () => {
    const { credentials, createDevice } = await reopenSession();
    const display = createDevice();
    display.services.links.setInitialUrl(
      `https://wingcue.test/join?c=${credentials.code}&p=${credentials.pin}`,
    );
    await display.launch();
    await display.press('Join');
    await advanceTime(1500);
    expect(display.view.getByTestId('stage-title')).toHaveTextContent(
      'Welcome',
    );
  });

  test('Start fresh clears the current segment and the actual times', async () => {
    const { host } = await reopenSession();
    await pressInOrder(host, 'Start fresh', 'Start fresh');
    expect(host.view.queryByText('1 of 3 · Welcome')).toBeNull();
    await pressInOrder(host, 'Rundown', 'Report');
    expect(host.view.getByText('No times yet')).toBeVisible();
  });
});

test('edits to a three-week-old copy outlast a display with last week’s state', async () => {
  const { host, addDevice } = await startSession();
  const secondOperator = await addDevice('Controller');
  const display = await addDevice('Display');
  const devices = [host, secondOperator, display];
  for (const device of devices) await device.kill();

  skipTime(14 * DAY_MS);
  await rejoinFromRecent(secondOperator);
  await rejoinFromRecent(display);
  await pressInOrder(secondOperator, 'Next', 'Next', 'Next', 'Next');
  await secondOperator.kill();
  await display.kill();

  skipTime(7 * DAY_MS);
  await rejoinFromRecent(host);
  await host.press('Next');
  await rejoinFromRecent(display);

  expect(host.view.getByTestId('controller-page')).toHaveTextContent('2');
  expect(display.view.getByTestId('stage-page')).toHaveTextContent('2');
});

test('a display that restarts while the host sleeps has the time at once, and rejoins', async () => {
  const { host, addDevice } = await startSession();
  const display = await addDevice('Display');
  await host.press('Start');
  host.link.goOffline();
  await display.kill();
  await advanceTime(10_000, 5000);
  await display.launch();
  await display.press('Sunday service');
  expect(getStageTimer(display)).toHaveTextContent('4:50');

  host.link.restore();
  await advanceTime(4000, 1000);
  await host.press('Next');
  expect(display.view.getByTestId('stage-page')).toHaveTextContent('2');
});

describe('a display whose slot was taken while it was away', () => {
  const returnAfterOneMinute = async () => {
    const { host, addDevice } = await startSession();
    const display = await addDevice('Display');
    await host.press('Start');
    display.link.goOffline();
    await advanceTime(58_000, 5000);
    await addDevice('Display', 'Balcony');
    display.link.restore();
    act(() => display.services.lifecycle.changeNetwork());
    await flushPendingWork();
    return { host, display };
  };

  test('keeps counting under a tag with the reason', async () => {
    const { display } = await returnAfterOneMinute();
    await advanceTime(5000, 1000);
    expect(display.view.getByTestId('connection-tag')).toHaveTextContent(
      'Session full — host needs Pro',
    );
    expect(getStageTimer(display)).toHaveTextContent('3:55');
  });

  test('is back within one 10 s retry of the slot becoming free', async () => {
    const { host, display } = await returnAfterOneMinute();
    await host.press('Manage devices');
    await host.press(/^Balcony,/);
    await pressInOrder(host, 'Disconnect', 'Disconnect');
    await advanceTime(10_000, 1000);
    await host.applyChange(turnPage(1));
    expect(display.view.getByTestId('stage-page')).toHaveTextContent('2');
    expect(display.view.queryByTestId('connection-tag')).toBeNull();
  });
});

test('a display on a silent link counts on, and says Reconnecting within 8 s', async () => {
  const { host, addDevice } = await startSession();
  const display = await addDevice('Display');
  await host.press('Start');
  display.link.goSilent();
  await advanceTime(8000, 1000);

  expect(display.view.getByText('Reconnecting')).toBeVisible();
  expect(getStageTimer(display)).toHaveTextContent('4:52');
});
