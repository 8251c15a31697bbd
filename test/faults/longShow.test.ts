import { turnPage } from '../../src/domain/changes/pageChanges';
import { setDuration, startTimer } from '../../src/domain/changes/timerChanges';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import {
  advanceTime,
  clearFrames,
  getClockError,
  startSimulation,
} from '../realtime/support/simulation';

const SEGMENT_MS = 10 * MINUTE_MS;
const SEGMENT_COUNT = (12 * HOUR_MS) / SEGMENT_MS;
const OUTAGE_MS = MINUTE_MS;
/** 50 parts a million, as a poor crystal drifts. */
const DRIFT_PER_SEGMENT_MS = 30;

test('a 12-hour show stays in sync and does not grow', async () => {
  const { host, addDevice } = await startSimulation();
  const operator = await addDevice('controller');
  const display = await addDevice('display');
  const devices = [host, operator, display];
  host.controller.applyChange(startTimer());
  const timerCounts = [];
  const storedSizes = [];

  for (let index = 0; index < SEGMENT_COUNT; index++) {
    const { link } = devices[index % devices.length];
    host.controller.applyChange(setDuration(SEGMENT_MS));
    operator.controller.applyChange(turnPage(1));
    display.clockErrorMs += DRIFT_PER_SEGMENT_MS;
    link.goOffline();
    await advanceTime(OUTAGE_MS);
    link.restore();
    await advanceTime(SEGMENT_MS - OUTAGE_MS);

    for (const device of devices) {
      expect(device.state).toEqual(host.state);
      expect(Math.abs(getClockError(device))).toBeLessThan(100);
      clearFrames(device);
    }
    timerCounts.push(jest.getTimerCount());
    const { state, resumeData, peers } = display;
    storedSizes.push(JSON.stringify([state, resumeData, peers]).length);
  }

  expect(display.state.page.current).toBe(SEGMENT_COUNT + 1);
  // Frames in transit hold a few timers. A leak would add one a segment.
  expect(Math.max(...timerCounts)).toBeLessThan(timerCounts[0] + 10);
  expect(Math.max(...storedSizes)).toBeLessThan(storedSizes[0] + 50);
  devices.forEach(device => device.stop());
  await advanceTime();
  expect(jest.getTimerCount()).toBe(0);
}, 300_000);
