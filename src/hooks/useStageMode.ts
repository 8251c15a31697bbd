import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from './useServices';

/** Allows landscape and hides Android's navigation bar, while focused. */
export const useStageMode = () => {
  const { screen } = useServices();
  useFocusEffect(useCallback(() => screen.enterStageMode(), [screen]));
};
