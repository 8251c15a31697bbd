import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { stageStyleSchema } from '../../domain/session/schema';
import { defineStoredList } from '../persistence/documents';
export const presetsSchema = defineStoredList(
  v.object({ id: v.string(), label: v.string(), style: stageStyleSchema }),
);

const initialState: v.InferOutput<typeof presetsSchema> = [];

export const presetsSlice = createSlice({
  name: 'presets',
  initialState,
  reducers: {},
});
