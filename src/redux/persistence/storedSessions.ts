import * as v from 'valibot';
import { sessionStateSchema } from '../../domain/session/schema';
import type { Role } from '../../domain/session/types';
import type { KeyValueStorage } from '../../services/types';
import { readDocument, removeDocument, writeDocument } from './documents';

const storedSessionSchema = v.object({
  state: sessionStateSchema,
  resumeData: v.object({
    sessionToken: v.nullable(v.string()),
    publicUrl: v.nullable(v.string()),
    clockOffsetMs: v.nullable(v.number()),
    signedState: v.nullable(
      v.object({ payload: v.string(), signature: v.string() }),
    ),
  }),
});

type StoredSession = v.InferOutput<typeof storedSessionSchema>;

// A token is for one role, so joining as a display keeps the controller's.
type SessionKey = { code: string; role: Role };

const getName = ({ code, role }: SessionKey) => `sessions/${code}/${role}`;

export const readStoredSession = (storage: KeyValueStorage, key: SessionKey) =>
  readDocument(storage, getName(key), storedSessionSchema);

export const writeStoredSession = (
  storage: KeyValueStorage,
  key: SessionKey,
  session: StoredSession,
) => writeDocument(storage, getName(key), session);

export const removeStoredSession = (storage: KeyValueStorage, code: string) =>
  Promise.all([
    removeDocument(storage, getName({ code, role: 'controller' })),
    removeDocument(storage, getName({ code, role: 'display' })),
  ]);
