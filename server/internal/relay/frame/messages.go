package frame

import (
	"encoding/json"
	"regexp"
	"slices"

	"wingcue/server/api"
)

var (
	codePattern       = regexp.MustCompile(`^[A-HJ-NP-Z2-9]{6}$`)
	pinHashPattern    = regexp.MustCompile(`^[0-9a-f]{64}$`)
	displayKeyPattern = regexp.MustCompile(`^[0-9a-f]{32}$`)
)

var parsers = map[string]func(*object) any{
	"join":              parseJoin,
	"join_accepted":     parseJoinAccepted,
	"join_denied":       parseJoinDenied,
	"state":             parseState,
	"snapshot_request":  parseSnapshotRequest,
	"snapshot":          parseSnapshot,
	"presence":          parsePresence,
	"ping":              parsePing,
	"pong":              parsePong,
	"leave":             parseLeave,
	"disconnect_device": parseDisconnectDevice,
	"joined":            refuseRelayType,
	"ack":               refuseRelayType,
}

// Presence is a presence message with all of its fields, known or not.
type Presence struct {
	SequenceNumber int64
	fields         map[string]json.RawMessage
}

// EncodeFrom returns the frame to forward, with the given senderId and role.
func (p Presence) EncodeFrom(senderID string, role api.Role) []byte {
	p.fields["senderId"] = Encode(senderID)
	p.fields["role"] = Encode(role)
	return Encode(p.fields)
}

func parseJoin(o *object) any {
	join := api.JoinMessage{
		Type:       api.JoinMessageTypeJoin,
		Code:       o.readMatch("code", codePattern),
		DeviceID:   o.readID("deviceId"),
		InstanceID: o.readID("instanceId"),
		Name:       o.readName(),
		Role:       api.Role(o.decodeString("role")),
	}
	o.require(join.Role.Valid(), "role", "is not a known role")

	if o.hasField("sessionToken") {
		join.SessionToken = new(o.decodeString("sessionToken"))
		o.require(!slices.ContainsFunc([]string{"deviceToken", "pinHash", "displayKey"}, o.hasField),
			"sessionToken", "excludes other credentials")
		return join
	}
	join.DeviceToken = new(o.decodeString("deviceToken"))
	if o.hasField("displayKey") {
		join.DisplayKey = new(o.readMatch("displayKey", displayKeyPattern))
		o.require(join.Role == api.RoleDisplay, "displayKey", "needs the display role")
		o.require(!o.hasField("pinHash"), "displayKey", "excludes pinHash")
	} else {
		join.PinHash = new(o.readMatch("pinHash", pinHashPattern))
	}
	return join
}

func parseJoinAccepted(o *object) any {
	return api.JoinAcceptedMessage{Type: api.JoinAcceptedMessageTypeJoinAccepted, SocketID: o.readID("socketId")}
}

func parseJoinDenied(o *object) any {
	reason := api.DenialReason(o.decodeString("reason"))
	o.require(reason.Valid(), "reason", "is not a known denial reason")
	return api.JoinDeniedMessage{Type: api.JoinDeniedMessageTypeJoinDenied, SocketID: o.readID("socketId"), Reason: reason}
}

func parseState(o *object) any {
	return api.StateMessage{
		Type:           api.StateMessageTypeState,
		SequenceNumber: o.readCounter("sequenceNumber"),
		Payload:        o.readPayload(),
	}
}

func parseSnapshotRequest(o *object) any {
	return api.SnapshotRequestMessage{Type: api.SnapshotRequestMessageTypeSnapshotRequest, Name: o.readName()}
}

func parseSnapshot(o *object) any {
	snapshot := api.SnapshotMessage{
		Type:        api.SnapshotMessageTypeSnapshot,
		RecipientID: o.readID("recipientId"),
		Name:        o.readName(),
		Payload:     o.readPayload(),
	}
	if o.hasField("signature") {
		snapshot.Signature = new(o.decodeString("signature"))
	}
	return snapshot
}

func parsePresence(o *object) any {
	o.readName()
	o.readCounter("revision")
	o.readString("updatedBy", 0, maxIDLength)
	return Presence{SequenceNumber: o.readCounter("sequenceNumber"), fields: o.fields}
}

func parsePing(o *object) any {
	ping := api.PingMessage{Type: api.PingMessageTypePing, SentAt: o.readNumber("sentAt")}
	if o.hasField("recipientId") {
		ping.RecipientID = new(o.readID("recipientId"))
	}
	return ping
}

func parsePong(o *object) any {
	return api.PongMessage{
		Type:        api.PongMessageTypePong,
		RecipientID: o.readID("recipientId"),
		SentAt:      o.readNumber("sentAt"),
		SessionTime: o.readNumber("sessionTime"),
	}
}

func parseLeave(*object) any {
	return api.LeaveMessage{Type: api.LeaveMessageTypeLeave}
}

func parseDisconnectDevice(o *object) any {
	return api.DisconnectDeviceMessage{
		Type:        api.DisconnectDeviceMessageTypeDisconnectDevice,
		RecipientID: o.readID("recipientId"),
	}
}

func refuseRelayType(o *object) any {
	o.require(false, "type", "is reserved for the relay")
	return nil
}
