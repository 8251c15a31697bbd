import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { SECOND_MS } from '../../domain/time';
import { useAndroidBack } from './useAndroidBack';

const AUTO_HIDE_DELAY_MS = 10 * SECOND_MS;

/** Android Back shows the panel rather than leaving. It hides by itself. */
export const useLeavePanel = () => {
  const [isVisible, setIsVisible] = useState(false);
  const showPanel = useCallback(() => setIsVisible(true), []);
  useAndroidBack(showPanel);

  useEffect(() => {
    if (!isVisible) return;
    AccessibilityInfo.announceForAccessibility('Leave button shown');
    const timeout = setTimeout(() => setIsVisible(false), AUTO_HIDE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isVisible]);

  return {
    isVisible,
    showPanel,
    hidePanel: () => setIsVisible(false),
  };
};
