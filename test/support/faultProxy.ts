import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { DelayQueue } from '../relay/delayQueue';
import { LOOPBACK_HOST } from './serverProcess';

/** Each chunk takes delayMs plus a uniform random part of jitterMs, each way. */
type Latency = { delayMs: number; jitterMs: number };

type Direction = 'uplink' | 'downlink';

type Tunnel = { client: Socket; server: Socket } & Record<
  Direction,
  DelayQueue
>;

/** A TCP proxy between one device and a server, both on loopback. */
export class FaultProxy {
  url = '';
  /** The bytes that each side has sent so far. */
  readonly byteCounts: Record<Direction, number> = { uplink: 0, downlink: 0 };
  private fault: 'offline' | 'silent' | 'stalled' | null = null;
  private latency: Latency = { delayMs: 0, jitterMs: 0 };
  private readonly tunnels = new Set<Tunnel>();
  private readonly listener = createServer({ noDelay: true }, client =>
    this.openTunnel(client),
  );

  constructor(private targetUrl: string) {}

  async start(): Promise<this> {
    await once(this.listener.listen(0, LOOPBACK_HOST), 'listening');
    const { port } = this.listener.address() as AddressInfo;
    this.url = `http://${LOOPBACK_HOST}:${port}`;
    return this;
  }

  async stop(): Promise<void> {
    this.goOffline();
    await once(this.listener.close(), 'close');
  }

  /** Sends later connections to another node, as a load balancer would. */
  setTarget(targetUrl: string): void {
    this.targetUrl = targetUrl;
  }

  setLatency(latency: Latency): void {
    this.latency = latency;
  }

  /** Ends every open connection with a TCP reset, and drops data in transit. */
  resetConnections(): void {
    for (const { client, server, uplink, downlink } of this.tunnels) {
      uplink.clear();
      downlink.clear();
      client.resetAndDestroy();
      server.destroy();
    }
    this.tunnels.clear();
  }

  /** Resets open connections, and each new one until `restore`. */
  goOffline(): void {
    this.setFault('offline');
    this.resetConnections();
  }

  /** Holds all traffic and closes nothing. `restore` delivers it. */
  goSilent(): void {
    this.setFault('silent');
  }

  /** Stops reading from the server, so that its send queue fills. */
  stallReader(): void {
    this.setFault('stalled');
  }

  restore(): void {
    this.setFault(null);
  }

  private setFault(fault: FaultProxy['fault']) {
    this.fault = fault;
    this.tunnels.forEach(tunnel => this.applyFault(tunnel));
  }

  private applyFault({ server, uplink, downlink }: Tunnel) {
    for (const queue of [uplink, downlink]) {
      if (this.fault === 'silent') queue.pause();
      else queue.resume();
    }
    if (this.fault === 'stalled') server.pause();
    else server.resume();
  }

  private openTunnel(client: Socket) {
    if (this.fault === 'offline') return void client.resetAndDestroy();
    const port = Number(new URL(this.targetUrl).port);
    const server = connect({ host: LOOPBACK_HOST, port, noDelay: true });
    const tunnel = {
      client,
      server,
      uplink: this.forwardData(client, server, 'uplink'),
      downlink: this.forwardData(server, client, 'downlink'),
    };
    this.tunnels.add(tunnel);
    this.applyFault(tunnel);
    for (const socket of [client, server]) {
      socket.on('close', () => {
        if (client.destroyed && server.destroyed) this.tunnels.delete(tunnel);
      });
    }
  }

  private forwardData(source: Socket, target: Socket, direction: Direction) {
    const queue = new DelayQueue(
      () => this.latency.delayMs + Math.random() * this.latency.jitterMs,
    );
    source.on('data', chunk => {
      this.byteCounts[direction] += chunk.length;
      queue.enqueue(() => target.write(chunk));
    });
    source.on('close', () => queue.enqueue(() => target.destroySoon()));
    // Resets are expected, and a close event follows each.
    source.on('error', () => {});
    return queue;
  }
}

export const startFaultProxy = (targetUrl: string) =>
  new FaultProxy(targetUrl).start();
