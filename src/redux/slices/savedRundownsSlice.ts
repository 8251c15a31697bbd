import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { segmentSchema } from '../../domain/session/schema';
import { defineStoredList } from '../persistence/documents';
export const savedRundownsSchema = defineStoredList(
  v.object({
    id: v.string(),
    name: v.string(),
    segments: v.array(segmentSchema),
  }),
);

const initialState: v.InferOutput<typeof savedRundownsSchema> = [];

export const savedRundownsSlice = createSlice({
  name: 'savedRundowns',
  initialState,
  reducers: {},
});
