import type { Runtime, Socket } from '../../src/realtime/runtime';

export const browserRuntime: Runtime = {
  getWallTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  // Closing a laptop's lid need not fire visibilitychange.
  canSleepInForeground: true,
  // Unlike crypto.subtle, this is available on plain HTTP.
  getRandomBytes: byteCount =>
    crypto.getRandomValues(new Uint8Array(byteCount)),
  openSocket: url => new WebSocket(url) as Socket,
  fetch: request => fetch(request),
};
