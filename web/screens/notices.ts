import {
  DENIAL_MESSAGES,
  WAITING_FOR_HOST_MESSAGE,
} from '../../src/domain/session/labels';
import type { ConnectionStatus } from '../../src/realtime/types';
import { getPart } from '../browser/dom';

export type Notice = { title: string; message: string };

export const INVALID_LINK_NOTICE: Notice = {
  title: 'This link is incomplete',
  message: 'Enter the code and PIN, or ask the host for a new link.',
};

export const PIN_WAIT_NOTICE: Notice = {
  title: DENIAL_MESSAGES.pin.title,
  message: 'Too many attempts. Check the PIN with the host while you wait.',
};

/** Null unless `status` is a failure or a wait for the host. */
export const getStatusNotice = (status: ConnectionStatus): Notice | null => {
  switch (status.phase) {
    case 'waitingForHost':
      return WAITING_FOR_HOST_MESSAGE;
    case 'reconnecting':
      return {
        title: 'Can’t reach Wingcue',
        message: 'Check this screen’s network connection. Still trying.',
      };
    case 'denied':
      return DENIAL_MESSAGES[status.reason];
    case 'removed':
      return {
        title: 'Disconnected by the host',
        message: 'Ask the host before you join again.',
      };
    default:
      return null;
  }
};

export const renderNotice = (root: HTMLElement, { title, message }: Notice) => {
  getPart(root, 'title').textContent = title;
  getPart(root, 'message').textContent = message;
};
