import type { Admission } from './admission';
import { broadcastMessage, type AdmittedMember } from './connection';
import { CloseCode } from './constants';
import type { ParsedFrame } from './frames';
import { isController, type Rooms } from './rooms';
import type { Signer } from './signer';
import type { Schemas } from './types';

const CONTROLLER_ONLY_TYPES = new Set([
  'join_accepted',
  'join_denied',
  'state',
  'pong',
  'disconnect_device',
]);

const getSenderFields = ({
  deviceId,
  role,
}: Pick<AdmittedMember, 'deviceId' | 'role'>) => ({ senderId: deviceId, role });

/** Delivers the messages of admitted sockets. */
export class Router {
  constructor(
    private readonly rooms: Rooms,
    private readonly signer: Signer,
    private readonly admission: Admission,
  ) {}

  routeMessage(sender: AdmittedMember, message: ParsedFrame): void {
    const { connection } = sender;
    if (CONTROLLER_ONLY_TYPES.has(message.type) && !isController(sender)) {
      return connection.close(CloseCode.invalidFrame);
    }
    const peers = this.rooms.getPeers(sender);
    const senderFields = getSenderFields(sender);

    switch (message.type) {
      case 'unknown':
        return;
      case 'join':
        return connection.close(CloseCode.invalidFrame);
      case 'join_accepted':
      case 'join_denied':
        return this.admission.handleResponse(sender, message);
      case 'state':
        broadcastMessage(peers, {
          ...message,
          ...senderFields,
          signature: this.signer.signPayload(sender.sessionId, message.payload),
        });
        return this.sendAck(sender, message.sequenceNumber);
      case 'presence':
        broadcastMessage(
          isController(sender) ? peers : peers.filter(isController),
          { ...message, ...senderFields },
        );
        return this.sendAck(sender, message.sequenceNumber);
      case 'snapshot_request':
        connection.snapshotSenderIds.clear();
        return broadcastMessage(peers, { ...message, ...senderFields });
      case 'snapshot':
        return this.forwardSnapshot(sender, message);
      case 'ping':
        return this.routePing(sender, message);
      case 'pong':
        return this.forwardToRecipient(sender, message);
      case 'leave':
        broadcastMessage(peers, { ...message, ...senderFields });
        return connection.close(CloseCode.normal);
      case 'disconnect_device':
        return this.disconnectDevice(sender, message.recipientId);
    }
  }

  private sendAck(sender: AdmittedMember, sequenceNumber: number) {
    sender.connection.send({ type: 'ack', sequenceNumber });
  }

  private forwardSnapshot(
    sender: AdmittedMember,
    snapshot: Schemas['SnapshotMessage'],
  ) {
    const signature = this.signer.signPayload(
      sender.sessionId,
      snapshot.payload,
    );
    if (!isController(sender)) {
      if (snapshot.signature !== signature) return;
      const recipient = this.findPeer(sender, snapshot.recipientId);
      const senderIds = recipient?.connection.snapshotSenderIds;
      if (senderIds?.has(sender.deviceId)) return;
      senderIds?.add(sender.deviceId);
    }
    this.forwardToRecipient(sender, { ...snapshot, signature });
  }

  private routePing(sender: AdmittedMember, ping: Schemas['PingMessage']) {
    if (ping.recipientId) return this.forwardToRecipient(sender, ping);
    sender.connection.send({
      type: 'pong',
      recipientId: sender.deviceId,
      sentAt: ping.sentAt,
      sessionTime: Date.now(),
    });
  }

  private forwardToRecipient(
    sender: AdmittedMember,
    message: Schemas['SnapshotMessage' | 'PingMessage' | 'PongMessage'],
  ) {
    this.findPeer(sender, message.recipientId)?.connection.send({
      ...message,
      ...getSenderFields(sender),
    });
  }

  private disconnectDevice(sender: AdmittedMember, recipientId: string) {
    const recipient = this.findPeer(sender, recipientId);
    if (!recipient) return;
    recipient.connection.close(CloseCode.disconnected);
    broadcastMessage([sender, ...this.rooms.getPeers(sender)], {
      type: 'leave',
      ...getSenderFields(recipient),
    });
  }

  private findPeer(sender: AdmittedMember, deviceId: string | undefined) {
    return this.rooms.getPeers(sender).find(peer => peer.deviceId === deviceId);
  }
}
