import { useNavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { turnPage } from '../../domain/changes/pageChanges';
import { createPageStepReader } from '../../domain/devices/pageTurnKeys';
import { useChangeSession } from '../../hooks/useChangeSession';
import { useServices } from '../../hooks/useServices';
import type { KeyEvent, Unsubscribe } from '../../services/types';
import { useIsTextFieldFocused } from '../Common';

/**
 * Subscribing takes the key focus. When the focus moves between two fields,
 * the blur arrives first, so an immediate subscription would end the editing.
 */
const SUBSCRIBE_DELAY_MS = 200;

/**
 * Turns pages with a clicker or pedal. Only the Controller mounts it: that
 * screen stays mounted under the others, so a press has exactly one listener.
 */
export const PageTurnKeys = () => {
  const { hardwareKeys, runtime } = useServices();
  const changeSession = useChangeSession();
  const isTextFieldFocused = useIsTextFieldFocused();
  const screenIndex = useNavigationState(state => state.index);
  const [readPageStep] = useState(createPageStepReader);

  const handleKeyEvent = useEffectEvent(({ key, action }: KeyEvent) => {
    const step = readPageStep(key, action, runtime.getMonotonicTime());
    if (step !== null) changeSession(turnPage(step));
  });

  // A change of screen can move the key focus too.
  useEffect(() => {
    if (isTextFieldFocused) return;
    let unsubscribe: Unsubscribe | undefined;
    const timeout = setTimeout(() => {
      unsubscribe = hardwareKeys.subscribe(event => handleKeyEvent(event));
    }, SUBSCRIBE_DELAY_MS);
    return () => {
      clearTimeout(timeout);
      unsubscribe?.();
    };
  }, [hardwareKeys, isTextFieldFocused, screenIndex]);

  return null;
};
