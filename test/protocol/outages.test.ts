import { startCluster, startRedisStandIn } from '../support/server';
import { BUILD_TIMEOUT_MS } from '../support/serverBuild';
import {
  createSnapshot,
  createState,
  PAYLOAD,
  PIN_HASH,
} from './support/messages';
import { RelayDriver } from './support/relayDriver';

const relay = new RelayDriver();
let redis;
let cluster;
let hostNode;
let displayNode;
let host;
let display;

const resumeOnNode = async (client, node) =>
  (await relay.resumeSession(client, {}, node.url)).waitForAdmission();

beforeEach(async () => {
  redis = await startRedisStandIn();
  cluster = await startCluster(2, { REDIS_URL: redis.url });
  [hostNode, displayNode] = cluster.nodes;
  relay.nodeUrls = [hostNode.url];
  host = await relay.createHost();
  const device = await relay.createDevice(displayNode.url);
  display = await relay.admitDevice(host, 'display', device);
}, BUILD_TIMEOUT_MS);

afterEach(() => Promise.all([cluster?.stop(), redis?.kill()]));

test('the devices of a killed node resume on another', async () => {
  await displayNode.kill();
  const resumed = await resumeOnNode(display, hostNode);
  host.send(createState());
  expect((await resumed.receive('state')).payload).toBe(PAYLOAD);
});

test("a display's signed payload is valid after every node restarts", async () => {
  host.send(createState());
  const { signature } = await display.receive('state');
  await Promise.all([hostNode.restart(), displayNode.restart()]);
  const resumedHost = await resumeOnNode(host, hostNode);
  const resumedDisplay = await resumeOnNode(display, displayNode);
  resumedDisplay.send(createSnapshot(host.deviceId, { signature }));
  expect((await resumedHost.receive('snapshot')).payload).toBe(PAYLOAD);
});

test('on SIGTERM a node closes its sockets with 1012 and exits with 0', async () => {
  expect(await displayNode.kill('SIGTERM')).toBe(0);
  expect(await display.waitForClose()).toBe(1012);
});

test('sockets on one node reach each other while Redis is down', async () => {
  await redis.kill();
  const localDisplay = await relay.admitDevice(host, 'display');
  host.send(createState());
  expect((await localDisplay.receive('state')).payload).toBe(PAYLOAD);
});

test('a node is ready while Redis is down', async () => {
  await redis.kill();
  expect((await fetch(`${hostNode.url}/readyz`)).status).toBe(200);
});

test('a room spans nodes again after Redis restarts', async () => {
  await redis.restart();
  const resendTimer = setInterval(() => host.send(createState()), 100).unref();
  const state = await display.receive('state');
  clearInterval(resendTimer);
  expect(state.payload).toBe(PAYLOAD);
});

test('a socket replaced while Redis was down closes when it is back', async () => {
  await redis.kill();
  await resumeOnNode(display, hostNode);
  await redis.start();
  expect(await display.waitForClose()).toBe(4409);
});

test('logs hold no token, hash, payload or query string', async () => {
  host.send(createState({ payload: 'private-note' }));
  await display.receive('state');
  await fetch(`${hostNode.url}/join?c=${host.join.code}&p=private-pin`);
  await Promise.all([hostNode.kill('SIGTERM'), displayNode.kill('SIGTERM')]);
  const logs = hostNode.logs + displayNode.logs;
  const { sessionToken, device } = display;
  expect(logs).not.toBe('');
  for (const secret of [
    sessionToken,
    device.deviceToken,
    PIN_HASH,
    'private',
  ]) {
    expect(logs).not.toContain(secret);
  }
});
