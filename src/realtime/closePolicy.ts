import type { AttemptEnd } from './joinAttempt';
import type { StatusEvent } from './status';

const INVALID_TOKEN = 4401;
const JOIN_TIMEOUT = 4408;
const REPLACED = 4409;
const DISCONNECTED = 4410;

type Device = { isOwner: boolean; isResumingDisplay: boolean };

type CloseReaction = {
  event: StatusEvent;
  shouldDiscardTokens?: boolean;
};

export const getCloseReaction = (
  { code, denialReason }: AttemptEnd,
  { isOwner, isResumingDisplay }: Device,
): CloseReaction => {
  if (denialReason) {
    const isRetrying = isResumingDisplay;
    return { event: { type: 'denied', reason: denialReason, isRetrying } };
  }
  if (code === INVALID_TOKEN) {
    return { event: { type: 'connectionLost' }, shouldDiscardTokens: true };
  }
  if (code === JOIN_TIMEOUT) return { event: { type: 'hostAbsent' } };
  if (code === REPLACED) return { event: { type: 'replaced' } };
  if (code === DISCONNECTED && !isOwner) {
    return { event: { type: 'removed' }, shouldDiscardTokens: true };
  }
  return { event: { type: 'connectionLost' } };
};
