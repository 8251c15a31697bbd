import type { ScreenService, Unsubscribe } from '../../src/services/types';

const acquireLock = (locks: Set<symbol>): Unsubscribe => {
  const lock = Symbol();
  locks.add(lock);
  return () => void locks.delete(lock);
};

export const createFakeScreen = () => {
  const wakeLocks = new Set<symbol>();
  const stageModeLocks = new Set<symbol>();

  const service: ScreenService = {
    keepAwake: () => acquireLock(wakeLocks),
    enterStageMode: () => acquireLock(stageModeLocks),
  };
  return {
    ...service,
    isKeptAwake: () => wakeLocks.size > 0,
    isInStageMode: () => stageModeLocks.size > 0,
  };
};
