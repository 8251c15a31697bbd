import { setAutoHide, showNote } from '../../src/domain/changes/noteChanges';
import { startTimer } from '../../src/domain/changes/timerChanges';
import { getAutoHideCountdown } from '../../src/domain/session/notes';
import { MINUTE_MS } from '../../src/domain/time';
import {
  advanceTime,
  clearFrames,
  getClockError,
  getSentMessages,
  getTimerText,
  startSimulation,
} from './support/simulation';

const getPingRecipients = device =>
  getSentMessages(device, 'ping').map(({ recipientId }) => recipientId);

test('there is no session time before the first pong', async () => {
  const { code, createDevice } = await startSimulation();
  const display = createDevice();
  display.startDisplay(code);

  expect(display.client.getSessionTime()).toBeNull();
});

test('a wrong clock is corrected over a slow link', async () => {
  const { code, createDevice } = await startSimulation();
  const display = createDevice();
  const latency = { delayMs: 300 };
  display.link.setFaults({ uplink: latency, downlink: latency });
  display.clockErrorMs = -14 * MINUTE_MS;
  display.startDisplay(code);
  await advanceTime(15_000);

  expect(Math.abs(getClockError(display))).toBeLessThanOrEqual(2);
});

test('a display that joins 4 s into a 10 s note has 6 s left', async () => {
  const { host, code, createDevice } = await startSimulation();
  host.controller.applyChange(setAutoHide(10));
  host.controller.applyChange(showNote('Wrap up'));
  await advanceTime(4000);
  const display = createDevice();
  display.clockErrorMs = 14 * MINUTE_MS;
  display.startDisplay(code);
  await advanceTime();

  const now = display.client.getSessionTime();
  expect(getAutoHideCountdown(display.state.notes, now)).toBe(6);
});

test('the owner takes 5 samples of 3 pings from the relay', async () => {
  const { host } = await startSimulation();
  await advanceTime(MINUTE_MS);

  expect(getPingRecipients(host)).toEqual(Array(15).fill(undefined));
});

test('a device takes one sample from the owner every 2 minutes', async () => {
  const { host, addDevice } = await startSimulation();
  const display = await addDevice('display');
  clearFrames(display);
  await advanceTime(2 * MINUTE_MS + 1000);

  expect(getPingRecipients(display)).toEqual(Array(3).fill(host.deviceId));
});

test('a return to the foreground takes 5 new samples', async () => {
  const { host } = await startSimulation();
  host.client.setForeground(false);
  clearFrames(host);
  host.client.setForeground(true);
  await advanceTime();

  expect(getPingRecipients(host)).toHaveLength(15);
});

test('a device asks the relay if the owner is silent for 2 s', async () => {
  const { host, addDevice } = await startSimulation();
  const display = await addDevice('display');
  host.link.goSilent();
  clearFrames(display);
  display.client.setForeground(false);
  display.client.setForeground(true);
  await advanceTime(2500);

  expect(getPingRecipients(display)).toEqual([
    host.deviceId,
    ...Array(15).fill(undefined),
  ]);
});

test('a wrong stored offset is replaced before a change', async () => {
  const { host, code } = await startSimulation();
  host.stop();
  host.clockErrorMs = 14 * MINUTE_MS;
  host.startController(code);
  expect(host.controller.applyChange(startTimer())).toBe('offline');

  await advanceTime(1200);
  expect(Math.abs(getClockError(host))).toBeLessThanOrEqual(2);
});

test.each([14, -14])(
  'a step of %i minutes while offline does not move the timer',
  async stepMinutes => {
    const { host } = await startSimulation();
    host.controller.applyChange(startTimer());
    host.link.goOffline();
    await advanceTime(10_500);
    host.clockErrorMs += stepMinutes * MINUTE_MS;

    expect(getTimerText(host)).toBe('4:50');
  },
);

test('a step starts new samples', async () => {
  const { host } = await startSimulation();
  clearFrames(host);
  host.clockErrorMs += MINUTE_MS;
  await advanceTime(6000);

  expect(getPingRecipients(host)).toHaveLength(15);
});

test('a pong that was queued during sleep is discarded', async () => {
  const { host } = await startSimulation();
  host.link.setFaults({ downlink: { delayMs: 100 } });
  host.client.setForeground(false);
  host.client.setForeground(true);
  await advanceTime(50);
  host.client.setForeground(false);
  jest.setSystemTime(Date.now() + 20 * MINUTE_MS);
  await advanceTime(60);

  expect(Math.abs(getClockError(host))).toBeLessThanOrEqual(2);
});
