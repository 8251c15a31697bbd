import { describeEachRelay } from './support/describeEachRelay';
import {
  createPresence,
  createSnapshot,
  createState,
  PAYLOAD,
  SNAPSHOT_REQUEST,
} from './support/messages';

const KIB = 1024;
const OVERSIZE_CLOSE_CODES = [1009, 4400];

const padFrame = (message, byteCount) =>
  JSON.stringify(message).padEnd(byteCount);

const repeatAction = async (count, action) => {
  for (let index = 0; index < count; index += 1) await action();
};

describeEachRelay(relay => {
  test.each(['a', '<'])(
    'a payload of 96 KiB of "%s" is forwarded',
    async text => {
      const { host, display } = await relay.createSession();
      const payload = text.repeat(96 * KIB);
      host.send(createState({ payload }));
      expect((await display.receive('state')).payload).toBe(payload);
    },
  );

  test.each([
    ['ASCII', 'a'.repeat(96 * KIB + 1)],
    ['two-byte characters', 'é'.repeat(48 * KIB + 1)],
    ['escaped characters', '"'.repeat(48 * KIB + 1)],
  ])('a payload over 96 KiB of %s is refused', async (_, payload) => {
    const host = await relay.createHost();
    host.send(createState({ payload }));
    expect(OVERSIZE_CLOSE_CODES).toContain(await host.waitForClose());
  });

  test('a frame over 128 KiB gets 1009', async () => {
    const host = await relay.createHost();
    host.send(padFrame(createState(), 128 * KIB + 1));
    expect(await host.waitForClose()).toBe(1009);
  });

  test('a frame of 2 KiB with no payload is accepted', async () => {
    const host = await relay.createHost();
    host.send(padFrame(createPresence(), 2 * KIB));
    expect((await host.receive('ack')).sequenceNumber).toBe(1);
  });

  test('a frame over 2 KiB with no payload is refused', async () => {
    const host = await relay.createHost();
    host.send(padFrame(createPresence(), 2 * KIB + 1));
    expect(OVERSIZE_CLOSE_CODES).toContain(await host.waitForClose());
  });

  test('a burst of 390 frames is accepted', async () => {
    const host = await relay.createHost();
    await repeatAction(390, () => host.send(createPresence()));
    await host.pingRelay();
    expect(host.getMessages('ack')).toHaveLength(390);
  });

  test.each([
    ['an unknown type', () => ({ type: 'future' })],
    ['unrequested snapshots', host => createSnapshot(host.deviceId)],
  ])('a flood of %s gets 4429', async (_, createMessage) => {
    const { host, display } = await relay.createSession();
    await repeatAction(2000, () => display.send(createMessage(host)));
    expect(await display.waitForClose()).toBe(4429);
  });

  test("requested replies do not count toward a controller's rate", async () => {
    const host = await relay.createHost();
    await repeatAction(4, async () => {
      const display = await relay.admitDevice(host, 'display');
      await repeatAction(300, () => display.send(SNAPSHOT_REQUEST));
      await display.flushTo(host);
      await repeatAction(300, () =>
        host.send(createSnapshot(display.deviceId)),
      );
      await host.flushTo(display);
      expect(display.getMessages('snapshot')).toHaveLength(300);
    });
  });

  test('the 33rd admitted socket of a session on a node gets 4429', async () => {
    const host = await relay.createHost();
    const createDevice = () => relay.createDevice(host.device.nodeUrl);
    await repeatAction(31, async () =>
      relay.admitDevice(host, 'display', await createDevice()),
    );
    const joiner = await relay.requestJoin(host, {}, await createDevice());
    await host.acceptJoin(joiner);
    expect(await joiner.waitForClose()).toBe(4429);
  });

  test('the 17th pending socket of a code on a node gets 4429', async () => {
    const host = await relay.createHost();
    const nodeUrl = relay.getNextNodeUrl();
    const requestJoin = async () =>
      relay.requestJoin(host, {}, await relay.createDevice(nodeUrl));
    await Promise.all(
      Array.from({ length: 16 }, async () =>
        host.receiveSocketId(await requestJoin()),
      ),
    );
    expect(await (await requestJoin()).waitForClose()).toBe(4429);
  });

  test('the third pending socket of a device on a node gets 4429', async () => {
    const host = await relay.createHost();
    const device = await relay.createDevice();
    const requestJoin = () => relay.requestJoin(host, {}, device);
    await repeatAction(2, async () =>
      host.receiveSocketId(await requestJoin()),
    );
    expect(await (await requestJoin()).waitForClose()).toBe(4429);
  });

  // Kernel buffers absorb about 4 MiB before the relay's queue grows.
  describe('after 10 MiB of states for a reader that has stalled', () => {
    let session;

    beforeAll(async () => {
      session = await relay.createSession();
      const { host, controller, display } = session;
      display.webSocket.pause();
      await repeatAction(160, () => {
        host.send(createState({ payload: 'a'.repeat(64 * KIB) }));
        return controller.receive('state');
      });
      display.webSocket.resume();
    });

    test('that reader gets 1013', async () => {
      expect(await session.display.waitForClose()).toBe(1013);
    });

    test('the other sockets still receive states', async () => {
      session.host.send(createState());
      expect((await session.controller.receive('state')).payload).toBe(PAYLOAD);
    });
  });
});
