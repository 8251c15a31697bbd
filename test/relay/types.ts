import type { components } from '../../src/api/schema';

export type Schemas = components['schemas'];
export type ClientMessage = Schemas['ClientMessage'];
export type ServerMessage = Schemas['ServerMessage'];

/** The relay's end of one socket. No method may call back synchronously. */
export type Transport = {
  send(frame: string): void;
  /** Whether the send queue is at least half full. */
  isCongested(): boolean;
  close(code: number): void;
};

export type DeviceClaims = { deviceId: string };

export type SessionClaims = DeviceClaims & {
  code: string;
  sessionId: string;
  role: Schemas['Role'];
};
