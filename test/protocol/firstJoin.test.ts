import { describeEachRelay } from './support/describeEachRelay';
import {
  createPresence,
  createSnapshot,
  createState,
  DISPLAY_KEY,
  PIN_HASH,
  SNAPSHOT_REQUEST,
} from './support/messages';
import { decodeClaims } from './support/tokens';

describeEachRelay(relay => {
  test('a controller receives a join without its token', async () => {
    const host = await relay.createHost();
    const joiner = await relay.requestJoin(host);
    expect(await host.receive('join')).toEqual({
      ...joiner.join,
      deviceToken: undefined,
      socketId: expect.any(String),
      resumed: false,
    });
  });

  test('every controller receives a join', async () => {
    const { host, controller } = await relay.createSession();
    const { deviceId } = await relay.requestJoin(host);
    expect(await controller.receive('join', { deviceId })).toEqual(
      await host.receive('join', { deviceId }),
    );
  });

  test('a display receives no join', async () => {
    const { host, display } = await relay.createSession();
    await relay.admitDevice(host, 'display');
    await host.flushTo(display);
    expect(display.getMessages('join')).toEqual([]);
  });

  test('a display can join with the display key', async () => {
    const host = await relay.createHost();
    await relay.requestJoin(host, {
      pinHash: undefined,
      displayKey: DISPLAY_KEY,
    });
    expect((await host.receive('join')).displayKey).toBe(DISPLAY_KEY);
  });

  test('a joiner cannot set socketId or resumed', async () => {
    const host = await relay.createHost();
    await relay.requestJoin(host, { socketId: 'chosen', resumed: true });
    const join = await host.receive('join');
    expect(join.resumed).toBe(false);
    expect(join.socketId).not.toBe('chosen');
  });

  test("an accepted joiner gets a token for the controller's session", async () => {
    const host = await relay.createHost();
    const display = await relay.admitDevice(host, 'display');
    const { code, sessionId } = decodeClaims(host.sessionToken);
    expect(decodeClaims(display.sessionToken)).toMatchObject({
      code,
      sessionId,
      deviceId: display.deviceId,
      role: 'display',
    });
  });

  test('joined has the origin of join links', async () => {
    const host = await relay.createHost();
    expect(host.messages[0].publicUrl).toBe(host.device.nodeUrl);
  });

  test.each(['pin', 'limit', 'locked'])(
    'a joiner denied for %s gets the reason and 4403',
    async reason => {
      const host = await relay.createHost();
      const joiner = await relay.requestJoin(host);
      await host.denyJoin(joiner, reason);
      expect(await joiner.waitForClose()).toBe(4403);
      expect(joiner.messages).toEqual([
        { type: 'join_denied', socketId: expect.any(String), reason },
      ]);
    },
  );

  test('a socket with the code but no PIN receives nothing', async () => {
    const host = await relay.createHost();
    const joiner = await relay.requestJoin(host);
    const socketId = await host.receiveSocketId(joiner);
    await relay.admitDevice(host, 'display');
    host.send(createState());
    host.send(createPresence());
    host.send(SNAPSHOT_REQUEST);
    host.send(createSnapshot(joiner.deviceId));
    host.send({ type: 'ping', sentAt: 1, recipientId: joiner.deviceId });
    host.send({ type: 'join_denied', socketId, reason: 'pin' });
    await joiner.waitForClose();
    expect(joiner.messages).toMatchObject([{ type: 'join_denied' }]);
  });

  test('a denial after an acceptance has no effect', async () => {
    const host = await relay.createHost();
    const joiner = await relay.requestJoin(host);
    const socketId = await host.receiveSocketId(joiner);
    host.send({ type: 'join_accepted', socketId });
    host.send({ type: 'join_denied', socketId, reason: 'limit' });
    await host.flushTo(joiner);
    expect(joiner.getMessages('join_denied')).toEqual([]);
  });

  test('an acceptance after a denial has no effect', async () => {
    const host = await relay.createHost();
    const joiner = await relay.requestJoin(host);
    const socketId = await host.receiveSocketId(joiner);
    host.send({ type: 'join_denied', socketId, reason: 'pin' });
    host.send({ type: 'join_accepted', socketId });
    await joiner.waitForClose();
    expect(joiner.getMessages('joined')).toEqual([]);
  });

  test('a controller of another code cannot accept a joiner', async () => {
    const host = await relay.createHost();
    const joiner = await relay.requestJoin(host);
    const otherHost = await relay.createHost(joiner.device.nodeUrl);
    const socketId = await host.receiveSocketId(joiner);
    otherHost.send({ type: 'join_accepted', socketId });
    await otherHost.pingRelay();
    host.send({ type: 'join_denied', socketId, reason: 'pin' });
    expect(await joiner.waitForClose()).toBe(4403);
  });

  test.each([
    ['state', createState()],
    ['snapshot_request', SNAPSHOT_REQUEST],
    ['ping', { type: 'ping', sentAt: 1 }],
    ['an unknown type', { type: 'future' }],
  ])('a pending socket that sends %s gets 4400', async (_, message) => {
    const joiner = await relay.requestJoin(await relay.createHost());
    joiner.send(message);
    expect(await joiner.waitForClose()).toBe(4400);
  });

  test('a first frame other than join gets 4400', async () => {
    const socket = await relay.openSocket();
    socket.send(SNAPSHOT_REQUEST);
    expect(await socket.waitForClose()).toBe(4400);
  });

  test.each([
    ['no token', { deviceToken: undefined }],
    ['neither pinHash nor displayKey', { pinHash: undefined }],
    ['both pinHash and displayKey', { displayKey: DISPLAY_KEY }],
    [
      'displayKey and the controller role',
      { role: 'controller', pinHash: undefined, displayKey: DISPLAY_KEY },
    ],
    ['an upper-case pinHash', { pinHash: PIN_HASH.toUpperCase() }],
    ['a malformed code', { code: 'k7m4qx' }],
    ['an unknown role', { role: 'owner' }],
    ['an empty name', { name: '' }],
    ['a name of 25 characters', { name: 'a'.repeat(25) }],
    ['no instanceId', { instanceId: undefined }],
  ])('a join with %s gets 4400', async (_, fields) => {
    const joiner = await relay.requestJoin(await relay.createHost(), fields);
    expect(await joiner.waitForClose()).toBe(4400);
  });

  test('the length of a name counts code points', async () => {
    const host = await relay.createHost();
    const name = '🎭'.repeat(24);
    await relay.requestJoin(host, { name });
    expect((await host.receive('join')).name).toBe(name);
  });
});
