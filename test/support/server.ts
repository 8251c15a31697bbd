import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { buildGoBinary } from './serverBuild';
import { findFreePort, LOOPBACK_HOST, ServerProcess } from './serverProcess';

export const TEST_SIGNING_KEY = randomBytes(32).toString('hex');

type Environment = Record<string, string>;

const startEntry = async (
  binaryPath: string,
  environment: NodeJS.ProcessEnv,
) => {
  const port = await findFreePort();
  const url = `http://${LOOPBACK_HOST}:${port}`;
  return new ServerProcess({
    binaryPath,
    port,
    url,
    environment: {
      HTTP_ADDR: `${LOOPBACK_HOST}:${port}`,
      PUBLIC_URL: url,
      TOKEN_SIGNING_KEY: TEST_SIGNING_KEY,
      ...environment,
    },
  }).start();
};

/** Starts the production entry, which inherits no variable of this process. */
export const startServer = async (
  environment: Environment = {},
): Promise<ServerProcess> =>
  startEntry(await buildGoBinary('cmd/server'), environment);

export const startRedisStandIn = async (): Promise<ServerProcess> => {
  const binaryPath = await buildGoBinary('dev/redis');
  const port = await findFreePort();
  const address = `${LOOPBACK_HOST}:${port}`;
  return new ServerProcess({
    binaryPath,
    port,
    url: `redis://${address}`,
    args: ['-address', address],
  }).start();
};

export type Cluster = { nodes: ServerProcess[]; stop(): Promise<void> };

/** Starts nodes that share the Redis at TEST_REDIS_URL, or else a stand-in. */
export const startCluster = async (
  nodeCount: number,
  environment: Environment = {},
): Promise<Cluster> => {
  const processes: ServerProcess[] = [];
  let redisUrl = environment.REDIS_URL ?? process.env.TEST_REDIS_URL;
  await buildGoBinary('cmd/server');
  if (!redisUrl) {
    const redis = await startRedisStandIn();
    processes.push(redis);
    redisUrl = redis.url;
  }
  const nodes = await Promise.all(
    Array.from({ length: nodeCount }, () =>
      startServer({ ...environment, REDIS_URL: redisUrl }),
    ),
  );
  processes.push(...nodes);
  return {
    nodes,
    stop: async () => {
      await Promise.all(processes.map(child => child.kill()));
    },
  };
};

/** Routes that use the database answer 503 until migrations have been checked. */
const waitForDatabase = async (serverUrl: string) => {
  const logoUrl = `${serverUrl}/v1/logos/${'0'.repeat(32)}`;
  while ((await fetch(logoUrl)).status === 503) await sleep(20);
};

export type DevServer = { server: ServerProcess; stop(): Promise<void> };

/** Starts the dev entry on a new database, which stop drops. */
export const startDevServer = async (
  environment: Environment = {},
): Promise<DevServer> => {
  const maintenanceUrl = process.env.DATABASE_URL ?? 'postgres:///postgres';
  const databaseName = `wingcue_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = new URL(maintenanceUrl);
  databaseUrl.pathname = `/${databaseName}`;

  const server = await startEntry(await buildGoBinary('dev'), {
    ...process.env,
    DATABASE_URL: databaseUrl.href,
    ...environment,
  });
  await waitForDatabase(server.url);
  return {
    server,
    stop: async () => {
      await server.kill();
      await promisify(execFile)('dropdb', [
        '--force',
        `--maintenance-db=${maintenanceUrl}`,
        databaseName,
      ]);
    },
  };
};
