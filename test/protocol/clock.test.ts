import { describeEachRelay } from './support/describeEachRelay';
import { createPong } from './support/messages';

describeEachRelay(relay => {
  test('the relay answers a ping that has no recipient', async () => {
    const { display } = await relay.createSession();
    display.send({ type: 'ping', sentAt: 1_799_600_000_000.25 });
    expect(await display.receive('pong')).toEqual({
      type: 'pong',
      recipientId: display.deviceId,
      sentAt: 1_799_600_000_000.25,
      sessionTime: expect.any(Number),
    });
  });

  test("the relay's sessionTime is in epoch milliseconds", async () => {
    const host = await relay.createHost();
    const earliestTime = Date.now();
    const { sessionTime } = await host.pingRelay();
    expect(sessionTime).toBeGreaterThanOrEqual(earliestTime);
    expect(sessionTime).toBeLessThanOrEqual(Date.now() + 1);
  });

  test('a ping reaches its recipient with its sender', async () => {
    const { host, display } = await relay.createSession();
    const ping = { type: 'ping', sentAt: 1234.5, recipientId: host.deviceId };
    display.send(ping);
    expect(await host.receive('ping')).toEqual({
      ...ping,
      senderId: display.deviceId,
      role: 'display',
    });
  });

  test('the relay does not answer a ping for an absent device', async () => {
    const host = await relay.createHost();
    const { deviceId } = await relay.createDevice();
    host.send({ type: 'ping', sentAt: 1, recipientId: deviceId });
    const pong = await host.pingRelay();
    expect(host.getMessages('pong')).toEqual([pong]);
  });

  test("a controller's pong reaches its recipient with its sender", async () => {
    const { host, display } = await relay.createSession();
    host.send(createPong(display.deviceId));
    expect(await display.receive('pong')).toEqual({
      ...createPong(display.deviceId),
      senderId: host.deviceId,
      role: 'controller',
    });
  });

  test('a pong reaches only its recipient', async () => {
    const { host, controller, display } = await relay.createSession();
    host.send(createPong(display.deviceId));
    await host.flushTo(controller);
    expect(controller.getMessages('pong')).toEqual([]);
  });
});
