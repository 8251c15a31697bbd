import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { parseNote } from '../../domain/input/text';
import { defineStoredList } from '../persistence/documents';

export const savedNotesSchema = defineStoredList(
  v.pipe(
    v.string(),
    v.check(text => parseNote(text).ok),
  ),
);

const initialState: v.InferOutput<typeof savedNotesSchema> = [
  'Wrap up',
  'Louder',
];

export const savedNotesSlice = createSlice({
  name: 'savedNotes',
  initialState,
  reducers: {
    /** `index` defaults to the end. The caller validates with `parseNewSavedNote`. */
    saveNote: (
      notes,
      { payload }: PayloadAction<{ text: string; index?: number }>,
    ) => {
      if (notes.includes(payload.text)) return;
      notes.splice(payload.index ?? notes.length, 0, payload.text);
    },
    deleteSavedNote: (notes, { payload }: PayloadAction<string>) =>
      notes.filter(text => text !== payload),
  },
});

export const { saveNote, deleteSavedNote } = savedNotesSlice.actions;
