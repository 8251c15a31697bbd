import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { stageStyleSchema } from '../../domain/session/schema';
import { MAX_PRESET_COUNT, type StylePreset } from '../../domain/style/presets';
import { defineStoredList } from '../persistence/documents';

export const presetsSchema = defineStoredList<StylePreset>(
  v.object({ id: v.string(), label: v.string(), style: stageStyleSchema }),
);

const initialState: StylePreset[] = [];

export const presetsSlice = createSlice({
  name: 'presets',
  initialState,
  reducers: {
    addPreset: (presets, action: PayloadAction<StylePreset>) => {
      if (presets.length < MAX_PRESET_COUNT) presets.push(action.payload);
    },
    renamePreset: (
      presets,
      { payload }: PayloadAction<Pick<StylePreset, 'id' | 'label'>>,
    ) => {
      const preset = presets.find(({ id }) => id === payload.id);
      if (preset) preset.label = payload.label;
    },
    deletePreset: (presets, action: PayloadAction<string>) =>
      presets.filter(({ id }) => id !== action.payload),
  },
});

export const { addPreset, renamePreset, deletePreset } = presetsSlice.actions;
