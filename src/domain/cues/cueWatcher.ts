import { detectCue, getNextCueAt, type Cue, type CueObservation } from './cues';

type CueWatcherOptions = {
  /** Null in the background, and until there is a state and a clock offset. */
  observe(): CueObservation | null;
  onCue(cue: Cue): void;
};

/** Call `check` at the start, and whenever an input of `observe` changes. */
export const createCueWatcher = ({ observe, onCue }: CueWatcherOptions) => {
  let previous: CueObservation | null = null;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  // A clock correction can cross the same threshold a second time.
  const lastDueAtByCue: Partial<Record<Cue, number>> = {};

  const stop = () => clearTimeout(timeout);

  const check = () => {
    stop();
    const current = observe();
    const event = previous && current && detectCue(previous, current);
    previous = current;
    if (current === null) return;

    const nextCueAt = getNextCueAt(current);
    if (nextCueAt !== null) {
      timeout = setTimeout(check, nextCueAt - current.now);
    }
    if (event && lastDueAtByCue[event.cue] !== event.dueAt) {
      lastDueAtByCue[event.cue] = event.dueAt;
      onCue(event.cue);
    }
  };

  return { check, stop };
};
