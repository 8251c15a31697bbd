import { setPage } from '../../src/domain/changes/pageChanges';
import { setDuration, startTimer } from '../../src/domain/changes/timerChanges';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time';
import {
  advanceTime,
  getTimerText,
  startSimulation,
} from './support/simulation';

const goToPage = current => setPage({ current, total: null });

describe('a relaunch', () => {
  test('of the only controller keeps its duration', async () => {
    const { host, code } = await startSimulation();
    host.controller.applyChange(setDuration(12 * MINUTE_MS));
    host.startController(code);
    await advanceTime(1200);

    expect(host.status.phase).toBe('online');
    expect(getTimerText(host)).toBe('12:00');
  });

  test("of a controller adopts a display's newer copy", async () => {
    const { host, code, addDevice } = await startSimulation();
    await addDevice('display');
    const storedState = host.state;
    host.controller.applyChange(goToPage(5));
    await advanceTime();
    host.state = storedState;
    host.startController(code);
    await advanceTime();

    expect(host.state.page.current).toBe(5);
  });

  test('of a display with no controller has the time at once', async () => {
    const { host, code, createDevice } = await startSimulation();
    const display = createDevice();
    display.clockErrorMs = 14 * MINUTE_MS;
    display.startDisplay(code);
    host.controller.applyChange(startTimer());
    await advanceTime(500);
    host.stop();
    await advanceTime(MINUTE_MS);

    display.startDisplay(code);
    expect(getTimerText(display)).toBe('4:00');
    await advanceTime(1200);
    expect(display.status.phase).toBe('online');
  });

  test("keeps today's edit when a higher revision arrives", async () => {
    const { host, code, addDevice } = await startSimulation();
    const display = await addDevice('display');
    const oldCopy = host.state;
    for (const page of [2, 3, 4]) host.controller.applyChange(goToPage(page));
    await advanceTime();
    display.stop();
    host.state = oldCopy;
    host.startController(code);
    await advanceTime(MINUTE_MS);
    host.controller.applyChange(goToPage(40));

    display.startDisplay(code);
    await advanceTime(2000);
    expect(display.state.page.current).toBe(40);
    expect(host.state).toEqual(display.state);
  });

  test("of last week's session resumes with nobody there", async () => {
    const { host, code, addDevice } = await startSimulation();
    host.controller.applyChange(goToPage(12));
    host.stop();
    await advanceTime(7 * DAY_MS);
    host.startController(code);
    await advanceTime(1200);

    expect((await addDevice('display')).state.page.current).toBe(12);
  });
});
