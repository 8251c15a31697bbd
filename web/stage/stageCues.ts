import type { Cue } from '../../src/domain/cues/cues';
import { createCueWatcher } from '../../src/domain/cues/cueWatcher';
import {
  GAP_MS,
  PULSE_COUNTS,
  PULSE_MS,
} from '../../src/domain/cues/vibration';
import { getElement, getPart } from '../browser/dom';
import type { Scope } from '../browser/scope';
import type { DisplaySession } from '../session/displaySession';
import {
  storedChimeSwitch,
  storedVibrationSwitch,
} from '../storage/preferences';

/** Rejects if the browser requires a user gesture first. */
const playChime = () => {
  const audio = getElement<HTMLAudioElement>('#chime');
  audio.currentTime = 0;
  return audio.play();
};

const vibrateCue = async (cue: Cue) => {
  const pulses = Array.from({ length: PULSE_COUNTS[cue] }, () => [
    PULSE_MS,
    GAP_MS,
  ]);
  if (!navigator.vibrate(pulses.flat()))
    throw new Error('Vibration is blocked');
};

/**
 * Returns a function that calls `playCue` if the switch is on. If the browser
 * refuses, the switch shows as off: a press is the gesture that it requires.
 */
const bindCueSwitch = (
  button: HTMLElement,
  storedSwitch: typeof storedChimeSwitch,
  playCue: (cue: Cue) => Promise<void>,
) => {
  let isOn = false;
  const setSwitch = (value: boolean) => {
    isOn = value;
    button.setAttribute('aria-checked', String(isOn));
  };
  const playIfOn = (cue: Cue) => {
    if (isOn) playCue(cue).catch(() => setSwitch(false));
  };
  button.onclick = () => {
    setSwitch(!isOn);
    storedSwitch.write(isOn);
    playIfOn('note');
  };
  setSwitch(storedSwitch.read() ?? false);
  return playIfOn;
};

/** Returns the function to call when the session has changed. */
export const startStageCues = (
  root: HTMLElement,
  session: DisplaySession,
  scope: Scope,
) => {
  const vibrationButton = getPart(root, 'vibration');
  // Desktop Chrome has the method, but no motor.
  vibrationButton.hidden = !(
    'vibrate' in navigator && navigator.maxTouchPoints
  );
  const players = [
    bindCueSwitch(getPart(root, 'chime'), storedChimeSwitch, playChime),
    bindCueSwitch(vibrationButton, storedVibrationSwitch, vibrateCue),
  ];
  const watcher = createCueWatcher({
    observe: () => {
      const { state, status, client } = session;
      const now = client.getSessionTime();
      return state === null || now === null || document.hidden
        ? null
        : { state, now, isOnline: status.phase === 'online' };
    },
    onCue: cue => players.forEach(playIfOn => playIfOn(cue)),
  });
  scope.addListener(document, 'visibilitychange', watcher.check);
  scope.addCleanup(watcher.stop);
  return watcher.check;
};
