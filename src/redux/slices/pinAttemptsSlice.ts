import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';

export const pinAttemptsSchema = v.object({
  failureCount: v.number(),
  blockedUntil: v.number(),
});

const initialState: v.InferOutput<typeof pinAttemptsSchema> = {
  failureCount: 0,
  blockedUntil: 0,
};

export const pinAttemptsSlice = createSlice({
  name: 'pinAttempts',
  initialState,
  reducers: {},
});
