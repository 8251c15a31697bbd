import { showNote } from '../../src/domain/changes/noteChanges';
import { turnPage } from '../../src/domain/changes/pageChanges';
import { setDuration } from '../../src/domain/changes/timerChanges';
import { MINUTE_MS } from '../../src/domain/time';
import { startServer } from '../support/server';
import { BUILD_TIMEOUT_MS } from '../support/serverBuild';
import { findFreePort, LOOPBACK_HOST } from '../support/serverProcess';
import { waitForAssertion } from '../support/waitForAssertion';
import {
  applyWhenOnline,
  FAULT_TEST_TIMEOUT_MS,
  MAX_CLOCK_ERROR_MS,
  resetConnections,
  Show,
  waitForConvergence,
  waitForPhase,
} from './support/show';

jest.setTimeout(FAULT_TEST_TIMEOUT_MS);

/** Allows for the connections that read the metrics. */
const GOROUTINE_TOLERANCE = 2;

let server;
let metricsAddress;
let idleGoroutineCount;
let show;

const readMetric = async name => {
  const response = await fetch(`http://${metricsAddress}/metrics`);
  const lines = (await response.text()).split('\n');
  const line = lines.find(line => line.startsWith(`${name} `));
  return Number(line?.slice(name.length) ?? 0);
};

const expectRemainingTime = ({ state, client }, durationMs, setAt) => {
  const endsInMs = state.timer.endAt - client.getSessionTime();
  const expectedMs = durationMs - (Date.now() - setAt);
  expect(Math.abs(endsInMs - expectedMs)).toBeLessThan(MAX_CLOCK_ERROR_MS);
};

beforeAll(async () => {
  metricsAddress = `${LOOPBACK_HOST}:${await findFreePort()}`;
  server = await startServer({ METRICS_ADDR: metricsAddress });
  await waitForAssertion(async () => {
    idleGoroutineCount = await readMetric('go_goroutines');
  });
}, BUILD_TIMEOUT_MS);

afterAll(() => server?.kill());

beforeEach(() => {
  show = new Show();
});

// After every fault: the stage kept its time, and the server freed everything.
afterEach(async () => {
  await show.stop();
  expect(show.stageFaults).toEqual([]);
  await waitForAssertion(async () => {
    expect(await readMetric('wingcue_relay_sockets')).toBe(0);
    expect(await readMetric('wingcue_relay_rooms')).toBe(0);
    expect(await readMetric('go_goroutines')).toBeLessThanOrEqual(
      idleGoroutineCount + GOROUTINE_TOLERANCE,
    );
  });
});

test('changes on both sides of a silent link are merged', async () => {
  const { host, operator, display, devices } = await show.start([server.url]);
  const silentDevices = [host, display];
  silentDevices.forEach(({ proxy }) => proxy.goSilent());
  await applyWhenOnline(host, turnPage(1));
  await applyWhenOnline(operator, showNote('Wrap up'));
  for (const device of silentDevices)
    await waitForPhase(device, 'reconnecting');
  silentDevices.forEach(({ proxy }) => proxy.restore());
  await waitForConvergence(devices);

  expect(display.state.page.current).toBe(2);
  expect(display.state.notes.text).toBe('Wrap up');
});

test('no page turn is lost to connection resets', async () => {
  const { host, display, devices } = await show.start([server.url]);
  for (let resetCount = 0; resetCount < 5; resetCount++) {
    await applyWhenOnline(host, turnPage(1));
    await resetConnections(devices);
    await waitForConvergence(devices);
  }

  expect(display.state.page.current).toBe(6);
});

test('concurrent changes survive 300 ms of delay with jitter', async () => {
  const { host, operator, display, devices } = await show.start([server.url]);
  const latency = { delayMs: 300, jitterMs: 100 };
  devices.forEach(({ proxy }) => proxy.setLatency(latency));
  await resetConnections(devices);
  await waitForConvergence(devices);
  for (let index = 1; index <= 10; index++) {
    await applyWhenOnline(host, turnPage(1));
    await applyWhenOnline(operator, showNote(`Note ${index}`));
  }
  await waitForConvergence(devices);

  expect(display.state.page.current).toBe(11);
  expect(display.state.notes.text).toBe('Note 10');
});

test('every device resumes after the server is killed', async () => {
  const { host, display, devices } = await show.start([server.url]);
  await applyWhenOnline(host, turnPage(1));
  await server.kill();
  for (const device of devices) await waitForPhase(device, 'reconnecting');
  await server.start();
  await waitForConvergence(devices);

  expect(display.state.page.current).toBe(2);
});

test('a stalled reader delays no other device, and catches up', async () => {
  const { host, operator, display, devices } = await show.start([server.url]);
  const padding = 'x'.repeat(90 * 1024);
  display.proxy.stallReader();
  await applyWhenOnline(host, () => ({ padding }));
  // 18 MB, which is more than the kernel's buffers and the relay's queue hold.
  for (let changeCount = 0; changeCount < 200; changeCount++) {
    await applyWhenOnline(host, turnPage(1));
    await waitForAssertion(() =>
      expect(operator.state.revision).toBe(host.state.revision),
    );
  }
  await waitForPhase(display, 'reconnecting');
  display.proxy.restore();
  await waitForConvergence(devices);

  expect(display.state.page.current).toBe(201);
});

test('devices with clocks 14 minutes apart agree on the timer', async () => {
  const clockErrorsMs = [14 * MINUTE_MS, 0, -14 * MINUTE_MS];
  const { host, devices } = await show.start([server.url], clockErrorsMs);
  await applyWhenOnline(host, setDuration(12 * MINUTE_MS));
  const setAt = Date.now();
  await waitForConvergence(devices);

  for (const device of devices) {
    expectRemainingTime(device, 12 * MINUTE_MS, setAt);
  }
});

test.each([60, -60])(
  "a step of the host's clock by %i minutes moves no timer",
  async stepMinutes => {
    const { host, display, devices } = await show.start([server.url]);
    host.clockErrorMs = stepMinutes * MINUTE_MS;
    await applyWhenOnline(host, setDuration(12 * MINUTE_MS));
    const setAt = Date.now();
    // A new connection takes new samples from the host.
    await resetConnections([display]);
    await waitForConvergence(devices);

    for (const device of devices) {
      expectRemainingTime(device, 12 * MINUTE_MS, setAt);
    }
  },
);

test('the operator runs the show with the host gone', async () => {
  const { host, operator, display } = await show.start([server.url]);
  host.proxy.goOffline();
  await resetConnections([display]);
  await applyWhenOnline(operator, turnPage(1));
  await waitForConvergence([operator, display]);

  expect(display.state.page.current).toBe(2);
});
