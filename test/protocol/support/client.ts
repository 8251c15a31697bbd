import type { Schemas } from '../../relay/types';
import { RawSocket } from './rawSocket';

export type Device = { deviceId: string; deviceToken: string; nodeUrl: string };

/** A raw socket with the device that opened it and the join that it sent. */
export class Client extends RawSocket {
  readonly deviceId: string;
  /** From joined. */
  sessionToken = '';

  constructor(
    readonly device: Device,
    readonly join: Schemas['JoinMessage'],
  ) {
    super(device.nodeUrl);
    this.deviceId = device.deviceId;
  }

  async waitForAdmission(): Promise<this> {
    this.sessionToken = String((await this.receive('joined')).sessionToken);
    return this;
  }

  /** Waits for the join of joiner, and returns its socketId. */
  async receiveSocketId(joiner: Client): Promise<unknown> {
    const { deviceId, instanceId } = joiner.join;
    return (await this.receive('join', { deviceId, instanceId })).socketId;
  }

  async acceptJoin(joiner: Client): Promise<void> {
    const socketId = await this.receiveSocketId(joiner);
    this.send({ type: 'join_accepted', socketId });
  }

  async denyJoin(joiner: Client, reason: string): Promise<void> {
    const socketId = await this.receiveSocketId(joiner);
    this.send({ type: 'join_denied', socketId, reason });
  }

  /**
   * Resolves once recipient has received whatever this client's earlier frames
   * delivered to it, so that a test can assert an absence with no sleep.
   */
  async flushTo(recipient: Client): Promise<void> {
    const sentAt = Math.random();
    this.send({ type: 'ping', sentAt, recipientId: recipient.deviceId });
    await recipient.receive('ping', { sentAt });
  }
}
