import type { DenialReason } from '../domain/session/types';
import type { ConnectionStatus } from './types';

const DENIAL_TAGS: Record<DenialReason, string> = {
  pin: 'Wrong PIN',
  limit: 'Session full — host needs Pro',
  locked: 'Joining is locked',
};

/** The small tag that a stage shows, or null while it is online. */
export const getConnectionTag = (status: ConnectionStatus): string | null => {
  switch (status.phase) {
    case 'online':
      return null;
    case 'connecting':
    case 'syncing':
      return 'Connecting';
    case 'reconnecting':
      return 'Reconnecting';
    case 'waitingForHost':
      return 'Waiting for the host';
    case 'denied':
      return DENIAL_TAGS[status.reason];
    case 'replaced':
      return 'Opened somewhere else';
    case 'removed':
      return 'Disconnected by the host';
  }
};
