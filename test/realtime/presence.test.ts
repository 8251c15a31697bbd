import { turnPage } from '../../src/domain/changes/pageChanges';
import { startTimer } from '../../src/domain/changes/timerChanges';
import { MINUTE_MS } from '../../src/domain/time';
import {
  advanceTime,
  clearFrames,
  getSentMessages,
  startSimulation,
} from './support/simulation';

const startWithDisplay = async () => {
  const simulation = await startSimulation();
  const display = await simulation.addDevice('display', { name: 'Lectern' });
  return { ...simulation, display };
};

test('a silent peer is stale after 15 s and offline after 45 s', async () => {
  const { host, display } = await startWithDisplay();
  display.link.goSilent();
  const statuses = [];
  for (const durationMs of [14_000, 1000, 29_000, 1000]) {
    await advanceTime(durationMs);
    statuses.push(host.peers[0].status);
  }

  expect(statuses).toEqual(['online', 'stale', 'stale', 'offline']);
});

test('a peer that leaves is removed', async () => {
  const { host, display } = await startWithDisplay();
  display.client.leave();
  await advanceTime();

  expect(host.peers).toEqual([]);
});

test('disconnecting removes a peer that has no socket', async () => {
  const { host, display } = await startWithDisplay();
  display.stop();
  await advanceTime(MINUTE_MS);
  host.controller.disconnectDevice(display.deviceId);

  expect(host.peers).toEqual([]);
});

test('heartbeats that change nothing do not reach the store', async () => {
  const { host } = await startWithDisplay();
  await advanceTime(6000);
  const { peers } = host;
  await advanceTime(MINUTE_MS);

  expect(host.peers).toBe(peers);
});

test('a display lists controllers only', async () => {
  const { display, addDevice, grantPro } = await startWithDisplay();
  grantPro();
  await addDevice('display');

  expect(display.peers.map(({ name }) => name)).toEqual(['Host']);
});

test('a receipt reaches the controller before the next heartbeat', async () => {
  const { host, display } = await startWithDisplay();
  display.onStateChange = () => display.display.reportDrawn();
  host.controller.applyChange(turnPage(1));
  await advanceTime(10);

  expect(host.peers[0].version).toEqual({
    revision: host.state.revision,
    updatedBy: host.deviceId,
  });
});

test('a healthy device sends no health field', async () => {
  const { display } = await startWithDisplay();

  expect(Object.keys(getSentMessages(display, 'presence')[0])).toEqual([
    'type',
    'sequenceNumber',
    'name',
    'revision',
    'updatedBy',
  ]);
});

test('battery and background reach the controller', async () => {
  const { host, display } = await startWithDisplay();
  display.client.setBattery({ percent: 12.4, charging: true });
  display.client.setForeground(false);
  await advanceTime();

  expect(host.peers).toMatchObject([
    { name: 'Lectern', batteryPercent: 12, charging: true, background: true },
  ]);
});

test('a connection is poor while its acks are slow', async () => {
  const { host, display } = await startWithDisplay();
  display.link.setFaults({ downlink: { delayMs: 700 } });
  await advanceTime(20_000);
  expect(host.peers[0].poorConnection).toBe(true);

  display.link.setFaults({ downlink: {} });
  await advanceTime(20_000);
  expect(host.peers[0].poorConnection).toBe(false);
});

test('a display exchanges under 8 kB a minute', async () => {
  const { host, display } = await startWithDisplay();
  host.controller.applyChange(startTimer());
  for (const { client } of [host, display]) {
    client.setBattery({ percent: 100, charging: true });
  }
  await advanceTime(10_000);
  clearFrames(display);
  await advanceTime(2 * MINUTE_MS);

  const { uplink, downlink } = display.link.frames;
  const byteCount = Buffer.byteLength([...uplink, ...downlink].join(''));
  expect(byteCount / 2).toBeLessThan(8000);
});
