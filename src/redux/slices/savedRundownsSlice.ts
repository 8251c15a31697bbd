import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import {
  MAX_SAVED_RUNDOWN_COUNT,
  type SavedRundown,
} from '../../domain/rundown/savedRundowns';
import { segmentSchema } from '../../domain/session/schema';
import { defineStoredList } from '../persistence/documents';

export const savedRundownsSchema = defineStoredList<SavedRundown>(
  v.object({
    id: v.string(),
    name: v.string(),
    segments: v.array(v.omit(segmentSchema, ['id'])),
  }),
);

const initialState: SavedRundown[] = [];

export const savedRundownsSlice = createSlice({
  name: 'savedRundowns',
  initialState,
  reducers: {
    /** Replaces the rundown with the same id, or adds it at the top. */
    saveRundown: (rundowns, { payload }: PayloadAction<SavedRundown>) => {
      const index = rundowns.findIndex(({ id }) => id === payload.id);
      if (index >= 0) {
        rundowns[index] = payload;
      } else if (rundowns.length < MAX_SAVED_RUNDOWN_COUNT) {
        rundowns.unshift(payload);
      }
    },
    deleteRundown: (rundowns, action: PayloadAction<string>) =>
      rundowns.filter(({ id }) => id !== action.payload),
  },
});

export const { saveRundown, deleteRundown } = savedRundownsSlice.actions;
