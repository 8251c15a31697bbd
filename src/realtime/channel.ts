import { createAckWatchdog } from './ackWatchdog';
import type { RelaySocket } from './relaySocket';
import type { Runtime } from './runtime';
import { createThrottle, FRAME_RATES, type Rate } from './throttle';
import { createTimerGroup } from './timers';

export type Channel = ReturnType<typeof createChannel>;

/** An admitted socket, with the timers and rate limits that end with it. */
export const createChannel = (
  runtime: Runtime,
  send: RelaySocket['send'],
  onAckTimeout: () => void,
) => {
  const timers = createTimerGroup();
  const createChannelThrottle = (rate: Rate, action: () => void) =>
    createThrottle(runtime, timers.createTimer(), rate, action);

  const pendingRepairs: (() => void)[] = [];
  const runNextRepair = createChannelThrottle(FRAME_RATES.repair, () => {
    pendingRepairs.shift()?.();
    if (pendingRepairs.length > 0) runNextRepair();
  });

  return {
    send,
    watchdog: createAckWatchdog(runtime, timers, onAckTimeout),
    createTimer: timers.createTimer,
    createThrottle: createChannelThrottle,
    /** Snapshot requests and resends share one limit of one a second. */
    scheduleRepair: (repair: () => void) => {
      if (!pendingRepairs.includes(repair)) pendingRepairs.push(repair);
      runNextRepair();
    },
    dispose: timers.dispose,
  };
};
