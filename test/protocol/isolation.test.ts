import { describeEachRelay } from './support/describeEachRelay';
import {
  createPong,
  createPresence,
  createSnapshot,
  createState,
  PAYLOAD,
  SNAPSHOT_REQUEST,
} from './support/messages';
import { decodeClaims } from './support/tokens';

describeEachRelay(relay => {
  test.each([
    ['another code', () => relay.createHost()],
    ['the same code', host => relay.createHostWithSameCode(host)],
  ])('no message reaches a session with %s', async (_, createOtherHost) => {
    const host = await relay.createHost();
    const display = await relay.admitDevice(host, 'display');
    const otherHost = await createOtherHost(host);
    const recipientId = host.deviceId;
    otherHost.send(createState());
    otherHost.send(createPresence());
    otherHost.send(SNAPSHOT_REQUEST);
    otherHost.send(createSnapshot(recipientId));
    otherHost.send(createPong(recipientId));
    otherHost.send({ type: 'disconnect_device', recipientId });
    otherHost.send({ type: 'leave' });
    await otherHost.waitForClose();
    await display.flushTo(host);
    expect(host.messages.slice(1)).toMatchObject([
      { type: 'join', deviceId: display.deviceId },
      { type: 'ping', senderId: display.deviceId },
    ]);
  });

  test('a joiner enters the session of the controller that accepts it', async () => {
    const otherHost = await relay.createHostWithSameCode(
      await relay.createHost(),
    );
    const display = await relay.admitDevice(otherHost, 'display');
    expect(decodeClaims(display.sessionToken).sessionId).toBe(
      decodeClaims(otherHost.sessionToken).sessionId,
    );
  });

  test('another session cannot deny a resumed join', async () => {
    const { host, display } = await relay.createSession();
    const otherHost = await relay.createHostWithSameCode(host);
    const resumed = await relay.resumeSession(
      display,
      {},
      otherHost.device.nodeUrl,
    );
    const socketId = await host.receiveSocketId(resumed);
    otherHost.send({ type: 'join_denied', socketId, reason: 'limit' });
    await otherHost.pingRelay();
    host.send(createState());
    expect((await resumed.receive('state')).payload).toBe(PAYLOAD);
  });

  test('a device can be admitted to two sessions at once', async () => {
    const { host, display } = await relay.createSession();
    const otherHost = await relay.createHostWithSameCode(host);
    await relay.admitDevice(otherHost, 'display', display.device);
    host.send(createState());
    expect((await display.receive('state')).payload).toBe(PAYLOAD);
  });
});
