import { randomUUID } from 'node:crypto';
import { Admission } from './admission';
import { Connection, isAdmitted } from './connection';
import { CloseCode, limits } from './constants';
import { parseFrame } from './frames';
import { HttpApi } from './httpApi';
import { Rooms } from './rooms';
import { Router } from './router';
import { Signer } from './signer';
import type { Transport } from './types';

/** One node of the relay protocol, independent of any transport. */
export class RelayCore {
  readonly httpApi: HttpApi;
  private readonly connections = new Set<Connection>();
  private readonly rooms = new Rooms();
  private readonly admission: Admission;
  private readonly router: Router;

  constructor(publicUrl: string, signingKey: string = randomUUID()) {
    const signer = new Signer(signingKey);
    this.httpApi = new HttpApi(this.rooms, signer);
    this.admission = new Admission(this.rooms, signer, publicUrl);
    this.router = new Router(this.rooms, signer, this.admission);
  }

  acceptConnection(transport: Transport): Connection {
    const connection = new Connection(transport, closed => {
      this.connections.delete(closed);
      if (closed.member) this.rooms.removeMember(closed.member);
    });
    this.connections.add(connection);
    connection.scheduleClose(CloseCode.joinTimeout, limits.joinTimeoutMs);
    return connection;
  }

  handleFrame(connection: Connection, frame: string): void {
    if (connection.isClosed) return;
    if (Buffer.byteLength(frame) > limits.payloadFrameBytes) {
      return connection.close(CloseCode.frameTooLarge);
    }
    const message = parseFrame(frame);
    if (!message) return connection.close(CloseCode.invalidFrame);
    if (!connection.rateLimiter.allowFrame(message.type)) {
      return connection.close(CloseCode.limitExceeded);
    }

    const { member } = connection;
    if (member && isAdmitted(member)) {
      connection.scheduleClose(CloseCode.goingAway, limits.idleTimeoutMs);
      this.router.routeMessage(member, message);
    } else if (!member && message.type === 'join') {
      this.admission.handleJoin(connection, message);
    } else {
      connection.close(CloseCode.invalidFrame);
    }
  }

  closeConnections(): void {
    for (const connection of this.connections) {
      connection.close(CloseCode.restart);
    }
  }
}
