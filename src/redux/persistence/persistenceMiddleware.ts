import type { Middleware } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../../services/types';
import type { RootState } from '../rootReducer';
import { writeDocument } from './documents';
import { removeStoredSession, writeStoredSession } from './storedSessions';
import { STORED_SLICE_NAMES } from './storedSlices';

const writeChangedSlices = (
  storage: KeyValueStorage,
  previous: RootState,
  current: RootState,
) =>
  STORED_SLICE_NAMES.filter(name => current[name] !== previous[name]).map(
    name => writeDocument(storage, name, current[name]),
  );

const writeChangedSession = (
  storage: KeyValueStorage,
  { session: previous }: RootState,
  { session: { membership, state, resumeData } }: RootState,
) =>
  membership &&
  state &&
  (state !== previous.state || resumeData !== previous.resumeData)
    ? writeStoredSession(storage, membership, { state, resumeData })
    : null;

const removeUnlistedSessions = (
  storage: KeyValueStorage,
  { recentSessions: previous }: RootState,
  { recentSessions: current }: RootState,
) =>
  previous
    .filter(({ code }) => !current.some(session => session.code === code))
    .map(({ code }) => removeStoredSession(storage, code));

/** Writes what each action changed, at once: the app can be killed any time. */
export const createPersistenceMiddleware =
  (
    storage: KeyValueStorage,
    onSaveError: () => void,
  ): Middleware<object, RootState> =>
  store =>
  next =>
  action => {
    const previous = store.getState();
    const result = next(action);
    const current = store.getState();
    Promise.all([
      ...writeChangedSlices(storage, previous, current),
      writeChangedSession(storage, previous, current),
      ...removeUnlistedSessions(storage, previous, current),
    ]).catch(() => {
      // A display stores only copies, and an error message would cover its stage.
      if (current.session.membership?.role !== 'display') onSaveError();
    });
    return result;
  };
