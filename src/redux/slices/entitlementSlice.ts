import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';

export const entitlementSchema = v.object({
  pro: v.boolean(),
  checkedAt: v.number(),
});

const initialState: v.InferOutput<typeof entitlementSchema> = {
  pro: false,
  checkedAt: 0,
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {},
});
