import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { defineStoredList } from '../persistence/documents';
export const savedNotesSchema = defineStoredList(v.string());

const initialState: v.InferOutput<typeof savedNotesSchema> = [
  'Wrap up',
  'Louder',
];

export const savedNotesSlice = createSlice({
  name: 'savedNotes',
  initialState,
  reducers: {},
});
