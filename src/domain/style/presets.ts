import { parseLabel } from '../input/text';
import { fail, type Result } from '../result';
import { DEFAULT_STYLE } from '../session/createState';
import type { StageStyle } from '../session/types';
import { pickColors, type StageColors } from './colors';

export const MAX_PRESET_COUNT = 30;
export const MAX_PRESET_LABEL_LENGTH = 24;

export type StylePreset = { id: string; label: string; style: StageStyle };

/** These set the colors only, so they suit any layout and scale. */
export const BUILT_IN_PRESETS: { label: string; colors: StageColors }[] = [
  { label: 'Default', colors: pickColors(DEFAULT_STYLE) },
  {
    label: 'Daylight',
    colors: {
      fg: '#000000',
      bg: '#FFFFFF',
      warn: '#B45309',
      overrun: '#DC2626',
    },
  },
  {
    label: 'High contrast',
    colors: {
      fg: '#FFFF00',
      bg: '#000000',
      warn: '#00E5FF',
      overrun: '#FF6BD6',
    },
  },
  {
    label: 'Dim red',
    colors: {
      fg: '#D42A2A',
      bg: '#000000',
      warn: '#D97706',
      overrun: '#FF8A8A',
    },
  },
  {
    label: 'Midnight',
    colors: {
      fg: '#DBEAFE',
      bg: '#0B1B3F',
      warn: '#FBBF24',
      overrun: '#F472B6',
    },
  },
  {
    label: 'Chalkboard',
    colors: {
      fg: '#FEF3C7',
      bg: '#10302A',
      warn: '#FB923C',
      overrun: '#F87171',
    },
  },
];

export const parsePresetLabel = (
  text: string,
  otherPresets: StylePreset[],
): Result<string> => {
  const result = parseLabel(
    text,
    MAX_PRESET_LABEL_LENGTH,
    'Enter a name for this preset.',
  );
  const isTaken =
    result.ok &&
    [...BUILT_IN_PRESETS, ...otherPresets].some(
      ({ label }) => label.toLowerCase() === result.value.toLowerCase(),
    );
  return isTaken ? fail('Another preset has that name.') : result;
};
