import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { LifecycleService } from '../types';

export const createLifecycleService = (): LifecycleService => {
  // The default probe polls a Google host, and fails on a LAN with no internet.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', state => {
        // An inactive iOS app is still visible and running, as under a prompt.
        if (state !== 'inactive') {
          listener(state === 'active');
        }
      });
      return () => subscription.remove();
    },

    subscribeToNetworkChange(listener) {
      let previousType: string | undefined;
      // NetInfo also reports the initial state and changes of signal strength.
      return NetInfo.addEventListener(({ type }) => {
        const hasChanged = previousType !== undefined && type !== previousType;
        previousType = type;
        if (hasChanged) {
          listener();
        }
      });
    },
  };
};
