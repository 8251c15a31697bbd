package relay

import (
	"time"

	"wingcue/server/api"
	"wingcue/server/internal/relay/frame"
	"wingcue/server/internal/relay/socket"
)

// member is an admitted client, with its session id readable without a lock.
type member struct {
	*client
	sessionID string
}

// isPermitted reports whether an admitted socket with role may send message.
func isPermitted(role api.Role, message any) bool {
	switch message.(type) {
	case api.JoinMessage:
		return false
	case api.StateMessage, api.PongMessage, api.JoinAcceptedMessage, api.JoinDeniedMessage, api.DisconnectDeviceMessage:
		return role == api.RoleController
	default:
		return true
	}
}

func (m member) forwardMessage(message any) {
	switch message := message.(type) {
	case api.StateMessage:
		message.SenderID, message.Role = &m.deviceID, &m.role
		message.Signature = m.signPayload(message.Payload)
		m.deliver(delivery{Frame: frame.Encode(message)})
		m.sendAck(message.SequenceNumber)
	case frame.Presence:
		m.forwardPresence(message)
	case api.SnapshotRequestMessage:
		message.SenderID, message.Role = &m.deviceID, &m.role
		m.clearSnapshotSenders()
		m.deliver(delivery{IsRequest: true, Frame: frame.Encode(message)})
	case api.SnapshotMessage:
		m.forwardSnapshot(message)
	case api.PingMessage:
		m.forwardPing(message)
	case api.PongMessage:
		message.SenderID, message.Role = &m.deviceID, &m.role
		m.deliver(delivery{RecipientID: message.RecipientID, Frame: frame.Encode(message)})
	case api.JoinAcceptedMessage:
		m.dispatch(event{JoinResponse: &joinResponse{SocketID: message.SocketID}})
	case api.JoinDeniedMessage:
		m.dispatch(event{JoinResponse: &joinResponse{SocketID: message.SocketID, Denial: message.Reason}})
	case api.DisconnectDeviceMessage:
		if message.RecipientID != m.deviceID {
			m.dispatch(event{Disconnection: &disconnection{DeviceID: message.RecipientID}})
		}
	case api.LeaveMessage:
		m.room.closeWithLeave(m.client, socket.Left)
	default:
		m.relay.metrics.countDrop(dropUnknownType)
	}
}

func (m member) forwardPresence(presence frame.Presence) {
	d := delivery{Frame: presence.EncodeFrom(m.deviceID, m.role)}
	if m.role == api.RoleDisplay {
		d.RecipientRole = api.RoleController
	}
	m.deliver(d)
	m.sendAck(presence.SequenceNumber)
}

// forwardSnapshot lets a display pass on only a payload that a controller of
// its session wrote.
func (m member) forwardSnapshot(snapshot api.SnapshotMessage) {
	if m.role == api.RoleController {
		snapshot.Signature = m.signPayload(snapshot.Payload)
	} else if snapshot.Signature == nil ||
		!m.relay.options.Signer.VerifyPayload(m.sessionID, []byte(snapshot.Payload), *snapshot.Signature) {
		m.relay.metrics.countDrop(dropInvalidSignature)
		return
	}
	snapshot.SenderID, snapshot.Role = &m.deviceID, &m.role
	m.deliver(delivery{
		RecipientID: snapshot.RecipientID, IsDisplaySnapshot: m.role == api.RoleDisplay, Frame: frame.Encode(snapshot),
	})
}

func (m member) forwardPing(ping api.PingMessage) {
	if ping.RecipientID == nil {
		m.socket.Send(frame.Encode(api.PongMessage{
			Type:        api.PongMessageTypePong,
			RecipientID: m.deviceID,
			SentAt:      ping.SentAt,
			SessionTime: float64(time.Now().UnixMilli()),
		}))
		return
	}
	ping.SenderID, ping.Role = &m.deviceID, &m.role
	m.deliver(delivery{RecipientID: *ping.RecipientID, IsRequest: true, Frame: frame.Encode(ping)})
}

func (m member) signPayload(payload string) *string {
	return new(m.relay.options.Signer.SignPayload(m.sessionID, []byte(payload)))
}

func (m member) sendAck(sequenceNumber int64) {
	m.socket.Send(frame.Encode(api.AckMessage{Type: api.AckMessageTypeAck, SequenceNumber: sequenceNumber}))
}

func (m member) deliver(d delivery) {
	d.SenderID, d.IsDroppable = m.deviceID, m.role == api.RoleDisplay
	m.dispatch(event{Delivery: &d})
}

func (m member) dispatch(e event) {
	e.SessionID = m.sessionID
	m.room.dispatch(e)
}
