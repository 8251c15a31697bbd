import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

const runGo = (...args: string[]) =>
  spawnSync('go', ['-C', 'server', ...args], { encoding: 'utf8' });

const checkGo = (): string | undefined => {
  const { error, status, stderr } = runGo('list', '-deps', './dev');
  if (error) return 'Go is not on PATH. Install the version in server/go.mod.';
  if (status === 0) return undefined;
  const cause = stderr.trim().split('\n').at(-1);
  return `Go cannot load the server's packages (${cause}). Run: go -C server mod download`;
};

const checkPort = async (port: number): Promise<string | undefined> => {
  const listener = createServer().listen(port);
  try {
    await once(listener, 'listening');
  } catch (error) {
    return `Port ${port} is unavailable (${(error as Error).message}). Stop the program that uses it.`;
  }
  await once(listener.close(), 'close');
  return undefined;
};

/** Returns one line for each problem. The server checks PostgreSQL itself. */
export const findMissingPrerequisites = async (
  ports: number[],
): Promise<string[]> =>
  [checkGo(), ...(await Promise.all(ports.map(checkPort)))].filter(
    problem => problem !== undefined,
  );
