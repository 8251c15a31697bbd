import { once } from 'node:events';
import { WebSocket } from 'ws';
import { SOCKET_PATH } from '../../relay/constants';

export type Message = { type: string } & Record<string, unknown>;

/** A WebSocket that records what it receives and applies no protocol rule. */
export class RawSocket {
  /** Every message received, oldest first. */
  readonly messages: Message[] = [];
  readonly webSocket: WebSocket;
  private readonly consumedMessages = new Set<Message>();
  private closeCode?: number;

  constructor(nodeUrl: string) {
    this.webSocket = new WebSocket(`${nodeUrl}${SOCKET_PATH}`)
      .setMaxListeners(0)
      .on('message', data => {
        this.messages.push(JSON.parse(data.toString()));
        this.webSocket.emit('activity');
      })
      .on('close', code => {
        this.closeCode = code;
        this.webSocket.emit('activity');
      });
  }

  /** Sends a string or a Buffer as it is, and anything else as JSON. */
  send(frame: object | string): void {
    const isEncoded = typeof frame === 'string' || Buffer.isBuffer(frame);
    this.webSocket.send(isEncoded ? frame : JSON.stringify(frame));
  }

  /** Waits for the oldest message with these fields that no call has returned. */
  async receive(
    type: string,
    fields: Record<string, unknown> = {},
  ): Promise<Message> {
    for (;;) {
      const message = this.getMessages(type).find(
        candidate =>
          !this.consumedMessages.has(candidate) &&
          Object.keys(fields).every(key => candidate[key] === fields[key]),
      );
      if (message) {
        this.consumedMessages.add(message);
        return message;
      }
      if (this.closeCode !== undefined) {
        throw new Error(`Expected ${type}, got close code ${this.closeCode}`);
      }
      await once(this.webSocket, 'activity');
    }
  }

  getMessages(type: string): Message[] {
    return this.messages.filter(message => message.type === type);
  }

  async waitForClose(): Promise<number> {
    while (this.closeCode === undefined) await once(this.webSocket, 'activity');
    return this.closeCode;
  }

  /** Resolves once the node has handled every earlier frame of this socket. */
  async pingRelay(): Promise<Message> {
    const sentAt = Math.random();
    this.send({ type: 'ping', sentAt });
    return this.receive('pong', { sentAt });
  }
}
