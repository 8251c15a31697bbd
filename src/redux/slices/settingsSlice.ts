import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

const defineSwitch = (defaultValue: boolean) =>
  v.fallback(v.boolean(), defaultValue);

export const settingsSchema = v.object({
  /** Empty means the role's own default, "Controller" or "Display". */
  defaultName: v.fallback(v.string(), ''),
  haptics: defineSwitch(true),
  keepAwake: defineSwitch(true),
  linkMode: v.fallback(v.picklist(['app', 'browser']), 'app'),
  appearance: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
  vibrationCues: defineSwitch(false),
  chimeCues: defineSwitch(false),
  hasSeenLeaveHint: defineSwitch(false),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: v.parse(settingsSchema, {}),
  reducers: {
    updateSettings: (settings, action: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...action.payload,
    }),
  },
});

export const { updateSettings } = settingsSlice.actions;
