import { combineSlices } from '@reduxjs/toolkit';
import { diagnosticsSlice } from './slices/diagnosticsSlice';
import { entitlementSlice } from './slices/entitlementSlice';
import { pinAttemptsSlice } from './slices/pinAttemptsSlice';
import { presetsSlice } from './slices/presetsSlice';
import { recentDurationsSlice } from './slices/recentDurationsSlice';
import { recentSessionsSlice } from './slices/recentSessionsSlice';
import { savedNotesSlice } from './slices/savedNotesSlice';
import { savedRundownsSlice } from './slices/savedRundownsSlice';
import { sessionSlice } from './slices/sessionSlice';
import { settingsSlice } from './slices/settingsSlice';
import { supportDraftSlice } from './slices/supportDraftSlice';

export const rootReducer = combineSlices(
  diagnosticsSlice,
  entitlementSlice,
  pinAttemptsSlice,
  presetsSlice,
  recentDurationsSlice,
  recentSessionsSlice,
  savedNotesSlice,
  savedRundownsSlice,
  sessionSlice,
  settingsSlice,
  supportDraftSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
