import { showNote } from '../../src/domain/changes/noteChanges';
import { turnPage } from '../../src/domain/changes/pageChanges';
import { startCluster, startRedisStandIn } from '../support/server';
import { BUILD_TIMEOUT_MS } from '../support/serverBuild';
import {
  applyWhenOnline,
  FAULT_TEST_TIMEOUT_MS,
  Show,
  waitForConvergence,
} from './support/show';

jest.setTimeout(FAULT_TEST_TIMEOUT_MS);

let redis;
let cluster;
let show;

// Always the stand-in, since a test must not restart a shared Redis.
beforeEach(async () => {
  show = new Show();
  redis = await startRedisStandIn();
  cluster = await startCluster(3, { REDIS_URL: redis.url });
  await show.start(cluster.nodes.map(({ url }) => url));
}, BUILD_TIMEOUT_MS);

afterEach(async () => {
  await show.stop();
  await cluster?.stop();
  await redis?.kill();
  expect(show.stageFaults).toEqual([]);
});

test('the devices of killed nodes resume on another node', async () => {
  const { host, operator, display, devices } = show;
  const [hostNode, operatorNode, displayNode] = cluster.nodes;
  host.proxy.setTarget(operatorNode.url);
  display.proxy.setTarget(operatorNode.url);
  await applyWhenOnline(host, turnPage(1));
  await Promise.all([hostNode.kill(), displayNode.kill()]);
  await applyWhenOnline(operator, showNote('Wrap up'));
  await waitForConvergence(devices);

  expect(display.state.page.current).toBe(2);
  expect(display.state.notes.text).toBe('Wrap up');
});

test('changes made while Redis is down converge after its restart', async () => {
  const { host, operator, display, devices } = show;
  await redis.kill();
  await applyWhenOnline(host, turnPage(1));
  await applyWhenOnline(operator, showNote('Wrap up'));
  await redis.start();
  await waitForConvergence(devices);

  expect(display.state.page.current).toBe(2);
  expect(display.state.notes.text).toBe('Wrap up');
});
