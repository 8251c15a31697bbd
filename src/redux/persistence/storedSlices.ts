import type * as v from 'valibot';
import type { KeyValueStorage } from '../../services/types';
import type { RootState } from '../rootReducer';
import { diagnosticsSchema } from '../slices/diagnosticsSlice';
import { entitlementSchema } from '../slices/entitlementSlice';
import { pinAttemptsSchema } from '../slices/pinAttemptsSlice';
import { presetsSchema } from '../slices/presetsSlice';
import { recentDurationsSchema } from '../slices/recentDurationsSlice';
import { recentSessionsSchema } from '../slices/recentSessionsSlice';
import { savedNotesSchema } from '../slices/savedNotesSlice';
import { savedRundownsSchema } from '../slices/savedRundownsSlice';
import { settingsSchema } from '../slices/settingsSlice';
import { supportDraftSchema } from '../slices/supportDraftSlice';
import { readDocument } from './documents';

type StoredSlices = Omit<RootState, 'session'>;

const schemas: {
  [Name in keyof StoredSlices]: v.GenericSchema<unknown, StoredSlices[Name]>;
} = {
  diagnostics: diagnosticsSchema,
  entitlement: entitlementSchema,
  pinAttempts: pinAttemptsSchema,
  presets: presetsSchema,
  recentDurations: recentDurationsSchema,
  recentSessions: recentSessionsSchema,
  savedNotes: savedNotesSchema,
  savedRundowns: savedRundownsSchema,
  settings: settingsSchema,
  supportDraft: supportDraftSchema,
};

/** Each is one document in storage, under the slice's name. */
export const STORED_SLICE_NAMES = Object.keys(schemas) as Array<
  keyof StoredSlices
>;

export const readStoredSlices = async (
  storage: KeyValueStorage,
): Promise<Partial<StoredSlices>> =>
  Object.fromEntries(
    await Promise.all(
      STORED_SLICE_NAMES.map(async name => [
        name,
        await readDocument<unknown>(storage, name, schemas[name]),
      ]),
    ),
  );
