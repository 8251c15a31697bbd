import { randomUUID } from 'node:crypto';
import { RateLimiter } from './rateLimiter';
import type { Schemas, ServerMessage, Transport } from './types';

/** A connection whose join was valid. It is pending until it has a sessionId. */
export type Member = Pick<
  Schemas['JoinMessage'],
  'code' | 'deviceId' | 'instanceId' | 'role'
> & {
  connection: Connection;
  sessionId?: string;
  /** Date.now() until which a controller's join response has an effect. */
  responseDeadline: number;
};

export type AdmittedMember = Member & { sessionId: string };

export const isAdmitted = (member: Member): member is AdmittedMember =>
  member.sessionId !== undefined;

const isDroppable = (message: ServerMessage) =>
  message.type === 'join' || ('role' in message && message.role === 'display');

export class Connection {
  readonly socketId = randomUUID();
  readonly rateLimiter = new RateLimiter();
  /** The displays whose snapshot was delivered since the last request. */
  readonly snapshotSenderIds = new Set<string>();
  member?: Member;
  isClosed = false;
  private closeTimer?: NodeJS.Timeout;

  constructor(
    private readonly transport: Transport,
    private readonly onClosed: (connection: Connection) => void,
  ) {}

  /** A broadcast passes frame, so that the message is encoded once. */
  send(message: ServerMessage, frame = JSON.stringify(message)): void {
    if (this.isClosed) return;
    if (isDroppable(message) && this.transport.isCongested()) return;
    this.rateLimiter.recordDelivery(message.type);
    this.transport.send(frame);
  }

  /** Replaces the previously scheduled close. */
  scheduleClose(code: number, delayMs: number): void {
    clearTimeout(this.closeTimer);
    this.closeTimer = setTimeout(() => this.close(code), delayMs).unref();
  }

  close(code: number): void {
    if (this.isClosed) return;
    this.release();
    this.transport.close(code);
  }

  /** Frees the relay's resources, with no close frame. */
  release(): void {
    this.isClosed = true;
    clearTimeout(this.closeTimer);
    this.onClosed(this);
  }
}

export const broadcastMessage = (
  recipients: Member[],
  message: ServerMessage,
): void => {
  const frame = JSON.stringify(message);
  for (const { connection } of recipients) connection.send(message, frame);
};
