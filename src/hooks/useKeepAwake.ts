import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppSelector } from './useRedux';
import { useServices } from './useServices';

/** Keeps the screen on while the calling screen has focus, if Settings allow. */
export const useKeepAwake = () => {
  const { screen } = useServices();
  const isEnabled = useAppSelector(root => root.settings.keepAwake);
  useFocusEffect(
    useCallback(
      () => (isEnabled ? screen.keepAwake() : undefined),
      [isEnabled, screen],
    ),
  );
};
