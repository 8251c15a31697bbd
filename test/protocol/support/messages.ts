export const PIN_HASH = 'a'.repeat(64);
export const DISPLAY_KEY = 'b'.repeat(32);
export const PAYLOAD = '{"revision":7}';

export const createState = (fields: object = {}) => ({
  type: 'state',
  sequenceNumber: 1,
  payload: PAYLOAD,
  ...fields,
});

export const createPresence = (fields: object = {}) => ({
  type: 'presence',
  sequenceNumber: 1,
  name: 'Stage left',
  revision: 0,
  updatedBy: '',
  ...fields,
});

export const createSnapshot = (recipientId: string, fields: object = {}) => ({
  type: 'snapshot',
  recipientId,
  name: 'Stage left',
  payload: PAYLOAD,
  ...fields,
});

export const createPong = (recipientId: string) => ({
  type: 'pong',
  recipientId,
  sentAt: 1234.5,
  sessionTime: 1_799_600_000_000.25,
});

export const SNAPSHOT_REQUEST = { type: 'snapshot_request', name: 'Balcony' };
