import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { Appearance, AppState, Platform } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import Orientation from 'react-native-orientation-locker';
import type { ScreenService } from '../types';

// Android rejects both keep-awake calls once its activity is destroyed.
const warnOfKeepAwakeFailure = (error: unknown) =>
  console.warn('Keep-awake update failed:', error);

const setRotationAllowed = (isAllowed: boolean) => {
  if (DeviceInfo.isTablet()) {
    return;
  }
  if (isAllowed) {
    Orientation.unlockAllOrientations();
  } else {
    Orientation.lockToPortrait();
  }
};

const setStageMode = (isEnabled: boolean) => {
  setRotationAllowed(isEnabled);
  if (Platform.OS === 'android') {
    NavigationBar.setHidden(isEnabled);
  }
};

export const createScreenService = (): ScreenService => {
  let nextTagId = 0;
  // Two stage views overlap while one screen replaces the other.
  const stageHolders = new Set<symbol>();
  setRotationAllowed(false);
  // Android can start a new activity, with no lock, under the running bundle.
  AppState.addEventListener('change', state => {
    if (state === 'active') setRotationAllowed(stageHolders.size > 0);
  });

  return {
    setAppearance: appearance =>
      Appearance.setColorScheme(
        appearance === 'system' ? 'unspecified' : appearance,
      ),

    keepAwake() {
      const tag = `wingcue-${nextTagId++}`;
      activateKeepAwakeAsync(tag).catch(warnOfKeepAwakeFailure);
      return () => {
        deactivateKeepAwake(tag).catch(warnOfKeepAwakeFailure);
      };
    },

    enterStageMode() {
      const holder = Symbol();
      stageHolders.add(holder);
      setStageMode(true);
      return () => {
        stageHolders.delete(holder);
        setStageMode(stageHolders.size > 0);
      };
    },
  };
};
