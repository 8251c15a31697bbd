import { configureStore } from '@reduxjs/toolkit';
import { createApiClient } from '../api/client';
import type { Services } from '../services/types';
import { loadDeviceSecret } from './persistence/deviceSecret';
import { createPersistenceMiddleware } from './persistence/persistenceMiddleware';
import { readStoredSlices } from './persistence/storedSlices';
import { rootReducer } from './rootReducer';
import type { ThunkContext } from './thunk';

/** Builds the store from what the device has stored. Never rejects. */
export const loadStore = async (
  services: Services,
  onSaveError: () => void,
) => {
  const { runtime, serverUrl, storage } = services;
  const [preloadedState, deviceSecret] = await Promise.all([
    readStoredSlices(storage),
    loadDeviceSecret(services),
  ]);
  const context: ThunkContext = {
    services,
    api: createApiClient({ runtime, serverUrl, deviceSecret }),
    connection: null,
  };
  return configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // These debug checks walk a 200-segment state on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createPersistenceMiddleware(storage, onSaveError)),
  });
};

export type AppStore = Awaited<ReturnType<typeof loadStore>>;
