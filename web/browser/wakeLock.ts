import type { Scope } from './scope';

const GESTURE_EVENTS = ['click', 'touchend', 'keydown'];

/** Calls `onUnavailable` if the browser has no wake lock, or refuses it. */
export const keepScreenAwake = (scope: Scope, onUnavailable: () => void) => {
  if (!navigator.wakeLock) return onUnavailable();
  let pendingLock: Promise<WakeLockSentinel | void> | undefined;
  let isActive = true;
  let wasRefused = false;

  const requestLock = () => {
    if (document.hidden) return;
    wasRefused = false;
    pendingLock = navigator.wakeLock.request('screen').catch(() => {
      wasRefused = true;
      if (isActive && !document.hidden) onUnavailable();
    });
  };

  // The browser releases the lock whenever the tab is hidden.
  scope.addListener(document, 'visibilitychange', requestLock);
  // Safari can refuse a request that follows no gesture, as after a reload.
  for (const type of GESTURE_EVENTS) {
    scope.addListener(document, type, () => {
      if (wasRefused) requestLock();
    });
  }
  scope.addCleanup(() => {
    isActive = false;
    void pendingLock?.then(lock => lock?.release());
  });
  requestLock();
};
