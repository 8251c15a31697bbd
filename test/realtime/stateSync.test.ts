import { showNote } from '../../src/domain/changes/noteChanges';
import { setPage, turnPage } from '../../src/domain/changes/pageChanges';
import {
  pauseTimer,
  resetTimer,
  startTimer,
} from '../../src/domain/changes/timerChanges';
import {
  advanceTime,
  clearFrames,
  getEvents,
  getSentMessages,
  startSimulation,
} from './support/simulation';

const startWithThreeDevices = async () => {
  const simulation = await startSimulation();
  const operator = await simulation.addDevice('controller');
  const display = await simulation.addDevice('display');
  const devices = [simulation.host, operator, display];
  return { ...simulation, operator, display, devices };
};

describe('concurrent changes', () => {
  test('to the timer and the page both reach every device', async () => {
    const { host, operator, devices } = await startWithThreeDevices();
    host.controller.applyChange(startTimer());
    operator.controller.applyChange(turnPage(1));
    await advanceTime();

    for (const { state } of devices) {
      expect(state.timer.status).toBe('running');
      expect(state.page.current).toBe(2);
    }
  });

  test('to the page are settled by the higher device id', async () => {
    const { host, operator, devices } = await startWithThreeDevices();
    const [lower, higher] =
      host.deviceId < operator.deviceId ? [host, operator] : [operator, host];
    higher.controller.applyChange(setPage({ current: 7, total: null }));
    lower.controller.applyChange(setPage({ current: 9, total: null }));
    await advanceTime();

    expect(devices.map(({ state }) => state.page.current)).toEqual([7, 7, 7]);
  });

  test('keep a reset that was made while the starter was away', async () => {
    const { host, operator, devices } = await startWithThreeDevices();
    host.controller.applyChange(startTimer());
    await advanceTime();
    host.link.goOffline();
    operator.controller.applyChange(resetTimer());
    await advanceTime(5000);
    host.link.restore();
    await advanceTime(2000);

    for (const { state } of devices) expect(state.timer.status).toBe('idle');
  });
});

describe('applyChange', () => {
  test('sends nothing if nothing changes', async () => {
    const { host } = await startSimulation();

    expect(host.controller.applyChange(pauseTimer())).toBe('unchanged');
    expect(getSentMessages(host, 'state')).toEqual([]);
  });

  test('is refused offline, and is not replayed', async () => {
    const { host } = await startSimulation();
    host.link.goOffline();
    await advanceTime();
    expect(host.controller.applyChange(turnPage(1))).toBe('offline');

    host.link.restore();
    await advanceTime(3000);
    expect(host.state.page.current).toBe(1);
  });

  test('refuses a state over the payload limit', async () => {
    const { host } = await startSimulation();
    const { state } = host;
    const addPadding = () => ({ padding: 'x'.repeat(96 * 1024) });

    expect(host.controller.applyChange(addPadding)).toBe('tooLarge');
    expect(host.state).toBe(state);
  });

  test('keeps the identity of unchanged sections on a peer', async () => {
    const { host, display } = await startWithThreeDevices();
    const { rundown } = display.state;
    host.controller.applyChange(showNote('Wrap up'));
    await advanceTime();

    expect(display.state.notes.text).toBe('Wrap up');
    expect(display.state.rundown).toBe(rundown);
  });

  test("republishes a newer app's section", async () => {
    const { host, operator, display } = await startWithThreeDevices();
    operator.controller.applyChange(() => ({ lighting: { cue: 4 } }));
    await advanceTime();
    host.controller.applyChange(turnPage(1));
    await advanceTime();

    expect(display.state.lighting).toEqual({ cue: 4 });
  });

  test('called 2,000 times at once stays within the frame limit', async () => {
    const { host, display } = await startWithThreeDevices();
    clearFrames(host);
    for (let index = 0; index < 2000; index++) {
      host.controller.applyChange(turnPage(1));
    }
    await advanceTime(1000);

    expect(display.state.page.current).toBe(2001);
    expect(getEvents(host, 'socketClosed')).toEqual([]);
  });
});

describe('a change with no ack', () => {
  const getDeliveryMarks = device =>
    getEvents(device, 'deliveryChanged').map(
      event => event.hasUndeliveredChange,
    );

  test('is marked, and is delivered after the reconnect', async () => {
    const { host } = await startSimulation();
    host.link.goOffline();
    host.controller.applyChange(turnPage(1));
    await advanceTime(5000);
    expect(getDeliveryMarks(host)).toEqual([true]);

    host.link.restore();
    await advanceTime(3000);
    expect(getDeliveryMarks(host)).toEqual([true, false]);
  });

  test('is not marked during a usual round trip', async () => {
    const { host } = await startSimulation();
    host.link.setFaults({ uplink: { delayMs: 300 } });
    host.controller.applyChange(turnPage(1));
    await advanceTime(5000);

    expect(getDeliveryMarks(host)).toEqual([]);
  });
});
