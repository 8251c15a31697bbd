import { useCallback } from 'react';
import type { HapticEffect } from '../services/types';
import { useAppSelector } from './useRedux';
import { useServices } from './useServices';

/** Returns a function that plays a haptic effect, if Settings allow. */
export const useHaptics = () => {
  const { feedback } = useServices();
  const isEnabled = useAppSelector(root => root.settings.haptics);
  return useCallback(
    (effect: HapticEffect) => {
      if (isEnabled) feedback.playHaptic(effect);
    },
    [feedback, isEnabled],
  );
};
