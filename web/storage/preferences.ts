import * as v from 'valibot';
import { defineDocument } from './documents';

const defineSwitch = (name: string) =>
  defineDocument('localStorage', name, v.boolean());

export const storedChimeSwitch = defineSwitch('chime');
export const storedVibrationSwitch = defineSwitch('vibration');
export const storedSleepHintSeen = defineSwitch('sleepHintSeen');
