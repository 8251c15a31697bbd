import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { MAX_DURATION_MS, MIN_DURATION_MS } from '../../domain/limits';
import { defineStoredList } from '../persistence/documents';

const MAX_RECENT_DURATION_COUNT = 5;

/** In milliseconds, newest first. */
export const recentDurationsSchema = defineStoredList(
  v.pipe(
    v.number(),
    v.integer(),
    v.minValue(MIN_DURATION_MS),
    v.maxValue(MAX_DURATION_MS),
  ),
);

const initialState: v.InferOutput<typeof recentDurationsSchema> = [];

export const recentDurationsSlice = createSlice({
  name: 'recentDurations',
  initialState,
  reducers: {
    recordDuration: (durations, { payload }: PayloadAction<number>) =>
      [payload, ...durations.filter(duration => duration !== payload)].slice(
        0,
        MAX_RECENT_DURATION_COUNT,
      ),
  },
});

export const { recordDuration } = recentDurationsSlice.actions;
