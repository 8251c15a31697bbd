import { useState } from 'react';
import type { TimerEdit } from '../../../domain/changes/timerEdits';
import { MIN_DURATION_MS } from '../../../domain/limits';
import { fail, succeed, type Result } from '../../../domain/result';
import type { Timer, TimerMode } from '../../../domain/session/types';
import { MINUTE_MS } from '../../../domain/time';
import {
  formatDuration,
  getMsSinceMidnight,
} from '../../../domain/timer/format';
import { resolveTargetTime } from '../../../domain/timer/target';
import { useDeviceClockFormat } from '../../../hooks/useDeviceClockFormat';
import { useServices } from '../../../hooks/useServices';
import { useSessionClock } from '../../../hooks/useSessionClock';
import { useTimerStatus } from '../../../hooks/useTimerStatus';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** The running target to the minute, or else the next quarter of an hour. */
const getInitialTarget = ({ mode, endAt }: Timer, now: number) =>
  mode === 'target' && endAt !== null
    ? endAt - (endAt % MINUTE_MS)
    : now - (now % QUARTER_HOUR_MS) + QUARTER_HOUR_MS;

/** The timer sheet's draft. It starts from the timer and then ignores it. */
export const useTimerForm = () => {
  const { runtime } = useServices();
  const getSessionTime = useSessionClock();
  const { utcOffsetMinutes, hour12 } = useDeviceClockFormat();
  const { timer } = useTimerStatus();
  const getNow = () => getSessionTime() ?? runtime.getWallTime();

  const [mode, setMode] = useState<TimerMode>(timer.mode);
  const [durationMs, setDurationMs] = useState(timer.durationMs);
  const [targetMs, setTargetMs] = useState(() =>
    getMsSinceMidnight(getInitialTarget(timer, getNow()), utcOffsetMinutes),
  );

  const parseEdit = (): Result<TimerEdit> => {
    if (mode === 'countUp' || mode === 'clock') return succeed({ type: mode });
    if (mode === 'countdown') {
      return durationMs >= MIN_DURATION_MS
        ? succeed({ type: 'duration', durationMs })
        : fail(`Pick at least ${formatDuration(MIN_DURATION_MS)}.`);
    }
    const now = getNow();
    const endAt = resolveTargetTime(targetMs, now, utcOffsetMinutes);
    return endAt.ok
      ? succeed({
          type: 'target',
          endAt: endAt.value,
          isPast: endAt.value <= now,
        })
      : endAt;
  };

  return {
    mode,
    setMode,
    durationMs,
    setDurationMs,
    targetMs,
    setTargetMs,
    hour12,
    parseEdit,
  };
};
