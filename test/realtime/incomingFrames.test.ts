import {
  advanceTime,
  clearFrames,
  getSentMessages,
  interceptSocket,
  startSimulation,
} from './support/simulation';

const startIntercepted = async role => {
  const { host, code, createDevice } = await startSimulation();
  const device = createDevice();
  const socket = interceptSocket(device);
  if (role === 'display') device.startDisplay(code);
  else device.startController(code);
  await advanceTime(2000);
  clearFrames(device);

  const receiveMessage = fields =>
    socket.receiveFrame(
      JSON.stringify({
        senderId: host.deviceId,
        role: 'controller',
        name: 'Host',
        signature: 'signature',
        ...fields,
      }),
    );
  return { device, socket, receiveMessage };
};

describe.each(['display', 'controller'])('a %s', role => {
  test.each([
    ['invalid JSON', '{"type":'],
    ['null', 'null'],
    ['binary data', new ArrayBuffer(4)],
    ['an unknown type', '{"type":"confetti"}'],
    ['a state with no payload', '{"type":"state"}'],
  ])('ignores %s', async (_, frame) => {
    const { device, socket } = await startIntercepted(role);
    const { state } = device;
    socket.receiveFrame(frame);

    expect(device.state).toBe(state);
    expect(device.status.phase).toBe('online');
  });

  test('answers a flood of snapshot requests with one burst and one delayed reply', async () => {
    const { device, receiveMessage } = await startIntercepted(role);
    for (let index = 0; index < 400; index += 1) {
      receiveMessage({ type: 'snapshot_request' });
    }
    await advanceTime(3000);

    expect(getSentMessages(device, 'snapshot')).toHaveLength(6);
  });

  test("answers a snapshot request during another peer's flood", async () => {
    const { device, receiveMessage } = await startIntercepted(role);
    for (let index = 0; index < 400; index += 1) {
      receiveMessage({ type: 'snapshot_request' });
    }
    receiveMessage({ type: 'snapshot_request', senderId: 'other' });

    expect(getSentMessages(device, 'snapshot').at(-1).recipientId).toBe(
      'other',
    );
  });

  test('keeps the last good state if a payload is invalid', async () => {
    const { device, receiveMessage } = await startIntercepted(role);
    const { state } = device;
    const invalidState = { ...state, revision: 99, page: { current: 0 } };
    receiveMessage({ type: 'state', payload: JSON.stringify(invalidState) });

    expect(device.state).toBe(state);
  });

  test('asks for a newer state at most once a second', async () => {
    const { device, receiveMessage } = await startIntercepted(role);
    const countRequests = () =>
      getSentMessages(device, 'snapshot_request').length;
    for (let revision = 50; revision < 60; revision++) {
      receiveMessage({ type: 'presence', revision, updatedBy: 'peer' });
    }
    await advanceTime(999);
    expect(countRequests()).toBe(1);

    await advanceTime(3000);
    expect(countRequests()).toBe(2);
  });

  test('reads a malformed health field as not set', async () => {
    const { device, receiveMessage } = await startIntercepted(role);
    const health = { batteryPercent: 'low', charging: true };
    receiveMessage({ type: 'presence', revision: 0, updatedBy: '', ...health });

    expect(device.peers).toMatchObject([
      { batteryPercent: null, charging: true },
    ]);
  });
});

test('a controller resends its state for an older snapshot', async () => {
  const { device, receiveMessage } = await startIntercepted('controller');
  const { state } = device;
  const payload = JSON.stringify({ ...state, revision: 0 });
  receiveMessage({ type: 'snapshot', payload });

  expect(getSentMessages(device, 'state')).toMatchObject([
    { payload: JSON.stringify(state) },
  ]);
});
