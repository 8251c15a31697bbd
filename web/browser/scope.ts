export type Scope = ReturnType<typeof createScope>;

/** Collects the listeners and timeouts of one lifetime, to end them together. */
export const createScope = () => {
  const cleanups: (() => void)[] = [];
  const addCleanup = (cleanup: () => void) => void cleanups.push(cleanup);

  return {
    addCleanup,
    addListener: (
      target: EventTarget,
      type: string,
      listener: (event: Event) => void,
    ) => {
      target.addEventListener(type, listener);
      addCleanup(() => target.removeEventListener(type, listener));
    },
    /** Returns a function that schedules `callback`, replacing any earlier call. */
    createTimeout: (callback: () => void) => {
      let timeoutId: number | undefined;
      addCleanup(() => clearTimeout(timeoutId));
      return (delayMs: number) => {
        clearTimeout(timeoutId);
        timeoutId = window.setTimeout(callback, delayMs);
      };
    },
    dispose: () => cleanups.splice(0).forEach(cleanup => cleanup()),
  };
};
