import { WebSocket } from 'ws';
import type { Runtime, Socket } from '../../src/realtime/runtime';

/** A ClientDevice's network over real sockets. Node 20 has no WebSocket. */
export const realNetwork: Pick<Runtime, 'openSocket' | 'fetch'> = {
  openSocket: url => new WebSocket(url) as unknown as Socket,
  fetch: request => fetch(request),
};
