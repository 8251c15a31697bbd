import type { components } from '../../src/api/schema';

export type Schemas = components['schemas'];
export type ClientMessage = Schemas['ClientMessage'];
export type ServerMessage = Schemas['ServerMessage'];

/** The relay's end of one socket. Neither method may call back synchronously. */
export type Transport = {
  send(frame: string): void;
  close(code: number): void;
};

export type DeviceClaims = { deviceId: string };

export type SessionClaims = DeviceClaims & {
  code: string;
  sessionId: string;
  role: Schemas['Role'];
};
