import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { defineStoredList } from '../persistence/documents';

const MAX_RECENT_SESSION_COUNT = 50;

const recentSessionSchema = v.object({
  code: v.string(),
  pin: v.nullable(v.string()),
  displayKey: v.nullable(v.string()),
  name: v.string(),
  role: v.picklist(['controller', 'display']),
  deviceName: v.string(),
  lastUsed: v.number(),
});

export const recentSessionsSchema = defineStoredList(recentSessionSchema);

export type RecentSession = v.InferOutput<typeof recentSessionSchema>;

const excludeCode = (sessions: RecentSession[], code: string) =>
  sessions.filter(session => session.code !== code);

/** Most recent first. A session's stored state is deleted with its entry. */
export const recentSessionsSlice = createSlice({
  name: 'recentSessions',
  initialState: [] as RecentSession[],
  reducers: {
    addRecentSession: (sessions, { payload }: PayloadAction<RecentSession>) => {
      // A display-only link has no PIN, and must not erase the stored one.
      const previous = sessions.find(({ code }) => code === payload.code);
      const session = { ...payload, pin: payload.pin ?? previous?.pin ?? null };
      return [session, ...excludeCode(sessions, payload.code)].slice(
        0,
        MAX_RECENT_SESSION_COUNT,
      );
    },
    removeRecentSession: (sessions, { payload }: PayloadAction<string>) =>
      excludeCode(sessions, payload),
  },
});

export const { addRecentSession, removeRecentSession } =
  recentSessionsSlice.actions;
