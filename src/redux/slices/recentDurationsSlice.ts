import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { defineStoredList } from '../persistence/documents';
export const recentDurationsSchema = defineStoredList(v.number());

const initialState: v.InferOutput<typeof recentDurationsSchema> = [];

export const recentDurationsSlice = createSlice({
  name: 'recentDurations',
  initialState,
  reducers: {},
});
