import 'react-native-get-random-values';
import type { Runtime, Socket } from '../../realtime/runtime';

// React Native's types omit these two globals.
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };
declare const performance: { now(): number };

export const runtime: Runtime = {
  getWallTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  getRandomBytes: byteCount =>
    crypto.getRandomValues(new Uint8Array(byteCount)),
  openSocket: url => new WebSocket(url) as Socket,
  fetch: request => fetch(request),
};
