import { execFile } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { lock } from 'proper-lockfile';

/** Allows for an empty Go build cache on a loaded machine. */
export const BUILD_TIMEOUT_MS = 600_000;

const LOCK_RETRY_INTERVAL_MS = 200;
const serverDirectory = path.resolve(__dirname, '../../server');
const outputDirectory = path.resolve(__dirname, '../../out/bin');

type GoPackage = 'cmd/server' | 'dev' | 'dev/echo' | 'dev/load' | 'dev/redis';

const builds = new Map<GoPackage, Promise<string>>();

/** Workers build in turn, and go build leaves a current binary as it is. */
const runBuild = async (goPackage: GoPackage): Promise<string> => {
  const binaryPath = path.join(outputDirectory, goPackage.replace('/', '-'));
  await mkdir(outputDirectory, { recursive: true });
  const releaseLock = await lock(binaryPath, {
    realpath: false,
    stale: 30_000,
    retries: {
      retries: BUILD_TIMEOUT_MS / LOCK_RETRY_INTERVAL_MS,
      minTimeout: LOCK_RETRY_INTERVAL_MS,
      factor: 1,
    },
  });
  try {
    await promisify(execFile)(
      'go',
      ['build', '-buildvcs=false', '-o', binaryPath, `./${goPackage}`],
      { cwd: serverDirectory },
    );
  } finally {
    await releaseLock();
  }
  return binaryPath;
};

/** Builds a main package of server/, and returns the path of its binary. */
export const buildGoBinary = (goPackage: GoPackage): Promise<string> => {
  const build = builds.get(goPackage) ?? runBuild(goPackage);
  builds.set(goPackage, build);
  return build;
};
