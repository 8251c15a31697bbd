import { MINUTE_MS } from '../domain/time';
import type { Channel } from './channel';
import type { SessionContext } from './context';
import type { MessageOf } from './messages';
import { SAMPLE_COUNT } from './sessionClock';
import { FRAME_RATES } from './throttle';

const PINGS_PER_SAMPLE = 3;
const SAMPLE_INTERVAL_MS = 2 * MINUTE_MS;
const OWNER_TIMEOUT_MS = 2000;
const RELAY_TIMEOUT_MS = 3000;

type Ping = { sentAt: number; monotonicTime: number; wallTime: number };
type Measurement = { offsetMs: number; roundTripMs: number };

/** Measures the clock offset over one socket, one ping at a time. */
export const createClockSync = (context: SessionContext, channel: Channel) => {
  const { runtime, store, roster, clock } = context;
  const timer = channel.createTimer();
  let pendingPing: Ping | null = null;
  let measurements: Measurement[] = [];
  let remainingSampleCount = 0;
  let hasOwnerTimedOut = false;

  /** Undefined addresses the relay. The owner is not in its own roster. */
  const selectRecipient = () => {
    const ownerId = store.getState()?.session.ownerId;
    const isOwnerOnline = roster
      .getPeers()
      .some(
        ({ deviceId, role, status, background }) =>
          deviceId === ownerId &&
          role === 'controller' &&
          status === 'online' &&
          !background,
      );
    return isOwnerOnline && !hasOwnerTimedOut ? ownerId : undefined;
  };

  const sendPing = channel.createThrottle(FRAME_RATES.ping, () => {
    const recipientId = selectRecipient();
    const monotonicTime = runtime.getMonotonicTime();
    const sentAt = Math.round(monotonicTime);
    pendingPing = { sentAt, monotonicTime, wallTime: runtime.getWallTime() };
    channel.send({ type: 'ping', sentAt, recipientId });
    timer.start(
      () => {
        hasOwnerTimedOut = true;
        sendPing();
      },
      recipientId ? OWNER_TIMEOUT_MS : RELAY_TIMEOUT_MS,
    );
  });

  const takeSamples = (sampleCount: number) => {
    remainingSampleCount = sampleCount;
    pendingPing = null;
    measurements = [];
    hasOwnerTimedOut = false;
    sendPing();
  };

  const measureOffset = (ping: Ping, sessionTime: number): Measurement => {
    const wallTime = runtime.getWallTime();
    const roundTripMs = runtime.getMonotonicTime() - ping.monotonicTime;
    return { roundTripMs, offsetMs: sessionTime + roundTripMs / 2 - wallTime };
  };

  const recordMeasurement = (measurement: Measurement) => {
    measurements.push(measurement);
    const { offsetMs } = measurements.reduce((fastest, other) =>
      other.roundTripMs < fastest.roundTripMs ? other : fastest,
    );
    if (measurements.length < PINGS_PER_SAMPLE) {
      return clock.addEstimate(offsetMs);
    }
    measurements = [];
    remainingSampleCount -= 1;
    clock.addSample(offsetMs);
  };

  return {
    restart: () => takeSamples(SAMPLE_COUNT),
    handlePong: ({ sentAt, sessionTime }: MessageOf<'pong'>) => {
      const ping = pendingPing;
      if (ping?.sentAt !== sentAt) return;
      pendingPing = null;
      // A pong that was queued while the device slept holds an old time.
      if (runtime.getWallTime() - ping.wallTime <= RELAY_TIMEOUT_MS) {
        recordMeasurement(measureOffset(ping, sessionTime));
      }
      if (remainingSampleCount > 0) sendPing();
      else timer.start(() => takeSamples(1), SAMPLE_INTERVAL_MS);
    },
  };
};
