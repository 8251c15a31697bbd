import * as v from 'valibot';
import type { components } from '../api/schema';
import type { Role } from '../domain/session/types';

export type ClientMessage = components['schemas']['ClientMessage'];
export type JoinMessage = components['schemas']['JoinMessage'];

const text = v.string();
const optionalText = v.optional(text);
const integer = v.pipe(v.number(), v.safeInteger());
const instant = v.pipe(v.number(), v.finite());
const role = v.picklist(['controller', 'display']);
const sender = { senderId: text, role };

// The relay forwards health fields unchecked. A bad one reads as not set, and
// does not cost the peer its heartbeat.
const healthFlag = v.fallback(v.boolean(), false);
const batteryPercent = v.fallback(
  v.nullable(v.pipe(integer, v.minValue(0), v.maxValue(100))),
  null,
);

const defineMessage = <Type extends string, Fields extends v.ObjectEntries>(
  type: Type,
  fields: Fields,
) => v.object({ type: v.literal(type), ...fields });

const messageSchema = v.variant('type', [
  defineMessage('join', {
    socketId: text,
    deviceId: text,
    name: text,
    role,
    resumed: v.optional(v.boolean(), false),
    pinHash: optionalText,
    displayKey: optionalText,
  }),
  defineMessage('join_denied', {
    reason: v.picklist(['pin', 'limit', 'locked']),
  }),
  defineMessage('joined', { sessionToken: text, publicUrl: text }),
  defineMessage('state', { ...sender, payload: text, signature: text }),
  defineMessage('snapshot_request', { ...sender, name: text }),
  defineMessage('snapshot', {
    ...sender,
    name: text,
    payload: text,
    signature: text,
  }),
  defineMessage('presence', {
    ...sender,
    name: text,
    revision: integer,
    updatedBy: text,
    batteryPercent,
    charging: healthFlag,
    background: healthFlag,
    poorConnection: healthFlag,
  }),
  defineMessage('ack', { sequenceNumber: integer }),
  defineMessage('ping', { ...sender, sentAt: instant }),
  defineMessage('pong', {
    senderId: optionalText,
    sentAt: instant,
    sessionTime: instant,
  }),
  defineMessage('leave', { senderId: text }),
]);

const frameSchema = v.pipe(text, v.parseJson(), messageSchema);

export type ServerMessage = v.InferOutput<typeof messageSchema>;

export type MessageOf<Type extends ServerMessage['type']> = Extract<
  ServerMessage,
  { type: Type }
>;

export type Sender = { senderId: string; role?: Role };

/** False for the relay's own messages, and for a `join`. */
export const hasSender = (
  message: ServerMessage,
): message is ServerMessage & Sender =>
  'senderId' in message && message.senderId !== undefined;

/** Returns null if `frame` is malformed or of an unknown type. */
export const parseServerMessage = (frame: unknown): ServerMessage | null => {
  const result = v.safeParse(frameSchema, frame, { abortEarly: true });
  return result.success ? result.output : null;
};
