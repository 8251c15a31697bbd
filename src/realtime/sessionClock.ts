import type { Runtime } from './runtime';
import type { Timer } from './timers';

export const SAMPLE_COUNT = 5;
const STEP_THRESHOLD_MS = 250;
const MAX_HOLD_MS = 1000;

type ClockOptions = {
  runtime: Pick<
    Runtime,
    'getWallTime' | 'getMonotonicTime' | 'canSleepInForeground'
  >;
  timer: Timer;
  storedOffsetMs: number | null;
  onOffsetChange(offsetMs: number): void;
};

type SessionClock = {
  /** Stands still, and does not go back, after a correction under 1 s. */
  getTime(): number | null;
  /** Null until a pong has confirmed the offset since the last step. */
  getMeasuredTime(): number | null;
  /** Adopts an offset that is used only while there is no sample. */
  addEstimate(offsetMs: number): void;
  addSample(offsetMs: number): void;
  /** Checks the wall clock for a step against the monotonic clock. */
  detectStep(): void;
  setForeground(isForeground: boolean): void;
  setStepListener(listener: () => void): void;
};

const getMedian = (values: number[]) => {
  const sorted = [...values].sort((left, right) => left - right);
  const middle = (sorted.length - 1) / 2;
  const lower = sorted[Math.floor(middle)] ?? 0;
  const upper = sorted[Math.ceil(middle)] ?? 0;
  return (lower + upper) / 2;
};

export const createSessionClock = ({
  runtime,
  timer,
  storedOffsetMs,
  onOffsetChange,
}: ClockOptions): SessionClock => {
  const readClockGap = () => runtime.getWallTime() - runtime.getMonotonicTime();

  let offsetMs = storedOffsetMs;
  let samples: number[] = [];
  let isMeasured = false;
  let isForeground = true;
  let clockGapMs = readClockGap();
  let latestTime = -Infinity;
  let stepListener = () => {};

  const detectStep = () => {
    const stepMs = readClockGap() - clockGapMs;
    clockGapMs += stepMs;
    if (Math.abs(stepMs) < STEP_THRESHOLD_MS) return;
    // Sleep stops the monotonic clock, so it looks like a forward step. It is
    // the one case where the wall clock is right.
    const canBeSleep =
      stepMs > 0 && (!isForeground || runtime.canSleepInForeground);
    if (offsetMs !== null && !canBeSleep) offsetMs -= Math.round(stepMs);
    samples = [];
    isMeasured = false;
    // Deferred, since a render can be the caller and must not cause a dispatch.
    timer.start(() => {
      if (offsetMs !== null) onOffsetChange(offsetMs);
      stepListener();
    }, 0);
  };

  const readTime = () => {
    detectStep();
    return offsetMs === null
      ? null
      : Math.round(runtime.getWallTime()) + offsetMs;
  };

  const setOffset = (measuredOffsetMs: number) => {
    offsetMs = Math.round(measuredOffsetMs);
    isMeasured = true;
    onOffsetChange(offsetMs);
  };

  return {
    detectStep,
    getTime: () => {
      const time = readTime();
      if (time === null) return null;
      if (time > latestTime || latestTime - time >= MAX_HOLD_MS) {
        latestTime = time;
      }
      return latestTime;
    },
    getMeasuredTime: () => {
      const time = readTime();
      return isMeasured ? time : null;
    },
    addEstimate: estimateMs => {
      detectStep();
      if (samples.length === 0) setOffset(estimateMs);
    },
    addSample: sampleMs => {
      detectStep();
      samples = [...samples, sampleMs].slice(-SAMPLE_COUNT);
      setOffset(getMedian(samples));
    },
    setForeground: isNowForeground => {
      detectStep();
      isForeground = isNowForeground;
    },
    setStepListener: listener => {
      stepListener = listener;
    },
  };
};
