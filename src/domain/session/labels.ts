import type { DenialReason, Role } from './types';

export const ROLE_LABELS: Record<Role, string> = {
  controller: 'Controller',
  display: 'Display',
};

export const getSessionTitle = (session: { name: string; code: string }) =>
  session.name || `Session ${session.code}`;

export const DENIAL_MESSAGES: Record<
  DenialReason,
  { title: string; message: string }
> = {
  pin: {
    title: 'Wrong PIN',
    message: 'Check the PIN with the host, or ask for a new link.',
  },
  limit: {
    title: 'Session full — host needs Pro',
    message: 'Ask the host to disconnect a device or to upgrade.',
  },
  locked: {
    title: 'Joining is locked',
    message: 'Ask the host to unlock joining, then try again.',
  },
};

export const WAITING_FOR_HOST_MESSAGE = {
  title: 'Waiting for the host',
  message: 'Check the code, and ask them to open Wingcue.',
};
