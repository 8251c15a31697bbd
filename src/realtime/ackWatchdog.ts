import type { Runtime } from './runtime';
import type { TimerGroup } from './timers';

const ACK_TIMEOUT_MS = 3000;
const SLOW_ROUND_TRIP_MS = 500;
const RECENT_ROUND_TRIP_COUNT = 3;
const POOR_CONNECTION_SLOW_COUNT = 2;

/** Declares a socket dead when the relay does not acknowledge a frame. */
export const createAckWatchdog = (
  runtime: Pick<Runtime, 'getMonotonicTime'>,
  timers: TimerGroup,
  onTimeout: () => void,
) => {
  const ackHandlers = new Map<number, () => void>();
  let latestSequenceNumber = 0;
  let roundTripsMs: number[] = [];

  return {
    /** Returns the sequence number for the frame that is about to be sent. */
    expectAck: (onAck?: () => void) => {
      const sentAt = runtime.getMonotonicTime();
      const timer = timers.createTimer();
      timer.start(onTimeout, ACK_TIMEOUT_MS);
      latestSequenceNumber += 1;
      ackHandlers.set(latestSequenceNumber, () => {
        timer.cancel();
        roundTripsMs = [
          ...roundTripsMs,
          runtime.getMonotonicTime() - sentAt,
        ].slice(-RECENT_ROUND_TRIP_COUNT);
        onAck?.();
      });
      return latestSequenceNumber;
    },
    handleAck: (sequenceNumber: number) => {
      const handler = ackHandlers.get(sequenceNumber);
      ackHandlers.delete(sequenceNumber);
      handler?.();
    },
    hasPoorConnection: () =>
      roundTripsMs.filter(roundTripMs => roundTripMs >= SLOW_ROUND_TRIP_MS)
        .length >= POOR_CONNECTION_SLOW_COUNT,
  };
};
