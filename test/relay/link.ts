import type { Runtime } from '../../src/realtime/runtime';
import { SOCKET_PATH } from './constants';
import type { RelayCore } from './core';
import { DelayQueue } from './delayQueue';
import { LinkSocket, type Direction } from './linkSocket';

/** Each delivery takes delayMs plus a uniform random part of jitterMs. */
type Latency = { delayMs?: number; jitterMs?: number };

export type LinkFaults = Partial<Record<Direction, Latency>> & {
  /** From 0 to 1. */
  duplicationProbability?: number;
  /** Replaces Math.random, for a reproducible run. */
  getRandomFraction?: () => number;
};

/** One device's network path to the relay. */
export type Link = Pick<Runtime, 'openSocket' | 'fetch'> & {
  /** Every frame that either side sent, oldest first, without duplicates. */
  frames: Record<Direction, string[]>;
  /** Merges faults into the current ones. */
  setFaults(faults: LinkFaults): void;
  /** Resets sockets and rejects requests, until restore. Drops data in transit. */
  goOffline(): void;
  /** Holds all traffic and closes nothing. restore delivers it, as TCP does. */
  goSilent(): void;
  restore(): void;
};

export const createLink = (
  core: RelayCore,
  serverUrl: string,
  initialFaults: LinkFaults = {},
): Link => {
  const faults = { getRandomFraction: Math.random, ...initialFaults };
  const frames: Link['frames'] = { uplink: [], downlink: [] };
  const abortCallbacks = new Set<() => void>();
  let isOffline = false;

  const createQueue = (direction: Direction) =>
    new DelayQueue(() => {
      const { delayMs = 0, jitterMs = 0 } = faults[direction] ?? {};
      return delayMs + Math.round(faults.getRandomFraction() * jitterMs);
    });
  const uplink = createQueue('uplink');
  const downlink = createQueue('downlink');

  const isReachable = (url: string) =>
    !isOffline && new URL(url).host === new URL(serverUrl).host;

  const openSocket: Link['openSocket'] = url => {
    const abort = () => socket.reset();
    const socket = new LinkSocket({
      core,
      uplink,
      downlink,
      recordFrame: (direction, frame) => frames[direction].push(frame),
      shouldDuplicate: () =>
        faults.getRandomFraction() < (faults.duplicationProbability ?? 0),
      onClosed: () => abortCallbacks.delete(abort),
    });
    if (isReachable(url) && new URL(url).pathname === SOCKET_PATH) {
      abortCallbacks.add(abort);
      socket.connect();
    } else {
      abort();
    }
    return socket;
  };

  const fetch: Link['fetch'] = request =>
    new Promise((resolve, reject) => {
      const abort = () =>
        reject(new TypeError(`Network request failed: ${request.url}`));
      if (!isReachable(request.url)) return abort();
      request.signal.throwIfAborted();
      request.signal.addEventListener('abort', () =>
        reject(request.signal.reason),
      );
      abortCallbacks.add(abort);
      uplink.enqueue(() =>
        core.httpApi.handleRequest(request).then(response => {
          downlink.enqueue(() => {
            abortCallbacks.delete(abort);
            resolve(response);
          });
        }, reject),
      );
    });

  return {
    openSocket,
    fetch,
    frames,
    setFaults: changedFaults => {
      Object.assign(faults, changedFaults);
    },
    goOffline: () => {
      isOffline = true;
      uplink.clear();
      downlink.clear();
      for (const abort of abortCallbacks) abort();
      abortCallbacks.clear();
    },
    goSilent: () => {
      uplink.pause();
      downlink.pause();
    },
    restore: () => {
      isOffline = false;
      uplink.resume();
      downlink.resume();
    },
  };
};
