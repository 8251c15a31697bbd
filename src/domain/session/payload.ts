import { exceedsDepth, isDeepEqual } from '../json';
import { parseSessionState } from './schema';
import type { SessionState } from './types';

const MAX_PAYLOAD_BYTES = 96 * 1024;
/** Keeps unknown fields from overflowing the stack of a recursive function. */
const MAX_STATE_DEPTH = 16;

export const encodePayload = (state: SessionState) => JSON.stringify(state);

/** The relay measures the payload as a JSON string, with its escapes. */
export const fitsPayloadLimit = (state: SessionState) =>
  new TextEncoder().encode(JSON.stringify(encodePayload(state))).length <=
  MAX_PAYLOAD_BYTES;

/**
 * Returns null if `payload` is invalid. Each section that equals the one in
 * `previous` keeps its identity, and so does the state if all of them do.
 */
export const decodePayload = (
  payload: string,
  previous: SessionState | null,
): SessionState | null => {
  const state = parseSessionState(payload);
  if (!state || exceedsDepth(state, MAX_STATE_DEPTH)) return null;
  if (!previous) return state;
  const fields: Record<string, unknown> = state;
  for (const [name, value] of Object.entries(previous)) {
    if (isDeepEqual(fields[name], value)) fields[name] = value;
  }
  return isDeepEqual(state, previous) ? previous : state;
};
