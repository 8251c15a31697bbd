import * as v from 'valibot';
import { limits } from './constants';
import type { ClientMessage } from './types';

const createTextSchema = (maxCodePoints: number) =>
  v.pipe(
    v.string(),
    v.nonEmpty(),
    v.check(text => [...text].length <= maxCodePoints),
  );
const createPatternSchema = (pattern: RegExp) =>
  v.pipe(v.string(), v.regex(pattern));

const name = createTextSchema(24);
const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const instant = v.pipe(v.number(), v.finite());
const payload = v.pipe(
  v.string(),
  v.check(
    text =>
      Buffer.byteLength(JSON.stringify(text)) - '""'.length <=
      limits.payloadBytes,
  ),
);

/** v.object strips unknown keys, so a parsed message is safe to forward. */
const messageSchema = v.variant('type', [
  v.object({
    type: v.literal('join'),
    code: createPatternSchema(/^[A-HJ-NP-Z2-9]{6}$/),
    deviceId: v.string(),
    instanceId: createTextSchema(64),
    name,
    role: v.picklist(['controller', 'display']),
    sessionToken: v.optional(v.string()),
    deviceToken: v.optional(v.string()),
    pinHash: v.optional(createPatternSchema(/^[0-9a-f]{64}$/)),
    displayKey: v.optional(createPatternSchema(/^[0-9a-f]{32}$/)),
  }),
  v.object({ type: v.literal('join_accepted'), socketId: v.string() }),
  v.object({
    type: v.literal('join_denied'),
    socketId: v.string(),
    reason: v.picklist(['pin', 'limit', 'locked']),
  }),
  v.object({ type: v.literal('state'), sequenceNumber: count, payload }),
  v.object({ type: v.literal('snapshot_request'), name }),
  v.object({
    type: v.literal('snapshot'),
    recipientId: v.string(),
    name,
    payload,
    signature: v.optional(v.string()),
  }),
  v.looseObject({
    type: v.literal('presence'),
    sequenceNumber: count,
    name,
    revision: count,
    updatedBy: v.string(),
  }),
  v.object({
    type: v.literal('ping'),
    sentAt: instant,
    recipientId: v.optional(v.string()),
  }),
  v.object({
    type: v.literal('pong'),
    recipientId: v.string(),
    sentAt: instant,
    sessionTime: instant,
  }),
  v.object({ type: v.literal('leave') }),
  v.object({ type: v.literal('disconnect_device'), recipientId: v.string() }),
]);

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ type: v.string() }),
);

const KNOWN_TYPES = new Set<string>([
  ...messageSchema.options.map(option => option.entries.type.literal),
  'joined',
  'ack',
]);

export type ParsedFrame = ClientMessage | { type: 'unknown' };

/** Returns undefined for a frame that is malformed or oversized. */
export const parseFrame = (frame: string): ParsedFrame | undefined => {
  const envelope = v.safeParse(envelopeSchema, frame);
  if (!envelope.success) return undefined;
  if (!KNOWN_TYPES.has(envelope.output.type)) return { type: 'unknown' };

  const { success, output } = v.safeParse(messageSchema, envelope.output);
  if (!success) return undefined;
  const hasPayload = output.type === 'state' || output.type === 'snapshot';
  return hasPayload || Buffer.byteLength(frame) <= limits.otherFrameBytes
    ? output
    : undefined;
};
