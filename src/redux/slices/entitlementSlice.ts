import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { Entitlement } from '../../domain/entitlement';

export const entitlementSchema = v.object({
  pro: v.boolean(),
  checkedAt: v.number(),
});

const initialState: Entitlement = { pro: false, checkedAt: 0 };

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementChecked: (_entitlement, action: PayloadAction<Entitlement>) =>
      action.payload,
  },
});
