import { setStageOptions } from './stageChanges';
import {
  countDownTo,
  resetTimer,
  setDuration,
  setTimerMode,
  setTimerOptions,
} from './timerChanges';
import type { ClockFormat, SessionChange, Timer } from '../session/types';
import { formatDuration, formatTimeOfDay } from '../timer/format';

/** A change to the timer that the operator has yet to confirm. */
export type TimerEdit =
  | { type: 'duration'; durationMs: number }
  | { type: 'target'; endAt: number; isPast: boolean }
  | { type: 'countUp' }
  | { type: 'clock' }
  | { type: 'reset' }
  | { type: 'warning'; warnAtMs: number }
  | { type: 'stopAtZero'; isEnabled: boolean }
  | { type: 'wallClock'; isEnabled: boolean };

type TimerConfirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  change: SessionChange;
  /** Whether `change` leaves an idle timer, which "Set and start" can start. */
  canStart?: boolean;
};

export const getTimerConfirmation = (
  edit: TimerEdit,
  timer: Timer,
  clockFormat: ClockFormat,
): TimerConfirmation => {
  switch (edit.type) {
    case 'duration': {
      const duration = formatDuration(edit.durationMs);
      const isRunning = timer.status === 'running';
      return {
        title: `Set countdown to ${duration}?`,
        message: isRunning
          ? `The timer keeps running, from ${duration}.`
          : `The timer waits at ${duration} until you start it.`,
        confirmLabel: 'Set',
        change: setDuration(edit.durationMs),
        canStart: !isRunning,
      };
    }
    case 'target':
      return {
        title: `Count down to ${formatTimeOfDay(edit.endAt, clockFormat)}?`,
        message: edit.isPast
          ? 'That time has passed, so the timer starts out of time.'
          : 'The timer starts now and reaches 0:00 at that time.',
        confirmLabel: 'Set and start',
        change: countDownTo(edit.endAt, clockFormat),
      };
    case 'countUp':
      return {
        title: 'Count up from 0:00?',
        message: 'The timer waits at 0:00 until you start it.',
        confirmLabel: 'Set',
        change: setTimerMode('countUp', clockFormat),
        canStart: true,
      };
    case 'clock':
      return {
        title: 'Show the time of day?',
        message: 'The timer stops, and the stage shows a clock in its place.',
        confirmLabel: 'Show clock',
        change: setTimerMode('clock', clockFormat),
      };
    case 'reset':
      return {
        title: 'Reset the timer?',
        message: `It stops and goes back to ${formatDuration(timer.mode === 'countUp' ? 0 : timer.durationMs)}.`,
        confirmLabel: 'Reset',
        change: resetTimer(),
      };
    case 'warning':
      return {
        title:
          edit.warnAtMs === 0
            ? 'Turn the warning off?'
            : `Warn at ${formatDuration(edit.warnAtMs)}?`,
        message:
          edit.warnAtMs === 0
            ? 'The time keeps its colour until it runs out.'
            : 'From then on, the time is in the warning colour.',
        confirmLabel: 'Set',
        change: setTimerOptions({ warnAtMs: edit.warnAtMs }),
      };
    case 'stopAtZero':
      return {
        title: edit.isEnabled ? 'Stop at zero?' : 'Count overtime?',
        message: edit.isEnabled
          ? 'When time runs out, the stage stays at 0:00.'
          : 'When time runs out, the stage counts on: +0:01, +0:02…',
        confirmLabel: 'Set',
        change: setTimerOptions({ stopAtZero: edit.isEnabled }),
      };
    case 'wallClock':
      return {
        title: edit.isEnabled ? 'Show the wall clock?' : 'Hide the wall clock?',
        message: 'It is a small time of day at the edge of the stage.',
        confirmLabel: edit.isEnabled ? 'Show clock' : 'Hide clock',
        change: setStageOptions({
          showWallClock: edit.isEnabled,
          ...clockFormat,
        }),
      };
  }
};
