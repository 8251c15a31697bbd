import type { ScreenService, Unsubscribe } from '../../src/services/types';

const acquireLock = (locks: Set<symbol>): Unsubscribe => {
  const lock = Symbol();
  locks.add(lock);
  return () => void locks.delete(lock);
};

export const createFakeScreen = () => {
  const wakeLocks = new Set<symbol>();
  const stageModeLocks = new Set<symbol>();
  let currentAppearance = 'system';

  const service: ScreenService = {
    setAppearance: appearance => {
      currentAppearance = appearance;
    },
    keepAwake: () => acquireLock(wakeLocks),
    enterStageMode: () => acquireLock(stageModeLocks),
  };
  return {
    ...service,
    getAppearance: () => currentAppearance,
    isKeptAwake: () => wakeLocks.size > 0,
    isInStageMode: () => stageModeLocks.size > 0,
  };
};
