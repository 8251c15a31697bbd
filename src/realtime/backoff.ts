import { MINUTE_MS } from '../domain/time';
import type { Runtime } from './runtime';

const INITIAL_CEILING_MS = 250;
const FIRST_MINUTE_CEILING_MS = 1000;
const FINAL_CEILING_MS = 5000;

/** Exponential backoff with full jitter. */
export const createBackoff = (
  runtime: Pick<Runtime, 'getMonotonicTime' | 'getRandomBytes'>,
) => {
  let outage: { startedAt: number; ceilingMs: number } | null = null;

  return {
    getNextDelay: () => {
      const now = runtime.getMonotonicTime();
      if (outage) {
        const isFirstMinute = now - outage.startedAt < MINUTE_MS;
        outage.ceilingMs = Math.min(
          outage.ceilingMs * 2,
          isFirstMinute ? FIRST_MINUTE_CEILING_MS : FINAL_CEILING_MS,
        );
      } else {
        outage = { startedAt: now, ceilingMs: INITIAL_CEILING_MS };
      }
      const [randomByte = 0] = runtime.getRandomBytes(1);
      return Math.round((outage.ceilingMs * randomByte) / 0xff);
    },
    reset: () => {
      outage = null;
    },
  };
};
