import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { defineStoredList } from '../persistence/documents';

const MAX_ENTRY_COUNT = 200;

const entrySchema = v.object({ loggedAt: v.number(), text: v.string() });

export const diagnosticsSchema = defineStoredList(entrySchema);

type DiagnosticEntry = v.InferOutput<typeof entrySchema>;

/** Recent connection events. They hold no code, PIN, token, name or note. */
export const diagnosticsSlice = createSlice({
  name: 'diagnostics',
  initialState: [] as DiagnosticEntry[],
  reducers: {
    logDiagnostic: (entries, { payload }: PayloadAction<DiagnosticEntry>) =>
      entries.at(-1)?.text === payload.text
        ? entries
        : [...entries, payload].slice(-MAX_ENTRY_COUNT),
  },
});

export const { logDiagnostic } = diagnosticsSlice.actions;

export const formatDiagnostics = (
  entries: DiagnosticEntry[],
  deviceDescription: string,
) =>
  [
    deviceDescription,
    ...entries.map(
      ({ loggedAt, text }) => `${new Date(loggedAt).toISOString()} ${text}`,
    ),
  ].join('\n');
