import { isNoteVisible } from '../session/notes';
import type { SessionState, Timer } from '../session/types';
import { SECOND_MS } from '../time';
import { isCountingDown } from '../timer/timer';

export type Cue = 'warning' | 'zero' | 'note';

export type CueObservation = {
  state: SessionState;
  /** The session time. */
  now: number;
  isOnline: boolean;
};

/** `dueAt` is the session time of the cause, and identifies the occurrence. */
type CueEvent = { cue: Cue; dueAt: number };

/** A later cue would give the performer the wrong time, so it is dropped. */
const MAX_CUE_DELAY_MS = 3 * SECOND_MS;

/** In order of time. Empty unless the timer is counting down. */
const getTimerEvents = (timer: Timer): CueEvent[] =>
  timer.status === 'running' && timer.endAt !== null && isCountingDown(timer)
    ? [
        { cue: 'warning', dueAt: timer.endAt - timer.warnAtMs },
        { cue: 'zero', dueAt: timer.endAt },
      ]
    : [];

const detectTimerEvents = (
  previous: CueObservation,
  { state, now }: CueObservation,
  isLiveUpdate: boolean,
) => {
  const changedAt = state.sectionVersions.timer?.changedAt ?? 0;
  const pendingCues = getTimerEvents(previous.state.timer)
    .filter(({ dueAt }) => dueAt > previous.now)
    .map(({ cue }) => cue);
  const hasTimerChanged = state.timer !== previous.state.timer;

  return (
    getTimerEvents(state.timer)
      .filter(({ cue, dueAt }) => dueAt <= now && pendingCues.includes(cue))
      .filter(() => isLiveUpdate || !hasTimerChanged)
      // An adjustment that skips a threshold is due when it was made.
      .map(({ cue, dueAt }) => ({ cue, dueAt: Math.max(dueAt, changedAt) }))
  );
};

const detectNoteEvents = (
  previous: CueObservation,
  { state: { notes, display }, now }: CueObservation,
): CueEvent[] =>
  notes.shownAt !== null &&
  notes.shownAt !== previous.state.notes.shownAt &&
  isNoteVisible(notes, now) &&
  !display.blank
    ? [{ cue: 'note', dueAt: notes.shownAt }]
    : [];

/**
 * The most urgent cue between two observations, or null. An offline device
 * cues from the timer that it has, but not from the state that it rejoins to.
 */
export const detectCue = (
  previous: CueObservation,
  current: CueObservation,
): CueEvent | null => {
  const isLiveUpdate = previous.isOnline && current.isOnline;
  const events = [
    ...(isLiveUpdate ? detectNoteEvents(previous, current) : []),
    ...detectTimerEvents(previous, current, isLiveUpdate),
  ].filter(({ dueAt }) => current.now - dueAt <= MAX_CUE_DELAY_MS);
  return events.pop() ?? null;
};

/** The session time of the timer's next cue, or null if none is due. */
export const getNextCueAt = ({ state, now }: CueObservation) =>
  getTimerEvents(state.timer).find(({ dueAt }) => dueAt > now)?.dueAt ?? null;
