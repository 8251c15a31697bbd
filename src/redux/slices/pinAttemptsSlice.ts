import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import {
  addPinFailure,
  NO_PIN_ATTEMPTS,
} from '../../domain/session/pinAttempts';

export const pinAttemptsSchema = v.object({
  failureCount: v.number(),
  blockedUntil: v.number(),
});

export const pinAttemptsSlice = createSlice({
  name: 'pinAttempts',
  initialState: NO_PIN_ATTEMPTS,
  reducers: {
    recordPinFailure: (attempts, action: PayloadAction<{ now: number }>) =>
      addPinFailure(attempts, action.payload.now),
    clearPinFailures: () => NO_PIN_ATTEMPTS,
  },
});

export const { recordPinFailure, clearPinFailures } = pinAttemptsSlice.actions;
