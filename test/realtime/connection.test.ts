import { turnPage } from '../../src/domain/changes/pageChanges';
import { startTimer } from '../../src/domain/changes/timerChanges';
import { MINUTE_MS } from '../../src/domain/time';
import {
  advanceTime,
  getTimerText,
  interceptSocket,
  startSimulation,
} from './support/simulation';

describe('liveness', () => {
  test('a silent link is noticed within 8 s, and the timer runs', async () => {
    const { host, addDevice } = await startSimulation();
    const display = await addDevice('display');
    host.controller.applyChange(startTimer());
    await advanceTime(100);
    display.link.goSilent();
    await advanceTime(8000);

    expect(display.status.phase).toBe('reconnecting');
    expect(getTimerText(display)).toBe('4:52');
  });

  test('a network change checks the socket within 3 s', async () => {
    const { host } = await startSimulation();
    host.link.goSilent();
    host.client.reconnectNow();
    await advanceTime(3000);

    expect(host.status.phase).toBe('reconnecting');
  });

  test('an attempt that gets no reply times out', async () => {
    const { host, code } = await startSimulation();
    const socket = interceptSocket(host);
    host.link.goSilent();
    host.startController(code);
    await advanceTime(6000);

    expect(socket.getOpenCount()).toBe(2);
  });

  test('a network change skips the backoff', async () => {
    const { addDevice } = await startSimulation();
    const getRandomBytes = byteCount => new Uint8Array(byteCount).fill(0xff);
    const display = await addDevice('display', { getRandomBytes });
    display.link.goOffline();
    await advanceTime(2 * MINUTE_MS);
    display.link.restore();
    display.client.reconnectNow();
    await advanceTime(50);

    expect(display.status.phase).toBe('online');
  });

  test('Next after 20 minutes of sleep turns exactly one page', async () => {
    const { host, addDevice } = await startSimulation();
    const display = await addDevice('display');
    host.client.setForeground(false);
    host.link.goSilent();
    await advanceTime(20 * MINUTE_MS);
    host.sleptMs += 20 * MINUTE_MS;
    host.link.restore();
    host.client.setForeground(true);
    await advanceTime(2000);
    host.controller.applyChange(turnPage(1));
    await advanceTime();

    expect(display.state.page.current).toBe(2);
  });
});

describe('stop', () => {
  test.each([
    ['online', () => {}],
    ['reconnecting', link => link.goOffline()],
  ])('leaves no timer while %s', async (_, applyFault) => {
    const { host, addDevice } = await startSimulation();
    const devices = [host, await addDevice('display')];
    devices.forEach(({ link }) => applyFault(link));
    await advanceTime();
    devices.forEach(device => device.stop());
    await advanceTime(10);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('cancels the request for a device token', async () => {
    const { host, code, createDevice } = await startSimulation();
    host.stop();
    const display = createDevice();
    display.link.goSilent();
    display.startDisplay(code);
    await advanceTime();
    display.stop();
    await advanceTime(10);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('from a store callback prevents every later call', async () => {
    const { code, createDevice } = await startSimulation();
    const display = createDevice();
    display.onStateChange = () => display.stop();
    display.startDisplay(code);
    await advanceTime(MINUTE_MS);

    expect(display.phases).toEqual(['syncing']);
    expect(display.resumeData.signedState).toBeNull();
  });
});
