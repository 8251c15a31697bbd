import { describeEachRelay } from './support/describeEachRelay';
import {
  createPong,
  createPresence,
  createState,
  PAYLOAD,
  PIN_HASH,
} from './support/messages';

describeEachRelay(relay => {
  test.each([
    ['malformed JSON', '{"type":'],
    ['an array', '[]'],
    ['null', 'null'],
    ['no type', {}],
    ['a numeric type', { type: 1 }],
    ['a binary frame', Buffer.from(JSON.stringify(createState()))],
    ['deeply nested JSON', '['.repeat(50_000) + ']'.repeat(50_000)],
    ['a state with no payload', createState({ payload: undefined })],
    ['a payload that is not a string', createState({ payload: {} })],
    ['a negative sequenceNumber', createState({ sequenceNumber: -1 })],
    ['a fractional sequenceNumber', createState({ sequenceNumber: 1.5 })],
    ['a presence with no name', createPresence({ name: undefined })],
    ['a ping with no sentAt', { type: 'ping' }],
    ['an unknown reason', { type: 'join_denied', socketId: 'a', reason: 'b' }],
    ['an ack', { type: 'ack', sequenceNumber: 1 }],
    ['a joined', { type: 'joined', sessionToken: 'a', publicUrl: 'b' }],
  ])('a controller that sends %s gets 4400', async (_, frame) => {
    const host = await relay.createHost();
    host.send(frame);
    expect(await host.waitForClose()).toBe(4400);
  });

  test.each([
    ['state', () => createState()],
    ['pong', createPong],
    ['join_accepted', () => ({ socketId: 'a' })],
    ['join_denied', () => ({ socketId: 'a', reason: 'limit' })],
    ['disconnect_device', recipientId => ({ recipientId })],
  ])('a display that sends %s gets 4400', async (type, createFields) => {
    const { host, display } = await relay.createSession();
    display.send({ type, ...createFields(host.deviceId) });
    expect(await display.waitForClose()).toBe(4400);
  });

  test('an unknown type is dropped', async () => {
    const { host, display } = await relay.createSession();
    host.send({ type: 'future', recipientId: display.deviceId });
    await host.flushTo(display);
    expect(display.getMessages('future')).toEqual([]);
  });

  test('an unknown field of a state is not forwarded', async () => {
    const { host, display } = await relay.createSession();
    host.send(createState({ future: 1 }));
    expect(await display.receive('state')).not.toHaveProperty('future');
  });

  test('the relay replaces a given senderId and role', async () => {
    const { host, controller, display } = await relay.createSession();
    display.send(
      createPresence({ senderId: controller.deviceId, role: 'controller' }),
    );
    expect(await host.receive('presence')).toMatchObject({
      senderId: display.deviceId,
      role: 'display',
    });
  });

  test('TYPE does not override type', async () => {
    const { host, display } = await relay.createSession();
    display.send(createPresence({ TYPE: 'state', payload: PAYLOAD }));
    await display.flushTo(host);
    expect(host.getMessages('presence')).toHaveLength(1);
    expect(host.getMessages('state')).toEqual([]);
  });

  test('PAYLOAD does not override payload', async () => {
    const { host, display } = await relay.createSession();
    host.send(createState({ PAYLOAD: 'other' }));
    expect((await display.receive('state')).payload).toBe(PAYLOAD);
  });

  test('ROLE does not override the role of a join', async () => {
    const host = await relay.createHost();
    await relay.requestJoin(host, { ROLE: 'controller' });
    const join = await host.receive('join');
    expect(join.role).toBe('display');
    expect(join).not.toHaveProperty('ROLE');
  });

  test('a key in another case does not supply a required field', async () => {
    const joiner = await relay.requestJoin(await relay.createHost(), {
      pinHash: undefined,
      pinhash: PIN_HASH,
    });
    expect(await joiner.waitForClose()).toBe(4400);
  });

  test('a repeated type key cannot carry a state from a display', async () => {
    const { host, controller, display } = await relay.createSession();
    const presence = JSON.stringify(createPresence({ payload: PAYLOAD }));
    display.send(`${presence.slice(0, -1)},"type":"state"}`);
    expect(await display.waitForClose()).toBe(4400);
    await controller.flushTo(host);
    expect(host.getMessages('state')).toEqual([]);
  });
});
