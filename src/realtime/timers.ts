export type Timer = {
  /** Replaces the callback that is pending. */
  start(callback: () => void, delayMs: number): void;
  cancel(): void;
};

/** Timers with one lifetime. After `dispose`, none is pending or can start. */
export type TimerGroup = {
  createTimer(): Timer;
  dispose(): void;
};

export const createTimerGroup = (): TimerGroup => {
  const handles = new Map<Timer, ReturnType<typeof setTimeout>>();
  let isDisposed = false;

  const createTimer = () => {
    const timer: Timer = {
      start: (callback, delayMs) => {
        timer.cancel();
        if (isDisposed) return;
        const handle = setTimeout(() => {
          handles.delete(timer);
          callback();
        }, delayMs);
        handles.set(timer, handle);
      },
      cancel: () => {
        const handle = handles.get(timer);
        if (handle !== undefined) clearTimeout(handle);
        handles.delete(timer);
      },
    };
    return timer;
  };

  return {
    createTimer,
    dispose: () => {
      isDisposed = true;
      handles.forEach((_, timer) => timer.cancel());
    },
  };
};
