import type { DenialReason } from '../domain/session/types';
import type { ConnectionStatus } from './types';

export type StatusEvent =
  | { type: 'syncStarted' }
  | { type: 'synced' }
  | { type: 'hostAbsent' }
  | { type: 'connectionLost' }
  | { type: 'denied'; reason: DenialReason; isRetrying: boolean }
  | { type: 'replaced' }
  | { type: 'removed' };

export const isFinalStatus = (status: ConnectionStatus) =>
  status.phase === 'replaced' ||
  status.phase === 'removed' ||
  (status.phase === 'denied' && !status.isRetrying);

export const getNextStatus = (
  status: ConnectionStatus,
  event: StatusEvent,
): ConnectionStatus => {
  switch (event.type) {
    case 'syncStarted':
      // The relay admits each retry before a controller can deny it again.
      return status.phase === 'denied' ? status : { phase: 'syncing' };
    case 'synced':
      return { phase: 'online' };
    case 'hostAbsent':
      return { phase: 'waitingForHost' };
    case 'connectionLost':
      return { phase: 'reconnecting' };
    case 'denied':
      return {
        phase: 'denied',
        reason: event.reason,
        isRetrying: event.isRetrying,
      };
    case 'replaced':
    case 'removed':
      return { phase: event.type };
  }
};
