import type { Scope } from './scope';

/** Calls `onUnavailable` if the browser has no wake lock, or refuses it. */
export const keepScreenAwake = (scope: Scope, onUnavailable: () => void) => {
  if (!navigator.wakeLock) return onUnavailable();
  let pendingLock: Promise<WakeLockSentinel | void> | undefined;
  let isActive = true;

  const requestLock = () => {
    if (document.hidden) return;
    pendingLock = navigator.wakeLock.request('screen').catch(() => {
      if (isActive && !document.hidden) onUnavailable();
    });
  };

  // The browser releases the lock whenever the tab is hidden.
  scope.addListener(document, 'visibilitychange', requestLock);
  scope.addCleanup(() => {
    isActive = false;
    void pendingLock?.then(lock => lock?.release());
  });
  requestLock();
};
