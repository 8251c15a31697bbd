import { startWebSocketRelay } from '../../relay/webSocketRelay';
import {
  startCluster,
  startServer,
  TEST_SIGNING_KEY,
} from '../../support/server';
import { BUILD_TIMEOUT_MS } from '../../support/serverBuild';
import { RelayDriver } from './relayDriver';

type Deployment = { nodeUrls: string[]; stop(): Promise<unknown> };

const deploymentStarters: Record<
  string,
  (socketsPerAddress: number) => Promise<Deployment>
> = {
  'in-memory relay': async socketsPerAddress => {
    const { url, stop } = await startWebSocketRelay({
      signingKey: TEST_SIGNING_KEY,
      socketsPerAddress,
    });
    return { nodeUrls: [url], stop };
  },
  'one node': async socketsPerAddress => {
    const server = await startServer(createEnvironment(socketsPerAddress));
    return { nodeUrls: [server.url], stop: () => server.kill() };
  },
  'four nodes': async socketsPerAddress => {
    const { nodes, stop } = await startCluster(
      4,
      createEnvironment(socketsPerAddress),
    );
    return { nodeUrls: nodes.map(node => node.url), stop };
  },
};

const createEnvironment = (socketsPerAddress: number) => ({
  MAX_SOCKETS_PER_ADDRESS: String(socketsPerAddress),
});

/** Defines the same tests for each deployment. Call it at the top level. */
export const describeEachRelay = (
  defineTests: (relay: RelayDriver) => void,
  { socketsPerAddress = 2000 } = {},
): void => {
  for (const [name, startDeployment] of Object.entries(deploymentStarters)) {
    const relay = new RelayDriver();
    let deployment: Deployment | undefined;

    // Concurrent tests wait for top-level hooks only.
    beforeAll(async () => {
      deployment = await startDeployment(socketsPerAddress);
      relay.nodeUrls = deployment.nodeUrls;
    }, BUILD_TIMEOUT_MS);
    afterAll(() => deployment?.stop());

    describe(name, () => defineTests(relay));
  }
};
