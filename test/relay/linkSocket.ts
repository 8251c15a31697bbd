import type { Socket } from '../../src/realtime/runtime';
import type { Connection } from './connection';
import { CloseCode } from './constants';
import type { RelayCore } from './core';
import type { DelayQueue } from './delayQueue';

export type Direction = 'uplink' | 'downlink';

type SocketEnvironment = Record<Direction, DelayQueue> & {
  core: RelayCore;
  recordFrame(direction: Direction, frame: string): void;
  shouldDuplicate(): boolean;
  onClosed(): void;
};

/** The client's end of an in-process socket. */
export class LinkSocket implements Socket {
  onopen: Socket['onopen'] = null;
  onmessage: Socket['onmessage'] = null;
  onclose: Socket['onclose'] = null;
  onerror: Socket['onerror'] = null;
  private readyState: 'connecting' | 'open' | 'closing' | 'closed' =
    'connecting';
  private connection?: Connection;
  private readonly frameCounts = { uplink: 0, downlink: 0 };

  constructor(private readonly environment: SocketEnvironment) {}

  connect(): void {
    const { core, uplink, downlink } = this.environment;
    uplink.enqueue(() => {
      this.connection = core.acceptConnection({
        send: frame =>
          this.transmitFrame('downlink', frame, () => {
            if (this.readyState === 'open') this.onmessage?.({ data: frame });
          }),
        isCongested: () => false,
        close: code => downlink.enqueue(() => this.emitClose(code)),
      });
      downlink.enqueue(() => {
        if (this.readyState !== 'connecting') return;
        this.readyState = 'open';
        this.onopen?.();
      });
    });
  }

  send(frame: string): void {
    if (this.readyState === 'connecting') {
      throw new Error('send was called while the socket is connecting');
    }
    const { connection } = this;
    if (this.readyState !== 'open' || !connection) return;
    this.transmitFrame('uplink', frame, () =>
      this.environment.core.handleFrame(connection, frame),
    );
  }

  close(): void {
    if (this.readyState === 'closing' || this.readyState === 'closed') return;
    this.readyState = 'closing';
    this.environment.uplink.enqueue(() =>
      this.connection?.close(CloseCode.normal),
    );
  }

  /** Ends both sides with no close frame, as a TCP reset does. */
  reset(): void {
    this.connection?.release();
    this.readyState = 'closing';
    setTimeout(() => {
      this.onerror?.();
      this.emitClose(CloseCode.abnormal);
    }, 0);
  }

  private transmitFrame(
    direction: Direction,
    frame: string,
    deliver: () => void,
  ) {
    const { environment } = this;
    environment.recordFrame(direction, frame);
    environment[direction].enqueue(deliver);
    // The first frame is the handshake: a second join would close the socket.
    if (this.frameCounts[direction] > 0 && environment.shouldDuplicate()) {
      environment[direction].enqueue(deliver);
    }
    this.frameCounts[direction] += 1;
  }

  private emitClose(code: number) {
    if (this.readyState === 'closed') return;
    this.readyState = 'closed';
    this.environment.onClosed();
    this.onclose?.({ code });
  }
}
