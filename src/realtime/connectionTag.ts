import {
  DENIAL_MESSAGES,
  WAITING_FOR_HOST_MESSAGE,
} from '../domain/session/labels';
import type { ConnectionStatus } from './types';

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
      return WAITING_FOR_HOST_MESSAGE.title;
    case 'denied':
      return DENIAL_MESSAGES[status.reason].title;
    case 'replaced':
      return 'Opened somewhere else';
    case 'removed':
      return 'Disconnected by the host';
  }
};
