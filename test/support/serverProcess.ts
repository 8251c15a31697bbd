import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export const LOOPBACK_HOST = '127.0.0.1';

const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 20;

export const findFreePort = async (): Promise<number> => {
  const listener = createServer().listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
};

const isPortOpen = (port: number) =>
  new Promise<boolean>(resolve => {
    const socket = connect(port, LOOPBACK_HOST, () => {
      socket.destroy();
      resolve(true);
    }).on('error', () => resolve(false));
  });

type ServerCommand = {
  binaryPath: string;
  port: number;
  url: string;
  args?: string[];
  environment?: NodeJS.ProcessEnv;
};

/** A child process that listens on one loopback port across restarts. */
export class ServerProcess {
  readonly url: string;
  /** The stdout and stderr of every run so far. */
  logs = '';
  private child?: ChildProcess;

  constructor(private readonly command: ServerCommand) {
    this.url = command.url;
  }

  /** Undefined while the process is not running. */
  get pid(): number | undefined {
    return this.child?.pid;
  }

  /** Resolves when the port accepts connections. */
  async start(): Promise<this> {
    const { binaryPath, port, args = [], environment } = this.command;
    const child = spawn(binaryPath, args, { env: environment });
    this.child = child;
    child.on('close', () => (this.child = undefined));
    child.stdout.on('data', chunk => (this.logs += chunk));
    child.stderr.on('data', chunk => (this.logs += chunk));

    const deadline = Date.now() + START_TIMEOUT_MS;
    while (!(await isPortOpen(port))) {
      if (!this.child || Date.now() > deadline) {
        await this.kill();
        throw new Error(
          `${binaryPath} did not listen on port ${port}:\n${this.logs}`,
        );
      }
      await sleep(POLL_INTERVAL_MS);
    }
    return this;
  }

  /** Sends signal, and resolves with the exit code (null if the signal ended it). */
  async kill(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
    const { child } = this;
    if (!child) return null;
    child.kill(signal);
    await once(child, 'close');
    return child.exitCode;
  }

  async restart(): Promise<void> {
    await this.kill();
    await this.start();
  }
}
