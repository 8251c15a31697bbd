import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';

export const supportDraftSchema = v.object({
  message: v.string(),
  replyTo: v.string(),
});

const initialState: v.InferOutput<typeof supportDraftSchema> = {
  message: '',
  replyTo: '',
};

export const supportDraftSlice = createSlice({
  name: 'supportDraft',
  initialState,
  reducers: {},
});
