import {
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';
import { Platform, Vibration } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { GAP_MS, PULSE_COUNTS, PULSE_MS } from '../../domain/cues/vibration';
import type { FeedbackService } from '../types';

const HAPTIC_TYPES = {
  tap: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

/** iOS takes the delay before each pulse; Android alternates off and on. */
const buildVibrationPattern = (pulseCount: number) =>
  Array.from({ length: pulseCount }).flatMap((_, index) =>
    Platform.OS === 'ios'
      ? [index === 0 ? 0 : PULSE_MS + GAP_MS]
      : [index === 0 ? 0 : GAP_MS, PULSE_MS],
  );

export const createFeedbackService = (): FeedbackService => {
  // Created on first use: most devices never turn the chime on.
  let chimePlayer: AudioPlayer | undefined;

  const playChimeFromStart = async () => {
    await setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: 'mixWithOthers',
    });
    if (chimePlayer) {
      await chimePlayer.seekTo(0);
    }
    chimePlayer ??= createAudioPlayer(require('../../assets/sounds/chime.wav'));
    chimePlayer.play();
  };

  return {
    playHaptic: effect => trigger(HAPTIC_TYPES[effect]),
    vibrateCue(cue) {
      // iOS ignores a pattern while another is playing.
      Vibration.cancel();
      Vibration.vibrate(buildVibrationPattern(PULSE_COUNTS[cue]));
    },
    playChime() {
      // iOS refuses to activate the audio session during a phone call.
      playChimeFromStart().catch(error =>
        console.warn('Chime playback failed:', error),
      );
    },
  };
};
