import { recordSegmentStart } from '../rundown/progress';
import type {
  ClockFormat,
  SessionChange,
  Timer,
  TimerMode,
} from '../session/types';
import * as rules from '../timer/timer';

const changeTimer =
  (update: (timer: Timer, now: number) => Timer): SessionChange =>
  (state, now) => ({
    timer: update(rules.resolveTimer(state.timer, now), now),
  });

/** Starting the timer also starts the segment and takes the logo down. */
const runTimer =
  (start: (timer: Timer, now: number) => Timer): SessionChange =>
  (state, now) => {
    const previousTimer = rules.resolveTimer(state.timer, now);
    const timer = start(previousTimer, now);
    if (timer === previousTimer) return {};
    return {
      timer,
      logo: { ...state.logo, visible: false },
      progress: recordSegmentStart(state.progress, now),
    };
  };

export const startTimer = () => runTimer(rules.startTimer);

/** Applies `change` and starts the timer, in one revision. */
export const appendStart =
  (change: SessionChange): SessionChange =>
  (state, now) => {
    const sections = change(state, now);
    return { ...sections, ...startTimer()({ ...state, ...sections }, now) };
  };

export const pauseTimer = () => changeTimer(rules.pauseTimer);

export const resetTimer = () => changeTimer(rules.resetTimer);

export const setDuration = (durationMs: number) =>
  changeTimer((timer, now) => rules.setTimerDuration(timer, durationMs, now));

export const adjustTimer = (deltaMs: number) =>
  changeTimer((timer, now) => rules.adjustTimer(timer, deltaMs, now));

export const setTimerOptions = (
  options: Partial<Pick<Timer, 'warnAtMs' | 'stopAtZero'>>,
) => changeTimer(timer => ({ ...timer, ...options }));

export const setTimerMode =
  (
    mode: Exclude<TimerMode, 'target'>,
    clockFormat: ClockFormat,
  ): SessionChange =>
  state => ({
    timer: rules.setTimerMode(state.timer, mode),
    stageOptions: { ...state.stageOptions, ...clockFormat },
  });

export const countDownTo =
  (endAt: number, clockFormat: ClockFormat): SessionChange =>
  (state, now) => ({
    ...runTimer(timer => rules.setTimerTarget(timer, endAt))(state, now),
    stageOptions: { ...state.stageOptions, ...clockFormat },
  });
