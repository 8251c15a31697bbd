import { describeEachRelay } from './support/describeEachRelay';

describeEachRelay(relay => {
  test.concurrent('a socket that sends no join gets 4408', async () => {
    const socket = await relay.openSocket();
    expect(await socket.waitForClose()).toBe(4408);
  });

  test.concurrent(
    'a join with no response gets 4408 and nothing else',
    async () => {
      const joiner = await relay.requestJoin(await relay.createHost());
      expect(await joiner.waitForClose()).toBe(4408);
      expect(joiner.messages).toEqual([]);
    },
  );

  test.concurrent('a join to an unused code gets 4408 too', async () => {
    const host = await relay.createHost();
    const joiner = await relay.requestJoin(host, { code: 'ZZZZZZ' });
    expect(await joiner.waitForClose()).toBe(4408);
  });

  test.concurrent(
    'a resumed join cannot be denied after the timeout',
    async () => {
      const { host, display } = await relay.createSession();
      const resumed = await relay.resumeSession(display);
      const socketId = await host.receiveSocketId(resumed);
      // A later socket's timeout shows that the response deadline has passed.
      await (await relay.openSocket()).waitForClose();
      host.send({ type: 'join_denied', socketId, reason: 'limit' });
      await host.flushTo(resumed);
      expect(resumed.getMessages('join_denied')).toEqual([]);
    },
  );
});
