import type {
  Cue,
  FeedbackService,
  HapticEffect,
} from '../../src/services/types';

export const createFakeFeedback = () => {
  const haptics: HapticEffect[] = [];
  const cues: Cue[] = [];
  let chimeCount = 0;

  const service: FeedbackService = {
    playHaptic: effect => void haptics.push(effect),
    vibrateCue: cue => void cues.push(cue),
    playChime() {
      chimeCount += 1;
    },
  };
  return { ...service, haptics, cues, getChimeCount: () => chimeCount };
};
