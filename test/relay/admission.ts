import {
  broadcastMessage,
  isAdmitted,
  type AdmittedMember,
  type Connection,
  type Member,
} from './connection';
import { CloseCode, limits } from './constants';
import { isController, type Rooms } from './rooms';
import type { Signer } from './signer';
import type { Schemas } from './types';

type Join = Schemas['JoinMessage'];
type JoinResponse =
  Schemas['JoinAcceptedMessage'] | Schemas['JoinDeniedMessage'];

const hasValidCredentialFields = (join: Join): boolean => {
  const { sessionToken, deviceToken, pinHash, displayKey, role } = join;
  if (sessionToken) return !deviceToken && !pinHash && !displayKey;
  if (!deviceToken) return false;
  return displayKey ? !pinHash && role === 'display' : Boolean(pinHash);
};

export class Admission {
  constructor(
    private readonly rooms: Rooms,
    private readonly signer: Signer,
    private readonly publicUrl: string,
  ) {}

  handleJoin(connection: Connection, join: Join): void {
    const { sessionToken, deviceToken = '', ...publicJoin } = join;
    if (!hasValidCredentialFields(join)) {
      connection.close(CloseCode.invalidFrame);
    } else if (sessionToken) {
      this.resumeSession(connection, publicJoin, sessionToken);
    } else {
      this.requestAdmission(connection, publicJoin, deviceToken);
    }
  }

  handleResponse(controller: AdmittedMember, response: JoinResponse): void {
    const joiner = this.rooms
      .getMembers(controller.code)
      .find(member => member.connection.socketId === response.socketId);
    if (!joiner || Date.now() >= joiner.responseDeadline) return;
    if (isAdmitted(joiner)) {
      if (joiner.sessionId !== controller.sessionId) return;
      if (response.type === 'join_denied' && response.reason !== 'limit') {
        return;
      }
    }

    joiner.responseDeadline = 0;
    if (response.type === 'join_denied') {
      joiner.connection.send(response);
      joiner.connection.close(CloseCode.denied);
    } else if (!isAdmitted(joiner)) {
      this.admitMember(joiner, controller.sessionId);
    }
  }

  private resumeSession(connection: Connection, join: Join, token: string) {
    const claims = this.signer.verifySessionToken(token);
    if (
      claims?.deviceId !== join.deviceId ||
      claims.code !== join.code ||
      claims.role !== join.role
    ) {
      return connection.close(CloseCode.invalidToken);
    }

    const member = this.admitMember(
      this.addMember(connection, join),
      claims.sessionId,
    );
    if (!member) return;
    broadcastMessage(this.rooms.getPeers(member).filter(isController), {
      ...join,
      socketId: connection.socketId,
      resumed: true,
    });
  }

  private requestAdmission(connection: Connection, join: Join, token: string) {
    if (this.signer.verifyDeviceToken(token)?.deviceId !== join.deviceId) {
      return connection.close(CloseCode.invalidToken);
    }
    const members = this.rooms.getMembers(join.code);
    const pending = members.filter(member => !isAdmitted(member));
    if (
      pending.length >= limits.pendingSocketsPerCode ||
      pending.filter(member => member.deviceId === join.deviceId).length >=
        limits.pendingSocketsPerDevice
    ) {
      return connection.close(CloseCode.limitExceeded);
    }

    this.addMember(connection, join);
    connection.scheduleClose(CloseCode.joinTimeout, limits.joinTimeoutMs);
    broadcastMessage(members.filter(isAdmitted).filter(isController), {
      ...join,
      socketId: connection.socketId,
      resumed: false,
    });
  }

  private addMember(connection: Connection, join: Join): Member {
    const { code, deviceId, instanceId, role } = join;
    connection.member = {
      connection,
      code,
      deviceId,
      instanceId,
      role,
      responseDeadline: Date.now() + limits.joinTimeoutMs,
    };
    this.rooms.addMember(connection.member);
    return connection.member;
  }

  /** Returns undefined, and closes the connection, if the session is full. */
  private admitMember(
    joiner: Member,
    sessionId: string,
  ): AdmittedMember | undefined {
    const member = Object.assign(joiner, { sessionId });
    const { connection, code, deviceId, instanceId, role } = member;
    const previous = this.rooms
      .getPeers(member)
      .find(peer => peer.deviceId === deviceId);
    previous?.connection.close(
      previous.instanceId === instanceId
        ? CloseCode.goingAway
        : CloseCode.replaced,
    );
    if (
      this.rooms.getPeers(member).length >= limits.admittedSocketsPerSession
    ) {
      connection.close(CloseCode.limitExceeded);
      return undefined;
    }

    connection.scheduleClose(CloseCode.goingAway, limits.idleTimeoutMs);
    connection.send({
      type: 'joined',
      sessionToken: this.signer.issueSessionToken({
        code,
        sessionId,
        deviceId,
        role,
      }),
      publicUrl: this.publicUrl,
    });
    return member;
  }
}
