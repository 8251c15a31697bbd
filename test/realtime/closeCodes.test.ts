import { MINUTE_MS } from '../../src/domain/time';
import {
  advanceTime,
  interceptSocket,
  startSimulation,
} from './support/simulation';

describe('a close code', () => {
  test.each([1001, 1006, 1009, 1012, 1013, 4400, 4429])(
    '%i causes a reconnect',
    async closeCode => {
      const { code, createDevice } = await startSimulation();
      const display = createDevice();
      const socket = interceptSocket(display);
      display.startDisplay(code);
      await advanceTime();
      socket.receiveClose(closeCode);
      await advanceTime(500);

      expect(display.phases.slice(-3)).toEqual([
        'reconnecting',
        'syncing',
        'online',
      ]);
    },
  );

  test('4401 makes a display join with its stored key', async () => {
    const { code, addDevice } = await startSimulation();
    const display = await addDevice('display');
    display.resumeData = { ...display.resumeData, sessionToken: 'expired' };
    display.startDisplay(code, { pin: null });
    await advanceTime(1000);

    expect(display.status.phase).toBe('online');
  });

  test('4401 leaves the only controller waiting for a host', async () => {
    const { host, code } = await startSimulation();
    host.resumeData = { ...host.resumeData, sessionToken: 'expired' };
    host.startController(code);
    await advanceTime(6000);

    expect(host.status.phase).toBe('waitingForHost');
    expect(host.resumeData.sessionToken).toBeNull();
  });

  test('4409 stops the earlier instance of a device', async () => {
    const { addDevice } = await startSimulation();
    const first = await addDevice('display');
    const { deviceSecret } = first;
    const second = await addDevice('display', { deviceSecret });
    await advanceTime(MINUTE_MS);

    expect(first.status.phase).toBe('replaced');
    expect(second.status.phase).toBe('online');
  });

  test('4410 stops a device and deletes its token', async () => {
    const { host, addDevice } = await startSimulation();
    const display = await addDevice('display');
    host.controller.disconnectDevice(display.deviceId);
    await advanceTime(MINUTE_MS);

    expect(display.status.phase).toBe('removed');
    expect(display.resumeData.sessionToken).toBeNull();
  });

  test('4410 makes the owner reconnect', async () => {
    const { host, addDevice } = await startSimulation();
    const operator = await addDevice('controller');
    operator.controller.disconnectDevice(host.deviceId);
    await advanceTime(1000);

    expect(host.phases.slice(-3)).toEqual([
      'reconnecting',
      'syncing',
      'online',
    ]);
  });
});
