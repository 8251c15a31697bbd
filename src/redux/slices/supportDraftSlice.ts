import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

export const supportDraftSchema = v.object({
  message: v.string(),
  replyTo: v.string(),
  includesDiagnostics: v.boolean(),
  /** Set by the first submit, so that the server stores a retry only once. */
  requestId: v.nullable(v.string()),
});

type SupportDraft = v.InferOutput<typeof supportDraftSchema>;

const initialState: SupportDraft = {
  message: '',
  replyTo: '',
  includesDiagnostics: false,
  requestId: null,
};

export const supportDraftSlice = createSlice({
  name: 'supportDraft',
  initialState,
  reducers: {
    /** An edit makes a new request: the server may hold the unedited one. */
    editSupportDraft: (
      draft,
      action: PayloadAction<Partial<SupportDraft>>,
    ) => ({ ...draft, requestId: null, ...action.payload }),
    clearSupportDraft: () => initialState,
  },
});

export const { editSupportDraft, clearSupportDraft } =
  supportDraftSlice.actions;
